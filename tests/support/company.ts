import { HeadlessClient } from '@/dev/headless/headlessClient';
import {
  buildCompany,
  buildCustomer,
  buildDevice,
  buildPosClass,
  buildProduct,
  buildTour,
  buildUser,
} from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import type { Company, Customer, PosClass, Product, Tour, User } from '@/domain/types';

/** The total of `standardSale`: 4 × 25.00 with a 10 % discount and 15 % tax. */
export const STANDARD_TOTAL = 10350;

interface CompanyOptions {
  company?: Partial<Company>;
  posClass?: Partial<PosClass>;
  product?: Partial<Product>;
  customer?: Partial<Customer>;
}

/** Creates a company of its own on the emulators, so that tests never share data. */
export async function createCompanyFixture(options: CompanyOptions = {}) {
  const company = buildCompany(options.company);
  const companyId = company.id;
  const admin = buildUser({ companyId, role: 'admin', name: 'Admin 1' });
  const supervisor = buildUser({ companyId, role: 'supervisor', name: 'Supervisor 1' });
  const delegate = buildUser({
    companyId,
    role: 'delegate',
    name: 'Delegate 1',
    supervisorId: supervisor.id,
  });
  const device = buildDevice({ companyId, delegateId: delegate.id });
  const posClass = buildPosClass({ companyId, ...options.posClass });
  const product = buildProduct({ companyId, sku: 'BEV-001', ...options.product });
  const otherProduct = buildProduct({ companyId, sku: 'BEV-002', name: 'Mango nectar' });
  const customerFields = { companyId, posClassId: posClass.id };
  const customer = buildCustomer({ ...customerFields, lat: 21.6, lng: 39.15, ...options.customer });
  const customers = [
    customer,
    buildCustomer({
      ...customerFields,
      name: 'Corner Kiosk',
      address: '5 Market Street',
      lat: 21.61,
      lng: 39.16,
    }),
    buildCustomer({
      ...customerFields,
      name: 'Station Café',
      address: '2 Railway Square',
      lat: 21.63,
      lng: 39.14,
    }),
  ];
  await insertDocuments({
    companies: [company],
    users: [admin, supervisor, delegate],
    devices: [device],
    posClasses: [posClass],
    products: [product, otherProduct],
    customers,
  });

  const standardSale = { customerId: customer.id, lines: [{ productId: product.id, qty: 4 }] };
  return {
    company,
    companyId,
    admin,
    supervisor,
    delegate,
    device,
    posClass,
    product,
    otherProduct,
    customer,
    customers,
    standardSale,
  };
}

export type CompanyFixture = Awaited<ReturnType<typeof createCompanyFixture>>;

/** Returns a client that is signed in and has completed its first sync. */
export async function signInClient(user: User, hardwareId?: string) {
  const client = new HeadlessClient(hardwareId);
  await client.signIn(user.email);
  await client.runSync();
  return client;
}

/** Creates a company, and signs its delegate in on the registered handheld. */
export async function createHandheldFixture(options: CompanyOptions = {}) {
  const fixture = await createCompanyFixture(options);
  return { ...fixture, handheld: await signInClient(fixture.delegate, fixture.device.deviceId) };
}

export type HandheldFixture = Awaited<ReturnType<typeof createHandheldFixture>>;

export async function addDelegate({ companyId }: CompanyFixture, delegateNumber = 2) {
  const delegate = buildUser({ companyId, role: 'delegate', name: `Delegate ${delegateNumber}` });
  const device = buildDevice({
    companyId,
    delegateId: delegate.id,
    label: `VAN${String(delegateNumber).padStart(2, '0')}`,
  });
  await insertDocuments({ users: [delegate], devices: [device] });
  return { delegate, device };
}

/** Assigns the fixture's three customers to its delegate as a planned tour for today. */
export async function addTour(
  { companyId, delegate, customers }: CompanyFixture,
  fields: Partial<Tour> = {},
) {
  const tour = buildTour({ companyId, delegateId: delegate.id, ...fields }, customers);
  await insertDocuments({ tours: [tour] });
  return tour;
}
