import { AGING_BUCKETS, type Debtor } from '@/domain/receivables';
import type { BusinessDate } from '@/domain/types';
import { t } from '@/lib/i18n';
import type { CsvFile } from '@/platform/types';

import { createAmountColumn, createColumn, createCsvFile, createTable } from './csv';

/** One row per debtor and no total row, so that a spreadsheet can sort and sum the table. */
export function createReceivablesCsv(
  debtors: readonly Debtor[],
  today: BusinessDate,
  currency: string,
): CsvFile {
  const table = createTable(debtors, [
    createColumn(t('documents.customer'), ({ customer }) => customer.name),
    createColumn(t('receivables.columns.code'), ({ customer }) => customer.code),
    createColumn(t('receivables.columns.phone'), ({ customer }) => customer.phone),
    createColumn(t('reports.columns.currency'), () => currency),
    ...AGING_BUCKETS.map((bucket) =>
      createAmountColumn<Debtor>(t(`receivables.buckets.${bucket}`), ({ aging }) => aging[bucket]),
    ),
    createAmountColumn(t('documents.total'), ({ customer }) => customer.balance),
  ]);
  return createCsvFile(`${t('reports.views.receivables')} ${today}`, table);
}
