import { archiveRequestSchema } from '@/domain/schemas/catalogue';
import { OFFICE_ROLES } from '@/domain/types';

import { loadRoutesWithoutCustomer } from './loadRoutesWithoutCustomer';
import { assertNotDeleted, assertPosClassAvailable } from './tombstones';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, saveDocument, updateDocument } from '../common/documents';

export const setCustomerArchived = defineCallable<'setCustomerArchived'>({
  roles: OFFICE_ROLES,
  schema: archiveRequestSchema,
  async handleRequest({ id, archived }, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const customer = await loadCompanyDocument(transaction, 'customers', id, companyId);
      assertNotDeleted(customer);
      if (archived) {
        const changedRoutes = await loadRoutesWithoutCustomer(transaction, customer);
        for (const route of changedRoutes) saveDocument(transaction, 'routes', route);
      } else {
        // The class can have been deleted while the customer was a tombstone; a sale needs one.
        await assertPosClassAvailable(transaction, customer.posClassId, companyId);
      }
      updateDocument(transaction, 'customers', id, { archived });
    });
    return null;
  },
});
