import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { CompanyDocument, Product } from '@/domain/types';
import { normalizeUniqueValue } from '@/domain/uniqueValues';

import { findUniqueKeyOwner, releaseUniqueKey, reserveUniqueKey } from '../common/uniqueKeys';

const CONFLICTS_BY_SCOPE = {
  sku: { errorCode: 'skuTaken', field: 'sku' },
  barcode: { errorCode: 'barcodeTaken', field: 'barcode' },
  posClassName: { errorCode: 'posClassNameTaken', field: 'name' },
  customerCode: { errorCode: 'customerCodeTaken', field: 'code' },
} as const;

interface UniqueValueChange {
  scope: keyof typeof CONFLICTS_BY_SCOPE;
  /** `undefined` for a new document. */
  oldValue: string | null | undefined;
  newValue: string | null;
}

/**
 * Releases the document's old values and reserves its new ones, or throws a field error when another
 * document has one. It reads and then writes, so call it between the transaction's reads and writes.
 */
export async function updateUniqueKeys(
  transaction: Transaction,
  { id, companyId }: CompanyDocument,
  changes: UniqueValueChange[],
): Promise<void> {
  for (const { scope, newValue } of changes.filter(isKeyChanged)) {
    if (!newValue) continue;
    const ownerId = await findUniqueKeyOwner(transaction, { companyId, scope, value: newValue });
    if (ownerId !== undefined && ownerId !== id) {
      const { errorCode, field } = CONFLICTS_BY_SCOPE[scope];
      const message = `Unique value is already reserved: scope=${scope}, ownerId=${ownerId}`;
      throw new AppError(errorCode, message, { field });
    }
  }
  writeUniqueKeys(transaction, { id, companyId }, changes);
}

/** The caller must have read, in `transaction`, that no other document has a new value. */
export function writeUniqueKeys(
  transaction: Transaction,
  { id, companyId }: CompanyDocument,
  changes: UniqueValueChange[],
): void {
  for (const { scope, oldValue, newValue } of changes.filter(isKeyChanged)) {
    if (oldValue) releaseUniqueKey(transaction, { companyId, scope, value: oldValue });
    if (newValue) reserveUniqueKey(transaction, { companyId, scope, value: newValue }, id);
  }
}

export function listProductKeyChanges(
  storedProduct: Product | undefined,
  product: Product,
): UniqueValueChange[] {
  return [
    { scope: 'sku', oldValue: storedProduct?.sku, newValue: product.sku },
    { scope: 'barcode', oldValue: storedProduct?.barcode, newValue: product.barcode },
  ];
}

function isKeyChanged({ oldValue, newValue }: UniqueValueChange): boolean {
  return normalizeUniqueValue(oldValue ?? '') !== normalizeUniqueValue(newValue ?? '');
}
