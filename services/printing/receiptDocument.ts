import type { Company, Payment } from '@/domain/types';
import { formatAmount, formatDate, formatMoney, formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { describeParties, type PrintableDocument, type PrintableFigure } from './printableDocument';

export function createReceiptDocument(payment: Payment, company: Company): PrintableDocument {
  const isReversal = payment.reversesPaymentId !== null;
  const figures: PrintableFigure[] = [
    { label: t('documents.method'), value: t(`paymentMethods.${payment.method}`) },
  ];
  if (payment.reference)
    figures.push({ label: t('documents.reference'), value: payment.reference });
  figures.push({
    label: t(isReversal ? 'documents.reversed' : 'documents.received'),
    value: formatMoney(Math.abs(payment.amount), company.currency),
    isEmphasized: true,
  });
  if (!isReversal && !payment.isReversed)
    figures.push({ label: t('documents.newBalance'), value: formatAmount(payment.balanceAfter) });

  return {
    title: t(isReversal ? 'documents.reversal' : 'documents.receipt'),
    number: payment.number,
    date: `${formatDate(payment.businessDate)}, ${formatTime(payment.at)}`,
    stamp: payment.isReversed ? t('documents.reversed') : null,
    ...describeParties(company, payment),
    lines: [],
    figures,
    footer: company.invoiceFooter,
  };
}
