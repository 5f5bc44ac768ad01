import { useState, type ReactElement, type ReactNode } from 'react';

import {
  EmptyState,
  IconCircle,
  ItemList,
  ListRow,
  NoMatchState,
  SearchField,
  Text,
} from '@/components/ui';
import type { StockItem } from '@/domain/stockItems';
import type { Van } from '@/domain/types';
import { useStockItems } from '@/hooks/vanStock';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatQuantityChange } from '@/lib/vanText';

import { ReplicaGate } from '../DataStates';

interface StockListProps {
  van: Van;
  header?: ReactNode;
  emptyHint: string;
  onRefresh(): Promise<unknown>;
}

/** The goods on a van, with a search field. */
export function StockList({ van, header, emptyHint, onRefresh }: StockListProps): ReactElement {
  const [query, setQuery] = useState('');
  const items = useStockItems(van, query);
  const isVanEmpty = items.length === 0 && query === '';
  return (
    <ItemList
      items={items}
      renderItem={(item) => (
        <StockRow item={item} pendingAdjustment={van.pendingAdjustments[item.id]} />
      )}
      header={
        <>
          {header}
          {!isVanEmpty && <SearchField placeholder={t('editor.search')} onSearch={setQuery} />}
        </>
      }
      placeholder={
        <ReplicaGate>
          {isVanEmpty ? (
            <EmptyState icon="package" title={t('vanStock.empty')} hint={emptyHint} />
          ) : (
            <NoMatchState />
          )}
        </ReplicaGate>
      }
      onRefresh={onRefresh}
    />
  );
}

interface StockRowProps {
  item: StockItem;
  pendingAdjustment: number | undefined;
}

function StockRow({ item: { product, qty }, pendingAdjustment }: StockRowProps): ReactElement {
  const warning = getStockWarning(qty, pendingAdjustment);
  return (
    <ListRow
      leading={
        warning ? (
          <IconCircle icon="alert-triangle" tone="warning" />
        ) : (
          <IconCircle icon="package" />
        )
      }
      title={product.name}
      subtitle={warning ?? product.sku}
      subtitleColor={warning ? 'warning' : 'textMuted'}
      value={formatNumber(qty)}
      trailing={
        <Text variant="caption" color="textMuted">
          {product.unit}
        </Text>
      }
    />
  );
}

function getStockWarning(qty: number, pendingAdjustment: number | undefined): string | null {
  if (qty < 0) return t('vanStock.negative');
  if (!pendingAdjustment) return null;
  return t('vanStock.pendingAdjustment', { difference: formatQuantityChange(pendingAdjustment) });
}
