import type { OperationAuthor } from '../records';
import type {
  BusinessDate,
  Collections,
  Company,
  Customer,
  EpochMs,
  PosClass,
  Product,
  StockMovement,
  Van,
} from '../types';
import type { TrackedDocuments } from './trackedDocuments';

/** The collections whose documents posting creates or replaces. */
export const LEDGER_COLLECTIONS = [
  'invoices',
  'payments',
  'creditNotes',
  'settlements',
  'stockMovements',
  'tours',
  'rejections',
  'reviewFlags',
] as const;

type LedgerDocuments = {
  [Name in (typeof LEDGER_COLLECTIONS)[number]]: TrackedDocuments<Collections[Name]>;
};

/**
 * The working set of one posting transaction, for one delegate. Posting changes only documents;
 * balances and summaries are derived from those changes in `effects.ts`.
 */
export interface Ledger extends LedgerDocuments {
  author: OperationAuthor;
  company: Company;
  serverTime: EpochMs;
  latestBusinessDate: BusinessDate | null;
  van: Van;
  /** The loads and unloads since the earliest stock count in this transaction. */
  recentTransfers: StockMovement[];
  /** The three catalogue maps hold only documents of `company`. */
  customers: ReadonlyMap<string, Customer>;
  products: ReadonlyMap<string, Product>;
  posClasses: ReadonlyMap<string, PosClass>;
}

/** Returns the document only if it belongs to the ledger's delegate. */
export function findOwnDocument<Document extends { id: string; delegateId: string }>(
  ledger: Ledger,
  documents: TrackedDocuments<Document>,
  id: string | null,
): Document | undefined {
  const document = id === null ? undefined : documents.get(id);
  return document?.delegateId === ledger.author.delegateId ? document : undefined;
}
