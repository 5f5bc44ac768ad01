import type { Transaction } from 'firebase-admin/firestore';

import type { DeviceRequest } from '@/domain/api/organization';
import { isDeviceIdentityLocked } from '@/domain/devices';
import { AppError } from '@/domain/errors';
import { hasActiveRole } from '@/domain/people';
import { deviceSchema } from '@/domain/schemas/organization';
import type { Device } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, loadCompanyDocument, saveDocument } from '../common/documents';
import { findUniqueKeyOwner, releaseUniqueKey, reserveUniqueKey } from '../common/uniqueKeys';
import { postRemainingOperations } from '../posting/postUploadedOperations';

const IDENTITY_FIELDS = [
  { field: 'deviceId', scope: 'deviceId', takenCode: 'deviceIdTaken' },
  { field: 'label', scope: 'deviceLabel', takenCode: 'deviceLabelTaken' },
] as const;

const UNUSED_DEVICE_FIELDS = {
  lastSyncAt: null,
  lastReinstallAt: null,
  installationCount: 0,
  installationIds: {},
};

/** Registers, edits, assigns, unassigns, blocks or unblocks a device. */
export const saveDevice = defineCallable<'saveDevice'>({
  roles: ['admin'],
  schema: deviceSchema,
  async handleRequest(request, { companyId }) {
    await firestore.runTransaction((transaction) => writeDevice(transaction, request, companyId));
    // Unconditional, because a retry cannot tell whether its first attempt ended a delegate's access.
    await postRemainingOperations(companyId, 'deviceDocumentId', request.id);
    return null;
  },
});

async function writeDevice(
  transaction: Transaction,
  request: DeviceRequest,
  companyId: string,
): Promise<void> {
  const storedDevice = await findCompanyDocument(transaction, 'devices', request.id, companyId);
  const device: Device = { ...(storedDevice ?? UNUSED_DEVICE_FIELDS), ...request, companyId };
  await assertIdentityAvailable(transaction, device, storedDevice);
  // The device of a deactivated delegate can still be blocked.
  if (device.delegateId !== storedDevice?.delegateId) await assertDelegate(transaction, device);

  // A mistyped hardware ID is released. A replaced label stays reserved: labels are never reused.
  if (storedDevice && storedDevice.deviceId !== device.deviceId) {
    releaseUniqueKey(transaction, { companyId, scope: 'deviceId', value: storedDevice.deviceId });
  }
  for (const { field, scope } of IDENTITY_FIELDS) {
    reserveUniqueKey(transaction, { companyId, scope, value: device[field] }, device.id);
  }
  saveDocument(transaction, 'devices', device);
}

async function assertIdentityAvailable(
  transaction: Transaction,
  device: Device,
  storedDevice: Device | undefined,
): Promise<void> {
  const { id, companyId } = device;
  for (const { field, scope, takenCode } of IDENTITY_FIELDS) {
    const value = device[field];
    if (value === storedDevice?.[field]) continue;
    if (storedDevice && isDeviceIdentityLocked(storedDevice)) {
      throw new AppError('deviceIdentityLocked', `Device has had an installation: id=${id}`, {
        field,
      });
    }
    const ownerId = await findUniqueKeyOwner(transaction, { companyId, scope, value });
    if (ownerId !== undefined && ownerId !== id) {
      throw new AppError(takenCode, `Value is reserved: ${field}=${value}, ownerId=${ownerId}`, {
        field,
      });
    }
  }
}

async function assertDelegate(
  transaction: Transaction,
  { delegateId, companyId }: Device,
): Promise<void> {
  if (delegateId === null) return;
  const user = await loadCompanyDocument(transaction, 'users', delegateId, companyId);
  if (!hasActiveRole(user, 'delegate')) {
    throw new AppError(
      'deviceDelegateUnavailable',
      `User is not an active delegate: delegateId=${delegateId}`,
      { field: 'delegateId' },
    );
  }
}
