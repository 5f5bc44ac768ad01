import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { BarInterval, SalesBar } from '@/domain/reports/chartData';
import { formatAmount } from '@/lib/format';
import { formatBarDates, formatBarLabel } from '@/lib/reportText';
import { getTint, spacing, useColors } from '@/theme';

const LABEL_HEIGHT = 20;
/** The width to reserve per character of a label, with the gap to the next label. */
const LABEL_CHARACTER_WIDTH = 10;

export interface BarColumnsProps {
  bars: SalesBar[];
  interval: BarInterval;
  columnWidth: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/**
 * Overlays the chart with one full-height button per bar, because the library's bars have no
 * accessibility label and a short bar cannot be pressed. It also draws the x-axis labels.
 */
export function BarColumns({
  bars,
  interval,
  columnWidth,
  selectedIndex,
  onSelect,
}: BarColumnsProps): ReactElement {
  const selectedStyle = { backgroundColor: getTint(useColors().accent) };
  const labels = bars.map((bar) => formatBarLabel(bar, interval, bars.length));
  const labelWidth = LABEL_CHARACTER_WIDTH * Math.max(...labels.map((label) => label.length));
  const labelStep = Math.ceil(labelWidth / columnWidth);
  const firstLabelIndex = Math.floor((labelStep - 1) / 2);

  return (
    <View style={styles.columns}>
      {bars.map((bar, index) => (
        <Touchable
          key={bar.startDate}
          aria-label={`${formatBarDates(bar)}: ${formatAmount(bar.sales)}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.column, { width: columnWidth }]}
        >
          <View
            style={[styles.highlight, bars.length > 1 && index === selectedIndex && selectedStyle]}
          />
          <View style={[styles.label, { width: labelWidth }]}>
            {index % labelStep === firstLabelIndex && (
              <Text variant="badge" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
                {labels[index]}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row' },
  column: { alignItems: 'center' },
  highlight: { flex: 1, alignSelf: 'stretch', borderRadius: spacing.sm },
  label: { height: LABEL_HEIGHT, justifyContent: 'flex-end', pointerEvents: 'none' },
});
