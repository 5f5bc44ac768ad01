import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { ReplicaGate } from '@/components/DataStates';
import { TabHeader } from '@/components/TabHeader';
import { Button, EmptyState, Screen } from '@/components/ui';
import { isCurrentTour } from '@/domain/tours';
import type { TourState } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { useWorkspace } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatDay, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DayFigures } from './DayFigures';
import { DayProgress } from './DayProgress';
import { TourSection } from './TourSection';
import { VanShortcuts } from './VanShortcuts';
import { ClockSkewNotice } from '../sync/ClockSkewNotice';

const STATE_ORDER: TourState[] = ['in_progress', 'planned', 'completed'];

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const today = useToday();
  const allTours = useProjection((projection) => projection.tours);
  const tours = useMemo(
    () =>
      sortBy(
        [...allTours.values()].filter((tour) => isCurrentTour(tour, today)),
        [(tour) => STATE_ORDER.indexOf(tour.state), 'date', 'routeName'],
      ),
    [allTours, today],
  );

  const header = (
    <TabHeader
      title={t('common.tabs.Today')}
      subtitle={joinDetails(formatDay(today), tours.length === 1 && tours[0]?.routeName)}
    >
      <DayProgress tours={tours} />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={() => sync.runSync()}>
      <ClockSkewNotice />
      <ReplicaGate>
        <DayFigures today={today} />
        <VanShortcuts />
        {tours.map((tour) => (
          <TourSection
            key={tour.id}
            tour={tour}
            isOnlyTour={tours.length === 1 && tour.date === today}
          />
        ))}
        {tours.length === 0 && (
          <EmptyState icon="map" title={t('today.noTour')} hint={t('today.noTourHint')}>
            <Button
              variant="tinted"
              icon="shopping-bag"
              label={t('today.openCustomers')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Customers' })}
            />
          </EmptyState>
        )}
      </ReplicaGate>
    </Screen>
  );
}
