import { sortBy } from 'es-toolkit';

import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import { firestore } from '@/functions/src/common/admin';
import { createCompanyQuery, findDocuments, runQuery } from '@/functions/src/common/documents';

import { DEMO_COMPANY_ID } from './demoCompany';
import { buildTour } from './factories';
import { insertDocuments } from './insertDocuments';

/** Gives each demo delegate an unfinished tour for today, and one for after midnight. */
export async function ensureCurrentTours(): Promise<void> {
  const companyId = DEMO_COMPANY_ID;
  const delegates = sortBy(
    await runQuery(createCompanyQuery('users', companyId).where('role', '==', 'delegate')),
    ['name'],
  );
  const routes = await runQuery(createCompanyQuery('routes', companyId));
  const today = toBusinessDate(Date.now());

  for (const date of [today, addDaysToDate(today, 1)]) {
    const tours = await runQuery(createCompanyQuery('tours', companyId).where('date', '==', date));
    for (const [index, delegate] of delegates.entries()) {
      const route = routes[index];
      const hasUnfinishedTour = tours.some(
        ({ delegateId, state }) =>
          delegateId === delegate.id && ['planned', 'in_progress'].includes(state),
      );
      if (!route || hasUnfinishedTour) continue;

      const customers = await findDocuments(
        firestore,
        'customers',
        route.stops.map((stop) => stop.customerId),
      );
      const fields = {
        companyId,
        delegateId: delegate.id,
        routeId: route.id,
        routeName: route.name,
        date,
      };
      await insertDocuments({ tours: [buildTour(fields, [...customers.values()])] });
    }
  }
}
