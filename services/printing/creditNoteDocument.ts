import type { Company, CreditNote } from '@/domain/types';
import {
  formatAmount,
  formatDate,
  formatMoney,
  formatNumber,
  formatTime,
  isolateDirection,
  joinDetails,
} from '@/lib/format';
import { t } from '@/lib/i18n';

import { createTotalFigures } from './invoiceDocument';
import { describeParties, type PrintableDocument, type PrintableFigure } from './printableDocument';

export function createCreditNoteDocument(
  creditNote: CreditNote,
  company: Company,
): PrintableDocument {
  const figures: PrintableFigure[] = [
    { label: t('documents.invoice'), value: creditNote.invoiceNumber },
    ...createTotalFigures(creditNote, company.currency).filter((figure) => !figure.isEmphasized),
    {
      label: t('creditNote.total'),
      value: formatMoney(creditNote.total, company.currency),
      isEmphasized: true,
    },
  ];
  if (creditNote.isCounted)
    figures.push({
      label: t('documents.newBalance'),
      value: formatAmount(creditNote.balanceAfter),
    });
  // The reason is in the footer, which wraps; a figure's value stays on one line.
  const reasonText = t('creditNote.reasonLine', { reason: isolateDirection(creditNote.reason) });

  return {
    title: t('creditNote.title'),
    number: creditNote.number,
    date: `${formatDate(creditNote.businessDate)}, ${formatTime(creditNote.issuedAt)}`,
    stamp: creditNote.isCounted ? null : t('creditNote.notCounted'),
    ...describeParties(company, creditNote),
    lines: creditNote.lines.map(({ productName, condition, qty, unit, unitPrice, lineTotal }) => ({
      name: joinDetails(productName, t(`returns.conditions.${condition}`)),
      quantity: `${formatNumber(qty)} ${isolateDirection(unit)}`,
      unitPrice: formatAmount(unitPrice),
      amount: formatAmount(lineTotal),
    })),
    figures,
    footer: [reasonText, company.invoiceFooter].filter(Boolean).join('\n\n'),
  };
}
