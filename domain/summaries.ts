import { isInvoiceCounted } from './invoices';
import { SUMMARY_TOTAL_NAMES } from './types';
import type {
  CreditNote,
  Invoice,
  Payment,
  ProductSales,
  Summary,
  SummaryDocument,
  SummaryTotals,
  Tour,
  VisitOutcome,
} from './types';

/** Totals that `totals` omits are 0. */
export function createSummary(totals: Partial<SummaryTotals> = {}): Summary {
  const entries = SUMMARY_TOTAL_NAMES.map((name) => [name, totals[name] ?? 0]);
  return {
    totals: Object.fromEntries(entries) as SummaryTotals,
    salesByDate: {},
    salesByPosClass: {},
    salesByProduct: {},
  };
}

/** A total that the stored summary lacks is 0, so adding a total needs no migration. */
export function parseSummary(document: Pick<SummaryDocument, 'content'>): Summary {
  const summary = JSON.parse(document.content) as Summary;
  return { ...summary, totals: createSummary(summary.totals).totals };
}

/** Adds `source` to `target` in place, or subtracts it when `sign` is -1. */
export function addToSummary(target: Summary, source: Summary, sign: 1 | -1 = 1): void {
  for (const name of SUMMARY_TOTAL_NAMES) target.totals[name] += sign * source.totals[name];
  addAmounts(target.salesByDate, source.salesByDate, sign);
  addAmounts(target.salesByPosClass, source.salesByPosClass, sign);
  for (const [productId, [qtyThousandths, lineValue]] of Object.entries(source.salesByProduct)) {
    addProductSales(target, productId, [sign * qtyThousandths, sign * lineValue]);
  }
}

export function summarizeInvoice(invoice: Invoice): Summary {
  const { subtotal, discount, tax, total } = invoice;
  if (invoice.status === 'void') return createSummary({ voidCount: 1, voidTotal: total });
  if (!isInvoiceCounted(invoice)) return createSummary();

  const summary = createSummary({ invoiceCount: 1, subtotal, discount, tax, sales: total });
  summary.salesByDate[invoice.businessDate] = total;
  summary.salesByPosClass[invoice.posClassId] = total;
  for (const line of invoice.lines) {
    addProductSales(summary, line.productId, [Math.round(line.qty * 1000), line.lineTotal]);
  }
  return summary;
}

export function summarizeCreditNote({ isCounted, total, tax }: CreditNote): Summary {
  return createSummary(isCounted ? { creditNoteCount: 1, returns: total, returnedTax: tax } : {});
}

export function summarizePayment(payment: Payment): Summary {
  return createSummary({ collected: payment.amount });
}

/** A tour counts once it has started. */
export function summarizeTour(tour: Tour): Summary {
  if (tour.startedAt === null) return createSummary();
  const countVisits = (outcome: VisitOutcome): number =>
    tour.visits.filter((visit) => visit.outcome === outcome).length;
  return createSummary({
    tourCount: 1,
    visitedCount: countVisits('visited'),
    skippedCount: countVisits('skipped'),
    missedCount: countVisits('missed'),
  });
}

export function calculateNetSales(totals: SummaryTotals): number {
  return totals.sales - totals.returns;
}

/** Returns the change in customer debt that `totals` represents. */
export function calculateOutstanding(totals: SummaryTotals): number {
  return calculateNetSales(totals) - totals.collected;
}

function addAmounts(
  target: Record<string, number>,
  source: Record<string, number>,
  sign: 1 | -1,
): void {
  for (const [key, amount] of Object.entries(source)) {
    target[key] = (target[key] ?? 0) + sign * amount;
    if (target[key] === 0) delete target[key];
  }
}

function addProductSales(
  { salesByProduct }: Summary,
  productId: string,
  [addedQty, addedValue]: ProductSales,
): void {
  const [currentQty, currentValue] = salesByProduct[productId] ?? [0, 0];
  const qtyThousandths = currentQty + addedQty;
  const lineValue = currentValue + addedValue;
  if (qtyThousandths === 0 && lineValue === 0) delete salesByProduct[productId];
  else salesByProduct[productId] = [qtyThousandths, lineValue];
}
