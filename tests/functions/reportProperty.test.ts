import fc from 'fast-check';

import {
  delegateHistoryArbitrary,
  HISTORY_DATES,
  postHistories,
} from '@/tests/support/reportHistory';
import { getBreakdowns, scanRecords } from '@/tests/support/reportScan';
import { listServerDocuments } from '@/tests/support/server';

/** `endOnFailure` disables shrinking, because each attempt posts a whole history. */
const PARAMETERS = { seed: 4, numRuns: 3, unbiased: true, endOnFailure: true };
const FULL_RANGE = { startDate: '2023-12-31', endDate: '2024-03-01' };

const dateArbitrary = fc.constantFrom(
  ...HISTORY_DATES,
  '2023-12-01',
  '2024-01-02',
  '2024-02-28',
  '2024-03-31',
);
const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
  const [startDate, endDate] = [...dates].sort();
  return { startDate, endDate };
});
const caseArbitrary = fc.record({
  histories: fc.tuple(delegateHistoryArbitrary, delegateHistoryArbitrary),
  ranges: fc.array(rangeArbitrary, { minLength: 4, maxLength: 4 }),
});

it('reports from summaries equal a scan of the invoices and payments', async () => {
  const property = fc.asyncProperty(caseArbitrary, async ({ histories, ranges }) => {
    const { companyId, office, delegateIds } = await postHistories(histories);
    const invoices = await listServerDocuments('invoices', companyId);
    const payments = await listServerDocuments('payments', companyId);
    const scopes = [FULL_RANGE, ...ranges].flatMap((range) =>
      [null, ...delegateIds].map((delegateId) => ({ ...range, delegateId })),
    );
    expect(invoices).toHaveLength(histories.flat(2).length);

    for (const scope of scopes) {
      const report = await office.callFunction('getReport', scope);

      const expected = scanRecords(invoices, payments, scope);
      expect(report.totals).toMatchObject(expected.totals);
      expect(getBreakdowns(report)).toEqual(expected.breakdowns);
    }
  });

  await fc.assert(property, PARAMETERS);
});

it.each([
  ['an accepted rejection', { review: 'accepted', voiding: null }],
  ['a dismissed rejection', { review: 'dismissed' }],
  ['an open rejection', { review: 'open', voiding: null }],
  [
    'a refunded void of a posted invoice',
    { review: null, voiding: { isMoneyReturned: true, isAfterSync: true } },
  ],
  [
    'a void of a queued invoice',
    { review: null, voiding: expect.objectContaining({ isAfterSync: false }) },
  ],
])('the seed generates %s', (_description, expectedFields) => {
  const sales = fc.sample(caseArbitrary, PARAMETERS).flatMap(({ histories }) => histories.flat(2));

  expect(sales).toContainEqual(expect.objectContaining(expectedFields));
});
