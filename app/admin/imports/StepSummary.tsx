import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface StepSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** The card at the top of a step that says where the import stands. */
export function StepSummary({ icon, tone, title, hint, children }: StepSummaryProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={72} />
        <Text role="heading" variant="screenTitle" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {hint}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm },
});
