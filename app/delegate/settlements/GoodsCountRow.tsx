import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { getDifferenceTone } from '@/components/vans/Differences';
import { getNearestCount } from '@/domain/goodsCount';
import { calculateCountDifference } from '@/domain/settlements';
import type { StockItem } from '@/domain/stockItems';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { describeExpectedQuantity, formatQuantityChange } from '@/lib/vanText';
import { getTint, radius, spacing, TOUCH_SIZE, useColors } from '@/theme';

interface GoodsCountRowProps {
  item: StockItem;
  /** `undefined` until the product is counted. */
  countedQty: number | undefined;
  onChange(countedQty: number): void;
  onEdit(): void;
}

export function GoodsCountRow({
  item,
  countedQty,
  onChange,
  onEdit,
}: GoodsCountRowProps): ReactElement {
  const colors = useColors();
  const { name } = item.product;
  const difference = calculateCountDifference({
    countedQty: countedQty ?? item.qty,
    expectedQty: item.qty,
  });
  const tone = countedQty === undefined ? 'accent' : getDifferenceTone(difference);
  const buttonStyle = [styles.button, { backgroundColor: getTint(colors[tone]) }];

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Touchable onPress={() => onEdit()} style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeExpectedQuantity(item)}
        </Text>
        {difference !== 0 && (
          <Text variant="caption" color={tone}>
            {t('goodsCount.difference', { difference: formatQuantityChange(difference) })}
          </Text>
        )}
      </Touchable>
      {countedQty === undefined ? (
        <Touchable
          aria-label={t('goodsCount.asExpectedLabel', { name })}
          onPress={() => onChange(getNearestCount(item.qty))}
          style={buttonStyle}
        >
          <Text variant="label" color={tone}>
            {t('goodsCount.asExpected')}
          </Text>
        </Touchable>
      ) : (
        <Touchable
          aria-label={t('goodsCount.countedLabel', { name, quantity: formatNumber(countedQty) })}
          onPress={() => onEdit()}
          style={buttonStyle}
        >
          <Icon name={difference === 0 ? 'check' : 'alert-triangle'} color={tone} size={16} />
          <Text variant="rowTitle" color={tone}>
            {formatNumber(countedQty)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 104,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
});
