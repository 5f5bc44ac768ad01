import { routeEstimateRequestSchema } from '@/domain/schemas/planning';
import { OFFICE_ROLES } from '@/domain/types';

import { loadRouteEstimate } from './loadRouteEstimate';
import { defineCallable } from '../common/callable';

export const estimateRoute = defineCallable<'estimateRoute'>({
  roles: OFFICE_ROLES,
  schema: routeEstimateRequestSchema,
  handleRequest: ({ customerIds }, { companyId }) => loadRouteEstimate(customerIds, companyId),
});
