import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { radius, spacing, useColors } from '@/theme';

const STRIP_FIGURE_COUNTS = [3, 2];
const BAR_HEIGHTS = [70, 100, 85, 130, 110, 40, 75];

/** The loading state, in the shape of the figure strips, the bar chart and the rows below them. */
export function ReportSkeleton(): ReactElement {
  const fill = { backgroundColor: useColors().surfaceVariant };
  return (
    <>
      {STRIP_FIGURE_COUNTS.map((figureCount) => (
        <Card key={figureCount} style={styles.row}>
          {range(figureCount).map((index) => (
            <View key={index} style={styles.figure}>
              <View style={[styles.value, fill]} />
              <View style={[styles.label, fill]} />
            </View>
          ))}
        </Card>
      ))}
      <Card>
        <View style={[styles.label, fill]} />
        <View style={styles.row}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, fill, { height }]} />
          ))}
        </View>
      </Card>
      <Skeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  figure: { flex: 1, alignItems: 'center', gap: spacing.md },
  value: { width: '85%', height: 20, borderRadius: radius.round },
  label: { width: '45%', height: 12, borderRadius: radius.round },
  bar: { flex: 1, borderRadius: spacing.xs },
});
