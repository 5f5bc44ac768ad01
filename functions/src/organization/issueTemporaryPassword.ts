import { randomInt } from 'node:crypto';

import { idRequestSchema } from '@/domain/schemas/fields';
import { generateTemporaryPassword } from '@/domain/temporaryPasswords';

import { saveAuthAccount } from './authAccounts';
import { loadPerson, updateUserDocument } from './personDocuments';
import { auth, firestore } from '../common/admin';
import { defineCallable } from '../common/callable';

export const issueTemporaryPassword = defineCallable<'issueTemporaryPassword'>({
  roles: ['admin'],
  schema: idRequestSchema,
  async handleRequest({ id }, { companyId }) {
    const person = await loadPerson(firestore, id, companyId);
    const temporaryPassword = generateTemporaryPassword(randomInt);
    await saveAuthAccount(person, temporaryPassword);
    await auth.revokeRefreshTokens(person.authUid);
    await updateUserDocument(id, { mustChangePassword: true });
    return { temporaryPassword };
  },
});
