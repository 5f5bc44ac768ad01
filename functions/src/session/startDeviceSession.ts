import { pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { DeviceClaims, DeviceSessionRequest } from '@/domain/api/session';
import { deviceSessionRequestSchema } from '@/domain/schemas/session';
import type { Device, Installation, User } from '@/domain/types';

import { auth, firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { assertDeviceAssigned, assertTokenNotRevoked } from '../common/caller';
import {
  createCompanyQuery,
  loadDocument,
  runQuery,
  saveDocument,
  updateDocument,
} from '../common/documents';
import { postRemainingOperations } from '../posting/postUploadedOperations';

/** Binds a delegate's session to a registered handheld through the claims of a custom token. */
export const startDeviceSession = defineCallable<'startDeviceSession'>({
  roles: ['delegate'],
  allowsUnboundDelegate: true,
  schema: deviceSessionRequestSchema,
  async handleRequest(request, { user, companyId, token }) {
    await assertTokenNotRevoked(token);
    const installation = await firestore.runTransaction((transaction) =>
      resolveInstallation(transaction, user, request),
    );
    const { id: installationId, deviceDocumentId } = installation;
    if (installationId !== request.installationId && installation.index > 0) {
      await postRemainingOperations(companyId, 'deviceDocumentId', deviceDocumentId);
    }

    const claims: DeviceClaims = {
      deviceDocumentId,
      installationId,
      hardwareId: request.hardwareId,
    };
    return {
      customToken: await auth.createCustomToken(user.id, claims),
      installation: pick(installation, [
        'id',
        'companyId',
        'delegateId',
        'deviceDocumentId',
        'deviceLabel',
        'index',
      ]),
    };
  },
});

/** Resumes the stored installation, unless the handheld's storage is empty or behind the server. */
async function resolveInstallation(
  transaction: Transaction,
  user: User,
  request: DeviceSessionRequest,
): Promise<Installation> {
  const deviceQuery = createCompanyQuery('devices', user.companyId).where(
    'deviceId',
    '==',
    request.hardwareId,
  );
  // The query runs outside the transaction, so that only this device is locked, not a range.
  const [match] = await runQuery(deviceQuery.limit(1));
  const device = match && (await loadDocument(transaction, 'devices', match.id));
  assertDeviceAssigned(device, user.id);

  if (request.installationId === device.installationIds[user.id]) {
    const installation = await loadDocument(transaction, 'installations', request.installationId);
    if (request.lastSequence >= installation.postedSequence) return installation;
  }
  return createInstallation(transaction, device, user.id);
}

function createInstallation(
  transaction: Transaction,
  device: Device,
  delegateId: string,
): Installation {
  const installation: Installation = {
    id: randomUUID(),
    companyId: device.companyId,
    delegateId,
    deviceDocumentId: device.id,
    deviceLabel: device.label,
    index: device.installationCount,
    postedSequence: 0,
    latestBusinessDate: null,
    createdAt: Date.now(),
  };
  const isReinstall = delegateId in device.installationIds;
  saveDocument(transaction, 'installations', installation);
  updateDocument(transaction, 'devices', device.id, {
    installationCount: device.installationCount + 1,
    installationIds: { ...device.installationIds, [delegateId]: installation.id },
    lastReinstallAt: isReinstall ? installation.createdAt : device.lastReinstallAt,
  });
  return installation;
}
