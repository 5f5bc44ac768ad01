/** The queries for the records behind a report, newest first. Callers add the `companyId` filter. */
import type { ReportScope } from '@/domain/api/reports';
import type { Invoice } from '@/domain/types';
import type { DocumentQuery } from '@/lib/backend/types';

type ScopeFilter<DateField> = [
  field: DateField | 'delegateId',
  operator: '==' | '>=' | '<=',
  value: string,
];

export function createInvoicesQuery(
  scope: ReportScope,
  status: Invoice['status'],
): DocumentQuery<'invoices'> {
  return {
    collection: 'invoices',
    filters: [
      ['status', '==', status],
      // Omits rejected invoices, which count in no figure.
      ['syncState', '==', 'synced'],
      ...createScopeFilters(scope, 'businessDate'),
    ],
    orderBy: [
      ['businessDate', 'desc'],
      ['issuedAt', 'desc'],
    ],
  };
}

/** Omits the credit notes of rejected invoices, which count in no figure. */
export function createCreditNotesQuery(scope: ReportScope): DocumentQuery<'creditNotes'> {
  return {
    collection: 'creditNotes',
    filters: [['isCounted', '==', true], ...createScopeFilters(scope, 'businessDate')],
    orderBy: [
      ['businessDate', 'desc'],
      ['issuedAt', 'desc'],
    ],
  };
}

export function createPaymentsQuery(scope: ReportScope): DocumentQuery<'payments'> {
  return {
    collection: 'payments',
    filters: createScopeFilters(scope, 'businessDate'),
    orderBy: [
      ['businessDate', 'desc'],
      ['at', 'desc'],
    ],
  };
}

/** Matches the tours that `tourCount` counts: those that have started. */
export function createToursQuery(scope: ReportScope): DocumentQuery<'tours'> {
  return {
    collection: 'tours',
    filters: [['state', 'in', ['in_progress', 'completed']], ...createScopeFilters(scope, 'date')],
    orderBy: [['date', 'desc']],
  };
}

function createScopeFilters<DateField extends 'businessDate' | 'date'>(
  { startDate, endDate, delegateId }: ReportScope,
  dateField: DateField,
): ScopeFilter<DateField>[] {
  const filters: ScopeFilter<DateField>[] = [
    [dateField, '>=', startDate],
    [dateField, '<=', endDate],
  ];
  if (delegateId !== null) filters.push(['delegateId', '==', delegateId]);
  return filters;
}
