import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { parseEnvelope } from '@/domain/posting/operationPosting';
import { getOperationReferences } from '@/domain/posting/references';
import { applyResolution, canAcceptRejection } from '@/domain/posting/resolution';
import { rejectionDecisionSchema } from '@/domain/schemas/review';
import { OFFICE_ROLES, type Rejection, type Resolution } from '@/domain/types';

import { createResolution } from './createResolution';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, loadDocument } from '../common/documents';
import { postOfficeChange } from '../posting/postOfficeChange';

export const resolveRejection = defineCallable<'resolveRejection'>({
  roles: OFFICE_ROLES,
  schema: rejectionDecisionSchema,
  handleRequest({ rejectionId, decision, note }, { user, companyId }) {
    return firestore.runTransaction(async (transaction) => {
      const rejection = await loadCompanyDocument(
        transaction,
        'rejections',
        rejectionId,
        companyId,
      );
      if (rejection.status === 'closed')
        return { isApplied: rejection.resolution?.decision === decision };
      if (decision === 'accepted' && !canAcceptRejection(rejection)) {
        throw new AppError(
          'forbidden',
          `Rejection cannot be accepted: rejectionId=${rejectionId}, code=${rejection.reason.code}`,
        );
      }
      await postResolution(transaction, rejection, createResolution(user, decision, note));
      return { isApplied: true };
    });
  },
});

async function postResolution(
  transaction: Transaction,
  rejection: Rejection,
  resolution: Resolution,
): Promise<void> {
  const operation = parseEnvelope(
    await loadDocument(firestore, 'operations', rejection.operationId),
  );
  const references = operation ? getOperationReferences(operation) : {};
  await postOfficeChange(transaction, rejection, references, (ledger) =>
    applyResolution(ledger, rejection, operation, resolution),
  );
}
