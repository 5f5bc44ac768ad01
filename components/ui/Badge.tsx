import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  /** `onPrimary` is for a badge on the header gradient. */
  tone: Tone | 'onPrimary';
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(useColors()[tone]) }]}>
      {icon && <Icon name={icon} color={tone} size={12} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.chip,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
