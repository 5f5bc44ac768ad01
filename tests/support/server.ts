/** Reads and changes server documents directly, bypassing the rules and the functions. */
import type { CollectionName, Collections } from '@/domain/types';
import { firestore } from '@/functions/src/common/admin';
import {
  getCollection,
  loadDocument,
  runQuery,
  updateDocument,
} from '@/functions/src/common/documents';

export function getServerDocument<Name extends CollectionName>(name: Name, id: string) {
  return loadDocument(firestore, name, id);
}

export function listServerDocuments<Name extends CollectionName>(name: Name, companyId: string) {
  return runQuery(getCollection(name).where('companyId', '==', companyId));
}

export async function updateServerDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  fields: Partial<Collections[Name]>,
) {
  const batch = firestore.batch();
  updateDocument(batch, name, id, fields);
  await batch.commit();
}

export async function getServerBalance(customerId: string) {
  return (await getServerDocument('customers', customerId)).balance;
}
