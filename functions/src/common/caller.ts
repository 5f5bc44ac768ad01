import type { DecodedIdToken } from 'firebase-admin/auth';

import type { DeviceClaims } from '@/domain/api/session';
import { AppError } from '@/domain/errors';
import type { Device, User } from '@/domain/types';

import { auth, firestore } from './admin';
import { findDocument } from './documents';

export function assertActiveUser(user: User | undefined, uid: string): asserts user is User {
  if (!user) throw new AppError('accountUnknown', `User document not found: uid=${uid}`);
  if (!user.active) throw new AppError('accountDeactivated', `User is deactivated: uid=${uid}`);
}

export function assertDeviceAssigned(
  device: Device | undefined,
  uid: string,
): asserts device is Device {
  if (device?.status !== 'active' || device.delegateId !== uid) {
    throw new AppError(
      'deviceNotRegistered',
      `Device is unknown, blocked or not assigned: uid=${uid}, deviceDocumentId=${device?.id}`,
    );
  }
}

export function getDeviceClaims(token: DecodedIdToken): Omit<DeviceClaims, 'hardwareId'> {
  const { deviceDocumentId, installationId } = token;
  if (typeof deviceDocumentId !== 'string' || typeof installationId !== 'string') {
    throw new AppError('deviceNotRegistered', `ID token has no device claims: uid=${token.uid}`);
  }
  return { deviceDocumentId, installationId };
}

/** Checks the claims against the live device, because a token stays valid after a block. */
export async function assertDeviceBinding(token: DecodedIdToken): Promise<void> {
  const { deviceDocumentId, installationId } = getDeviceClaims(token);
  const device = await findDocument(firestore, 'devices', deviceDocumentId);
  assertDeviceAssigned(device, token.uid);
  if (device.installationIds[token.uid] !== installationId) {
    throw new AppError(
      'sessionExpired',
      `Installation was replaced: installationId=${installationId}`,
    );
  }
}

/** An ID token outlives a password reset by up to an hour, and must not obtain new credentials. */
export async function assertTokenNotRevoked({ uid, iat }: DecodedIdToken): Promise<void> {
  const { tokensValidAfterTime } = await auth.getUser(uid);
  if (tokensValidAfterTime !== undefined && iat * 1000 < Date.parse(tokensValidAfterTime)) {
    throw new AppError('sessionExpired', `ID token was revoked: uid=${uid}`);
  }
}
