import { range } from 'es-toolkit';

import { HeadlessClient } from '@/dev/headless/headlessClient';
import { buildCustomer, buildPosClass, buildProduct, buildTour } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { SeededRandom } from '@/dev/seed/random';
import { addDelegate, createCompanyFixture, signInClient } from '@/tests/support/company';

import { createFaultyNetwork, FaultyStorage } from './faults';
import { createModel } from './model';

export const VAN_COUNT = 3;
export const BASE_UNIT_PRICE = 100_000;
const CUSTOMER_COUNT = 12;
const TOURS_PER_VAN = 5;

/** Creates a company whose three handhelds share their customers. */
export async function createWorld(seed: number) {
  const random = new SeededRandom(seed);
  const fixture = await createCompanyFixture({ company: { tracksVanStock: true } });
  const { companyId } = fixture;
  const posClasses = [0, 5].map((discountPct) =>
    buildPosClass({ companyId, name: `Class ${discountPct}`, discountPct }),
  );
  const products = range(3).map(() => buildProduct({ companyId, unitPrice: BASE_UNIT_PRICE }));
  const customers = range(CUSTOMER_COUNT).map(() =>
    buildCustomer({ companyId, posClassId: posClasses[0].id }),
  );
  const vans = await Promise.all(range(VAN_COUNT).map((index) => addDelegate(fixture, index + 2)));
  const tours = vans.flatMap(({ delegate }) =>
    range(TOURS_PER_VAN).map(() =>
      buildTour({ companyId, delegateId: delegate.id }, random.pickDistinctItems(customers, 6)),
    ),
  );
  await insertDocuments({ posClasses, products, customers, tours });
  for (const van of vans) await installApp(van, random);

  const adminClient = await signInClient(fixture.admin);
  const supervisorClient = await signInClient(fixture.supervisor);
  return {
    ...fixture,
    posClasses,
    products,
    customers,
    tours,
    vans,
    adminClient,
    supervisorClient,
    model: createModel(),
  };
}

/** Gives `van` a handheld with empty storage, signed in, synced and on the faulty network. */
export async function installApp(van, random) {
  van.storage = new FaultyStorage();
  van.handheld = new HeadlessClient(van.device.deviceId, van.storage);
  await van.handheld.signIn(van.delegate.email);
  await van.handheld.runSync();
  van.network = createFaultyNetwork(random, van.storage);
  van.handheld.interceptRequest = van.network.interceptRequest;
}

export function isSignedIn({ handheld }) {
  return handheld.session.store.getState().status === 'signedIn';
}
