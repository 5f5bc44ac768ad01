import type { Statement, StatementEntry } from '@/domain/api/statements';

import { isolateDirection } from './format';
import { t } from './i18n';

export function getEntryTitle({ kind, method }: StatementEntry): string {
  return kind === 'payment' && method ? t(`paymentTitles.${method}`) : t(`statement.kinds.${kind}`);
}

/** Returns the entry's number and its labelled reference, omitting absent ones. */
export function listEntryDetails({ kind, number, reference }: StatementEntry): string[] {
  const referenceText =
    reference &&
    t(kind === 'creditNote' ? 'statement.invoiceReference' : 'statement.paymentReference', {
      reference: isolateDirection(reference),
    });
  return [number, referenceText].flatMap((detail) => detail || []);
}

/** The dates come first, because a long file name is truncated. */
export function getStatementName({ startDate, endDate, customerName }: Statement): string {
  return [t('statement.title'), startDate, endDate, customerName].join(' ');
}
