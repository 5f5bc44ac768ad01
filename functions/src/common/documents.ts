import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { CollectionName, Collections } from '@/domain/types';

import { firestore } from './admin';

/** A transaction, which locks what it reads, or `firestore`, which does not. */
export type DocumentReader = Pick<Transaction, 'getAll'> | typeof firestore;

/** A transaction or a write batch. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
  update(reference: DocumentReference, data: DocumentData): unknown;
}

type CompanyCollectionName = Exclude<CollectionName, 'companies' | 'setupGrants'>;

export function getCollection<Name extends CollectionName>(
  name: Name,
): CollectionReference<Collections[Name]> {
  return firestore.collection(name) as CollectionReference<Collections[Name]>;
}

export function createCompanyQuery<Name extends CompanyCollectionName>(
  name: Name,
  companyId: string,
): Query<Collections[Name]> {
  return getCollection(name).where('companyId', '==', companyId);
}

export async function runQuery<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Returns the documents that exist, by id, whichever company they belong to. */
export async function findDocuments<Name extends CollectionName>(
  reader: DocumentReader,
  name: Name,
  ids: readonly string[],
): Promise<Map<string, Collections[Name]>> {
  if (ids.length === 0) return new Map();
  const snapshots = await reader.getAll(...ids.map((id) => firestore.collection(name).doc(id)));
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Collections[Name]]),
  );
}

export async function findDocument<Name extends CollectionName>(
  reader: DocumentReader,
  name: Name,
  id: string,
): Promise<Collections[Name] | undefined> {
  return (await findDocuments(reader, name, [id])).get(id);
}

/** Loads a document whose id comes from the server. Use `loadCompanyDocument` for a request's id. */
export async function loadDocument<Name extends CollectionName>(
  reader: DocumentReader,
  name: Name,
  id: string,
): Promise<Collections[Name]> {
  const document = await findDocument(reader, name, id);
  if (!document) throw createNotFoundError(name, id);
  return document;
}

/** Returns `undefined` for an unused id, and throws `notFound` for another company's id. */
export async function findCompanyDocument<Name extends CompanyCollectionName>(
  reader: DocumentReader,
  name: Name,
  id: string,
  companyId: string,
): Promise<Collections[Name] | undefined> {
  const document = await findDocument(reader, name, id);
  if (document && document.companyId !== companyId) throw createNotFoundError(name, id);
  return document;
}

/** Throws `notFound` both for an unused id and for another company's id. */
export async function loadCompanyDocument<Name extends CompanyCollectionName>(
  reader: DocumentReader,
  name: Name,
  id: string,
  companyId: string,
): Promise<Collections[Name]> {
  const document = await findCompanyDocument(reader, name, id, companyId);
  if (!document) throw createNotFoundError(name, id);
  return document;
}

/** Creates or replaces a document. Every write sets `updatedAt`, which replicas pull by. */
export function saveDocument<Name extends CollectionName>(
  writer: DocumentWriter,
  name: Name,
  document: Collections[Name],
): void {
  writer.set(firestore.collection(name).doc(document.id), {
    ...document,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Changes only `fields`, so concurrent changes to other fields, such as a balance, are kept. */
export function updateDocument<Name extends CollectionName>(
  writer: DocumentWriter,
  name: Name,
  id: string,
  fields: Partial<Collections[Name]>,
): void {
  writer.update(firestore.collection(name).doc(id), {
    ...fields,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function createNotFoundError(name: CollectionName, id: string): AppError {
  return new AppError('notFound', `Document not found: collection=${name}, id=${id}`);
}
