import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';

import { ReplicaGate } from '@/components/DataStates';
import { InvoiceRow } from '@/components/records/RecordRows';
import { TabHeader } from '@/components/TabHeader';
import {
  Button,
  ChoiceChips,
  EmptyState,
  ItemList,
  ListScreen,
  NoMatchState,
  SearchField,
} from '@/components/ui';
import { getCountedTotal } from '@/domain/invoices';
import { useProjection } from '@/hooks/delegateRecords';
import { useCompany, useWorkspace } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { HISTORY_DAYS } from '@/services/sync/retention';

import { DraftRow, useDraftIds } from './DraftRow';
import { filterInvoices, STATUS_FILTERS, type StatusFilter } from './invoiceFilters';
import { getPeriodRange, PeriodChip, type Period } from './PeriodChip';

const STATUS_OPTIONS = STATUS_FILTERS.map((value) => ({
  value,
  label: t(`invoices.statuses.${value}`),
}));

export function InvoicesScreen(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const { currency } = useCompany();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [query, setQuery] = useState('');

  const allInvoices = useProjection((projection) => projection.invoices);
  const invoices = useMemo(
    () =>
      filterInvoices(allInvoices.values(), { range: getPeriodRange(period, today), status, query }),
    [allInvoices, period, today, status, query],
  );
  // A draft has no date yet, so it is listed first under every date filter.
  const draftIds = useDraftIds(query);
  const draftItems = status === 'all' || status === 'draft' ? draftIds.map((id) => ({ id })) : [];
  const summary = t('invoices.summary', {
    count: invoices.length,
    amount: formatMoney(sumBy(invoices, getCountedTotal), currency),
  });

  const toolbar = (
    <>
      <SearchField placeholder={t('invoices.search')} onSearch={setQuery} />
      <ChoiceChips<StatusFilter>
        leading={<PeriodChip period={period} today={today} onChange={setPeriod} />}
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="file-text"
      title={t('invoices.empty')}
      hint={t('invoices.emptyHint', { dayCount: HISTORY_DAYS })}
    >
      <Button
        icon="plus"
        label={t('visit.newInvoice')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Customers' })}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.Invoices')} subtitle={summary} />}
      toolbar={toolbar}
    >
      <ItemList
        items={[...draftItems, ...invoices]}
        scrollResetKey={JSON.stringify([period, status, query])}
        renderItem={({ id }) => {
          const invoice = allInvoices.get(id);
          return invoice ? (
            <InvoiceRow
              invoice={invoice}
              showsCustomer
              onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
            />
          ) : (
            <DraftRow draftId={id} />
          );
        }}
        placeholder={
          <ReplicaGate>
            {query !== '' || status !== 'all' ? <NoMatchState /> : emptyState}
          </ReplicaGate>
        }
        onRefresh={() => sync.runSync()}
      />
    </ListScreen>
  );
}
