import { canDeleteCustomer, CUSTOMER_TOMBSTONE } from '@/domain/customers';
import { AppError } from '@/domain/errors';
import { idRequestSchema } from '@/domain/schemas/fields';
import { OFFICE_ROLES } from '@/domain/types';

import { loadRoutesWithoutCustomer } from './loadRoutesWithoutCustomer';
import { updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, saveDocument, updateDocument } from '../common/documents';

export const deleteCustomer = defineCallable<'deleteCustomer'>({
  roles: OFFICE_ROLES,
  schema: idRequestSchema,
  async handleRequest({ id }, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const customer = await loadCompanyDocument(transaction, 'customers', id, companyId);
      if (customer.deleted) return;
      if (!canDeleteCustomer(customer)) {
        throw new AppError('customerHasRecords', `Customer has financial records: id=${id}`);
      }
      const changedRoutes = await loadRoutesWithoutCustomer(transaction, customer);
      await updateUniqueKeys(transaction, customer, [
        { scope: 'customerCode', oldValue: customer.code, newValue: null },
      ]);
      for (const route of changedRoutes) saveDocument(transaction, 'routes', route);
      updateDocument(transaction, 'customers', id, CUSTOMER_TOMBSTONE);
    });
    return null;
  },
});
