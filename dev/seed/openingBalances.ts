import { addDaysToDate, toBusinessDate } from '@/domain/dates';
import type { Customer, MinorUnits } from '@/domain/types';
import { firestore } from '@/functions/src/common/admin';
import { writeOpeningBalance } from '@/functions/src/posting/customerBalances';

import { DEMO_SUPERVISOR } from './demoCompany';

/** By customer name. The ages cover every aging bucket that is older than the history. */
const OPENING_BALANCES: Record<string, { amount: MinorUnits; ageDays: number }> = {
  'Green Basket': { amount: 184_000, ageDays: 38 },
  'Campus Supermarket': { amount: 642_550, ageDays: 52 },
  'Coral Stores': { amount: 276_025, ageDays: 67 },
  'Runway Café': { amount: 91_500, ageDays: 81 },
  'Pier Kiosk': { amount: 168_075, ageDays: 124 },
};

export function hasOpeningBalance(customerName: string): boolean {
  return customerName in OPENING_BALANCES;
}

export async function postOpeningBalances(newCustomers: Customer[]): Promise<void> {
  const today = toBusinessDate(Date.now());
  const batch = firestore.batch();
  for (const customer of newCustomers) {
    const balance = OPENING_BALANCES[customer.name];
    if (!balance) continue;
    writeOpeningBalance(batch, customer, {
      amount: balance.amount,
      businessDate: addDaysToDate(today, -balance.ageDays),
      userId: DEMO_SUPERVISOR.id,
    });
  }
  await batch.commit();
}
