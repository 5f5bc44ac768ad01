import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import type { UniqueKey } from '@/domain/types';
import { normalizeUniqueValue } from '@/domain/uniqueValues';

import { findDocument, findDocuments, getCollection, saveDocument } from './documents';

export type UniqueScope =
  'sku' | 'barcode' | 'posClassName' | 'customerCode' | 'deviceId' | 'deviceLabel';

/** A value that at most one document of a company can have within `scope`. */
export interface UniqueValue {
  companyId: string;
  scope: UniqueScope;
  value: string;
}

/** The value is hashed because user text can contain characters that a document id cannot. */
export function hashUniqueValue(value: string): string {
  return createHash('sha256').update(normalizeUniqueValue(value)).digest('hex');
}

function getUniqueKeyId({ companyId, scope, value }: UniqueValue): string {
  return `${companyId}_${scope}_${hashUniqueValue(value)}`;
}

/** Returns the id of the document that has the value. Locks the key until `transaction` ends. */
export async function findUniqueKeyOwner(
  transaction: Transaction,
  uniqueValue: UniqueValue,
): Promise<string | undefined> {
  return (await findDocument(transaction, 'uniqueKeys', getUniqueKeyId(uniqueValue)))?.documentId;
}

/** Returns the ids of the documents that have any of `values`, and locks every key. */
export async function findUniqueKeyOwners(
  transaction: Transaction,
  keyScope: Omit<UniqueValue, 'value'>,
  values: string[],
): Promise<string[]> {
  const keyIds = uniq(values.map((value) => getUniqueKeyId({ ...keyScope, value })));
  const keys = await findDocuments(transaction, 'uniqueKeys', keyIds);
  return Array.from(keys.values(), (key) => key.documentId);
}

export function reserveUniqueKey(
  transaction: Transaction,
  uniqueValue: UniqueValue,
  documentId: string,
): void {
  saveDocument(transaction, 'uniqueKeys', createUniqueKey(uniqueValue, documentId));
}

export function createUniqueKey(uniqueValue: UniqueValue, documentId: string): UniqueKey {
  return { id: getUniqueKeyId(uniqueValue), companyId: uniqueValue.companyId, documentId };
}

export function releaseUniqueKey(transaction: Transaction, uniqueValue: UniqueValue): void {
  transaction.delete(getCollection('uniqueKeys').doc(getUniqueKeyId(uniqueValue)));
}
