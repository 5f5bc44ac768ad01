import { AppError } from '@/domain/errors';
import { estimateRoute, getStopLocations, type RouteEstimate } from '@/domain/routes/estimateRoute';

import { firestore } from '../common/admin';
import { findDocuments } from '../common/documents';

/** Throws `notFound` unless every id in `customerIds` is a customer of the company. */
export async function loadRouteEstimate(
  customerIds: string[],
  companyId: string,
): Promise<RouteEstimate> {
  const customersById = await findDocuments(firestore, 'customers', customerIds);
  const unknownId = customerIds.find((id) => customersById.get(id)?.companyId !== companyId);
  if (unknownId) throw new AppError('notFound', `Stop has no customer: customerId=${unknownId}`);
  return estimateRoute(getStopLocations(customerIds, customersById));
}
