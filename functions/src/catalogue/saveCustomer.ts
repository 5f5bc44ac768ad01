import type { Transaction } from 'firebase-admin/firestore';

import type { OpeningBalanceFields } from '@/domain/api/catalogue';
import { createCustomer, createCustomerUpdate } from '@/domain/customers';
import { toBusinessDate } from '@/domain/dates';
import { AppError } from '@/domain/errors';
import {
  contradictsPostedEntry,
  createOpeningEntry,
  type OpeningEntry,
} from '@/domain/openingBalances';
import { customerInputSchema } from '@/domain/schemas/catalogue';
import { OFFICE_ROLES } from '@/domain/types';

import { writeCustomerLookup } from './customerLookups';
import { assertNotDeleted, assertPosClassAvailable } from './tombstones';
import { updateUniqueKeys } from './updateUniqueKeys';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import {
  findCompanyDocument,
  findDocument,
  saveDocument,
  updateDocument,
} from '../common/documents';
import { writeOpeningBalance } from '../posting/customerBalances';

export const saveCustomer = defineCallable<'saveCustomer'>({
  roles: OFFICE_ROLES,
  schema: customerInputSchema,
  async handleRequest({ id, openingBalance, openingDate, ...fields }, { companyId, user }) {
    await firestore.runTransaction(async (transaction) => {
      const storedCustomer = await findCompanyDocument(transaction, 'customers', id, companyId);
      assertNotDeleted(storedCustomer);
      await assertPosClassAvailable(transaction, fields.posClassId, companyId);
      const entry = await findUnpostedEntry(transaction, id, { openingBalance, openingDate });
      await updateUniqueKeys(transaction, { id, companyId }, [
        { scope: 'customerCode', oldValue: storedCustomer?.code, newValue: fields.code },
      ]);

      const customer = storedCustomer ?? createCustomer({ ...fields, id }, companyId);
      if (storedCustomer) {
        const update = createCustomerUpdate(storedCustomer, fields, Date.now());
        updateDocument(transaction, 'customers', id, update);
      } else {
        saveDocument(transaction, 'customers', customer);
      }
      writeCustomerLookup(transaction, { ...fields, id, companyId });
      if (entry) writeOpeningBalance(transaction, customer, { ...entry, userId: user.id });
    });
    return null;
  },
});

/** Returns `null` when the request has no opening balance, or repeats the one that has posted. */
async function findUnpostedEntry(
  transaction: Transaction,
  customerId: string,
  fields: OpeningBalanceFields,
): Promise<OpeningEntry | null> {
  const postedEntry = await findDocument(transaction, 'openingBalances', customerId);
  if (!postedEntry) return createOpeningEntry(fields, toBusinessDate(Date.now()));
  if (contradictsPostedEntry(fields, postedEntry)) {
    throw new AppError(
      'openingBalancePosted',
      `Another opening balance has posted: customerId=${customerId}`,
      { field: 'openingBalance' },
    );
  }
  return null;
}
