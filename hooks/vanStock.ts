import { useMemo } from 'react';

import { searchIndex } from '@/domain/search';
import { getExpectedStock } from '@/domain/settlements';
import { listStockItems, type StockItem } from '@/domain/stockItems';
import type { StockLevels, Van } from '@/domain/types';

import { useProjection } from './delegateRecords';
import { useProductIndex } from './replica';
import { useCompany } from './services';

/** The signed-in delegate's stock, including queued changes; `null` when it is not tracked. */
export function useOwnVanStock(): StockLevels | null {
  const { tracksVanStock } = useCompany();
  const van = useProjection((projection) => projection.van);
  return useMemo(() => (tracksVanStock ? getExpectedStock(van) : null), [tracksVanStock, van]);
}

/** The products on `van` that match `query`, by name. */
export function useStockItems(van: Van, query = ''): StockItem[] {
  const productIndex = useProductIndex();
  return useMemo(
    () => listStockItems(searchIndex(productIndex, query), getExpectedStock(van)),
    [productIndex, query, van],
  );
}
