import { useState, type ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useRoutesQuery } from '@/hooks/routes';
import { t } from '@/lib/i18n';

import { RouteForm } from './RouteForm';
import type { ScreenProps } from '../../navigation/types';

export function RouteEditorScreen({ route: { params } }: ScreenProps<'RouteEditor'>): ReactElement {
  const routesQuery = useRoutesQuery();
  const latestRoute = routesQuery.data?.find(({ id }) => id === params.routeId);
  // The form keeps the first loaded version, so that a refetch cannot remove it while it has input.
  const [savedRoute, setSavedRoute] = useState(latestRoute);
  if (latestRoute && !savedRoute) setSavedRoute(latestRoute);

  if (savedRoute || params.routeId === undefined) return <RouteForm savedRoute={savedRoute} />;
  return (
    <Screen header={<StackHeader title={t('routes.editTitle')} />}>
      <QueryGate query={routesQuery}>
        <EmptyState icon="map" tone="textMuted" title={t('routes.notFound')} />
      </QueryGate>
    </Screen>
  );
}
