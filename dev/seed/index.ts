import { auth, firestore } from '@/functions/src/common/admin';
import { findDocument, getCollection } from '@/functions/src/common/documents';

import { DEV_LOGINS, DEV_PASSWORD } from '../logins';
import { ensureCurrentLoads } from './currentLoads';
import { ensureCurrentTours } from './currentTours';
import { buildDemoCompany, DEMO_COMPANY_ID } from './demoCompany';
import { postDemoHistory } from './history';
import { insertDocuments } from './insertDocuments';
import { postOpeningBalances } from './openingBalances';
import { SeededRandom } from './random';

async function main(): Promise<void> {
  if (!(await findDocument(firestore, 'companies', DEMO_COMPANY_ID))) {
    console.log('Seeding the demo company and posting 30 days of history…');
    await seedDemoCompany();
    await seedNewAdmin();
  }
  await ensureCurrentTours();
  await ensureCurrentLoads();
}

async function seedDemoCompany(): Promise<void> {
  const demo = buildDemoCompany(new SeededRandom(1));
  await insertDocuments(demo);
  await postOpeningBalances(demo.customers);
  await postDemoHistory(demo);
  // The history ends yesterday, so the first real sign-in can reuse the first number range.
  for (const { id } of demo.devices) {
    await getCollection('devices').doc(id).update({ installationCount: 0, installationIds: {} });
  }
}

async function seedNewAdmin(): Promise<void> {
  const email = DEV_LOGINS.newAdmin;
  const { uid } = await auth.createUser({ email, password: DEV_PASSWORD });
  await insertDocuments({
    setupGrants: [{ id: uid, email, adminName: 'New Admin', createdAt: Date.now() }],
  });
}

void main();
