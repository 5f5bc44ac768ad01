import { idRequestSchema } from '@/domain/schemas/fields';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { findCompanyDocument, getCollection } from '../common/documents';

/** Routes are not replicated and tours hold their own copies, so no tombstone is needed. */
export const deleteRoute = defineCallable<'deleteRoute'>({
  roles: OFFICE_ROLES,
  schema: idRequestSchema,
  async handleRequest({ id }, { companyId }) {
    const route = await findCompanyDocument(firestore, 'routes', id, companyId);
    if (route) await getCollection('routes').doc(id).delete();
    return null;
  },
});
