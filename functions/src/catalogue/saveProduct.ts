import { createProduct, editProduct } from '@/domain/catalogue';
import { productInputSchema } from '@/domain/schemas/catalogue';

import { listProductKeyChanges, updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, saveDocument } from '../common/documents';

export const saveProduct = defineCallable<'saveProduct'>({
  roles: ['admin'],
  schema: productInputSchema,
  async handleRequest(input, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const storedProduct = await findCompanyDocument(transaction, 'products', input.id, companyId);
      const product = storedProduct
        ? editProduct(storedProduct, input, Date.now())
        : createProduct(input, companyId);
      await updateUniqueKeys(transaction, product, listProductKeyChanges(storedProduct, product));
      saveDocument(transaction, 'products', product);
    });
    return null;
  },
});
