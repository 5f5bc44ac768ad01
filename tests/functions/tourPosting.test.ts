import { voidInvoice } from '@/services/sales/invoiceCorrections';
import { endTour, skipVisit, startTour } from '@/services/sales/tours';
import { addTour, createHandheldFixture, STANDARD_TOTAL } from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import {
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

async function createStartedTour() {
  const fixture = await createHandheldFixture();
  const tour = await addTour(fixture);
  await fixture.handheld.runSync();
  const workspace = fixture.handheld.delegateWorkspace;
  await startTour(workspace, tour.id);

  async function syncTour() {
    await fixture.handheld.runSync();
    return getServerDocument('tours', tour.id);
  }
  return {
    ...fixture,
    workspace,
    tour,
    syncTour,
    firstStop: { tourId: tour.id, visitId: tour.visits[0].id },
  };
}

it("adds an invoice to the tour's sales", async () => {
  const { handheld, standardSale, firstStop, syncTour } = await createStartedTour();

  await handheld.issueInvoice({ ...standardSale, ...firstStop });

  expect((await syncTour()).salesTotal).toBe(STANDARD_TOTAL);
});

it('marks a stop visited after a payment', async () => {
  const { handheld, customer, firstStop, syncTour } = await createStartedTour();

  await handheld.recordPayment({ ...firstStop, customerId: customer.id, amount: 5000 });

  expect((await syncTour()).visits[0].outcome).toBe('visited');
});

it('marks a skipped stop visited after a later sale', async () => {
  const { handheld, workspace, standardSale, firstStop, syncTour } = await createStartedTour();
  await skipVisit(workspace, { ...firstStop, reason: 'closed', note: null });

  await handheld.issueInvoice({ ...standardSale, ...firstStop });

  expect((await syncTour()).visits[0]).toMatchObject({ outcome: 'visited', skipReason: null });
});

it('keeps the stop of a rejected invoice visited', async () => {
  const fixture = await createStartedTour();

  await createRejectedInvoice(fixture, fixture.firstStop);

  expect((await fixture.syncTour()).visits[0].outcome).toBe('visited');
});

it('subtracts an invoice that is voided after the tour has ended', async () => {
  const { handheld, workspace, standardSale, firstStop, tour, syncTour } =
    await createStartedTour();
  const invoice = await handheld.issueInvoice({ ...standardSale, ...firstStop });
  await endTour(workspace, tour.id);
  await handheld.runSync();

  await voidInvoice(workspace, {
    invoiceId: invoice.id,
    reason: 'Wrong customer',
    isMoneyReturned: false,
  });

  expect((await syncTour()).salesTotal).toBe(0);
});

it('continues a tour that was cancelled while it ran offline, with a review flag', async () => {
  const { tour, companyId, syncTour } = await createStartedTour();

  await updateServerDocument('tours', tour.id, { state: 'cancelled' });

  expect((await syncTour()).state).toBe('in_progress');
  expect(await listServerDocuments('reviewFlags', companyId)).toMatchObject([
    { kind: 'startedAfterCancellation' },
  ]);
});

it('refuses to skip a stop of a completed tour', async () => {
  const { workspace, tour, firstStop } = await createStartedTour();
  await endTour(workspace, tour.id);

  await expect(
    skipVisit(workspace, { ...firstStop, reason: 'closed', note: null }),
  ).rejects.toMatchObject({ code: 'invalidTourState' });
});

it('issues a draft from a completed tour as a sale outside the tour', async () => {
  const { handheld, workspace, standardSale, tour, firstStop } = await createStartedTour();
  await endTour(workspace, tour.id);

  const invoice = await handheld.issueInvoice({ ...standardSale, ...firstStop });

  expect(invoice.tourId).toBeNull();
});
