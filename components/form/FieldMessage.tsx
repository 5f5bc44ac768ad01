import { useEffect, type ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Notice, Text } from '@/components/ui';
import { getValidationText } from '@/lib/errorText';
import { spacing } from '@/theme';

/** The line below a field: its error, otherwise its hint. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: FieldError;
  hint?: string;
}): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.message}>
        {getValidationText(error.message ?? '')}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

/** A failure that belongs to no field. Put it next to the submit button, where it is visible. */
export function FormError({ message }: { message: string | null }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message === null ? null : <Notice tone="danger" title={message} />;
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
