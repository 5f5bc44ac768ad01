import { useCallback, useState, type ReactElement } from 'react';

import { QuantitySheet } from '@/components/QuantitySheet';
import {
  Button,
  EmptyState,
  ItemList,
  NoMatchState,
  playSelectionHaptic,
  showToast,
} from '@/components/ui';
import type { Product } from '@/domain/types';
import { useDelegateWorkspace } from '@/hooks/services';
import { useOwnVanStock } from '@/hooks/vanStock';
import { getErrorText } from '@/lib/errorText';
import { t } from '@/lib/i18n';
import { setDraftQuantity, type DraftTarget } from '@/services/sales/drafts';

import { ProductRow } from './ProductRow';
import { useListedProducts, type ProductFilter } from './useListedProducts';

const EMPTY_TITLE_KEYS = {
  onVan: 'vanStock.empty',
  onInvoice: 'editor.noLines',
  boughtBefore: 'editor.noPurchases',
} as const;

interface ProductListProps {
  target: DraftTarget;
  filter: ProductFilter;
  query: string;
  onShowAll(): void;
}

export function ProductList({ target, ...props }: ProductListProps): ReactElement {
  const workspace = useDelegateWorkspace();
  const stock = useOwnVanStock();
  const products = useListedProducts(target, props.filter, props.query);
  const [editedLine, setEditedLine] = useState<{ product: Product; qty: number } | null>(null);
  const editQuantity = useCallback(
    (product: Product, qty: number) => setEditedLine({ product, qty }),
    [],
  );
  const changeQuantity = useCallback(
    (product: Product, qty: number) => {
      playSelectionHaptic();
      setDraftQuantity(workspace, target, product, qty).catch((error: unknown) =>
        showToast({ tone: 'danger', title: getErrorText(error) }),
      );
    },
    [workspace, target],
  );

  return (
    <>
      <ItemList
        items={products}
        scrollResetKey={props.query}
        renderItem={(product) => (
          <ProductRow
            draftId={target.draftId}
            product={product}
            stockQty={stock ? (stock[product.id] ?? 0) : null}
            onChange={changeQuantity}
            onEdit={editQuantity}
          />
        )}
        placeholder={<ProductPlaceholder {...props} />}
      />
      {editedLine && (
        <QuantitySheet
          {...editedLine}
          onChange={(qty) => changeQuantity(editedLine.product, qty)}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

function ProductPlaceholder({
  filter,
  query,
  onShowAll,
}: Omit<ProductListProps, 'target'>): ReactElement {
  if (query !== '') return <NoMatchState />;
  if (filter === 'all')
    return (
      <EmptyState icon="package" title={t('editor.noProducts')} hint={t('editor.noProductsHint')} />
    );
  return (
    <EmptyState icon="package" title={t(EMPTY_TITLE_KEYS[filter])}>
      <Button variant="tinted" label={t('editor.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
