import type { ReactElement } from 'react';

import { TourStateBadge } from '@/components/tours/TourStateBadge';
import { Button, Card, IconCircle, RowContent } from '@/components/ui';
import { findNextVisit } from '@/domain/tours';
import type { Tour } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { formatDay, formatTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { StartTourButton } from './StartTourButton';
import { SettleButton } from '../settlements/SettleButton';

export function TourCard({ tour, onEnd }: { tour: Tour; onEnd(): void }): ReactElement {
  const lastSettledAt = useProjection(({ van }) => van.lastSettledAt ?? 0);
  const isSettlementDue = tour.endedAt !== null && tour.endedAt > lastSettledAt;
  const areAllStopsDone = tour.state === 'in_progress' && !findNextVisit(tour);
  const subtitle = joinDetails(
    areAllStopsDone ? t('today.allStopsDone') : t('today.stopCount', { count: tour.visits.length }),
    tour.endedAt === null
      ? formatDay(tour.date)
      : t('today.endedAt', { time: formatTime(tour.endedAt) }),
  );
  return (
    <Card>
      <RowContent
        leading={
          tour.state === 'completed' ? (
            <IconCircle icon="flag" tone="success" />
          ) : (
            <IconCircle icon="truck" />
          )
        }
        title={tour.routeName}
        subtitle={subtitle}
        trailing={<TourStateBadge state={tour.state} />}
      />
      {tour.state === 'planned' && <StartTourButton tourId={tour.id} />}
      {areAllStopsDone && <Button icon="flag" label={t('today.endTour')} onPress={onEnd} />}
      {isSettlementDue && <SettleButton />}
    </Card>
  );
}
