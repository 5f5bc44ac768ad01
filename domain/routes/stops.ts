import type { Customer, Route } from '../types';

export function listRouteCustomerIds(route: Pick<Route, 'stops'>): string[] {
  return route.stops.map((stop) => stop.customerId);
}

/** Returns the customers that a new tour of `route` visits: those neither archived nor deleted. */
export function listVisitableCustomers(
  route: Pick<Route, 'stops'>,
  customersById: ReadonlyMap<string, Customer>,
): Customer[] {
  return route.stops
    .flatMap(({ customerId }) => customersById.get(customerId) ?? [])
    .filter(({ archived, deleted }) => !archived && !deleted);
}

/** Returns `customerIds` with `customerId` at `newIndex`. */
export function moveStop(
  customerIds: readonly string[],
  customerId: string,
  newIndex: number,
): string[] {
  const otherIds = customerIds.filter((id) => id !== customerId);
  return [...otherIds.slice(0, newIndex), customerId, ...otherIds.slice(newIndex)];
}
