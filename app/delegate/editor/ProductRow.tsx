import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuantityStepper } from '@/components/QuantityStepper';
import { Card, Text, Touchable } from '@/components/ui';
import { calculateLineTotal } from '@/domain/money';
import type { Product } from '@/domain/types';
import { useDrafts } from '@/hooks/delegateRecords';
import { formatAmount, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing, TOUCH_SIZE } from '@/theme';

interface ProductRowProps {
  draftId: string;
  product: Product;
  onChange(product: Product, qty: number): void;
  onEdit(product: Product, qty: number): void;
}

export const ProductRow = memo(function ProductRow({
  draftId,
  product,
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
    <Card style={styles.row}>
      <Touchable onPress={() => onEdit(product, qty)} style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {line ? `${priceText} · ` : priceText}
          {line && (
            <Text variant="caption" color="accent" style={styles.lineTotal}>
              {formatAmount(calculateLineTotal(line))}
            </Text>
          )}
        </Text>
        {!product.active && (
          <Text variant="caption" color="danger">
            {t('editor.inactive')}
          </Text>
        )}
      </Touchable>
      <QuantityStepper
        name={product.name}
        qty={qty}
        onChange={(newQty) => onChange(product, newQty)}
        onEdit={() => onEdit(product, qty)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingEnd: spacing.md },
  texts: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  lineTotal: { fontWeight: '700' },
});
