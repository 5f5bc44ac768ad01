import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RouteEstimate } from '@/domain/routes/estimateRoute';
import type { Route } from '@/domain/types';

import { useDocumentsQuery } from './documents';
import { useWorkspace } from './services';

/** Every route of the company, in no particular order. */
export function useRoutesQuery(): UseQueryResult<Route[]> {
  return useDocumentsQuery({ collection: 'routes', filters: [] }, { isPersisted: true });
}

/** Runs only on `refetch`. Changing `customerIds` discards the result and the error. */
export function useRouteEstimateQuery(customerIds: string[]): UseQueryResult<RouteEstimate> {
  const { backend } = useWorkspace().dependencies;
  return useQuery({
    queryKey: ['routeEstimate', customerIds],
    queryFn: () => backend.callFunction('estimateRoute', { customerIds }),
    enabled: false,
    gcTime: 0,
  });
}
