import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LargeAmount, Text } from '@/components/ui';
import type { MinorUnits, Van } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatAmount, formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { describeLastSettlement } from '@/lib/vanText';

interface HeaderAmountProps {
  label: string;
  amount: MinorUnits;
  caption: string;
}

/** The main amount of a screen, for the header gradient. */
export function HeaderAmount({ label, amount, caption }: HeaderAmountProps): ReactElement {
  const { currency } = useCompany();
  return (
    <View>
      <View accessible aria-label={`${label}: ${formatMoney(amount, currency)}`}>
        <Text color="onPrimaryMuted">{label}</Text>
        <LargeAmount value={formatAmount(amount)} currency={currency} color="onPrimary" />
      </View>
      <Text color="onPrimaryMuted">{caption}</Text>
    </View>
  );
}

export function UnsettledCash({ van }: { van: Van }): ReactElement {
  return (
    <HeaderAmount
      label={t('settlement.unsettledCash')}
      amount={van.unsettledAmounts.cash}
      caption={describeLastSettlement(van, useToday())}
    />
  );
}
