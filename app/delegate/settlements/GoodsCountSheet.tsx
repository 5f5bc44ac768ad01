import { useState, type ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ItemList,
  NoMatchState,
  playSelectionHaptic,
  Sheet,
  SheetSearchField,
  Text,
} from '@/components/ui';
import { completeCount } from '@/domain/goodsCount';
import { searchIndex } from '@/domain/search';
import { createStockItem, type StockItem } from '@/domain/stockItems';
import { useProductIndex } from '@/hooks/replica';
import { t } from '@/lib/i18n';

import { CountEntrySheet } from './CountEntrySheet';
import { GoodsCountRow } from './GoodsCountRow';
import { describeCountProgress, type GoodsCount } from './useGoodsCount';

interface GoodsCountSheetProps {
  goodsCount: GoodsCount;
  onClose(): void;
}

export function GoodsCountSheet({ goodsCount, onClose }: GoodsCountSheetProps): ReactElement {
  const { stock, quantities, uncountedCount, changeQuantities } = goodsCount;
  const [query, setQuery] = useState('');
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);
  // A search covers the whole catalogue, so that goods without recorded stock can be counted.
  const items = searchIndex(useProductIndex(), query)
    .filter(({ id }) => query !== '' || id in stock || id in quantities)
    .map((product) => createStockItem(product, stock));

  function setCount({ id }: StockItem, countedQty: number): void {
    playSelectionHaptic();
    changeQuantities({ ...quantities, [id]: countedQty });
  }

  const footer =
    uncountedCount > 0 ? (
      <Button
        variant="tinted"
        icon="check-square"
        label={t('goodsCount.restAsExpected')}
        onPress={() => changeQuantities(completeCount(quantities, stock))}
      />
    ) : (
      <Button icon="check" label={t('common.done')} onPress={onClose} />
    );
  const emptyState = (
    <EmptyState icon="package" title={t('vanStock.empty')} hint={t('goodsCount.emptyHint')} />
  );

  return (
    <>
      <Sheet
        title={t('goodsCount.open')}
        subtitle={describeCountProgress(goodsCount)}
        onClose={onClose}
        footer={footer}
        hasList
      >
        <SheetSearchField placeholder={t('editor.search')} onSearch={setQuery} />
        <ItemList
          items={items}
          scrollResetKey={query}
          renderItem={(item) => (
            <GoodsCountRow
              item={item}
              countedQty={quantities[item.id]}
              onChange={(countedQty) => setCount(item, countedQty)}
              onEdit={() => setEditedItem(item)}
            />
          )}
          header={
            items.length > 0 &&
            query === '' && <Text color="textMuted">{t('goodsCount.hint')}</Text>
          }
          placeholder={query === '' ? emptyState : <NoMatchState />}
        />
      </Sheet>
      {editedItem && (
        <CountEntrySheet
          item={editedItem}
          countedQty={quantities[editedItem.id]}
          onChange={(countedQty) => setCount(editedItem, countedQty)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
