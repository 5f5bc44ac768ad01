import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle, ProgressBar, Text } from '@/components/ui';
import type { RankedProduct } from '@/domain/api/reports';
import { TOP_PRODUCT_COUNT } from '@/domain/reports/aggregation';
import { formatAmount, formatNumber, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { ReportCard } from './ReportCard';

export function TopProductsCard({ products }: { products: RankedProduct[] }): ReactElement {
  const maxLineValue = Math.max(1, ...products.map((product) => product.lineValue));
  return (
    <ReportCard title={t('reports.topProducts', { productCount: TOP_PRODUCT_COUNT })}>
      {products.length === 0 && <Text color="textMuted">{t('reports.noSales')}</Text>}
      {products.map(({ id, name, unit, qty, lineValue }, index) => (
        <View key={id} accessible style={styles.row}>
          <IconCircle text={String(index + 1)} size={32} />
          <View style={styles.details}>
            <Text variant="label" numberOfLines={3}>
              {name}
            </Text>
            <View style={styles.values}>
              <Text variant="caption" color="textMuted" style={styles.quantity}>
                {`${formatNumber(qty)} ${isolateDirection(unit)}`}
              </Text>
              <Text variant="label">{formatAmount(lineValue)}</Text>
            </View>
            <View aria-hidden>
              <ProgressBar label={name} fraction={lineValue / maxLineValue} />
            </View>
          </View>
        </View>
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 2 },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  quantity: { flex: 1 },
});
