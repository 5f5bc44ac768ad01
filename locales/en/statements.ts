import type { StatementEntryKind } from '@/domain/api/statements';
import type { AgingBucket } from '@/domain/receivables';

const kinds: Record<StatementEntryKind, string> = {
  openingBalance: 'Imported opening balance',
  invoice: 'Invoice',
  payment: 'Payment',
  creditNote: 'Credit note',
  void: 'Invoice voided',
  reversal: 'Payment reversed',
};

const buckets: Record<AgingBucket, string> = {
  upTo30Days: '0–30 days',
  upTo60Days: '31–60 days',
  upTo90Days: '61–90 days',
  over90Days: 'Over 90 days',
};

export const statementTexts = {
  statement: {
    title: 'Statement',
    kinds,
    opening: 'Opening',
    openingBalance: 'Opening balance',
    debitTotal: 'Debits',
    creditTotal: 'Credits',
    closingBalance: 'Closing balance',
    description: 'Description',
    debit: 'Debit',
    credit: 'Credit',
    runningBalance: 'Balance {{amount}}',
    currencyNote: 'Amounts in {{currency}}',
    empty: 'No activity on these dates. Choose a longer range.',
    invoiceReference: 'For {{reference}}',
    paymentReference: 'Ref. {{reference}}',
    sharePdf: 'Share PDF',
    shareCsv: 'Share CSV',
  },
  receivables: {
    buckets,
    bucketChips: {
      upTo30Days: '0–30',
      upTo60Days: '31–60',
      upTo90Days: '61–90',
      over90Days: 'Over 90',
    },
    debtorCount_one: 'Owed by {{formattedCount}} customer',
    debtorCount_other: 'Owed by {{formattedCount}} customers',
    agingTitle: 'Debt by age',
    debtorsTitle: 'Customers by debt',
    oldestDebt: 'Oldest: {{age}}',
    totalDebt: 'Total debt {{amount}}',
    empty: 'No customer owes anything',
    emptyHint: 'Sales on credit appear here after a handheld syncs.',
    emptyBucket: 'No debt of this age',
    columns: { code: 'Code', phone: 'Phone' },
  },
};
