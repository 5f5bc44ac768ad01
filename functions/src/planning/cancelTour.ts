import { AppError } from '@/domain/errors';
import { idRequestSchema } from '@/domain/schemas/fields';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, updateDocument } from '../common/documents';

export const cancelTour = defineCallable<'cancelTour'>({
  roles: OFFICE_ROLES,
  schema: idRequestSchema,
  async handleRequest({ id }, { companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const { state } = await loadCompanyDocument(transaction, 'tours', id, companyId);
      if (state === 'cancelled') return;
      if (state !== 'planned') {
        throw new AppError(
          'invalidTourState',
          `Invalid tour transition: tourId=${id}, from=${state}, to=cancelled`,
        );
      }
      updateDocument(transaction, 'tours', id, { state: 'cancelled' });
    });
    return null;
  },
});
