import { retryInvoice, voidInvoice } from '@/services/sales/invoiceCorrections';
import {
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { createRejectedInvoice, postModifiedSale } from '@/tests/support/scenarios';
import {
  getServerBalance,
  getServerDocument,
  listServerDocuments,
  updateServerDocument,
} from '@/tests/support/server';

async function createRejectionFixture() {
  const fixture = await createHandheldFixture();
  const { invoice, rejectionId } = await createRejectedInvoice(fixture);
  const supervisorClient = await signInClient(fixture.supervisor);
  const resolveRejection = (decision) =>
    supervisorClient.callFunction('resolveRejection', { rejectionId, decision, note: 'Checked' });
  return { ...fixture, invoice, rejectionId, resolveRejection };
}

async function queueValidRetry({ handheld, product, invoice }) {
  await updateServerDocument('products', product.id, { active: true });
  await retryInvoice(handheld.delegateWorkspace, invoice.id);
}

describe('a retry', () => {
  it('posts the invoice once its cause is fixed', async () => {
    const fixture = await createRejectionFixture();
    await queueValidRetry(fixture);

    await fixture.handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
    expect(await getServerDocument('rejections', fixture.rejectionId)).toMatchObject({
      status: 'closed',
    });
  });

  it('leaves one open rejection when the cause remains', async () => {
    const { handheld, invoice, companyId } = await createRejectionFixture();

    await retryInvoice(handheld.delegateWorkspace, invoice.id);
    await handheld.runSync();

    expect(await listServerDocuments('rejections', companyId)).toMatchObject([{ status: 'open' }]);
  });

  it('applies the amount once when it races an acceptance', async () => {
    const fixture = await createRejectionFixture();
    await queueValidRetry(fixture);

    await Promise.all([fixture.handheld.runSync(), fixture.resolveRejection('accepted')]);

    expect(await getServerBalance(fixture.customer.id)).toBe(STANDARD_TOTAL);
  });

  it('does not post a dismissed invoice', async () => {
    const fixture = await createRejectionFixture();
    await queueValidRetry(fixture);
    await fixture.resolveRejection('dismissed');

    await fixture.handheld.runSync();

    expect(await getServerBalance(fixture.customer.id)).toBe(0);
  });
});

describe('an acceptance', () => {
  it('applies the amount once when it is repeated', async () => {
    const { resolveRejection, customer } = await createRejectionFixture();

    await resolveRejection('accepted');
    await resolveRejection('accepted');

    expect(await getServerBalance(customer.id)).toBe(STANDARD_TOTAL);
  });

  it('reaches the delegate with who decided', async () => {
    const { resolveRejection, handheld, invoice, supervisor } = await createRejectionFixture();

    await resolveRejection('accepted');
    await handheld.runSync();

    expect(handheld.getInvoice(invoice.id)).toMatchObject({
      syncState: 'synced',
      resolution: { userId: supervisor.id, note: 'Checked' },
    });
  });

  it('is not applied after the delegate has voided the invoice', async () => {
    const { resolveRejection, handheld, invoice } = await createRejectionFixture();
    await voidInvoice(handheld.delegateWorkspace, {
      invoiceId: invoice.id,
      reason: 'Taken back',
      isMoneyReturned: false,
    });
    await handheld.runSync();

    expect(await resolveRejection('accepted')).toEqual({ isApplied: false });
  });

  it('is refused for a miscalculated invoice', async () => {
    const fixture = await createHandheldFixture();
    await postModifiedSale(fixture, ({ payload }) => (payload.invoice.total = 1));
    const [rejection] = await listServerDocuments('rejections', fixture.companyId);
    const supervisorClient = await signInClient(fixture.supervisor);

    const request = supervisorClient.callFunction('resolveRejection', {
      rejectionId: rejection.id,
      decision: 'accepted',
      note: 'Checked',
    });

    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("is refused for another company's supervisor", async () => {
    const { rejectionId } = await createRejectionFixture();
    const otherClient = await signInClient((await createCompanyFixture()).supervisor);

    const request = otherClient.callFunction('resolveRejection', {
      rejectionId,
      decision: 'accepted',
      note: 'Checked',
    });

    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});
