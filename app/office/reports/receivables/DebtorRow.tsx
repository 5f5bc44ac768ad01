import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/ui';
import { getOldestBucket, type AgingBucket, type Debtor } from '@/domain/receivables';
import { formatAmount, getInitials, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { BUCKET_TONES } from './bucketTones';

interface DebtorRowProps {
  debtor: Debtor;
  /** The age whose debt the row shows; `null` shows the whole debt. */
  bucket: AgingBucket | null;
}

export function DebtorRow({ debtor: { customer, aging }, bucket }: DebtorRowProps): ReactElement {
  const navigation = useNavigation();
  const oldestBucket = getOldestBucket(aging);
  const debtText = bucket
    ? t('receivables.totalDebt', { amount: formatAmount(customer.balance) })
    : t('receivables.oldestDebt', { age: t(`receivables.buckets.${oldestBucket}`) });
  return (
    <ListRow
      leading={
        <IconCircle text={getInitials(customer.name)} tone={BUCKET_TONES[bucket ?? oldestBucket]} />
      }
      title={customer.name}
      subtitle={joinDetails(debtText, customer.archived && t('customer.archived'))}
      value={formatAmount(bucket ? aging[bucket] : customer.balance)}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
    />
  );
}
