import { AppError } from '@/domain/errors';
import { parseEnvelope } from '@/domain/posting/operationPosting';
import { getOperationReferences } from '@/domain/posting/references';
import { applyResolution, canAcceptRejection } from '@/domain/posting/resolution';
import { rejectionDecisionSchema } from '@/domain/schemas/review';
import { OFFICE_ROLES, type Rejection, type Resolution } from '@/domain/types';
import type { Transaction } from 'firebase-admin/firestore';

import { createResolution } from './createResolution';
import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument, loadDocument } from '../common/documents';
import { createCatalogueCache } from '../posting/catalogueCache';
import { commitLedger } from '../posting/commitLedger';
import { loadLedger } from '../posting/loadLedger';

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
  const [company, envelope] = await Promise.all([
    loadDocument(firestore, 'companies', rejection.companyId),
    loadDocument(firestore, 'operations', rejection.operationId),
  ]);
  const author = await loadDocument(firestore, 'installations', envelope.installationId);
  const operation = parseEnvelope(envelope);
  const references = operation ? [getOperationReferences(operation)] : [];

  const ledger = await loadLedger(
    transaction,
    createCatalogueCache(company),
    { author, latestBusinessDate: null },
    references,
  );
  applyResolution(ledger, rejection, operation, resolution);
  await commitLedger(transaction, ledger, null);
}
