import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text } from '@/components/ui';
import type { DaySales } from '@/domain/api/reports';
import { getBarInterval, groupSalesBars } from '@/domain/reports/chartData';
import type { DateRange } from '@/domain/types';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { SalesBarChart } from './SalesBarChart';
import { SelectedBar } from './SelectedBar';
import { ReportCard } from '../ReportCard';

interface SalesChartCardProps {
  salesByDay: DaySales[];
  /** Called with the dates of a weekly or monthly bar. */
  onShowDays(dateRange: DateRange): void;
  /** Called with the date of a daily bar. */
  onShowInvoices(dateRange: DateRange): void;
}

export function SalesChartCard({
  salesByDay,
  onShowDays,
  onShowInvoices,
}: SalesChartCardProps): ReactElement {
  const interval = getBarInterval(salesByDay.length);
  const bars = groupSalesBars(salesByDay, interval);
  const maxSales = Math.max(...bars.map((bar) => bar.sales));
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const selectedIndex = pressedIndex ?? bars.findIndex((bar) => bar.sales === maxSales);
  const openRange = interval === 'day' ? onShowInvoices : onShowDays;

  return (
    <ReportCard title={t(`reports.salesChart.titles.${interval}`)}>
      {maxSales === 0 ? (
        <View style={styles.empty}>
          <IconCircle icon="bar-chart-2" size={56} />
          <Text variant="label">{t('reports.noSales')}</Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t('reports.records.emptyHint')}
          </Text>
        </View>
      ) : (
        <>
          <SalesBarChart
            bars={bars}
            interval={interval}
            maxSales={maxSales}
            selectedIndex={selectedIndex}
            onSelect={setPressedIndex}
          />
          <SelectedBar
            bars={bars}
            selectedIndex={selectedIndex}
            onSelect={setPressedIndex}
            actionLabel={t(
              `reports.salesChart.${interval === 'day' ? 'showInvoices' : 'showDays'}`,
            )}
            onOpen={(bar) => openRange(pick(bar, ['startDate', 'endDate']))}
          />
        </>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
