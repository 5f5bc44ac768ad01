import { listCustomerRoutes } from '@/domain/customers';
import { useRoutesQuery } from '@/hooks/routes';

/** The names of the routes with a stop at the customer; `undefined` until the routes have loaded. */
export function useCustomerRouteNames(customerId: string): string[] | undefined {
  const routes = useRoutesQuery().data;
  return routes && listCustomerRoutes(routes, customerId).map((route) => route.name);
}
