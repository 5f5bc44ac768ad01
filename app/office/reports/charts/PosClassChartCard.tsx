import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui';
import type { PosClassSales } from '@/domain/api/reports';
import { limitSlices } from '@/domain/reports/chartData';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatShare } from '@/lib/reportText';
import { radius, spacing, useChartColors, useColors } from '@/theme';

import { ReportCard } from '../ReportCard';

/** The radius as a fraction of the window's width. */
const RADIUS_RATIO = 0.145;
const MAX_RADIUS = 64;
const INNER_RADIUS_RATIO = 0.62;

/** The legend states each value, so it is also the chart's text alternative. */
export function PosClassChartCard({ posClasses }: { posClasses: PosClassSales[] }): ReactElement {
  const colors = useColors();
  const sliceColors = useChartColors().slices;
  const pieRadius = Math.min(Math.round(useWindowDimensions().width * RADIUS_RATIO), MAX_RADIUS);
  const slices = limitSlices(posClasses, sliceColors.length, t('reports.posClassChart.remainder'));
  const totalSales = sumBy(slices, (slice) => slice.sales);
  const isEmpty = slices.length === 0;
  const data = isEmpty
    ? [{ value: 1, color: colors.surfaceVariant }]
    : slices.map(({ sales }, index) => ({ value: sales, color: sliceColors[index] }));

  return (
    <ReportCard title={t('reports.posClassChart.title')}>
      <View style={styles.content}>
        <View aria-hidden style={styles.chart}>
          <PieChart
            donut
            data={data}
            radius={pieRadius}
            innerRadius={pieRadius * INNER_RADIUS_RATIO}
            innerCircleColor={colors.surface}
            strokeColor={colors.surface}
            strokeWidth={2}
          />
        </View>
        <View style={styles.legend}>
          {isEmpty && <Text color="textMuted">{t('reports.noSales')}</Text>}
          {slices.map(({ id, name, sales }, index) => (
            <LegendRow
              key={id}
              name={name}
              amount={formatAmount(sales)}
              share={formatShare(sales, totalSales)}
              color={sliceColors[index]}
            />
          ))}
        </View>
      </View>
    </ReportCard>
  );
}

interface LegendRowProps {
  name: string;
  amount: string;
  share: string;
  color: string | undefined;
}

function LegendRow({ name, amount, share, color }: LegendRowProps): ReactElement {
  return (
    <View accessible aria-label={`${name}: ${amount}, ${share}`} style={styles.legendRow}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <View style={styles.fill}>
        <View style={styles.legendRow}>
          <Text numberOfLines={3} style={styles.fill}>
            {name}
          </Text>
          <Text variant="label">{share}</Text>
        </View>
        <Text variant="badge" color="textMuted">
          {amount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  chart: { pointerEvents: 'none' },
  legend: { flex: 1, gap: spacing.sm },
  legendRow: { flexDirection: 'row', gap: spacing.sm },
  marker: { width: 10, height: 10, marginTop: 5, borderRadius: radius.round },
  fill: { flex: 1 },
});
