import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import type { SalesBar } from '@/domain/reports/chartData';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatBarDates } from '@/lib/reportText';
import { radius, spacing, useColors } from '@/theme';

interface SelectedBarProps {
  bars: SalesBar[];
  selectedIndex: number;
  onSelect(index: number): void;
  actionLabel: string;
  onOpen(bar: SalesBar): void;
}

/** The exact value of the selected bar. Its arrows select bars that are too narrow to press. */
export function SelectedBar({
  bars,
  selectedIndex,
  onSelect,
  actionLabel,
  onOpen,
}: SelectedBarProps): ReactElement | null {
  const colors = useColors();
  const bar = bars[selectedIndex];
  if (!bar) return null;
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <IconButton
        icon="chevron-left"
        label={t('reports.salesChart.previous')}
        isDisabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Touchable aria-live="polite" onPress={() => onOpen(bar)} style={styles.action}>
        <View style={styles.values}>
          <Text color="textMuted" isCentered>
            {formatBarDates(bar)}
          </Text>
          <Text variant="label">{formatAmount(bar.sales)}</Text>
        </View>
        <Text variant="badge" color="accent" isCentered>
          {actionLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('reports.salesChart.next')}
        isDisabled={selectedIndex === bars.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card },
  action: { flex: 1, paddingVertical: spacing.sm },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
