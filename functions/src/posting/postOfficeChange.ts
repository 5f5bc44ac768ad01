import type { Transaction } from 'firebase-admin/firestore';

import type { Ledger } from '@/domain/posting/ledger';
import type { DocumentReferences } from '@/domain/posting/references';
import type { DelegateRecord } from '@/domain/types';

import { createCatalogueCache } from './catalogueCache';
import { commitLedger } from './commitLedger';
import { loadLedger } from './loadLedger';
import { firestore } from '../common/admin';
import { loadDocument } from '../common/documents';

/** Posts an office user's change to one delegate's records, through the same ledger as a sync. */
export async function postOfficeChange(
  transaction: Transaction,
  { companyId, delegateId }: Pick<DelegateRecord, 'companyId' | 'delegateId'>,
  references: DocumentReferences,
  applyChange: (ledger: Ledger) => void,
): Promise<void> {
  const catalogueCache = createCatalogueCache(
    await loadDocument(firestore, 'companies', companyId),
  );
  const context = {
    author: { companyId, delegateId, deviceDocumentId: null },
    latestBusinessDate: null,
  };
  const ledger = await loadLedger(transaction, catalogueCache, context, [references]);
  applyChange(ledger);
  await commitLedger(transaction, ledger, null);
}
