import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { STATEMENT_ENTRY_KINDS } from '@/domain/api/statements';
import { AGING_BUCKETS, createAgingCalculator } from '@/domain/receivables';
import {
  accountHistoryArbitrary,
  HISTORY_AGES,
  postAccountHistory,
} from '@/tests/support/accountHistory';
import { getPastDate } from '@/tests/support/accounts';
import { allocateOldestFirst } from '@/tests/support/agingScan';
import { getServerDocument, listServerDocuments } from '@/tests/support/server';

/** The histories are sampled and posted once, and every property is checked on all of them. */
const PARAMETERS = { seed: 101, numRuns: 3, unbiased: true };
const TODAY = getPastDate(0);
const FIRST_DATE = getPastDate(HISTORY_AGES[0]);

type Account = Awaited<ReturnType<typeof loadAccount>>;
const accounts: Account[] = [];

async function loadAccount(office: HeadlessClient, companyId: string, customerId: string) {
  const getStatement = (startDate: string, endDate: string) =>
    office.callFunction('getStatement', { customerId, startDate, endDate });
  const listRecords = async <Name extends 'invoices' | 'payments' | 'creditNotes'>(name: Name) =>
    (await listServerDocuments(name, companyId)).filter(
      (record) => record.customerId === customerId,
    );
  const customer = await getServerDocument('customers', customerId);
  return {
    balance: customer.balance,
    aging: createAgingCalculator(TODAY)(customer),
    statement: await getStatement(FIRST_DATE, TODAY),
    partialStatement: await getStatement(getPastDate(90), getPastDate(31)),
    openingBalance: await getServerDocument('openingBalances', customerId),
    invoices: await listRecords('invoices'),
    payments: await listRecords('payments'),
    creditNotes: await listRecords('creditNotes'),
  };
}

// Requests are sequential, because the emulator starts a process for each concurrent one.
beforeAll(async () => {
  for (const history of fc.sample(accountHistoryArbitrary, PARAMETERS)) {
    const { office, companyId, customerIds } = await postAccountHistory(history);
    for (const id of customerIds) accounts.push(await loadAccount(office, companyId, id));
  }
});

it('opens a statement of the whole history with 0', () => {
  for (const { statement } of accounts) expect(statement.openingBalance).toBe(0);
});

it('sums the entries of the whole history to the balance', () => {
  for (const { statement, balance } of accounts)
    expect(sumBy(statement.entries, (entry) => entry.amount)).toBe(balance);
});

it('gives a part of the history the same entries and running balances as the whole', () => {
  for (const { statement, partialStatement } of accounts) {
    const { startDate, endDate, entries } = partialStatement;
    expect(entries).toEqual(
      statement.entries.filter(
        ({ businessDate }) => businessDate >= startDate && businessDate <= endDate,
      ),
    );
  }
});

it('sums the aging buckets to the debt', () => {
  for (const { aging, balance } of accounts)
    expect(sum(Object.values(aging))).toBe(Math.max(0, balance));
});

it('ages the debt like an oldest-first allocation of all records', () => {
  for (const account of accounts) expect(account.aging).toEqual(allocateOldestFirst(account));
});

describe('the seed', () => {
  it.each(STATEMENT_ENTRY_KINDS)('generates an entry of kind %s', (kind) => {
    expect(
      accounts.flatMap(({ statement }) => statement.entries.map((entry) => entry.kind)),
    ).toContain(kind);
  });

  it.each(AGING_BUCKETS)('generates debt in %s', (bucket) => {
    expect(sumBy(accounts, ({ aging }) => aging[bucket])).toBeGreaterThan(0);
  });

  it.each([
    ['a cash sale', 'invoices', (invoice) => invoice.paidAtIssue > 0],
    ['an overpayment', 'invoices', (invoice) => invoice.paidAmount > invoice.total],
    ['an accepted rejection', 'invoices', (invoice) => invoice.resolution?.decision === 'accepted'],
    ['a void that never posted', 'invoices', (invoice) => invoice.voidedAt && !invoice.postedAt],
    ['an unnamed payment', 'payments', (payment) => payment.invoiceId === null],
    [
      'an office reversal of a named payment',
      'payments',
      (payment) => payment.resolution && payment.invoiceId,
    ],
    ['an uncounted credit note', 'creditNotes', (creditNote) => !creditNote.isCounted],
  ])('generates %s', (_description, collection, isMatch) => {
    expect(accounts.flatMap((account) => account[collection]).some(isMatch)).toBe(true);
  });
});
