import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  info: 'info',
  textMuted: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A message inside the content, which is a live region for Android's screen reader. */
export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  trailing,
}: NoticeProps): ReactElement {
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(useColors()[tone]) }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message ? <Text>{message}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
