import { sortBy } from 'es-toolkit';

import type { CustomerFields, CustomerInput } from './api/catalogue';
import { recordValueChange } from './previousValues';
import type { Customer, EpochMs, Route } from './types';
import { normalizeUniqueValue } from './uniqueValues';

/** It has none of the fields that posting maintains, so writing it cannot change a balance. */
export type CustomerUpdate = CustomerFields & Pick<Customer, 'previousValues'>;

/**
 * The fields that delete a customer. A late financial record clears `deleted` without any check,
 * so the tombstone has no `code`: another customer may have taken it by then.
 */
export const CUSTOMER_TOMBSTONE = { deleted: true, archived: true, code: null } as const;

export function createCustomer(input: CustomerInput, companyId: string): Customer {
  return {
    ...input,
    companyId,
    balance: 0,
    postedSequences: {},
    recentCharges: {},
    hasFinancialRecords: false,
    archived: false,
    deleted: false,
    previousValues: [],
  };
}

export function createCustomerUpdate(
  customer: Customer,
  fields: CustomerFields,
  now: EpochMs,
): CustomerUpdate {
  const posClassChange = { oldValue: customer.posClassId, newValue: fields.posClassId };
  return {
    ...fields,
    previousValues: recordValueChange(customer.previousValues, posClassChange, now),
  };
}

/** Identifies a customer that has no code. Letter case and repeated spaces make no difference. */
export function getNameAddressKey({ name, address }: Pick<Customer, 'name' | 'address'>): string {
  return [name, address].map((text) => normalizeUniqueValue(text).replace(/\s+/g, ' ')).join('\n');
}

export function canDeleteCustomer({ hasFinancialRecords, balance }: Customer): boolean {
  return !hasFinancialRecords && balance === 0;
}

/** Returns the routes that have a stop at the customer, by name. */
export function listCustomerRoutes(routes: readonly Route[], customerId: string): Route[] {
  const customerRoutes = routes.filter(({ stops }) =>
    stops.some((stop) => stop.customerId === customerId),
  );
  return sortBy(customerRoutes, ['name']);
}

/** Renumbers the remaining stops and clears the estimate, which included the removed stop. */
export function removeCustomerStop(route: Route, customerId: string): Route {
  const stops = sortBy(route.stops, ['order'])
    .filter((stop) => stop.customerId !== customerId)
    .map((stop, index) => ({ ...stop, order: index + 1 }));
  return { ...route, stops, distanceM: null, durationS: null };
}
