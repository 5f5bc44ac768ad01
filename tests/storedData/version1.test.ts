import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { auth, firestore } from '@/functions/src/common/admin';
import { getCustomerBalance } from '@/services/sales/customerDocuments';
import { signInClient, STANDARD_TOTAL } from '@/tests/support/company';
import { getServerBalance, getServerDocument, listServerDocuments } from '@/tests/support/server';

import { documents, storage } from './version1.json';

/** Two invoices of 103.50, less 2 of one's 4 cartons, less payments of 10.00 and 50.00. */
const EXPECTED_BALANCE = 9525;

const [company] = documents.companies;
const delegate = documents.users.find(({ role }) => role === 'delegate');
const customer = documents.customers.find(({ name }) => name === 'Palm Grocery');

/** The fixture has fixed ids, so what an earlier test stored under them is removed first. */
async function removeCompany() {
  await auth.deleteUsers(documents.users.map(({ id }) => id));
  for (const collection of await firestore.listCollections()) {
    const { docs } = await collection.where('companyId', '==', company.id).get();
    await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
  }
}

let handheld;
beforeEach(async () => {
  await removeCompany();
  await insertDocuments(documents);
  handheld = new HeadlessClient(documents.devices[0].deviceId);
  for (const [key, value] of Object.entries(storage)) await handheld.storage.setItem(key, value);
  await handheld.dependencies.backend.signInWithPassword({
    email: delegate.email,
    password: DEV_PASSWORD,
  });
  await handheld.restartApp();
});

it('opens the replica and the queue', () => {
  expect(handheld.pendingCount).toBe(9);
  // The rejected invoice counts only after its retry has posted.
  expect(getCustomerBalance(handheld.delegateWorkspace, customer.id)).toBe(
    EXPECTED_BALANCE - STANDARD_TOTAL,
  );
});

it('opens the draft', () => {
  const { draftsById } = handheld.delegateWorkspace.delegate.drafts.store.getState();

  expect(Object.values(draftsById)).toMatchObject([{ lines: [{ qty: 2, unitPrice: 2500 }] }]);
});

it('posts every pending operation onto the stored documents', async () => {
  await handheld.runSync();

  expect(await getServerBalance(customer.id)).toBe(EXPECTED_BALANCE);
  expect(await listServerDocuments('rejections', company.id)).toMatchObject([{ status: 'closed' }]);
  expect(await listServerDocuments('tours', company.id)).toMatchObject([{ state: 'completed' }]);
  expect(await getServerDocument('vans', delegate.id)).toMatchObject({ settlementCount: 2 });
});

it('adds to the stored summaries', async () => {
  const { date } = documents.tours[0];
  const supervisorClient = await signInClient(
    documents.users.find(({ role }) => role === 'supervisor'),
  );

  await handheld.runSync();

  const { totals } = await supervisorClient.callFunction('getReport', {
    startDate: date,
    endDate: date,
    delegateId: null,
  });
  expect(totals).toMatchObject({ sales: 20700, returns: 5175, collected: 6000 });
});
