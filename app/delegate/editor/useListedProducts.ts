import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { searchIndex } from '@/domain/search';
import type { InvoiceDraft, Product } from '@/domain/types';
import { useDrafts, useProjection } from '@/hooks/delegateRecords';
import { useProductIndex } from '@/hooks/replica';
import { useOwnVanStock } from '@/hooks/vanStock';
import type { DraftTarget } from '@/services/sales/drafts';

export type ProductFilter = 'all' | 'onVan' | 'boughtBefore' | 'onInvoice';

/** An inactive product is listed only while it is on the draft, so that it can be removed. */
export function useListedProducts(
  { draftId, customerId }: DraftTarget,
  filter: ProductFilter,
  query: string,
): Product[] {
  const productIndex = useProductIndex();
  const stock = useOwnVanStock();
  const invoices = useProjection((projection) => projection.invoices);
  const draftProductIds = useDrafts(
    useShallow(
      (draftsById: Record<string, InvoiceDraft>) =>
        new Set(draftsById[draftId]?.lines.map((line) => line.productId)),
    ),
  );
  const boughtProductIds = useMemo(() => {
    const customerInvoices = [...invoices.values()].filter(
      (invoice) => invoice.customerId === customerId && invoice.status === 'issued',
    );
    return new Set(
      customerInvoices.flatMap((invoice) => invoice.lines.map((line) => line.productId)),
    );
  }, [invoices, customerId]);

  return useMemo(
    () =>
      searchIndex(productIndex, query).filter(({ id, active }) => {
        if (filter === 'onInvoice') return draftProductIds.has(id);
        if (filter === 'onVan') return active && (stock?.[id] ?? 0) > 0;
        if (filter === 'boughtBefore') return active && boughtProductIds.has(id);
        return active || draftProductIds.has(id);
      }),
    [productIndex, query, filter, draftProductIds, boughtProductIds, stock],
  );
}
