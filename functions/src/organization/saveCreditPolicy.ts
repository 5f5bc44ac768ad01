import { creditPolicySchema } from '@/domain/schemas/organization';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { updateDocument } from '../common/documents';

export const saveCreditPolicy = defineCallable<'saveCreditPolicy'>({
  roles: OFFICE_ROLES,
  schema: creditPolicySchema,
  async handleRequest({ creditPolicy }, { companyId }) {
    const batch = firestore.batch();
    updateDocument(batch, 'companies', companyId, { creditPolicy });
    await batch.commit();
    return null;
  },
});
