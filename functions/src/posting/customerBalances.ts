import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import type { BalanceChange } from '@/domain/posting/effects';
import { RECENT_CHARGE_DAYS } from '@/domain/receivables';
import type { Installation, OpeningBalance, Customer } from '@/domain/types';

import { getCollection, saveDocument, type DocumentWriter } from '../common/documents';

export type QueuePosition = Pick<Installation, 'id' | 'postedSequence'>;

/** Uses increments, which need no read, so a transaction holds no lock on a shared customer. */
export function writeBalanceChange(
  writer: DocumentWriter,
  { customer, amount, chargesByDate }: BalanceChange,
  position: QueuePosition | null,
): void {
  const fields: DocumentData = {
    balance: FieldValue.increment(amount),
    hasFinancialRecords: true,
    deleted: false,
    updatedAt: FieldValue.serverTimestamp(),
  };
  if (position) fields[`postedSequences.${position.id}`] = position.postedSequence;

  const oldestDate = addDaysToDate(toBusinessDate(Date.now()), -RECENT_CHARGE_DAYS);
  for (const date of Object.keys({ ...customer.recentCharges, ...chargesByDate })) {
    const charge = chargesByDate[date];
    if (date < oldestDate) fields[`recentCharges.${date}`] = FieldValue.delete();
    else if (charge) fields[`recentCharges.${date}`] = FieldValue.increment(charge);
  }
  writer.update(getCollection('customers').doc(customer.id), fields);
}

/**
 * Posts the debt that `customer` had before Vanledger. The caller must have read, in the same
 * transaction, that the customer is new or has no `openingBalances` document.
 */
export function writeOpeningBalance(
  writer: DocumentWriter,
  customer: Customer,
  { amount, businessDate, userId }: Pick<OpeningBalance, 'amount' | 'businessDate' | 'userId'>,
): void {
  const { id, companyId } = customer;
  saveDocument(writer, 'openingBalances', {
    id,
    companyId,
    amount,
    businessDate,
    userId,
    createdAt: Date.now(),
  });
  writeBalanceChange(
    writer,
    { customer, amount, chargesByDate: { [businessDate]: Math.max(0, amount) } },
    null,
  );
}
