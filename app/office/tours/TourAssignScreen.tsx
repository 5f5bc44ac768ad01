import type { ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useRoutesQuery } from '@/hooks/routes';
import { useDelegates, useUsersQuery } from '@/hooks/users';
import { t } from '@/lib/i18n';

import { TourAssignForm } from './TourAssignForm';
import type { ScreenProps } from '../../navigation/types';
import { NoRoutesState } from '../routes/NoRoutesState';

export function TourAssignScreen({
  navigation,
  route: { params },
}: ScreenProps<'TourAssign'>): ReactElement {
  const routesQuery = useRoutesQuery();
  const usersQuery = useUsersQuery();
  const routes = routesQuery.data ?? [];
  const delegates = useDelegates().filter((delegate) => delegate.active);

  if (routes.length > 0 && delegates.length > 0) {
    return <TourAssignForm routes={routes} delegates={delegates} preselection={params} />;
  }
  return (
    <Screen header={<StackHeader title={t('tourAssign.title')} />}>
      {routes.length === 0 ? (
        <QueryGate query={routesQuery}>
          <NoRoutesState onAdd={() => navigation.replace('RouteEditor', {})} />
        </QueryGate>
      ) : (
        <QueryGate query={usersQuery}>
          <EmptyState
            icon="users"
            title={t('tourAssign.noDelegates')}
            hint={t('tourAssign.noDelegatesHint')}
          />
        </QueryGate>
      )}
    </Screen>
  );
}
