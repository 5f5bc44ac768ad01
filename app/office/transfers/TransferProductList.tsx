import { useState, type ReactElement } from 'react';

import { ReplicaGate } from '@/components/DataStates';
import { ProductQuantityCard } from '@/components/ProductQuantityCard';
import { QuantitySheet } from '@/components/QuantitySheet';
import { EmptyState, ItemList, NoMatchState, Text } from '@/components/ui';
import { AvailabilityText } from '@/components/vans/AvailabilityText';
import { searchIndex } from '@/domain/search';
import { getTransferQty } from '@/domain/stockTransfers';
import type { Product, StockLevels, TransferKind } from '@/domain/types';
import { useProductIndex } from '@/hooks/replica';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import type { TransferForm } from './useTransferForm';

const EMPTY_STATES = {
  all: { title: t('editor.noProducts'), hint: t('editor.noProductsHint') },
  onVan: { title: t('vanStock.empty'), hint: t('stockTransfer.emptyFilterHint') },
  selected: { title: t('stockTransfer.nothingSelected'), hint: t('stockTransfer.emptyFilterHint') },
};
export type TransferFilter = keyof typeof EMPTY_STATES;

interface TransferProductListProps {
  kind: TransferKind;
  form: TransferForm;
  stock: StockLevels;
  filter: TransferFilter;
  query: string;
}

export function TransferProductList({
  kind,
  form,
  stock,
  filter,
  query,
}: TransferProductListProps): ReactElement {
  const [editedProduct, setEditedProduct] = useState<Product | null>(null);
  const selectedIds = new Set(form.lines.map((line) => line.productId));
  const products = searchIndex(useProductIndex(), query).filter(({ id, active }) => {
    if (filter === 'selected') return selectedIds.has(id);
    if (filter === 'onVan') return id in stock;
    return active || id in stock || selectedIds.has(id);
  });

  function renderProduct(product: Product): ReactElement {
    const qty = getTransferQty(form.lines, product.id);
    return (
      <ProductQuantityCard
        name={product.name}
        qty={qty}
        onChange={(newQty) =>
          newQty > qty ? form.addUnit(product) : form.setQuantity(product, newQty)
        }
        onEdit={() => setEditedProduct(product)}
      >
        <Text variant="caption" color="textMuted">
          {joinDetails(product.sku, product.unit, !product.active && t('stockTransfer.inactive'))}
        </Text>
        <AvailabilityText
          stockQty={stock[product.id] ?? 0}
          outgoingQty={kind === 'unload' ? qty : 0}
        />
      </ProductQuantityCard>
    );
  }

  return (
    <>
      <ItemList
        items={products}
        scrollResetKey={`${filter}/${query}`}
        renderItem={renderProduct}
        placeholder={
          <ReplicaGate>
            {query === '' ? (
              <EmptyState icon="package" {...EMPTY_STATES[filter]} />
            ) : (
              <NoMatchState />
            )}
          </ReplicaGate>
        }
      />
      {editedProduct && (
        <QuantitySheet
          product={editedProduct}
          qty={getTransferQty(form.lines, editedProduct.id)}
          onChange={(qty) => form.setQuantity(editedProduct, qty)}
          onClose={() => setEditedProduct(null)}
        />
      )}
    </>
  );
}
