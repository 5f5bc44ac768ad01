import { randomUUID } from 'node:crypto';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { buildCompany, buildUser } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import type { Customer, Product } from '@/domain/types';

import { createCompanyFixture, signInClient, type CompanyFixture } from './company';

/** Creates a company, and signs its admin in as `office`. */
export async function createOfficeFixture(options?: Parameters<typeof createCompanyFixture>[0]) {
  const fixture = await createCompanyFixture(options);
  return { ...fixture, office: await signInClient(fixture.admin) };
}

/** Creates a company with no products, POS classes or customers, and returns its admin. */
export async function createEmptyCompanyAdmin() {
  const company = buildCompany();
  const admin = buildUser({ companyId: company.id, role: 'admin', name: 'Admin 1' });
  await insertDocuments({ companies: [company], users: [admin] });
  return admin;
}

/** Stores a route with an estimate that visits `customers` in order. */
export async function addEstimatedRoute(
  { companyId, customers }: Pick<CompanyFixture, 'companyId' | 'customers'>,
  name = 'North Market',
) {
  const stops = customers.map(({ id }, index) => ({ customerId: id, order: index + 1 }));
  const route = { id: randomUUID(), companyId, name, stops, distanceM: 4500, durationS: 540 };
  await insertDocuments({ routes: [route] });
  return route;
}

/** Adds `documents` as a pull would, without the time that storing them on the emulator takes. */
export async function addToReplica(
  { workspace: { replica } }: HeadlessClient,
  name: 'products' | 'customers',
  documents: (Product | Customer)[],
) {
  const changes = new Map(
    documents.map((document) => [document.id, { ...document, updatedAt: 0 }]),
  );
  await replica.applyChanges({ [name]: changes }, replica.store.getState().position);
}

/** Issues the standard sale on the delegate's handheld, where it stays until `handheld.runSync`. */
export async function queueStandardSale({ delegate, device, standardSale }: CompanyFixture) {
  const handheld = await signInClient(delegate, device.deviceId);
  return { handheld, invoice: await handheld.issueInvoice(standardSale) };
}

export async function postStandardSale(fixture: CompanyFixture) {
  const sale = await queueStandardSale(fixture);
  await sale.handheld.runSync();
  return sale;
}
