import { useMemo, useState, type ReactElement } from 'react';

import { ReplicaGate } from '@/components/DataStates';
import {
  Chip,
  ChipBar,
  EmptyCard,
  EmptyState,
  ItemList,
  ListScreen,
  Notice,
  SectionHeader,
} from '@/components/ui';
import {
  AGING_BUCKETS,
  buildReceivables,
  listBucketDebtors,
  type AgingBucket,
} from '@/domain/receivables';
import { useCompany, usePlatform, useWorkspace } from '@/hooks/services';
import { useSyncState } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { createReceivablesCsv } from '@/services/export/receivablesCsv';

import { DebtorRow } from './DebtorRow';
import { DebtSummary } from './DebtSummary';
import type { ReportViewProps } from '../reportViews';
import { useCurrentCustomers } from '../useCurrentCustomers';

/** Calculated from the replica, so it reads no records and works offline. */
export function ReceivablesView({ renderHeader }: ReportViewProps): ReactElement {
  const { sync } = useWorkspace();
  const platform = usePlatform();
  const { currency } = useCompany();
  const today = useToday();
  const customers = useCurrentCustomers();
  const isStale = useSyncState((state) => state.errorCode !== null) && customers.size > 0;
  const [bucket, setBucket] = useState<AgingBucket | null>(null);

  const receivables = useMemo(
    () => buildReceivables(customers.values(), today),
    [customers, today],
  );
  const { debtors } = receivables;
  const listedDebtors = useMemo(
    () => (bucket ? listBucketDebtors(debtors, bucket) : debtors),
    [debtors, bucket],
  );
  const hasDebt = debtors.length > 0;
  const exportAction = useAction(() =>
    platform.shareCsv(createReceivablesCsv(debtors, today, currency)),
  );

  const header = renderHeader({
    dateRange: { startDate: today, endDate: today },
    canExport: hasDebt && !exportAction.isRunning,
    onExport: exportAction.run,
  });
  const listHeader = (
    <>
      {isStale && <Notice tone="warning" icon="cloud-off" title={t('common.staleData')} />}
      {hasDebt && <DebtSummary receivables={receivables} />}
      {hasDebt && <BucketFilter bucket={bucket} onChange={setBucket} />}
    </>
  );
  const placeholder = hasDebt ? (
    <EmptyCard message={t('receivables.emptyBucket')} />
  ) : (
    <ReplicaGate>
      <EmptyState
        icon="check-circle"
        tone="success"
        title={t('receivables.empty')}
        hint={t('receivables.emptyHint')}
      />
    </ReplicaGate>
  );

  return (
    <ListScreen header={header}>
      <ItemList
        items={listedDebtors}
        renderItem={(debtor) => <DebtorRow debtor={debtor} bucket={bucket} />}
        header={listHeader}
        placeholder={placeholder}
        onRefresh={() => sync.runSync()}
      />
    </ListScreen>
  );
}

interface BucketFilterProps {
  /** `null` is every age. */
  bucket: AgingBucket | null;
  onChange(bucket: AgingBucket | null): void;
}

function BucketFilter({ bucket, onChange }: BucketFilterProps): ReactElement {
  return (
    <>
      <SectionHeader title={t('receivables.debtorsTitle')} />
      <ChipBar>
        {[null, ...AGING_BUCKETS].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(option ? `receivables.bucketChips.${option}` : 'common.all')}
            isSelected={option === bucket}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipBar>
    </>
  );
}
