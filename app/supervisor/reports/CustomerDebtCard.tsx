import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { sumCustomerDebt } from '@/domain/reports/figures';
import { useReplica } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';

/** The debt comes from the replica's balances, so it does not depend on the report's dates. */
export function CustomerDebtCard(): ReactElement | null {
  const { sync } = useWorkspace();
  const customers = useReplica((replica) => replica.customers);
  const hasPulled = useReplica((replica) => replica.position !== null);
  // The report reloads on focus, and the balances beside it must be as recent.
  useFocusEffect(useCallback(() => void sync.runSync(), [sync]));

  if (!hasPulled) return null;
  return (
    <ListRow
      title={t('reports.customerDebt')}
      subtitle={t('reports.customerDebtHint')}
      value={formatAmount(sumCustomerDebt(customers.values()))}
    />
  );
}
