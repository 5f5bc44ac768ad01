import { buildCustomer } from '@/dev/seed/factories';

import { addDaysToDate } from './dates';
import {
  buildReceivables,
  createAgingCalculator,
  getOldestBucket,
  listBucketDebtors,
} from './receivables';

const TODAY = '2027-01-09';
const calculateAging = createAgingCalculator(TODAY);

function buildDebtor(id: string, balance: number, chargesByAge: Record<number, number> = {}) {
  const recentCharges = Object.fromEntries(
    Object.entries(chargesByAge).map(([ageDays, amount]) => [
      addDaysToDate(TODAY, -ageDays),
      amount,
    ]),
  );
  return buildCustomer({ id, companyId: 'company', posClassId: 'class', balance, recentCharges });
}

describe('createAgingCalculator', () => {
  it.each([
    [-1, 'upTo30Days'],
    [30, 'upTo30Days'],
    [31, 'upTo60Days'],
    [60, 'upTo60Days'],
    [61, 'upTo90Days'],
    [90, 'upTo90Days'],
    [91, 'over90Days'],
  ])('puts a charge that is %i days old in %s', (ageDays, expectedBucket) => {
    expect(calculateAging(buildDebtor('debtor', 100, { [ageDays]: 100 }))[expectedBucket]).toBe(
      100,
    );
  });

  it('settles the oldest charges with a payment on account', () => {
    const aging = calculateAging(buildDebtor('debtor', 150, { 0: 100, 45: 100, 75: 100 }));

    expect(aging).toEqual({ upTo30Days: 100, upTo60Days: 50, upTo90Days: 0, over90Days: 0 });
  });
});

describe('buildReceivables', () => {
  const customers = [
    buildDebtor('small', 300),
    buildDebtor('inCredit', -200),
    buildDebtor('settled', 0),
    buildDebtor('large', 500, { 0: 400 }),
    buildDebtor('recent', 50, { 40: 50 }),
  ];
  const { totalDebt, aging, debtors } = buildReceivables(customers, TODAY);

  it('lists only customers with debt, the largest first', () => {
    expect(debtors.map(({ id }) => id)).toEqual(['large', 'small', 'recent']);
  });

  it('does not subtract a credit balance from the total', () => {
    expect(totalDebt).toBe(850);
  });

  it('totals each bucket', () => {
    expect(aging).toEqual({ upTo30Days: 400, upTo60Days: 50, upTo90Days: 0, over90Days: 400 });
  });

  it("orders one bucket's debtors by their debt in that bucket", () => {
    expect(listBucketDebtors(debtors, 'over90Days').map(({ id }) => id)).toEqual([
      'small',
      'large',
    ]);
  });
});

it('finds the oldest bucket that has debt', () => {
  expect(getOldestBucket({ upTo30Days: 1, upTo60Days: 0, upTo90Days: 1, over90Days: 0 })).toBe(
    'upTo90Days',
  );
});
