import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeAmount, ProgressBar, Text } from '@/components/ui';
import type { MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

/** A customer's balance and credit use, for the header gradient. */
export function BalanceSummary({
  balance,
  creditLimit,
}: {
  balance: MinorUnits;
  creditLimit: MinorUnits | null;
}): ReactElement {
  const { currency } = useCompany();
  return (
    <View style={styles.summary}>
      <View accessible aria-label={`${t('balance.title')}: ${formatAmount(balance)} ${currency}`}>
        <Text color="onPrimaryMuted">{t(balance < 0 ? 'balance.inCredit' : 'balance.title')}</Text>
        <LargeAmount value={formatAmount(balance)} currency={currency} color="onPrimary" />
      </View>
      {creditLimit === null ? (
        <Text color="onPrimaryMuted">{t('balance.noCreditLimit')}</Text>
      ) : (
        <CreditUse balance={balance} creditLimit={creditLimit} />
      )}
    </View>
  );
}

function CreditUse({
  balance,
  creditLimit,
}: {
  balance: MinorUnits;
  creditLimit: MinorUnits;
}): ReactElement {
  const limitText = t('balance.creditLimit', { amount: formatAmount(creditLimit) });
  const amount = formatAmount(Math.abs(creditLimit - balance));
  return (
    <>
      <ProgressBar
        fraction={balance / Math.max(creditLimit, 1)}
        label={limitText}
        color="onPrimary"
      />
      <View style={styles.creditRow}>
        <Text color="onPrimaryMuted">
          {t(balance > creditLimit ? 'balance.overLimit' : 'balance.available', { amount })}
        </Text>
        <Text color="onPrimaryMuted">{limitText}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  creditRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
