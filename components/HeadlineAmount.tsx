import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LargeAmount, Text } from '@/components/ui';
import type { MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatAmount } from '@/lib/format';

interface HeadlineAmountProps {
  label: string;
  /** `undefined` until it has loaded. */
  amount: MinorUnits | undefined;
  caption: string;
}

/** One large labelled amount, for a gradient. */
export function HeadlineAmount({ label, amount, caption }: HeadlineAmountProps): ReactElement {
  const { currency } = useCompany();
  const value = amount === undefined ? '—' : formatAmount(amount);
  return (
    <View>
      <View accessible aria-label={`${label}: ${value} ${currency}`}>
        <Text color="onPrimaryMuted">{label}</Text>
        <LargeAmount value={value} currency={currency} color="onPrimary" />
      </View>
      <Text color="onPrimaryMuted">{caption}</Text>
    </View>
  );
}
