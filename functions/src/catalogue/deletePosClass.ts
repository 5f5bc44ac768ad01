import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { idRequestSchema } from '@/domain/schemas/fields';
import type { PosClass } from '@/domain/types';

import { updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import {
  createCompanyQuery,
  loadCompanyDocument,
  runQuery,
  updateDocument,
} from '../common/documents';

export const deletePosClass = defineCallable<'deletePosClass'>({
  roles: ['admin'],
  schema: idRequestSchema,
  async handleRequest({ id }, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const posClass = await loadCompanyDocument(transaction, 'posClasses', id, companyId);
      if (posClass.deleted) return;
      await assertPosClassUnused(transaction, posClass);
      await updateUniqueKeys(transaction, posClass, [
        { scope: 'posClassName', oldValue: posClass.name, newValue: null },
      ]);
      // The tombstone keeps `discountPct`, so an invoice that was issued offline still validates.
      updateDocument(transaction, 'posClasses', id, { deleted: true });
    });
    return null;
  },
});

/** An archived customer counts, because it can be restored. */
async function assertPosClassUnused(
  transaction: Transaction,
  { id, companyId }: PosClass,
): Promise<void> {
  const customerQuery = createCompanyQuery('customers', companyId)
    .where('posClassId', '==', id)
    .where('deleted', '==', false)
    .limit(1);
  const [customer] = await runQuery(customerQuery, transaction);
  if (customer) {
    throw new AppError(
      'posClassInUse',
      `POS class is in use: posClassId=${id}, customerId=${customer.id}`,
    );
  }
}
