import { compact, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { ProductImportValues } from '@/domain/api/imports';
import { normalizeBarcode } from '@/domain/barcodes';
import { ProductPlanner } from '@/domain/imports/productPlanner';
import { catchRowError } from '@/domain/imports/rowErrors';
import { requiresWrite, toRowOutcome } from '@/domain/imports/rowPlans';
import { productImportSchema } from '@/domain/schemas/imports';
import type { Product } from '@/domain/types';

import { listProductKeyChanges, writeUniqueKeys } from '../catalogue/updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findDocuments, saveDocument } from '../common/documents';
import { findUniqueKeyOwners } from '../common/uniqueKeys';

export const importProducts = defineCallable<'importProducts'>({
  roles: ['admin'],
  schema: productImportSchema,
  handleRequest: ({ rows, defaults }, { companyId }) =>
    firestore.runTransaction(async (transaction) => {
      const products = await loadMatchingProducts(transaction, companyId, rows);
      const now = Date.now();
      const planner = new ProductPlanner({ companyId, defaults, now, createId: randomUUID });
      for (const product of products) planner.addProduct(product);

      const plans = rows.map((row) => catchRowError(() => planner.planRow(row)));
      for (const { storedDocument, document } of plans.filter((plan) => requiresWrite(plan))) {
        writeUniqueKeys(transaction, document, listProductKeyChanges(storedDocument, document));
        saveDocument(transaction, 'products', document);
      }
      return { outcomes: plans.map(toRowOutcome) };
    }),
});

/** Also locks every SKU and barcode of `rows`, whether or not a product has it. */
async function loadMatchingProducts(
  transaction: Transaction,
  companyId: string,
  rows: ProductImportValues[],
): Promise<Product[]> {
  const skus = compact(rows.map((row) => row.sku));
  const barcodes = compact(rows.map((row) => row.barcode)).map(normalizeBarcode);
  const productIds = union(
    await findUniqueKeyOwners(transaction, { companyId, scope: 'sku' }, skus),
    await findUniqueKeyOwners(transaction, { companyId, scope: 'barcode' }, barcodes),
  );
  return [...(await findDocuments(transaction, 'products', productIds)).values()];
}
