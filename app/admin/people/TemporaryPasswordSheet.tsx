import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyButton } from '@/components/CopyButton';
import { Button, FigureRow, Notice, Sheet, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { getTint, radius, spacing, useColors } from '@/theme';

export interface TemporaryCredentials {
  name: string;
  email: string;
  temporaryPassword: string;
}

interface TemporaryPasswordSheetProps {
  credentials: TemporaryCredentials;
  onClose(): void;
}

export function TemporaryPasswordSheet({
  credentials: { name, email, temporaryPassword },
  onClose,
}: TemporaryPasswordSheetProps): ReactElement {
  const colors = useColors();
  return (
    <Sheet
      title={t('people.password.title')}
      subtitle={name}
      onClose={onClose}
      footer={<Button icon="check" label={t('common.done')} onPress={onClose} />}
    >
      <FigureRow label={t('signIn.email')} value={email} />
      <View style={[styles.passwordRow, { backgroundColor: getTint(colors.accent) }]}>
        <Text selectable variant="screenTitle" style={styles.password}>
          {temporaryPassword}
        </Text>
        <CopyButton label={t('people.password.copy')} text={temporaryPassword} />
      </View>
      <Notice
        tone="warning"
        icon="eye-off"
        title={t('people.password.shownOnce')}
        message={t('people.password.shownOnceHint')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  passwordRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  password: { flex: 1, letterSpacing: 1 },
});
