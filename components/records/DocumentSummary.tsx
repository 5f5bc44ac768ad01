import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle, LargeAmount, type IconName } from '@/components/ui';
import type { MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatAmount } from '@/lib/format';
import { spacing, type Tone } from '@/theme';

interface DocumentSummaryProps {
  icon: IconName;
  tone: Tone;
  amount: MinorUnits;
  /** Status badges. */
  children: ReactNode;
}

/** The top of a document's screen: its state and its amount. */
export function DocumentSummary({
  icon,
  tone,
  amount,
  children,
}: DocumentSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <LargeAmount value={formatAmount(amount)} currency={useCompany().currency} />
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
