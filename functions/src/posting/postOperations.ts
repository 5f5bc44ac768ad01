import { emptyRequestSchema } from '@/domain/schemas/fields';

import { postUploadedOperations } from './postUploadedOperations';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { getDeviceClaims } from '../common/caller';
import { getCollection, loadDocument } from '../common/documents';

/** A call returns its progress after this time, well within the client's 15 s timeout. */
const TIME_BUDGET_MS = 4_000;

export const postOperations = defineCallable<'postOperations'>({
  roles: ['delegate'],
  schema: emptyRequestSchema,
  async handleRequest(_input, { user, companyId, token }) {
    const startTime = Date.now();
    const { deviceDocumentId, installationId } = getDeviceClaims(token);
    const [company, installation] = await Promise.all([
      loadDocument(firestore, 'companies', companyId),
      loadDocument(firestore, 'installations', installationId),
      getCollection('devices').doc(deviceDocumentId).update({ lastSyncAt: startTime }),
    ]);
    const progress = await postUploadedOperations(
      company,
      installation,
      startTime + TIME_BUDGET_MS,
    );
    return { ...progress, user, company, serverTime: Date.now() };
  },
});
