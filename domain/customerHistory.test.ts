import { mergeHistory, sortHistory } from './customerHistory';
import type { Invoice, OpeningBalance, Payment } from './types';

const invoices = [50, 30].map((issuedAt) => ({ id: `invoice${issuedAt}`, issuedAt }) as Invoice);
const payments = [40, 10].map((at) => ({ id: `payment${at}`, at }) as Payment);

describe('mergeHistory', () => {
  it('orders the records of complete sources newest first', () => {
    const records = mergeHistory([
      { records: invoices, hasNextPage: false },
      { records: payments, hasNextPage: false },
    ]);

    expect(records.map(({ id }) => id)).toEqual([
      'invoice50',
      'payment40',
      'invoice30',
      'payment10',
    ]);
  });

  it('omits a record that an unloaded page could precede', () => {
    const records = mergeHistory([
      { records: invoices, hasNextPage: true },
      { records: payments, hasNextPage: false },
    ]);

    expect(records.map(({ id }) => id)).toEqual(['invoice50', 'payment40', 'invoice30']);
  });
});

it('sorts an opening balance by its date, not by the time of its import', () => {
  const openingBalance = {
    businessDate: '2026-12-31',
    createdAt: Date.UTC(2027, 0, 9),
  } as OpeningBalance;
  const invoice = { issuedAt: Date.UTC(2027, 0, 5) } as Invoice;

  expect(sortHistory([openingBalance, invoice])).toEqual([invoice, openingBalance]);
});
