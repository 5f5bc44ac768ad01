import { orderBy, uniqBy } from 'es-toolkit';

import { emptyRequestSchema } from '@/domain/schemas/fields';
import { OFFICE_ROLES } from '@/domain/types';

import { defineCallable } from '../common/callable';
import { createCompanyQuery, runQuery } from '../common/documents';

/**
 * Returns the most recently synced device of each delegate who has one. Supervisors cannot read
 * `devices` directly, because those documents hold the hardware IDs.
 */
export const listDeviceSyncTimes = defineCallable<'listDeviceSyncTimes'>({
  roles: OFFICE_ROLES,
  schema: emptyRequestSchema,
  async handleRequest(_input, { companyId }) {
    const devices = await runQuery(createCompanyQuery('devices', companyId));
    const syncTimes = devices.flatMap(({ delegateId, label, lastSyncAt }) =>
      delegateId === null ? [] : [{ delegateId, label, lastSyncAt }],
    );
    const latestFirst = orderBy(syncTimes, [({ lastSyncAt }) => lastSyncAt ?? 0], ['desc']);
    return uniqBy(latestFirst, ({ delegateId }) => delegateId);
  },
});
