import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { sumCustomerDebt } from '@/domain/reports/figures';
import { useHasPulled } from '@/hooks/replica';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';

import { useCurrentCustomers } from './useCurrentCustomers';

/** The debt comes from the replica's balances, so it does not depend on the report's dates. */
export function CustomerDebtCard({ onPress }: { onPress(): void }): ReactElement | null {
  const customers = useCurrentCustomers();
  const hasPulled = useHasPulled();

  if (!hasPulled) return null;
  return (
    <ListRow
      title={t('reports.customerDebt')}
      subtitle={t('reports.customerDebtHint')}
      value={formatAmount(sumCustomerDebt(customers.values()))}
      onPress={onPress}
    />
  );
}
