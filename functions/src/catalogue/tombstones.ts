import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { Customer, PosClass } from '@/domain/types';

import { loadCompanyDocument } from '../common/documents';

/** Keeps a request from a stale screen from changing a tombstone. An unused id passes. */
export function assertNotDeleted(document: Customer | PosClass | undefined): void {
  if (document?.deleted) throw new AppError('notFound', `Document is deleted: id=${document.id}`);
}

/** Also locks the POS class, so that it cannot be deleted before `transaction` commits. */
export async function assertPosClassAvailable(
  transaction: Transaction,
  posClassId: string,
  companyId: string,
): Promise<void> {
  const posClass = await loadCompanyDocument(transaction, 'posClasses', posClassId, companyId);
  if (posClass.deleted) {
    throw new AppError('posClassDeleted', `POS class is deleted: posClassId=${posClassId}`, {
      field: 'posClassId',
    });
  }
}
