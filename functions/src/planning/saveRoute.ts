import { routeSchema } from '@/domain/schemas/planning';
import { OFFICE_ROLES } from '@/domain/types';

import { loadRouteEstimate } from './loadRouteEstimate';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, saveDocument } from '../common/documents';

/** Creates or replaces a route. The stored estimate is always calculated from the saved stops. */
export const saveRoute = defineCallable<'saveRoute'>({
  roles: OFFICE_ROLES,
  schema: routeSchema,
  async handleRequest({ id, name, customerIds }, { companyId }) {
    const estimate = await loadRouteEstimate(customerIds, companyId);
    const isMeasurable = customerIds.length - estimate.skippedCount >= 2;
    await firestore.runTransaction(async (transaction) => {
      // Throws when `id` belongs to another company.
      await findCompanyDocument(transaction, 'routes', id, companyId);
      saveDocument(transaction, 'routes', {
        id,
        companyId,
        name,
        stops: customerIds.map((customerId, index) => ({ customerId, order: index + 1 })),
        distanceM: isMeasurable ? estimate.distanceM : null,
        durationS: isMeasurable ? estimate.durationS : null,
      });
    });
    return null;
  },
});
