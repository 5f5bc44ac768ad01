import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { BalanceSummary } from '@/components/customers/BalanceSummary';
import { ContactActions } from '@/components/customers/ContactActions';
import { getOutcomeText } from '@/components/tours/VisitIcon';
import { EmptyState, Notice, Screen, StackHeader } from '@/components/ui';
import { findVisit } from '@/domain/tours';
import type { Visit } from '@/domain/types';
import { useProjectedBalance, useProjection } from '@/hooks/delegateRecords';
import { useCustomerPosClass } from '@/hooks/posClasses';
import { useReplica } from '@/hooks/replica';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getPosClassText } from '@/lib/recordText';

import { RecentActivity } from './RecentActivity';
import { SaleShortcuts } from './SaleShortcuts';
import { VisitActions } from './VisitActions';

/** A customer at a stop of a tour, or opened from the Customers tab outside any tour. */
export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const target = route.params;
  const customer = useReplica((replica) => replica.customers.get(target.customerId));
  const posClass = useCustomerPosClass(customer);
  const balance = useProjectedBalance(customer);
  const tour = useProjection((projection) =>
    target.tourId === null ? undefined : projection.tours.get(target.tourId),
  );
  const visit = tour && findVisit(tour, target.visitId);
  const stopText =
    tour && visit && t('visit.stopPosition', { order: visit.order, stopCount: tour.visits.length });
  const canRecord = !tour || tour.state === 'in_progress';

  const header = (
    <StackHeader
      title={customer?.name ?? visit?.customerName ?? t('visit.title')}
      subtitle={joinDetails(stopText, posClass && getPosClassText(posClass))}
      actions={customer && <ContactActions customer={customer} />}
    >
      {customer && <BalanceSummary balance={balance} creditLimit={customer.creditLimit} />}
    </StackHeader>
  );
  const hasActions = customer !== undefined || visit?.outcome === 'pending';

  return (
    <Screen
      header={header}
      footer={hasActions && <VisitActions target={target} customer={customer} tour={tour} />}
    >
      {visit && <OutcomeNotice visit={visit} />}
      {customer?.archived && (
        <Notice
          tone="textMuted"
          icon="archive"
          title={t('customer.archived')}
          message={t('visit.archivedHint')}
        />
      )}
      {customer && !customer.archived && canRecord && <SaleShortcuts target={target} />}
      {customer ? (
        <RecentActivity customerId={customer.id} />
      ) : (
        <EmptyState
          icon="user-x"
          tone="textMuted"
          title={t('visit.customerRemoved')}
          hint={t('visit.customerRemovedHint')}
        />
      )}
    </Screen>
  );
}

function OutcomeNotice({ visit }: { visit: Visit }): ReactElement | null {
  if (visit.outcome === 'pending') return null;
  const message = joinDetails(
    visit.skipReason && t(`skipReasons.${visit.skipReason}`),
    visit.skipNote,
  );
  return (
    <Notice
      tone={visit.outcome === 'visited' ? 'success' : 'warning'}
      title={getOutcomeText(visit)}
      message={message}
    />
  );
}
