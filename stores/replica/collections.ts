import type { StoredDocument } from '@/lib/backend/types';

/** Replicated for every role. */
export const CATALOGUE_COLLECTIONS = ['posClasses', 'products', 'customers'] as const;

/** The delegate's financial records. Customers and vans hold the totals of these. */
export const RECORD_COLLECTIONS = [
  'invoices',
  'payments',
  'creditNotes',
  'settlements',
  'rejections',
] as const;

/** Replicated for a delegate, and limited to their own documents. */
export const DELEGATE_COLLECTIONS = [...RECORD_COLLECTIONS, 'tours', 'vans'] as const;

export const REPLICA_COLLECTIONS = [...DELEGATE_COLLECTIONS, ...CATALOGUE_COLLECTIONS] as const;

export type ReplicaCollectionName = (typeof REPLICA_COLLECTIONS)[number];
export type ReplicaDocument = StoredDocument<ReplicaCollectionName>;

/** The documents of each collection, by id. */
export type ReplicaDocuments = {
  [Name in ReplicaCollectionName]: Map<string, StoredDocument<Name>>;
};

/** The new version of each changed document, by id; `null` removes the document. */
export type ReplicaChanges = Partial<
  Record<ReplicaCollectionName, Map<string, ReplicaDocument | null>>
>;

export function mapCollections<Value>(
  getValue: (name: ReplicaCollectionName) => Value,
): Record<ReplicaCollectionName, Value> {
  const entries = REPLICA_COLLECTIONS.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<ReplicaCollectionName, Value>;
}
