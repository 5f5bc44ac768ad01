import { addDaysToDate } from './dates';
import type { BusinessDate, Customer, MinorUnits } from './types';

export const AGING_BUCKETS = ['upTo30Days', 'upTo60Days', 'upTo90Days', 'over90Days'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];
export type Aging = Record<AgingBucket, MinorUnits>;

/** A customer who owes money. `id` is the customer's. */
export interface Debtor {
  id: string;
  customer: Customer;
  aging: Aging;
}

export interface Receivables {
  totalDebt: MinorUnits;
  aging: Aging;
  /** The largest debt comes first. */
  debtors: Debtor[];
}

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

  function getBucket(date: BusinessDate): AgingBucket {
    if (date >= start30Days) return 'upTo30Days';
    if (date >= start60Days) return 'upTo60Days';
    return date >= start90Days ? 'upTo90Days' : 'over90Days';
  }

  return ({ balance, recentCharges }) => {
    const aging = createEmptyAging();
    // This runs for every customer, and `Object.entries` would allocate an array per charge.
    for (const date in recentCharges) aging[getBucket(date)] += recentCharges[date] ?? 0;

    let remainingDebt = Math.max(0, balance);
    for (const bucket of AGING_BUCKETS) {
      aging[bucket] = Math.min(aging[bucket], remainingDebt);
      remainingDebt -= aging[bucket];
    }
    aging.over90Days += remainingDebt;
    return aging;
  };
}

/** A balance in one customer's favour does not reduce what the other customers owe. */
export function buildReceivables(customers: Iterable<Customer>, today: BusinessDate): Receivables {
  const calculateAging = createAgingCalculator(today);
  const totalAging = createEmptyAging();
  const debtors: Debtor[] = [];
  let totalDebt = 0;
  for (const customer of customers) {
    if (customer.balance <= 0) continue;
    const aging = calculateAging(customer);
    for (const bucket of AGING_BUCKETS) totalAging[bucket] += aging[bucket];
    totalDebt += customer.balance;
    debtors.push({ id: customer.id, customer, aging });
  }
  debtors.sort((first, second) => second.customer.balance - first.customer.balance);
  return { totalDebt, aging: totalAging, debtors };
}

/** Returns the debtors with debt in `bucket`, the largest such debt first. */
export function listBucketDebtors(debtors: readonly Debtor[], bucket: AgingBucket): Debtor[] {
  return debtors
    .filter(({ aging }) => aging[bucket] > 0)
    .sort((first, second) => second.aging[bucket] - first.aging[bucket]);
}

export function getOldestBucket(aging: Aging): AgingBucket {
  return AGING_BUCKETS.reduce((oldest, bucket) => (aging[bucket] > 0 ? bucket : oldest));
}

function createEmptyAging(): Aging {
  return { upTo30Days: 0, upTo60Days: 0, upTo90Days: 0, over90Days: 0 };
}
