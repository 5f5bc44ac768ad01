import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui';
import { getAxisMaximum } from '@/domain/reports/chartData';
import type { MinorUnits } from '@/domain/types';
import { formatCompactAmount } from '@/lib/reportText';
import { spacing, typography, useChartColors, useColors } from '@/theme';

import { BarColumns, type BarColumnsProps } from './BarColumns';

const PLOT_HEIGHT = 120;
const Y_AXIS_WIDTH = 36;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.66;
/** Up to this count each bar shows its value; more bars share a y-axis. */
const MAX_LABELLED_BAR_COUNT = 7;
/** Scales the axis so that a value fits above the highest bar. */
const VALUE_LABEL_SCALE = 1.15;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;

type SalesBarChartProps = Omit<BarColumnsProps, 'columnWidth'> & { maxSales: MinorUnits };

export function SalesBarChart({ maxSales, ...columnProps }: SalesBarChartProps): ReactElement {
  const { bars } = columnProps;
  const colors = useColors();
  const chartColors = useChartColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasYAxis = bars.length > MAX_LABELLED_BAR_COUNT;
  const yAxisWidth = hasYAxis ? Y_AXIS_WIDTH * fontScale : 0;
  const plotWidth = windowWidth - HORIZONTAL_PADDING - yAxisWidth;
  const columnWidth = plotWidth / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;
  const barRadius = Math.min(barWidth / 3, 6);
  const maxValue = hasYAxis ? getAxisMaximum(maxSales) : maxSales * VALUE_LABEL_SCALE;

  function renderValue(sales: MinorUnits): ReactElement {
    return (
      <View style={[styles.value, { width: columnWidth }]}>
        <Text variant="badge" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
          {formatCompactAmount(sales)}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.plot}>
        <BarChart
          data={bars.map(({ sales }) => ({
            value: sales,
            topLabelComponent: hasYAxis ? undefined : () => renderValue(sales),
          }))}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={maxValue}
          minHeight={2}
          barWidth={barWidth}
          spacing={barGap}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={barRadius}
          barBorderTopRightRadius={barRadius}
          showGradient
          gradientColor={chartColors.barTop}
          frontColor={chartColors.barBottom}
          hideAxesAndRules={!hasYAxis}
          noOfSections={2}
          rulesType="solid"
          rulesColor={colors.divider}
          xAxisColor={colors.divider}
          yAxisThickness={0}
          // Half a gap centres each bar in its column.
          yAxisLabelWidth={yAxisWidth + barGap / 2}
          yAxisLabelTexts={[0, maxValue / 2, maxValue].map(formatCompactAmount)}
          yAxisTextStyle={[typography.badge, { color: colors.textMuted }]}
          animationDuration={0}
          disablePress
          disableScroll
        />
      </View>
      <BarColumns {...columnProps} columnWidth={columnWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none', overflow: 'hidden' },
  value: { paddingBottom: 2 },
});
