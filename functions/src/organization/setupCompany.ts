import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { CompanySetupRequest } from '@/domain/api/organization';
import { AppError } from '@/domain/errors';
import { companySetupSchema } from '@/domain/schemas/organization';
import type { SetupGrant } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineAccountCallable, parseInput } from '../common/callable';
import { assertActiveUser } from '../common/caller';
import { findDocument, getCollection, saveDocument } from '../common/documents';

/** Exchanges the caller's setup grant for a company. A repeated call succeeds without a change. */
export const setupCompany = defineAccountCallable<'setupCompany'>(async (data, { uid }) => {
  await firestore.runTransaction(async (transaction) => {
    const grant = await findDocument(transaction, 'setupGrants', uid);
    const user = await findDocument(transaction, 'users', uid);
    if (grant && !user) {
      createCompany(transaction, grant, parseInput(companySetupSchema, data));
      return;
    }
    assertActiveUser(user, uid);
    if (user.role !== 'admin') {
      throw new AppError('forbidden', `User already has a company: uid=${uid}, role=${user.role}`);
    }
  });
  return null;
});

function createCompany(
  transaction: Transaction,
  grant: SetupGrant,
  request: CompanySetupRequest,
): void {
  const companyId = randomUUID();
  saveDocument(transaction, 'companies', {
    ...request,
    id: companyId,
    address: null,
    phone: null,
    taxNumber: null,
    invoiceFooter: null,
    creditPolicy: 'warn',
    tracksVanStock: false,
    createdAt: Date.now(),
    previousValues: [],
  });
  saveDocument(transaction, 'users', {
    id: grant.id,
    companyId,
    authUid: grant.id,
    name: grant.adminName,
    email: grant.email,
    role: 'admin',
    supervisorId: null,
    active: true,
    mustChangePassword: false,
  });
  transaction.delete(getCollection('setupGrants').doc(grant.id));
}
