import type { Ledger } from '@/domain/posting/ledger';
import {
  collectIds,
  getInvoiceReferences,
  type DocumentReferences,
} from '@/domain/posting/references';
import { getInvoiceRejectionId } from '@/domain/posting/reviewItems';
import { TrackedDocuments } from '@/domain/posting/trackedDocuments';
import type { Transaction } from 'firebase-admin/firestore';

import type { CatalogueCache } from './catalogueCache';
import { findDocuments } from '../common/documents';

type LedgerContext = Pick<Ledger, 'author' | 'latestBusinessDate'>;

/** Loads the documents in `references`, and those that the stored invoices among them refer to. */
export async function loadLedger(
  transaction: Transaction,
  catalogueCache: CatalogueCache,
  context: LedgerContext,
  references: DocumentReferences[],
): Promise<Ledger> {
  const [invoices, payments] = await Promise.all([
    findDocuments(transaction, 'invoices', collectIds(references, 'invoices')),
    findDocuments(transaction, 'payments', collectIds(references, 'payments')),
    catalogueCache.loadReferences(references),
  ]);

  const ownInvoices = [...invoices.values()].filter(
    (invoice) => invoice.delegateId === context.author.delegateId,
  );
  const allReferences = [...references, ...ownInvoices.map(getInvoiceReferences)];
  const [tours, rejections] = await Promise.all([
    findDocuments(transaction, 'tours', collectIds(allReferences, 'tours')),
    findDocuments(
      transaction,
      'rejections',
      ownInvoices.map(({ id }) => getInvoiceRejectionId(id)),
    ),
    catalogueCache.loadReferences(allReferences),
  ]);

  return {
    ...context,
    ...catalogueCache.catalogue,
    serverTime: Date.now(),
    invoices: new TrackedDocuments(invoices),
    payments: new TrackedDocuments(payments),
    tours: new TrackedDocuments(tours),
    rejections: new TrackedDocuments(rejections),
    reviewFlags: new TrackedDocuments(),
  };
}
