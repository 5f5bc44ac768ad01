import { useUsersQuery } from '@/hooks/users';
import { t } from '@/lib/i18n';

/** Returns a lookup among all users, because the owner of an old record may have a new role. */
export function useDelegateNameLookup(): (delegateId: string) => string {
  const users = useUsersQuery().data;
  return (delegateId) =>
    users?.find((user) => user.id === delegateId)?.name ?? t('tours.unknownDelegate');
}
