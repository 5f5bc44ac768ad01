import { createPosClass, editPosClass } from '@/domain/catalogue';
import { posClassInputSchema } from '@/domain/schemas/catalogue';

import { assertNotDeleted } from './tombstones';
import { updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, saveDocument } from '../common/documents';

export const savePosClass = defineCallable<'savePosClass'>({
  roles: ['admin'],
  schema: posClassInputSchema,
  async handleRequest(input, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const storedClass = await findCompanyDocument(transaction, 'posClasses', input.id, companyId);
      assertNotDeleted(storedClass);
      const posClass = storedClass
        ? editPosClass(storedClass, input, Date.now())
        : createPosClass(input, companyId);
      await updateUniqueKeys(transaction, posClass, [
        { scope: 'posClassName', oldValue: storedClass?.name, newValue: posClass.name },
      ]);
      saveDocument(transaction, 'posClasses', posClass);
    });
    return null;
  },
});
