import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TourStateBadge } from '@/components/tours/TourStateBadge';
import { ListRow } from '@/components/ui';
import { countDoneVisits } from '@/domain/tours';
import type { Tour } from '@/domain/types';
import { formatAmount, formatDay, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

export function ReportTourRow({ tour }: { tour: Tour }): ReactElement {
  const navigation = useNavigation();
  const visitProgress = t('reports.visitProgress', {
    doneCount: countDoneVisits(tour),
    visitCount: tour.visits.length,
  });
  return (
    <ListRow
      title={tour.routeName}
      subtitle={joinDetails(formatDay(tour.date), visitProgress)}
      value={formatAmount(tour.salesTotal)}
      trailing={<TourStateBadge state={tour.state} />}
      onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
    />
  );
}
