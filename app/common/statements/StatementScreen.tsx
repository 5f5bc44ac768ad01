import { useMemo, useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { HeadlineAmount } from '@/components/HeadlineAmount';
import { RangeChips, type RangePresets } from '@/components/RangeChips';
import { EmptyCard, FigureStrip, ItemList, ListScreen, StackHeader } from '@/components/ui';
import { resolveRange, type RangeSelection } from '@/domain/reports/ranges';
import { useReplica } from '@/hooks/replica';
import { useStatementQuery } from '@/hooks/statements';
import { useToday } from '@/hooks/useToday';
import { formatAmount, formatDateRange } from '@/lib/format';
import { t } from '@/lib/i18n';

import { StatementActions } from './StatementActions';
import { StatementEntryRow } from './StatementEntryRow';

const RANGE_PRESETS: RangePresets = {
  chips: ['last90Days', 'thisMonth'],
  sheet: ['lastMonth', 'thisYear', 'last12Months'],
};

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { customerId } = route.params;
  const customerName = useReplica((replica) => replica.customers.get(customerId)?.name);
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('last90Days');
  const dateRange = resolveRange(rangeSelection, useToday());
  const statementQuery = useStatementQuery({ customerId, ...dateRange });
  const statement = statementQuery.data;
  // The newest entry comes first, next to the closing balance that it produces.
  const entries = useMemo(() => [...(statement?.entries ?? [])].reverse(), [statement]);

  const header = (
    <StackHeader title={t('statement.title')} subtitle={customerName}>
      <HeadlineAmount
        label={t('statement.closingBalance')}
        amount={statement?.closingBalance}
        caption={formatDateRange(dateRange)}
      />
    </StackHeader>
  );
  const listHeader = (
    <>
      <RangeChips
        presets={RANGE_PRESETS}
        selection={rangeSelection}
        dateRange={dateRange}
        onChange={setRangeSelection}
      />
      <StaleDataNotice query={statementQuery} />
      {statement && (
        <FigureStrip
          figures={[
            { label: t('statement.opening'), value: formatAmount(statement.openingBalance) },
            { label: t('statement.debitTotal'), value: formatAmount(statement.debitTotal) },
            { label: t('statement.creditTotal'), value: formatAmount(statement.creditTotal) },
          ]}
        />
      )}
    </>
  );

  return (
    <ListScreen header={header} footer={statement && <StatementActions statement={statement} />}>
      <ItemList
        items={entries}
        renderItem={(entry) => <StatementEntryRow entry={entry} />}
        header={listHeader}
        placeholder={
          <QueryGate query={statementQuery}>
            <EmptyCard message={t('statement.empty')} />
          </QueryGate>
        }
        onRefresh={statementQuery.refetch}
      />
    </ListScreen>
  );
}
