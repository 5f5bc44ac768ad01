import { AppError } from '@/domain/errors';
import { hardwareIdSchema } from '@/domain/schemas/session';
import type { InstallationIdentity } from '@/domain/types';
import {
  createDelegateStorage,
  readCheckpoint,
  writeCheckpoint,
  type QueueCheckpoint,
} from '@/stores/queue/queueStorage';

import type { ServiceDependencies } from '../dependencies';

/** Binds a password sign-in to this handheld, and stores the installation if it is a new one. */
export async function bindDevice(dependencies: ServiceDependencies, userId: string): Promise<void> {
  const storage = createDelegateStorage(dependencies.storage, userId);
  const checkpoint = await readCheckpoint(storage);
  const installation = await requestDeviceSession(dependencies, checkpoint);
  if (installation.id !== checkpoint?.installation.id) {
    await writeCheckpoint(storage, {
      installation,
      lastSequence: 0,
      postedSequence: 0,
      counters: {},
    });
  }
}

/**
 * Requests new device claims when the ID token lacks them, as it does after a password change, or
 * names other hardware, as it does when a phone-to-phone transfer has copied the app's storage.
 */
export async function ensureDeviceClaims(
  dependencies: ServiceDependencies,
  checkpoint: QueueCheckpoint,
): Promise<void> {
  const { id, delegateId } = checkpoint.installation;
  const identity = await dependencies.backend.getIdentity();
  const hardwareId = hardwareIdSchema.cast(await dependencies.getHardwareId());
  if (identity.installationId === id && identity.hardwareId === hardwareId) return;

  const isResumed =
    identity.uid === delegateId && (await requestDeviceSession(dependencies, checkpoint)).id === id;
  if (!isResumed)
    throw new AppError('sessionExpired', `Installation cannot be resumed: installationId=${id}`);
}

async function requestDeviceSession(
  { backend, getHardwareId }: ServiceDependencies,
  checkpoint: QueueCheckpoint | null,
): Promise<InstallationIdentity> {
  const { customToken, installation } = await backend.callFunction('startDeviceSession', {
    hardwareId: await getHardwareId(),
    installationId: checkpoint?.installation.id ?? null,
    lastSequence: checkpoint?.lastSequence ?? 0,
  });
  await backend.signInWithToken(customToken);
  return installation;
}
