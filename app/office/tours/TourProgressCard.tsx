import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUR_STATE_TONES, TourStateBadge } from '@/components/tours/TourStateBadge';
import { Card, IconCircle, ProgressBar, RowContent, Text } from '@/components/ui';
import { countDoneVisits } from '@/domain/tours';
import type { Tour } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { formatMoney, getInitials, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import type { DelegateStatus } from './useDelegateStatusLookup';

interface TourProgressCardProps {
  tour: Tour;
  delegate: DelegateStatus;
  onPress?(): void;
  /** Further rows, below the figures. */
  children?: ReactNode;
}

export function TourProgressCard({
  tour,
  delegate,
  onPress,
  children,
}: TourProgressCardProps): ReactElement {
  const { currency } = useCompany();
  const doneCount = countDoneVisits(tour);
  const progressText = t('tours.progress', { doneCount, count: tour.visits.length });
  return (
    <Card onPress={onPress}>
      <RowContent
        leading={<IconCircle text={getInitials(delegate.name)} />}
        title={tour.routeName}
        subtitle={joinDetails(delegate.name, delegate.syncText)}
        trailing={<TourStateBadge state={tour.state} />}
      />
      <ProgressBar
        fraction={doneCount / tour.visits.length}
        label={progressText}
        color={TOUR_STATE_TONES[tour.state]}
      />
      <View style={styles.figures}>
        <Text variant="caption" color="textMuted">
          {progressText}
        </Text>
        <Text variant="rowTitle">{formatMoney(tour.salesTotal, currency)}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
});
