import { createCustomer, createCustomerUpdate } from '@/domain/customers';
import { customerInputSchema } from '@/domain/schemas/catalogue';
import { OFFICE_ROLES } from '@/domain/types';

import { assertNotDeleted, assertPosClassAvailable } from './tombstones';
import { updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, saveDocument, updateDocument } from '../common/documents';

export const saveCustomer = defineCallable<'saveCustomer'>({
  roles: OFFICE_ROLES,
  schema: customerInputSchema,
  async handleRequest(input, { companyId }) {
    const { id, ...fields } = input;
    await firestore.runTransaction(async (transaction) => {
      const storedCustomer = await findCompanyDocument(transaction, 'customers', id, companyId);
      assertNotDeleted(storedCustomer);
      await assertPosClassAvailable(transaction, fields.posClassId, companyId);
      await updateUniqueKeys(transaction, { id, companyId }, [
        { scope: 'customerCode', oldValue: storedCustomer?.code, newValue: fields.code },
      ]);
      if (storedCustomer) {
        const update = createCustomerUpdate(storedCustomer, fields, Date.now());
        updateDocument(transaction, 'customers', id, update);
      } else {
        saveDocument(transaction, 'customers', createCustomer(input, companyId));
      }
    });
    return null;
  },
});
