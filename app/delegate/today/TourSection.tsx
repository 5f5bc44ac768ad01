import { useNavigation } from '@react-navigation/native';
import { groupBy, sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { getCountedTotal } from '@/domain/invoices';
import { findNextVisit } from '@/domain/tours';
import type { Tour, Visit } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { EndTourDialog } from './EndTourDialog';
import { NextStopCard } from './NextStopCard';
import { StopRow } from './StopRow';
import { TourCard } from './TourCard';

interface TourSectionProps {
  tour: Tour;
  /** The header already names the tour, so it needs no card while it is running. */
  isOnlyTour: boolean;
}

export function TourSection({ tour, isOnlyTour }: TourSectionProps): ReactElement {
  const navigation = useNavigation();
  const [isEndOpen, setIsEndOpen] = useState(false);
  const invoices = useProjection((projection) => projection.invoices);
  const invoicesByVisitId = groupBy(
    [...invoices.values()].filter((invoice) => invoice.tourId === tour.id),
    (invoice) => invoice.visitId ?? '',
  );
  const nextVisit = tour.state === 'in_progress' ? findNextVisit(tour) : undefined;

  function openVisit({ id, customerId }: Visit): void {
    navigation.navigate('Visit', { customerId, tourId: tour.id, visitId: id });
  }

  return (
    <View style={styles.section}>
      {(!nextVisit || !isOnlyTour) && <TourCard tour={tour} onEnd={() => setIsEndOpen(true)} />}
      {nextVisit && <NextStopCard visit={nextVisit} onOpen={() => openVisit(nextVisit)} />}
      <SectionHeader
        title={t('today.stops')}
        action={nextVisit && { label: t('today.endTour'), onPress: () => setIsEndOpen(true) }}
      />
      {tour.visits.map((visit) => (
        <StopRow
          key={visit.id}
          visit={visit}
          salesTotal={sumBy(invoicesByVisitId[visit.id] ?? [], getCountedTotal)}
          onPress={() => openVisit(visit)}
        />
      ))}
      {isEndOpen && <EndTourDialog tour={tour} onClose={() => setIsEndOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
