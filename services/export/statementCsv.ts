import type { Statement, StatementEntry } from '@/domain/api/statements';
import { t } from '@/lib/i18n';
import { getEntryTitle, getStatementName } from '@/lib/statementText';
import type { CsvFile } from '@/platform/types';

import { createAmountColumn, createColumn, createCsvFile, createTable } from './csv';

type StatementRow = Pick<
  StatementEntry,
  'businessDate' | 'number' | 'reference' | 'amount' | 'balance'
> & { description: string };

const BALANCE_ROW = { number: null, reference: null, amount: 0 };

/** One table, whose first and last rows are the opening and the closing balance. */
export function createStatementCsv(statement: Statement, currency: string): CsvFile {
  const rows: StatementRow[] = [
    {
      ...BALANCE_ROW,
      businessDate: statement.startDate,
      description: t('statement.openingBalance'),
      balance: statement.openingBalance,
    },
    ...statement.entries.map((entry) => ({ ...entry, description: getEntryTitle(entry) })),
    {
      ...BALANCE_ROW,
      businessDate: statement.endDate,
      description: t('statement.closingBalance'),
      balance: statement.closingBalance,
    },
  ];
  const table = createTable(rows, [
    createColumn(t('reports.columns.date'), (row) => row.businessDate),
    createColumn(t('documents.customer'), () => statement.customerName),
    createColumn(t('statement.description'), (row) => row.description),
    createColumn(t('reports.columns.number'), (row) => row.number),
    createColumn(t('documents.reference'), (row) => row.reference),
    createColumn(t('reports.columns.currency'), () => currency),
    createAmountColumn(t('statement.debit'), (row) => Math.max(0, row.amount)),
    createAmountColumn(t('statement.credit'), (row) => Math.max(0, -row.amount)),
    createAmountColumn(t('balance.title'), (row) => row.balance),
  ]);
  return createCsvFile(getStatementName(statement), table);
}
