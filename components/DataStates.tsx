import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Button, ErrorState, Notice, Skeleton } from '@/components/ui';
import { getErrorCode } from '@/domain/errors';
import { useHasPulled } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';
import { useSyncState } from '@/hooks/sync';
import { t } from '@/lib/i18n';

type QueryStatus = Pick<UseQueryResult, 'data' | 'error'> & { refetch(): Promise<unknown> };

/** Shows `children` once the first pull has completed; until then, loading or the sync error. */
export function ReplicaGate({ children }: { children: ReactNode }): ReactNode {
  const { sync } = useWorkspace();
  const hasPulled = useHasPulled();
  const errorCode = useSyncState((state) => (state.isRunning ? null : state.errorCode));
  if (hasPulled) return children;
  return errorCode ? (
    <ErrorState errorCode={errorCode} onRetry={() => void sync.runSync()} />
  ) : (
    <Skeleton />
  );
}

/** Shows `children` once `query` has data; until then, loading or its error. */
export function QueryGate({
  query,
  children,
}: {
  query: QueryStatus;
  children?: ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children;
  return query.error ? (
    <ErrorState errorCode={getErrorCode(query.error)} onRetry={() => void query.refetch()} />
  ) : (
    <Skeleton />
  );
}

/** Says that the data on screen is cached, when `query` has data but its refresh failed. */
export function StaleDataNotice({ query }: { query: QueryStatus }): ReactElement | null {
  if (query.data === undefined || !query.error) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      title={t('common.staleData')}
      trailing={
        <Button
          variant="text"
          tone="warning"
          label={t('common.retry')}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}
