import { createProduct, editProduct } from '@/domain/catalogue';
import { productInputSchema } from '@/domain/schemas/catalogue';

import { updateUniqueKeys } from './updateUniqueKeys';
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
      await updateUniqueKeys(transaction, product, [
        { scope: 'sku', oldValue: storedProduct?.sku, newValue: product.sku },
        { scope: 'barcode', oldValue: storedProduct?.barcode, newValue: product.barcode },
      ]);
      saveDocument(transaction, 'products', product);
    });
    return null;
  },
});
