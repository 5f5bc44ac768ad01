import type { ReactElement } from 'react';

import { HeadlineAmount } from '@/components/HeadlineAmount';
import type { Van } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { describeLastSettlement } from '@/lib/vanText';

export function UnsettledCash({ van }: { van: Van }): ReactElement {
  return (
    <HeadlineAmount
      label={t('settlement.unsettledCash')}
      amount={van.unsettledAmounts.cash}
      caption={describeLastSettlement(van, useToday())}
    />
  );
}
