import type { Company, Invoice, InvoiceContent, InvoiceTotals } from '@/domain/types';
import {
  formatAmount,
  formatDate,
  formatMoney,
  formatNumber,
  formatTime,
  isolateDirection,
} from '@/lib/format';
import { t } from '@/lib/i18n';

import { describeParties, type PrintableDocument, type PrintableFigure } from './printableDocument';

type TotalsWithRates = InvoiceTotals &
  Pick<InvoiceContent, 'posClassName' | 'discountPct' | 'taxRate'>;

export function createInvoiceDocument(invoice: Invoice, company: Company): PrintableDocument {
  const paidFigures =
    invoice.paidAtIssue > 0
      ? [{ label: t('documents.paidInCash'), value: formatAmount(invoice.paidAtIssue) }]
      : [];
  // A void reverses the balance that the invoice produced.
  const balanceFigures =
    invoice.status === 'void'
      ? []
      : [{ label: t('documents.newBalance'), value: formatAmount(invoice.balanceAfter) }];
  return {
    title: t('documents.invoice'),
    number: invoice.number,
    date: `${formatDate(invoice.businessDate)}, ${formatTime(invoice.issuedAt)}`,
    stamp: invoice.status === 'void' ? t('invoiceStatus.void') : null,
    ...describeParties(company, invoice),
    lines: invoice.lines.map((line) => ({
      name: line.productName,
      quantity: `${formatNumber(line.qty)} ${isolateDirection(line.unit)}`,
      unitPrice: formatAmount(line.unitPrice),
      amount: formatAmount(line.lineTotal),
    })),
    figures: [...createTotalFigures(invoice, company.currency), ...paidFigures, ...balanceFigures],
    footer: company.invoiceFooter,
  };
}

export function createTotalFigures(totals: TotalsWithRates, currency: string): PrintableFigure[] {
  const discountFigure = {
    label: t('documents.discount', {
      posClassName: isolateDirection(totals.posClassName),
      percent: totals.discountPct,
    }),
    value: formatAmount(-totals.discount),
  };
  return [
    { label: t('documents.subtotal'), value: formatAmount(totals.subtotal) },
    ...(totals.discountPct > 0 ? [discountFigure] : []),
    { label: t('documents.tax', { percent: totals.taxRate }), value: formatAmount(totals.tax) },
    { label: t('documents.total'), value: formatMoney(totals.total, currency), isEmphasized: true },
  ];
}
