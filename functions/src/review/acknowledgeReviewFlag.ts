import { idRequestSchema } from '@/domain/schemas/fields';
import { OFFICE_ROLES } from '@/domain/types';

import { createResolution } from './createResolution';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, updateDocument } from '../common/documents';

export const acknowledgeReviewFlag = defineCallable<'acknowledgeReviewFlag'>({
  roles: OFFICE_ROLES,
  schema: idRequestSchema,
  async handleRequest({ id }, { user, companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const flag = await loadCompanyDocument(transaction, 'reviewFlags', id, companyId);
      if (flag.status === 'closed') return;
      updateDocument(transaction, 'reviewFlags', id, {
        status: 'closed',
        resolution: createResolution(user, 'acknowledged', null),
      });
    });
    return null;
  },
});
