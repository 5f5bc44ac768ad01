import { randomUUID } from 'node:crypto';

import { buildCustomer } from '@/dev/seed/factories';
import { insertDocuments } from '@/dev/seed/insertDocuments';
import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import { listRouteCustomerIds } from '@/domain/routes/stops';
import type { Customer, Route } from '@/domain/types';

import type { CompanyFixture } from './company';
import { getServerDocument } from './server';

/** Stores a route that visits `customers` in order. */
export async function addRoute(
  { companyId, customers }: Pick<CompanyFixture, 'companyId' | 'customers'>,
  fields: Partial<Route> = {},
) {
  const route: Route = {
    id: randomUUID(),
    companyId,
    name: 'North Market',
    stops: customers.map(({ id }, index) => ({ customerId: id, order: index + 1 })),
    distanceM: null,
    durationS: null,
    ...fields,
  };
  await insertDocuments({ routes: [route] });
  return route;
}

export async function addCustomers(
  { companyId, posClass }: CompanyFixture,
  customerFields: Partial<Customer>[],
) {
  const customers = customerFields.map((fields) =>
    buildCustomer({ companyId, posClassId: posClass.id, ...fields }),
  );
  await insertDocuments({ customers });
  return customers;
}

export async function getServerStopIds(routeId: string) {
  return listRouteCustomerIds(await getServerDocument('routes', routeId));
}

export function getDateFromToday(dayOffset: number) {
  return addDaysToDate(toBusinessDate(Date.now()), dayOffset);
}
