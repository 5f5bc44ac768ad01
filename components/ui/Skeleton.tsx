import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { t } from '@/lib/i18n';
import { radius, spacing, useColors } from '@/theme';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** The loading state: cards in the shape of list rows. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const fill = { backgroundColor: useColors().surfaceVariant };
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {range(rowCount).map((index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.subtitleLine, fill]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  circle: { width: 40, height: 40, borderRadius: radius.round },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '65%', height: 14, borderRadius: radius.round },
  subtitleLine: { width: '40%', height: 10, borderRadius: radius.round },
});
