import type { Customer, Route } from '@/domain/types';

/** The value of a filter that is off. */
export const ANY_VALUE = '';
/** The `routeId` that selects the customers on no route. A document id cannot start with `_`. */
export const NO_ROUTE = '_none';

export interface CustomerFilters {
  posClassId: string;
  routeId: string;
  archived: boolean;
}

export const DEFAULT_FILTERS: CustomerFilters = {
  posClassId: ANY_VALUE,
  routeId: ANY_VALUE,
  archived: false,
};

export function createCustomerPredicate(
  { posClassId, routeId, archived }: CustomerFilters,
  routes: Route[],
): (customer: Customer) => boolean {
  const matchesRoute = createRoutePredicate(routeId, routes);
  return (customer) =>
    customer.archived === archived &&
    (posClassId === ANY_VALUE || customer.posClassId === posClassId) &&
    matchesRoute(customer.id);
}

function createRoutePredicate(routeId: string, routes: Route[]): (customerId: string) => boolean {
  if (routeId === ANY_VALUE) return () => true;
  if (routeId === NO_ROUTE) {
    const routedIds = collectCustomerIds(routes);
    return (customerId) => !routedIds.has(customerId);
  }
  const stopIds = collectCustomerIds(routes.filter((route) => route.id === routeId));
  return (customerId) => stopIds.has(customerId);
}

function collectCustomerIds(routes: Route[]): Set<string> {
  return new Set(routes.flatMap(({ stops }) => stops.map((stop) => stop.customerId)));
}
