import { range } from 'es-toolkit';

import { buildProduct } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { DAY_MS, MINUTE_MS, toBusinessDate } from '@/domain/dates';
import { firestore } from '@/functions/src/common/admin';
import {
  addTour,
  createCompanyFixture,
  createHandheldFixture,
  signInClient,
  STANDARD_TOTAL,
} from '@/tests/support/company';
import { createRejectedInvoice } from '@/tests/support/scenarios';
import { updateServerDocument } from '@/tests/support/server';

function getReplica(client) {
  return client.workspace.replica.store.getState();
}

it('pulls every document when one timestamp spans two pages', async () => {
  const { handheld, companyId } = await createHandheldFixture();
  await insertDocuments({
    products: range(700).map(() => buildProduct({ companyId })),
    uniqueKeys: [],
  });

  await handheld.runSync();

  expect(getReplica(handheld).products.size).toBe(702);
});

it('pulls a write that committed behind the cursor', async () => {
  const { handheld, product } = await createHandheldFixture();
  await firestore
    .doc(`products/${product.id}`)
    .update({ name: 'Renamed', updatedAt: new Date(Date.now() - 2 * MINUTE_MS) });

  await handheld.runSync();

  expect(getReplica(handheld).products.get(product.id).name).toBe('Renamed');
});

it('pulls changes when the device clock is a year ahead', async () => {
  const { handheld, product } = await createHandheldFixture();
  handheld.fixedTime = Date.now() + 365 * DAY_MS;
  await handheld.runSync();
  await updateServerDocument('products', product.id, { name: 'Renamed' });

  await handheld.runSync();

  expect(getReplica(handheld).products.get(product.id).name).toBe('Renamed');
});

it('keeps an invoice and its balance consistent when it is accepted during the pull', async () => {
  const fixture = await createHandheldFixture();
  const { handheld, customer } = fixture;
  const { invoice, rejectionId } = await createRejectedInvoice(fixture);
  const office = await signInClient(fixture.supervisor);
  handheld.interceptRequest = async (request) => {
    if (request.parameters[0].collection === 'customers') {
      await office.callFunction('resolveRejection', {
        rejectionId,
        decision: 'accepted',
        note: 'Checked',
      });
    }
    return request.send();
  };

  await handheld.runSync();

  expect(getReplica(handheld).customers.get(customer.id).balance).toBe(STANDARD_TOTAL);
  expect(handheld.getInvoice(invoice.id).syncState).toBe('synced');
});

it('removes a deleted customer', async () => {
  const { handheld, customer } = await createHandheldFixture();
  await updateServerDocument('customers', customer.id, { deleted: true, archived: true });

  await handheld.runSync();

  expect(getReplica(handheld).customers.has(customer.id)).toBe(false);
});

it('rewrites no shard when nothing has changed', async () => {
  const { handheld } = await createHandheldFixture();
  const writeSpy = jest.spyOn(handheld.storage, 'setItem');

  await handheld.runSync();

  expect(writeSpy.mock.calls.map(([key]) => key)).toEqual(['vanledger/v1/replica/manifest']);
});

it("pulls today's tour when it was assigned 90 days ago", async () => {
  const fixture = await createCompanyFixture();
  const tour = await addTour(fixture);
  await firestore.doc(`tours/${tour.id}`).update({ updatedAt: new Date(Date.now() - 90 * DAY_MS) });

  const handheld = await signInClient(fixture.delegate, fixture.device.deviceId);

  expect(getReplica(handheld).tours.has(tour.id)).toBe(true);
});

it('does not keep a completed tour older than 60 days', async () => {
  const fixture = await createHandheldFixture();
  await addTour(fixture, { state: 'completed', date: toBusinessDate(Date.now() - 62 * DAY_MS) });

  await fixture.handheld.runSync();

  expect(getReplica(fixture.handheld).tours.size).toBe(0);
});
