import type { ReactElement } from 'react';

import { Badge, IconCircle, ListRow } from '@/components/ui';
import type { Customer, MinorUnits } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { formatAmount, getInitials, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

interface CustomerRowProps {
  customer: Customer;
  balance: MinorUnits;
  onPress(): void;
}

export function CustomerRow({ customer, balance, onPress }: CustomerRowProps): ReactElement {
  const posClass = useReplica((replica) => replica.posClasses.get(customer.posClassId));
  const isOverLimit = customer.creditLimit !== null && balance > customer.creditLimit;
  return (
    <ListRow
      leading={
        <IconCircle
          text={getInitials(customer.name)}
          tone={customer.archived ? 'textMuted' : 'accent'}
        />
      }
      title={customer.name}
      subtitle={joinDetails(posClass?.name, customer.address)}
      value={formatAmount(balance)}
      valueColor={balance === 0 ? 'textMuted' : 'text'}
      trailing={
        customer.archived ? (
          <Badge tone="textMuted" label={t('customer.archived')} />
        ) : (
          isOverLimit && <Badge tone="warning" label={t('balance.overLimitBadge')} />
        )
      }
      onPress={onPress}
    />
  );
}
