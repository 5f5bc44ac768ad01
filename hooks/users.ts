import type { UseQueryResult } from '@tanstack/react-query';

import type { User } from '@/domain/types';

import { useDocumentsQuery } from './documents';

/** Every user of the company, of every role and status, in no particular order. */
export function useUsersQuery(): UseQueryResult<User[]> {
  return useDocumentsQuery({ collection: 'users', filters: [] }, { isPersisted: true });
}
