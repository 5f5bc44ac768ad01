import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadows, spacing, useColors, type Tone } from '@/theme';

import { playErrorHaptic } from './haptics';
import { IconCircle, type IconName } from './Icon';
import { RowContent } from './ListRow';
import { TONE_ICONS } from './Notice';

interface ToastContent {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
}

const TOAST_CONFIG: ToastConfig = {
  themed: ({ props }: ToastConfigParams<ToastContent>) => <ToastCard {...props} />,
};

export function showToast(content: ToastContent): void {
  const isError = content.tone === 'danger';
  Toast.show({ type: 'themed', props: content, visibilityTime: isError ? 6_000 : 2_500 });
  AccessibilityInfo.announceForAccessibility(content.title);
  if (isError) playErrorHaptic();
}

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={useSafeAreaInsets().top + spacing.sm}
      swipeable={false}
    />
  );
}

function ToastCard({ tone, title, message, icon = TONE_ICONS[tone] }: ToastContent): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.toast, { backgroundColor: colors.surface, borderColor: colors[tone] }]}>
      <RowContent
        leading={<IconCircle icon={icon} tone={tone} size={36} />}
        title={title}
        subtitle={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so the header's buttons stay usable under a toast.
  toast: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.dialog,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
});
