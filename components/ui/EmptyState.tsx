import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ErrorCode } from '@/domain/errors';
import { getErrorCodeText } from '@/lib/errorText';
import { t } from '@/lib/i18n';
import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import { useIsTallScreen } from './useIsTallScreen';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone, children }: EmptyStateProps): ReactElement {
  const isTallScreen = useIsTallScreen();
  return (
    <View style={[styles.container, isTallScreen && styles.tallContainer]}>
      <IconCircle icon={icon} tone={tone} size={isTallScreen ? 96 : 56} />
      <Text variant="screenTitle" isCentered style={styles.title}>
        {title}
      </Text>
      {hint ? (
        <Text color="textMuted" isCentered>
          {hint}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** The empty state of one section, on a screen that has other content. */
export function EmptyCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Card>
  );
}

export function NoMatchState(): ReactElement {
  return (
    <EmptyState
      icon="search"
      tone="textMuted"
      title={t('common.noMatch.title')}
      hint={t('common.noMatch.hint')}
    />
  );
}

export function ErrorState({
  errorCode,
  onRetry,
}: {
  errorCode: ErrorCode;
  onRetry(): void;
}): ReactElement {
  const isOffline = errorCode === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      hint={getErrorCodeText(errorCode)}
    >
      <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tallContainer: { paddingVertical: 56 },
  title: { marginTop: spacing.sm },
  actions: { marginTop: spacing.sm, minWidth: 200, gap: spacing.sm },
});
