import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { SelectField } from '@/components/form';
import type { TourAssignment } from '@/domain/api/planning';
import { listVisitableCustomers } from '@/domain/routes/stops';
import { normalizeSearchText } from '@/domain/search';
import type { Route } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { describeRoute } from '../routes/routeText';

interface RouteFieldProps {
  control: Control<TourAssignment>;
  routes: Route[];
}

export function RouteField({ control, routes }: RouteFieldProps): ReactElement {
  const routeId = useWatch({ control, name: 'routeId' });
  const selectedRoute = routes.find((route) => route.id === routeId);
  const omittedCount = useReplica(({ customers, position }) => {
    const hasPulled = position !== null;
    if (!selectedRoute || !hasPulled) return 0;
    return selectedRoute.stops.length - listVisitableCustomers(selectedRoute, customers).length;
  });
  const options = sortBy(routes, [({ name }) => normalizeSearchText(name)]).map((route) => ({
    value: route.id,
    label: route.name,
    description: describeRoute(route),
  }));
  const hint = joinDetails(
    selectedRoute && describeRoute(selectedRoute),
    omittedCount > 0 && t('tourAssign.omitted', { count: omittedCount }),
  );
  return (
    <SelectField
      control={control}
      name="routeId"
      label={t('tourAssign.route')}
      options={options}
      hint={hint}
    />
  );
}
