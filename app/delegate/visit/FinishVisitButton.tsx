import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { findNextVisit } from '@/domain/tours';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';

/** Returns to Today after a record at a stop, and to the previous tab after any other. */
export function FinishVisitButton({ tourId }: { tourId: string | null }): ReactElement {
  const navigation = useNavigation();
  const tour = useProjection((projection) =>
    tourId === null ? undefined : projection.tours.get(tourId),
  );
  const hasNextStop = tour !== undefined && findNextVisit(tour) !== undefined;
  return (
    <Button
      icon={hasNextStop ? 'arrow-right' : 'check'}
      label={t(hasNextStop ? 'invoices.nextStop' : 'common.done')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', tour && { screen: 'Today' }))}
    />
  );
}
