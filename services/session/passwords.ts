import { AppError, getErrorCode } from '@/domain/errors';
import type { Backend } from '@/lib/backend/types';

import type { Workspace } from '../workspace';

/** Succeeds for an unknown address too, so the screen does not reveal which accounts exist. */
export async function requestPasswordReset(backend: Backend, email: string): Promise<void> {
  try {
    await backend.sendPasswordReset(email);
  } catch (error) {
    if (getErrorCode(error) !== 'invalidCredentials') throw error;
  }
}

/** Runs between syncs, because it replaces the ID token with one that has no device claims. */
export async function changePassword(
  { dependencies, profile, sync }: Workspace,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const credentials = { email: profile.store.getState().user.email, password: currentPassword };
  await sync
    .runExclusively(() => dependencies.backend.changePassword(credentials, newPassword))
    .catch(rethrowAsFieldError);
}

/** The closing sync restores a delegate's device claims and loads the cleared `mustChangePassword`. */
export async function replaceTemporaryPassword(
  { dependencies: { backend }, profile, sync }: Workspace,
  temporaryPassword: string,
  newPassword: string,
): Promise<void> {
  const { email } = profile.store.getState().user;
  const signInWith = (password: string): Promise<void> =>
    backend.signInWithPassword({ email, password });

  await sync.runExclusively(async () => {
    try {
      await signInWith(temporaryPassword);
    } catch (error) {
      if (getErrorCode(error) !== 'invalidCredentials') throw error;
      // An earlier attempt whose response was lost may have set the new password.
      await signInWith(newPassword).catch(rethrowAsFieldError);
    }
    await backend.callFunction('replaceTemporaryPassword', { newPassword });
    // The change revokes the refresh token of this session too.
    await signInWith(newPassword);
  });

  const errorCode = await sync.runSync();
  if (errorCode)
    throw new AppError(errorCode, `Sync after a password change failed: errorCode=${errorCode}`);
}

function rethrowAsFieldError(cause: unknown): never {
  if (getErrorCode(cause) !== 'invalidCredentials') throw cause;
  throw new AppError('wrongPassword', 'Reauthentication failed', {
    field: 'currentPassword',
    cause,
  });
}
