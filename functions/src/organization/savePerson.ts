import { createHash, randomInt } from 'node:crypto';

import { hasActiveRole } from '@/domain/people';
import { personSchema } from '@/domain/schemas/organization';
import { generateTemporaryPassword } from '@/domain/temporaryPasswords';

import { assertEmailAvailable, findAuthAccount, saveAuthAccount } from './authAccounts';
import { updateUserDocument, writePerson } from './personDocuments';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { getCollection } from '../common/documents';
import { postRemainingOperations } from '../posting/postUploadedOperations';

const USER_ID_LENGTH = 32;

/**
 * Firestore and Auth share no transaction. The document commits first, so no failure can leave an
 * Auth account without one, and repeating the request completes whatever is missing.
 */
export const savePerson = defineCallable<'savePerson'>({
  roles: ['admin'],
  schema: personSchema,
  async handleRequest(request, { companyId }) {
    const { isNew } = request;
    const id = isNew ? deriveUserId(companyId, request.id) : request.id;
    await assertEmailAvailable(request.email, id);
    const person = await firestore.runTransaction((transaction) =>
      writePerson(transaction, { ...request, id }, companyId),
    );
    // The condition is on the result, not on the change, so that a retried request also posts.
    if (!hasActiveRole(person, 'delegate'))
      await postRemainingOperations(companyId, 'delegateId', id);

    const temporaryPassword = isNew ? generateTemporaryPassword(randomInt) : undefined;
    try {
      await saveAuthAccount(person, temporaryPassword);
    } catch (error) {
      await revertToAuthAccount(id, isNew);
      throw error;
    }
    return { id, temporaryPassword: temporaryPassword ?? null };
  },
});

/** A retry gets the same uid, and no `idempotencyKey` yields the uid of an account outside the company. */
function deriveUserId(companyId: string, idempotencyKey: string): string {
  return createHash('sha256')
    .update(`${companyId}/${idempotencyKey}`)
    .digest('hex')
    .slice(0, USER_ID_LENGTH);
}

/** Keeps People from listing an e-mail address that cannot sign in. */
async function revertToAuthAccount(uid: string, isNew: boolean): Promise<void> {
  const account = await findAuthAccount({ uid });
  if (account) await updateUserDocument(uid, { email: account.email });
  else if (isNew) await getCollection('users').doc(uid).delete();
}
