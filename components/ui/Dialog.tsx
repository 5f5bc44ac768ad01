import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { radius, spacing, useColors, type Tone } from '@/theme';

import { Button, ButtonRow } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isLoading?: boolean;
  children?: ReactNode;
}

/** A confirmation. Render it only while it is open. */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onCancel,
  isLoading,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Not a percentage: on iOS, Paper applies it inside a wrapper that is as high as the content.
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - 2 * spacing.xl;
  return (
    <Overlay
      onDismiss={onCancel}
      contentStyle={[styles.dialog, { backgroundColor: useColors().surface, maxHeight }]}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          <IconCircle icon={icon} tone={tone} size={64} />
          <Text role="heading" variant="screenTitle" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        </View>
        {children}
        <ButtonRow>
          <Button variant="tinted" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={tone === 'danger' ? 'tinted' : 'filled'}
            tone={tone}
            label={confirmLabel}
            onPress={onConfirm}
            isLoading={isLoading}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

export function DiscardDialog(props: Pick<DialogProps, 'onConfirm' | 'onCancel'>): ReactElement {
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, borderRadius: radius.dialog },
  content: { padding: spacing.xl, gap: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm },
});
