import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';

import { getNameAddressKey } from '@/domain/customers';
import type { Customer } from '@/domain/types';

import { findDocuments, getCollection } from '../common/documents';
import { hashUniqueValue } from '../common/uniqueKeys';

type NameAndAddress = Pick<Customer, 'name' | 'address'>;

/** A transaction or a write batch. */
interface MergeWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

/** Call it with every write of a customer's name or address. It needs no earlier read. */
export function writeCustomerLookup(
  writer: MergeWriter,
  customer: NameAndAddress & Pick<Customer, 'id' | 'companyId'>,
): void {
  const { companyId } = customer;
  const id = getLookupId(companyId, customer);
  writer.set(
    getCollection('customerLookups').doc(id),
    { id, companyId, customerIds: FieldValue.arrayUnion(customer.id) },
    { merge: true },
  );
}

/**
 * Returns the ids of the customers that have, or once had, one of `namesAndAddresses`. It locks the
 * lookups, so no other transaction can add such a customer until `transaction` ends.
 */
export async function lookUpCustomerIds(
  transaction: Transaction,
  companyId: string,
  namesAndAddresses: NameAndAddress[],
): Promise<string[]> {
  const lookupIds = namesAndAddresses.map((entry) => getLookupId(companyId, entry));
  const lookups = await findDocuments(transaction, 'customerLookups', lookupIds);
  return [...lookups.values()].flatMap((lookup) => lookup.customerIds);
}

function getLookupId(companyId: string, nameAndAddress: NameAndAddress): string {
  return `${companyId}_${hashUniqueValue(getNameAddressKey(nameAndAddress))}`;
}
