import type { UseQueryResult } from '@tanstack/react-query';

import type { Route } from '@/domain/types';

import { useDocumentsQuery } from './documents';

/** Every route of the company, in no particular order. */
export function useRoutesQuery(): UseQueryResult<Route[]> {
  return useDocumentsQuery({ collection: 'routes', filters: [] }, { isPersisted: true });
}
