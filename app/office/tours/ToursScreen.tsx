import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { TabHeader } from '@/components/TabHeader';
import { AddButton, Button, EmptyState, ItemList, ListScreen } from '@/components/ui';
import type { BusinessDate, Tour, User } from '@/domain/types';
import { useToursQuery } from '@/hooks/tours';
import { useDelegates } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';
import { formatDay, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DateStrip } from './DateStrip';
import { TourFilters } from './TourFilters';
import { TourProgressCard } from './TourProgressCard';
import { useDelegateStatusLookup } from './useDelegateStatusLookup';
import { ReviewButton } from '../review/ReviewButton';
import { VansButton } from '../vans/VansButton';

export function ToursScreen(): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  // `null` follows the current date past midnight.
  const [selectedDate, setSelectedDate] = useState<BusinessDate | null>(null);
  const [delegateId, setDelegateId] = useState<string>();
  const date = selectedDate ?? today;
  const toursQuery = useToursQuery(date);
  const delegates = useDelegates();
  const getDelegateStatus = useDelegateStatusLookup();
  const dateTours = toursQuery.data ?? [];
  const tours = sortTours(dateTours, delegates).filter(
    (tour) => !delegateId || tour.delegateId === delegateId,
  );

  const selectDate = (newDate: BusinessDate): void =>
    setSelectedDate(newDate === today ? null : newDate);
  const assignTour = (): void => navigation.navigate('TourAssign', { date, delegateId });

  const header = (
    <TabHeader
      title={t('common.tabs.Tours')}
      subtitle={toursQuery.data ? summarizeTours(tours) : formatDay(date)}
      actions={
        <>
          <VansButton />
          <ReviewButton />
        </>
      }
    >
      <DateStrip date={date} today={today} onChange={selectDate} />
    </TabHeader>
  );
  const toolbar = (
    <TourFilters
      date={date}
      onDateChange={selectDate}
      delegates={delegates.filter(
        ({ id, active }) =>
          active || id === delegateId || dateTours.some((tour) => tour.delegateId === id),
      )}
      delegateId={delegateId}
      onDelegateChange={setDelegateId}
    />
  );
  const emptyHint = delegateId
    ? t('tours.emptyForDelegate', { name: isolateDirection(getDelegateStatus(delegateId).name) })
    : t('tours.emptyHint');

  return (
    <ListScreen header={header} toolbar={toolbar}>
      <ItemList
        items={tours}
        scrollResetKey={`${date}/${delegateId}`}
        renderItem={(tour) => (
          <TourProgressCard
            tour={tour}
            delegate={getDelegateStatus(tour.delegateId)}
            onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
          />
        )}
        header={toursQuery.isRefetchError && <StaleDataNotice query={toursQuery} />}
        placeholder={
          <QueryGate query={toursQuery}>
            <EmptyState icon="truck" title={t('tours.empty')} hint={emptyHint}>
              <Button icon="plus" label={t('tourAssign.title')} onPress={assignTour} />
            </EmptyState>
          </QueryGate>
        }
        onRefresh={() => queryClient.invalidateQueries()}
        hasAddButton
      />
      {tours.length > 0 && <AddButton label={t('tourAssign.title')} onPress={assignTour} />}
    </ListScreen>
  );
}

/** Follows the order of `delegates`, with cancelled tours last. */
function sortTours(tours: Tour[], delegates: User[]): Tour[] {
  return sortBy(tours, [
    (tour) => tour.state === 'cancelled',
    (tour) => delegates.findIndex(({ id }) => id === tour.delegateId),
    'routeName',
  ]);
}

function summarizeTours(tours: Tour[]): string {
  const runningCount = tours.filter((tour) => tour.state === 'in_progress').length;
  return joinDetails(
    t('tours.count', { count: tours.length }),
    runningCount > 0 && t('tours.running', { count: runningCount }),
  );
}
