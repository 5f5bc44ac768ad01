import type { UseQueryResult } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { normalizeSearchText } from '@/domain/search';
import type { User } from '@/domain/types';
import { t } from '@/lib/i18n';

import { useDocumentsQuery } from './documents';
import { useUser } from './services';

/** Every user of the company, of every role and status, in no particular order. */
export function useUsersQuery(): UseQueryResult<User[]> {
  return useDocumentsQuery({ collection: 'users', filters: [] }, { isPersisted: true });
}

/** Every delegate, active or not, by name; the signed-in supervisor's own delegates come first. */
export function useDelegates(): User[] {
  const { id: userId } = useUser();
  const delegates = (useUsersQuery().data ?? []).filter((user) => user.role === 'delegate');
  return orderBy(
    delegates,
    [({ supervisorId }) => supervisorId === userId, ({ name }) => normalizeSearchText(name)],
    ['desc', 'asc'],
  );
}

/** Returns a lookup among all users, because the owner of an old record may have a new role. */
export function useDelegateNameLookup(): (delegateId: string) => string {
  const users = useUsersQuery().data;
  return (delegateId) =>
    users?.find((user) => user.id === delegateId)?.name ?? t('tours.unknownDelegate');
}
