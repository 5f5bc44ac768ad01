import { buildCompany } from '@/dev/seed/factories';
import { buildStatement } from '@/domain/statements';

import { renderStatement } from './renderStatement';

const DATE = '2027-01-09';

function renderWithText(text: string) {
  const customer = { name: text, address: text, taxNumber: text, balance: 0 };
  const payment = {
    id: 'payment',
    number: text,
    businessDate: DATE,
    at: 1,
    amount: 1,
    method: 'cheque',
    reference: text,
  } as const;
  const statement = buildStatement(
    { customer, invoices: [], payments: [payment], creditNotes: [], openingBalance: undefined },
    { startDate: DATE, endDate: DATE },
  );
  return renderStatement(statement, buildCompany());
}

it('escapes user text', () => {
  const { html } = renderWithText('<img src=x>');

  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});

it('keeps an Arabic name, but no path characters, in the file name', () => {
  expect(renderWithText('../بقالة النور').fileName).toBe(`statement-${DATE}-${DATE}-بقالة-النور`);
});
