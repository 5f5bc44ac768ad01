import type { DecodedIdToken } from 'firebase-admin/auth';

import { AppError } from '@/domain/errors';
import { passwordReplacementSchema } from '@/domain/schemas/session';
import { ROLES } from '@/domain/types';

import { updateUserDocument } from './personDocuments';
import { auth } from '../common/admin';
import { defineCallable } from '../common/callable';
import { assertTokenNotRevoked } from '../common/caller';

/** The server sets the password itself, so `mustChangePassword` cannot be cleared without a change. */
export const replaceTemporaryPassword = defineCallable<'replaceTemporaryPassword'>({
  roles: ROLES,
  allowsUnboundDelegate: true,
  schema: passwordReplacementSchema,
  async handleRequest({ newPassword }, { user, token }) {
    // A retry after a lost response has nothing left to do.
    if (!user.mustChangePassword) return null;
    await assertSignedInWithCurrentPassword(token);
    await auth.updateUser(user.authUid, { password: newPassword });
    await updateUserDocument(user.id, { mustChangePassword: false });
    return null;
  },
});

async function assertSignedInWithCurrentPassword(token: DecodedIdToken): Promise<void> {
  const provider = token.firebase.sign_in_provider;
  if (provider !== 'password')
    throw new AppError('sessionExpired', `ID token is not from a password: provider=${provider}`);
  await assertTokenNotRevoked(token);
}
