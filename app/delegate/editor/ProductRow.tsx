import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProductQuantityCard } from '@/components/ProductQuantityCard';
import { Text } from '@/components/ui';
import { AvailabilityText } from '@/components/vans/AvailabilityText';
import { calculateLineTotal } from '@/domain/money';
import type { Product } from '@/domain/types';
import { useDrafts } from '@/hooks/delegateRecords';
import { formatAmount, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

interface ProductRowProps {
  draftId: string;
  product: Product;
  /** `null` when van stock is not tracked. */
  stockQty: number | null;
  onChange(product: Product, qty: number): void;
  onEdit(product: Product, qty: number): void;
}

export const ProductRow = memo(function ProductRow({
  draftId,
  product,
  stockQty,
  onChange,
  onEdit,
}: ProductRowProps): ReactElement {
  const line = useDrafts((draftsById) =>
    draftsById[draftId]?.lines.find(({ productId }) => productId === product.id),
  );
  const qty = line?.qty ?? 0;
  const priceText = t('editor.pricePerUnit', {
    price: formatAmount((line ?? product).unitPrice),
    unit: isolateDirection(product.unit),
  });

  return (
    <ProductQuantityCard
      name={product.name}
      qty={qty}
      onChange={(newQty) => onChange(product, newQty)}
      onEdit={() => onEdit(product, qty)}
    >
      <Text variant="caption" color="textMuted">
        {line ? `${priceText} · ` : priceText}
        {line && (
          <Text variant="caption" color="accent" style={styles.lineTotal}>
            {formatAmount(calculateLineTotal(line))}
          </Text>
        )}
      </Text>
      {stockQty !== null && <AvailabilityText stockQty={stockQty} outgoingQty={qty} />}
      {!product.active && (
        <Text variant="caption" color="danger">
          {t('editor.inactive')}
        </Text>
      )}
    </ProductQuantityCard>
  );
});

const styles = StyleSheet.create({ lineTotal: { fontWeight: '700' } });
