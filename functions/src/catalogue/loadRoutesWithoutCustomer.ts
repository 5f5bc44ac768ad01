import type { Transaction } from 'firebase-admin/firestore';

import { listCustomerRoutes, removeCustomerStop } from '@/domain/customers';
import type { Customer, Route } from '@/domain/types';

import { createCompanyQuery, runQuery } from '../common/documents';

/**
 * Returns the new version of each route that loses the customer's stop, for the caller to save.
 * It reads every route of the company, because `stops` is not indexed.
 */
export async function loadRoutesWithoutCustomer(
  transaction: Transaction,
  { id, companyId }: Customer,
): Promise<Route[]> {
  const routes = await runQuery(createCompanyQuery('routes', companyId), transaction);
  return listCustomerRoutes(routes, id).map((route) => removeCustomerStop(route, id));
}
