import type { ReactElement } from 'react';

import { getOutcomeText, VisitIcon } from '@/components/tours/VisitIcon';
import { Badge, ListRow } from '@/components/ui';
import type { MinorUnits, Visit } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';

interface StopRowProps {
  visit: Visit;
  salesTotal: MinorUnits;
  onPress(): void;
}

export function StopRow({ visit, salesTotal, onPress }: StopRowProps): ReactElement {
  const customer = useReplica((replica) => replica.customers.get(visit.customerId));
  return (
    <ListRow
      leading={<VisitIcon visit={visit} />}
      title={customer?.name ?? visit.customerName}
      subtitle={visit.outcome === 'pending' ? customer?.address : getOutcomeText(visit)}
      value={salesTotal > 0 ? formatAmount(salesTotal) : undefined}
      trailing={
        visit.skipReason && <Badge tone="warning" label={t(`skipReasons.${visit.skipReason}`)} />
      }
      onPress={onPress}
    />
  );
}
