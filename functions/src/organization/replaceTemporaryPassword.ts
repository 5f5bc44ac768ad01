import { AppError } from '@/domain/errors';
import { passwordReplacementSchema } from '@/domain/schemas/session';
import { ROLES } from '@/domain/types';
import type { DecodedIdToken } from 'firebase-admin/auth';

import { updateUserDocument } from './personDocuments';
import { auth } from '../common/admin';
import { defineCallable } from '../common/callable';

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

/** An ID token outlives its revocation by up to an hour, and must not regain the account meanwhile. */
async function assertSignedInWithCurrentPassword(token: DecodedIdToken): Promise<void> {
  const { tokensValidAfterTime } = await auth.getUser(token.uid);
  const provider = token.firebase.sign_in_provider;
  const isRevoked =
    tokensValidAfterTime !== undefined && token.auth_time * 1000 < Date.parse(tokensValidAfterTime);
  if (provider !== 'password' || isRevoked) {
    throw new AppError(
      'sessionExpired',
      `ID token does not prove the current password: provider=${provider}, isRevoked=${isRevoked}`,
    );
  }
}
