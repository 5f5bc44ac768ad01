import { createCompanyQuery, runQuery } from '@/functions/src/common/documents';

import { DEMO_COMPANY_ID, isStandardVanProduct } from './demoCompany';
import { refillVan } from './officePostings';

/** Loads each demo van once a day. */
export async function ensureCurrentLoads(): Promise<void> {
  const [delegates, products] = await Promise.all([
    runQuery(createCompanyQuery('users', DEMO_COMPANY_ID).where('role', '==', 'delegate')),
    runQuery(createCompanyQuery('products', DEMO_COMPANY_ID)),
  ]);
  const vanProducts = products.filter(isStandardVanProduct);
  await Promise.all(delegates.map((delegate) => refillVan(delegate, vanProducts, Date.now())));
}
