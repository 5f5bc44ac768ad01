import type { EpochMs, InvoiceContent, Operation } from '../types';

/** The ids of the documents that must be loaded into a ledger. `null` entries are ignored. */
export interface DocumentReferences {
  invoices?: (string | null)[];
  payments?: (string | null)[];
  creditNotes?: string[];
  settlements?: string[];
  stockMovements?: string[];
  rejections?: string[];
  tours?: (string | null)[];
  customers?: string[];
  products?: string[];
  posClasses?: string[];
  /** Loads the delegate's loads and unloads after this time. */
  transfersAfter?: EpochMs;
}

export function getOperationReferences({ type, payload }: Operation): DocumentReferences {
  switch (type) {
    case 'issueInvoice':
      return {
        ...getInvoiceReferences(payload.invoice),
        invoices: [payload.invoice.id],
        payments: [payload.cashPaymentId],
      };
    case 'retryInvoice':
      return { invoices: [payload.invoiceId] };
    case 'voidInvoice':
      return { invoices: [payload.invoiceId], payments: payload.refundedPaymentIds };
    case 'recordPayment': {
      const { id, invoiceId, tourId, customerId } = payload.payment;
      return { payments: [id], invoices: [invoiceId], tours: [tourId], customers: [customerId] };
    }
    case 'issueCreditNote': {
      const { id, invoiceId, customerId } = payload.creditNote;
      return { creditNotes: [id], invoices: [invoiceId], customers: [customerId] };
    }
    case 'submitSettlement': {
      const { id, stockCounts, countedAt } = payload.settlement;
      return {
        settlements: [id],
        products: stockCounts.map((count) => count.productId),
        transfersAfter: countedAt,
      };
    }
    case 'startTour':
    case 'skipVisit':
    case 'endTour':
      return { tours: [payload.tourId] };
  }
}

export function getInvoiceReferences(invoice: InvoiceContent): DocumentReferences {
  return {
    tours: [invoice.tourId],
    customers: [invoice.customerId],
    products: invoice.lines.map((line) => line.productId),
    posClasses: [invoice.posClassId],
  };
}

export function collectIds(
  references: DocumentReferences[],
  collectionName: Exclude<keyof DocumentReferences, 'transfersAfter'>,
): string[] {
  const ids = references.flatMap((reference) => reference[collectionName] ?? []);
  return [...new Set(ids)].filter((id) => id !== null);
}
