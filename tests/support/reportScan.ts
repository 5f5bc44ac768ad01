/** Calculates a report from the invoices and payments. It shares no code with the summaries. */
import { groupBy, mapValues, sumBy } from 'es-toolkit';

import type { Report, ReportScope } from '@/domain/api/reports';
import type { Invoice, Payment } from '@/domain/types';

export function scanRecords(invoices: Invoice[], payments: Payment[], scope: ReportScope) {
  const isInScope = ({ businessDate, delegateId }: Invoice | Payment) =>
    businessDate >= scope.startDate &&
    businessDate <= scope.endDate &&
    (scope.delegateId === null || delegateId === scope.delegateId);
  const issuedInvoices = invoices
    .filter(isInScope)
    .filter(({ status, postedAt }) => status === 'issued' && postedAt !== null);
  const voidedInvoices = invoices.filter(isInScope).filter(({ status }) => status === 'void');
  const sumSalesBy = (field: 'businessDate' | 'posClassId' | 'delegateId') =>
    mapValues(
      groupBy(issuedInvoices, (invoice) => invoice[field]),
      sumTotals,
    );
  const linesByProduct = groupBy(
    issuedInvoices.flatMap((invoice) => invoice.lines),
    (line) => line.productId,
  );

  return {
    totals: {
      invoiceCount: issuedInvoices.length,
      subtotal: sumBy(issuedInvoices, (invoice) => invoice.subtotal),
      discount: sumBy(issuedInvoices, (invoice) => invoice.discount),
      tax: sumBy(issuedInvoices, (invoice) => invoice.tax),
      sales: sumTotals(issuedInvoices),
      collected: sumBy(payments.filter(isInScope), (payment) => payment.amount),
      voidCount: voidedInvoices.length,
      voidTotal: sumTotals(voidedInvoices),
    },
    breakdowns: {
      byDate: sumSalesBy('businessDate'),
      byPosClass: sumSalesBy('posClassId'),
      byDelegate: sumSalesBy('delegateId'),
      byProduct: mapValues(linesByProduct, (lines) => ({
        qty: Number(sumBy(lines, (line) => line.qty).toFixed(3)),
        lineValue: sumBy(lines, (line) => line.lineTotal),
      })),
    },
  };
}

/** Returns the lists of `report` in the shape of a scan's `breakdowns`. */
export function getBreakdowns(report: Report) {
  const indexSales = (entries: { id: string; sales: number }[]) =>
    Object.fromEntries(
      entries.filter(({ sales }) => sales !== 0).map(({ id, sales }) => [id, sales]),
    );
  return {
    byDate: indexSales(report.salesByDay.map(({ date, sales }) => ({ id: date, sales }))),
    byPosClass: indexSales(report.salesByPosClass),
    byDelegate: indexSales(
      report.delegateRanking.map(({ id, totals }) => ({ id, sales: totals.sales })),
    ),
    byProduct: Object.fromEntries(
      report.topProducts.map(({ id, qty, lineValue }) => [id, { qty, lineValue }]),
    ),
  };
}

function sumTotals(invoices: Invoice[]) {
  return sumBy(invoices, (invoice) => invoice.total);
}
