import { markSettlementApproved } from '@/domain/posting/vanPosting';
import { settlementApprovalSchema } from '@/domain/schemas/officePosting';
import { OFFICE_ROLES } from '@/domain/types';

import { firestore } from '../common/admin';
import { defineCallable } from '../common/callable';
import { loadCompanyDocument } from '../common/documents';
import { postOfficeChange } from '../posting/postOfficeChange';
import { createResolution } from '../review/createResolution';

export const approveSettlement = defineCallable<'approveSettlement'>({
  roles: OFFICE_ROLES,
  schema: settlementApprovalSchema,
  async handleRequest({ id, note }, { user, companyId }) {
    await firestore.runTransaction(async (transaction) => {
      const settlement = await loadCompanyDocument(transaction, 'settlements', id, companyId);
      if (settlement.status === 'approved') return;
      await postOfficeChange(transaction, settlement, {}, (ledger) =>
        markSettlementApproved(ledger, settlement, createResolution(user, 'approved', note)),
      );
    });
    return null;
  },
});
