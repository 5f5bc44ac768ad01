import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { ItemList, ListScreen, SectionHeader, StackHeader } from '@/components/ui';
import { useTourDetailQuery } from '@/hooks/tours';
import { t } from '@/lib/i18n';

import { CancelTourButton } from './CancelTourButton';
import { TourOverview } from './TourOverview';
import { formatFullDate } from './tourText';
import { VisitCard } from './VisitCard';
import type { ScreenProps } from '../../navigation/types';

export function TourDetailScreen({ route }: ScreenProps<'TourDetail'>): ReactElement {
  const queryClient = useQueryClient();
  const detailQuery = useTourDetailQuery(route.params.tourId);
  const { tour, invoices = [], payments = [] } = detailQuery.data ?? {};
  const listHeader = detailQuery.data && (
    <>
      <StaleDataNotice query={detailQuery} />
      <TourOverview {...detailQuery.data} />
      <SectionHeader title={t('routes.stops.title')} />
    </>
  );

  return (
    <ListScreen
      header={
        <StackHeader title={t('tours.detail.title')} subtitle={tour && formatFullDate(tour.date)} />
      }
      footer={tour?.state === 'planned' && <CancelTourButton tourId={tour.id} />}
    >
      <ItemList
        items={tour?.visits ?? []}
        renderItem={(visit) => (
          <VisitCard
            visit={visit}
            invoices={invoices.filter(({ visitId }) => visitId === visit.id)}
            payments={payments.filter(({ visitId }) => visitId === visit.id)}
          />
        )}
        header={listHeader}
        placeholder={<QueryGate query={detailQuery} />}
        onRefresh={() => queryClient.invalidateQueries()}
      />
    </ListScreen>
  );
}
