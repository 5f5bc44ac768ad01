import { addDaysToDate } from './dates';
import type { BusinessDate, Customer, MinorUnits } from './types';

export const AGING_BUCKETS = ['upTo30Days', 'upTo60Days', 'upTo90Days', 'over90Days'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];
export type Aging = Record<AgingBucket, MinorUnits>;

/** Older charges all fall in the last bucket, so a customer need not keep them. It has a margin. */
export const RECENT_CHARGE_DAYS = 100;

/**
 * Returns a function that splits a customer's debt by age on `today`. Payments on account settle
 * the oldest charges, so the debt that remains consists of the newest ones.
 */
export function createAgingCalculator(
  today: BusinessDate,
): (customer: Pick<Customer, 'balance' | 'recentCharges'>) => Aging {
  const start30Days = addDaysToDate(today, -30);
  const start60Days = addDaysToDate(today, -60);
  const start90Days = addDaysToDate(today, -90);

  return ({ balance, recentCharges }) => {
    const debt = Math.max(0, balance);
    const charges = Object.entries(recentCharges);
    function getDebtSince(startDate: BusinessDate): MinorUnits {
      return Math.min(
        debt,
        charges.reduce((sum, [date, amount]) => (date >= startDate ? sum + amount : sum), 0),
      );
    }

    const within30Days = getDebtSince(start30Days);
    const within60Days = getDebtSince(start60Days);
    const within90Days = getDebtSince(start90Days);
    return {
      upTo30Days: within30Days,
      upTo60Days: within60Days - within30Days,
      upTo90Days: within90Days - within60Days,
      over90Days: debt - within90Days,
    };
  };
}
