import { buildStatement, type StatementSources } from './statements';
import type { OpeningBalance } from './types';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function buildInvoice(businessDate: string, total: number, voidedAt: number | null = null) {
  const id = `invoice-${businessDate}`;
  return { id, number: id, businessDate, total, issuedAt: 100, postedAt: 100, voidedAt };
}

function buildJanuaryStatement(balance: number, records: Partial<StatementSources>) {
  const customer = { name: 'Palm Grocery', address: '', taxNumber: null, balance };
  const sources = {
    customer,
    invoices: [],
    payments: [],
    creditNotes: [],
    openingBalance: undefined,
  };
  return buildStatement({ ...sources, ...records }, JANUARY);
}

it('derives the opening balance from the current balance', () => {
  const statement = buildJanuaryStatement(1_000, { invoices: [buildInvoice('2027-01-01', 300)] });

  expect(statement.openingBalance).toBe(700);
});

it('closes before the records that follow the range', () => {
  const invoices = [buildInvoice('2027-02-01', 50), buildInvoice('2027-01-31', 300)];

  expect(buildJanuaryStatement(1_000, { invoices })).toMatchObject({
    closingBalance: 950,
    entries: [{ amount: 300, balance: 950 }],
  });
});

it('totals debits and credits separately', () => {
  const invoices = [buildInvoice('2027-01-05', 300, 200), buildInvoice('2027-01-06', 50)];

  expect(buildJanuaryStatement(50, { invoices })).toMatchObject({
    debitTotal: 350,
    creditTotal: 300,
  });
});

it('lists a void after its invoice when the clock was set back between them', () => {
  const { entries } = buildJanuaryStatement(0, { invoices: [buildInvoice('2027-01-05', 300, 1)] });

  expect(entries.map(({ kind }) => kind)).toEqual(['invoice', 'void']);
});

it('lists an imported opening balance first on its date', () => {
  const { entries } = buildJanuaryStatement(800, {
    invoices: [buildInvoice('2027-01-05', 300)],
    openingBalance: { amount: 500, businessDate: '2027-01-05', createdAt: 999 } as OpeningBalance,
  });

  expect(entries.map(({ balance }) => balance)).toEqual([500, 800]);
});
