import type { ReportScope } from '@/domain/api/reports';
import { useUsersQuery } from '@/hooks/users';
import { formatDateRange, joinDetails } from '@/lib/format';

/** Returns, for example, `3 Jan – 9 Jan 2027 · Delegate 1`. */
export function useScopeText(scope: ReportScope): string {
  const delegate = useUsersQuery().data?.find((user) => user.id === scope.delegateId);
  return joinDetails(formatDateRange(scope), delegate?.name);
}
