/** Documents with default values, for the seed, tests and benchmarks. Nothing here is stored. */

import { randomUUID } from 'node:crypto';

import { createCustomer } from '@/domain/customers';
import { toBusinessDate } from '@/domain/dates';
import { createPlannedTour } from '@/domain/tourAssignment';
import type { Company, Customer, Device, PosClass, Product, Tour, User } from '@/domain/types';

type Fields<Document, RequiredName extends keyof Document> = Partial<Document> &
  Pick<Document, RequiredName>;

export function buildCompany(fields: Partial<Company> = {}): Company {
  return {
    id: randomUUID(),
    name: 'Harbour Foods Distribution',
    currency: 'SAR',
    taxRate: 15,
    address: null,
    phone: null,
    taxNumber: null,
    invoiceFooter: null,
    creditPolicy: 'warn',
    tracksVanStock: false,
    createdAt: Date.now(),
    previousValues: [],
    ...fields,
  };
}

export function buildUser(fields: Fields<User, 'companyId' | 'role' | 'name'>): User {
  const id = fields.id ?? randomUUID();
  return {
    id,
    authUid: id,
    email: `${fields.role}-${id.slice(0, 8)}@example.com`,
    supervisorId: null,
    active: true,
    mustChangePassword: false,
    ...fields,
  };
}

export function buildDevice(fields: Fields<Device, 'companyId' | 'delegateId'>): Device {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    label: 'VAN01',
    status: 'active',
    lastSyncAt: null,
    lastReinstallAt: null,
    installationCount: 0,
    installationIds: {},
    ...fields,
  };
}

export function buildPosClass(fields: Fields<PosClass, 'companyId'>): PosClass {
  return {
    id: randomUUID(),
    name: 'Grocery',
    discountPct: 10,
    deleted: false,
    previousValues: [],
    ...fields,
  };
}

export function buildProduct(fields: Fields<Product, 'companyId'>): Product {
  const id = fields.id ?? randomUUID();
  return {
    id,
    sku: `SKU-${id.slice(0, 8)}`,
    name: 'Orange juice',
    unit: 'carton',
    unitPrice: 2500,
    barcode: null,
    active: true,
    previousValues: [],
    ...fields,
  };
}

export function buildCustomer(fields: Fields<Customer, 'companyId' | 'posClassId'>): Customer {
  const input = {
    id: randomUUID(),
    name: 'Palm Grocery',
    code: null,
    posClassId: fields.posClassId,
    address: '18 Harbour Road',
    lat: null,
    lng: null,
    phone: null,
    taxNumber: null,
    creditLimit: null,
  };
  return { ...createCustomer(input, fields.companyId), ...fields };
}

/** Returns a planned tour for today that visits `customers` in order. */
export function buildTour(
  fields: Fields<Tour, 'companyId' | 'delegateId'>,
  customers: Pick<Customer, 'id' | 'name'>[],
): Tour {
  const defaultFields = {
    id: randomUUID(),
    routeId: randomUUID(),
    routeName: 'North Market',
    date: toBusinessDate(Date.now()),
  };
  const plannedTour = createPlannedTour({ ...defaultFields, ...fields }, customers, randomUUID);
  return { ...plannedTour, ...fields };
}
