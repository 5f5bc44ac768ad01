import type { OpeningBalanceFields } from './api/catalogue';
import type { BusinessDate, OpeningBalance } from './types';

export type OpeningEntry = Pick<OpeningBalance, 'amount' | 'businessDate'>;

/** Returns the entry to post for a customer that has none. An empty or zero amount posts nothing. */
export function createOpeningEntry(
  { openingBalance, openingDate }: OpeningBalanceFields,
  defaultDate: BusinessDate,
): OpeningEntry | null {
  if (!openingBalance) return null;
  return { amount: openingBalance, businessDate: openingDate ?? defaultDate };
}

/** An empty amount or date contradicts nothing, so a file can be imported again on a later day. */
export function contradictsPostedEntry(
  { openingBalance = null, openingDate = null }: OpeningBalanceFields,
  { amount, businessDate }: OpeningEntry,
): boolean {
  if (openingBalance === null) return false;
  return openingBalance !== amount || (openingDate !== null && openingDate !== businessDate);
}
