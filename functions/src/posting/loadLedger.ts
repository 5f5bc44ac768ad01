import type { Transaction } from 'firebase-admin/firestore';

import type { Ledger } from '@/domain/posting/ledger';
import {
  collectIds,
  getInvoiceReferences,
  type DocumentReferences,
} from '@/domain/posting/references';
import { getInvoiceRejectionId } from '@/domain/posting/reviewItems';
import { TrackedDocuments } from '@/domain/posting/trackedDocuments';
import type { OperationAuthor } from '@/domain/records';
import { TRANSFER_KINDS, type StockMovement } from '@/domain/types';
import { createVan } from '@/domain/vans';

import type { CatalogueCache } from './catalogueCache';
import { createCompanyQuery, findDocument, findDocuments, runQuery } from '../common/documents';

type LedgerContext = Pick<Ledger, 'author' | 'latestBusinessDate'>;

/** Loads the documents in `references`, and those that the stored invoices among them refer to. */
export async function loadLedger(
  transaction: Transaction,
  catalogueCache: CatalogueCache,
  context: LedgerContext,
  references: DocumentReferences[],
): Promise<Ledger> {
  const { author } = context;
  const [van, invoices, payments, settlements, stockMovements] = await Promise.all([
    findDocument(transaction, 'vans', author.delegateId),
    findDocuments(transaction, 'invoices', collectIds(references, 'invoices')),
    findDocuments(transaction, 'payments', collectIds(references, 'payments')),
    findDocuments(transaction, 'settlements', collectIds(references, 'settlements')),
    findDocuments(transaction, 'stockMovements', collectIds(references, 'stockMovements')),
    catalogueCache.loadReferences(references),
  ]);

  const invoiceReferences = [...invoices.values()]
    .filter((invoice) => invoice.delegateId === author.delegateId)
    .map((invoice) => ({
      ...getInvoiceReferences(invoice),
      creditNotes: invoice.creditNoteIds,
      rejections: [getInvoiceRejectionId(invoice.id)],
    }));
  const allReferences = [...references, ...invoiceReferences];
  const [tours, creditNotes, rejections, recentTransfers] = await Promise.all([
    findDocuments(transaction, 'tours', collectIds(allReferences, 'tours')),
    findDocuments(transaction, 'creditNotes', collectIds(allReferences, 'creditNotes')),
    findDocuments(transaction, 'rejections', collectIds(allReferences, 'rejections')),
    loadRecentTransfers(author, references),
    catalogueCache.loadReferences(invoiceReferences),
  ]);

  return {
    ...context,
    ...catalogueCache.catalogue,
    serverTime: Date.now(),
    van: van ?? createVan(author),
    recentTransfers,
    invoices: new TrackedDocuments(invoices),
    payments: new TrackedDocuments(payments),
    creditNotes: new TrackedDocuments(creditNotes),
    settlements: new TrackedDocuments(settlements),
    stockMovements: new TrackedDocuments(stockMovements),
    tours: new TrackedDocuments(tours),
    rejections: new TrackedDocuments(rejections),
    reviewFlags: new TrackedDocuments(),
  };
}

/** Needs no lock of its own: a new transfer also writes the van, which is already locked. */
async function loadRecentTransfers(
  { companyId, delegateId }: OperationAuthor,
  references: DocumentReferences[],
): Promise<StockMovement[]> {
  const startTimes = references.flatMap(({ transfersAfter }) => transfersAfter ?? []);
  if (startTimes.length === 0) return [];
  return runQuery(
    createCompanyQuery('stockMovements', companyId)
      .where('delegateId', '==', delegateId)
      .where('kind', 'in', TRANSFER_KINDS)
      .where('at', '>', Math.min(...startTimes))
      .orderBy('at', 'desc'),
  );
}
