import { FirebaseAuthError, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';

import { AppError } from '@/domain/errors';
import type { User } from '@/domain/types';

import { auth } from '../common/admin';

export async function findAuthAccount(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}

export async function assertEmailAvailable(email: string, uid: string): Promise<void> {
  const account = await findAuthAccount({ email });
  if (account && account.uid !== uid) throw createEmailTakenError(uid);
}

/** Creates or updates the Auth account of a stored user. Without `password`, it keeps the current one. */
export async function saveAuthAccount(user: User, password?: string): Promise<void> {
  const uid = user.authUid;
  const properties = { email: user.email, disabled: !user.active, password };
  try {
    if (await findAuthAccount({ uid })) await auth.updateUser(uid, properties);
    else await auth.createUser({ uid, ...properties });
  } catch (error) {
    const code = error instanceof FirebaseAuthError ? error.code : null;
    if (code === 'auth/email-already-exists') throw createEmailTakenError(uid);
    if (code === 'auth/invalid-email') {
      throw new AppError('invalidInput', `Auth refused the e-mail address: uid=${uid}`, {
        field: 'email',
      });
    }
    throw error;
  }
}

function createEmailTakenError(uid: string): AppError {
  return new AppError('emailTaken', `Another Auth account has the e-mail address: uid=${uid}`, {
    field: 'email',
  });
}
