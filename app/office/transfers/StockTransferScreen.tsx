import { useState, type ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { DiscardGuard } from '@/components/form';
import { ProductSearchField } from '@/components/scanning/ProductSearchField';
import { ChoiceChips, ListScreen, Screen, StackHeader } from '@/components/ui';
import { getExpectedStock } from '@/domain/settlements';
import type { StockLine } from '@/domain/types';
import { useDelegateNameLookup } from '@/hooks/users';
import { useVan } from '@/hooks/vans';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

import { TransferFooter } from './TransferFooter';
import { TransferProductList, type TransferFilter } from './TransferProductList';
import { FullUnloadShortcut, PreviousLoadShortcut } from './TransferShortcuts';
import { useTransferForm } from './useTransferForm';
import type { ScreenProps } from '../../navigation/types';

export function StockTransferScreen({ route }: ScreenProps<'StockTransfer'>): ReactElement {
  const { delegateId, kind } = route.params;
  const { van, query: vanQuery } = useVan(delegateId);
  const getDelegateName = useDelegateNameLookup();
  const form = useTransferForm(route.params);
  const [filter, setFilter] = useState<TransferFilter>(kind === 'load' ? 'all' : 'onVan');
  const [query, setQuery] = useState('');

  function searchProducts(newQuery: string): void {
    setQuery(newQuery);
    if (newQuery !== '') setFilter('all');
  }

  function startFromLines(lines: StockLine[]): void {
    form.setLines(lines);
    setFilter('selected');
  }

  const header = (
    <StackHeader title={t(`stockTransfer.titles.${kind}`)} subtitle={getDelegateName(delegateId)} />
  );
  if (!van) {
    return (
      <Screen header={header}>
        <QueryGate query={vanQuery} />
      </Screen>
    );
  }

  const stock = getExpectedStock(van);
  const toolbar = (
    <>
      <ProductSearchField
        placeholder={t('editor.search')}
        onSearch={searchProducts}
        onAddUnit={form.addUnit}
      />
      <ChoiceChips<TransferFilter>
        options={[
          { value: 'all', label: t('common.all') },
          { value: 'onVan', label: t('vanStock.filter') },
          {
            value: 'selected',
            label: t('stockTransfer.selected', { formattedCount: formatNumber(form.lines.length) }),
          },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const shortcut =
    kind === 'load' ? (
      <PreviousLoadShortcut delegateId={delegateId} onSelect={startFromLines} />
    ) : (
      <FullUnloadShortcut stock={stock} onSelect={startFromLines} />
    );

  return (
    <ListScreen
      header={header}
      toolbar={toolbar}
      footer={<TransferFooter kind={kind} form={form} shortcut={shortcut} />}
    >
      <TransferProductList kind={kind} form={form} stock={stock} filter={filter} query={query} />
      <DiscardGuard isDirty={form.hasUnsavedInput} />
    </ListScreen>
  );
}
