import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Report, ReportScope } from '@/domain/api/reports';

import { useWorkspace } from './services';

/** Loads again each time the screen regains focus. It makes no request while `scope` is `null`. */
export function useReportQuery(scope: ReportScope | null): UseQueryResult<Report> {
  const { backend } = useWorkspace().dependencies;
  return useQuery({
    queryKey: ['report', scope],
    queryFn: scope ? () => backend.callFunction('getReport', scope) : skipToken,
    enabled: useIsFocused() && scope !== null,
  });
}
