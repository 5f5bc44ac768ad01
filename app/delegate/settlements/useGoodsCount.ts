import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui';
import {
  countUncountedProducts,
  listStockCounts,
  type CountedQuantities,
} from '@/domain/goodsCount';
import { LIMITS } from '@/domain/limits';
import type { StockCount, StockLevels } from '@/domain/types';
import { useProductIndex } from '@/hooks/replica';
import { useDelegateWorkspace } from '@/hooks/services';
import { useOwnVanStock } from '@/hooks/vanStock';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

export interface GoodsCount {
  stock: StockLevels;
  quantities: CountedQuantities;
  stockCounts: StockCount[];
  uncountedCount: number;
  /** Refuses, with a message, more products than one settlement can hold. */
  changeQuantities(quantities: CountedQuantities): void;
}

/** The goods count of an open settlement form; `null` when van stock is not tracked. */
export function useGoodsCount(): GoodsCount | null {
  const stock = useOwnVanStock();
  const products = useProductIndex().items;
  const { goodsCountDraft } = useDelegateWorkspace().delegate;
  // An interrupted count is resumed only if the stock has not changed since.
  const [quantities, setQuantities] = useState<CountedQuantities>(() => {
    const { savedCount } = goodsCountDraft;
    return savedCount && isEqual(savedCount.stock, stock) ? savedCount.quantities : {};
  });
  useEffect(() => () => goodsCountDraft.saveCount(null), [goodsCountDraft]);
  if (!stock) return null;

  function changeQuantities(newQuantities: CountedQuantities): void {
    if (Object.keys(newQuantities).length <= LIMITS.stockLineCount) {
      setQuantities(newQuantities);
      goodsCountDraft.saveCount(stock && { stock, quantities: newQuantities });
    } else {
      const limit = formatNumber(LIMITS.stockLineCount);
      showToast({ tone: 'danger', title: t('goodsCount.limit', { limit }) });
    }
  }

  return {
    stock,
    quantities,
    stockCounts: listStockCounts(products, quantities, stock),
    uncountedCount: countUncountedProducts(quantities, stock),
    changeQuantities,
  };
}

export function describeCountProgress({ stockCounts, uncountedCount }: GoodsCount): string {
  return t('goodsCount.progress', {
    countedCount: formatNumber(stockCounts.length),
    totalCount: formatNumber(stockCounts.length + uncountedCount),
  });
}
