import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Statement, StatementRequest } from '@/domain/api/statements';
import { loadStatement } from '@/services/reports/loadStatement';

import { useWorkspace } from './services';

/** Nothing is cached after the screen closes, so an outdated statement is not offered for sharing. */
export function useStatementQuery(request: StatementRequest): UseQueryResult<Statement> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['statement', request],
    queryFn: () => loadStatement(workspace, request),
    gcTime: 0,
  });
}
