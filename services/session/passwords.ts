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
  try {
    await sync.runExclusively(() => dependencies.backend.changePassword(credentials, newPassword));
  } catch (cause) {
    if (getErrorCode(cause) !== 'invalidCredentials') throw cause;
    throw new AppError('wrongPassword', 'Reauthentication failed', {
      field: 'currentPassword',
      cause,
    });
  }
}
