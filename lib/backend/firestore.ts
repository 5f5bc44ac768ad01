import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
  writeBatch,
  type DocumentData,
  type Firestore,
  type QueryConstraint,
  type Timestamp,
} from 'firebase/firestore/lite';

import { AppError } from '@/domain/errors';
import type { CollectionName, OperationEnvelope } from '@/domain/types';

import type { DocumentPage, DocumentQuery, StoredDocument } from './types';

export async function writeEnvelopes(
  firestore: Firestore,
  envelopes: OperationEnvelope[],
): Promise<void> {
  const [firstEnvelope] = envelopes;
  if (firstEnvelope && envelopes.length === 1) {
    await setDoc(doc(firestore, 'operations', firstEnvelope.id), firstEnvelope);
    return;
  }
  const batch = writeBatch(firestore);
  for (const envelope of envelopes) batch.set(doc(firestore, 'operations', envelope.id), envelope);
  await batch.commit();
}

export async function readPage<Name extends CollectionName>(
  firestore: Firestore,
  request: DocumentQuery<Name>,
): Promise<DocumentPage<Name>> {
  const constraints: QueryConstraint[] = [
    ...request.filters.map(([field, operator, value]) => where(field, operator, value)),
    ...(request.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
  ];
  // A snapshot cursor also orders by document id, so equal field values are never skipped.
  if (request.cursor) constraints.push(startAfter(request.cursor));
  if (request.limit) constraints.push(limit(request.limit));

  const { docs } = await getDocs(query(collection(firestore, request.collection), ...constraints));
  const isPageFull = docs.length === request.limit;
  return {
    documents: docs.map((snapshot) => toStoredDocument<Name>(snapshot.data())),
    nextCursor: isPageFull ? (docs[docs.length - 1] ?? null) : null,
  };
}

export async function readDocument<Name extends CollectionName>(
  firestore: Firestore,
  collectionName: Name,
  id: string,
): Promise<StoredDocument<Name>> {
  const data = (await getDoc(doc(firestore, collectionName, id))).data();
  if (!data)
    throw new AppError('notFound', `Document not found: collection=${collectionName}, id=${id}`);
  return toStoredDocument<Name>(data);
}

function toStoredDocument<Name extends CollectionName>(data: DocumentData): StoredDocument<Name> {
  return { ...data, updatedAt: (data.updatedAt as Timestamp).toMillis() } as StoredDocument<Name>;
}
