import type {
  CreditNoteContent,
  InvoiceContent,
  OperationHeader,
  PaymentContent,
  Rejection,
  RejectionCode,
  RejectionReason,
  Resolution,
  ReviewFlag,
  ReviewItem,
  ReviewSubject,
} from '../types';
import type { Ledger } from './ledger';

export const EMPTY_SUBJECT: ReviewSubject = {
  invoiceId: null,
  tourId: null,
  customerId: null,
  customerName: null,
  documentNumber: null,
  amount: null,
};

export function createReason(
  code: RejectionCode,
  productName: string | null = null,
): RejectionReason {
  return { code, productName };
}

export function describeInvoice(invoice: InvoiceContent): ReviewSubject {
  const { id, tourId, customerId, customerName, number, total } = invoice;
  return { invoiceId: id, tourId, customerId, customerName, documentNumber: number, amount: total };
}

export function describeCreditNote(creditNote: CreditNoteContent): ReviewSubject {
  return { ...describeInvoice(creditNote), invoiceId: creditNote.invoiceId };
}

export function describePayment(payment: PaymentContent): ReviewSubject {
  const { tourId, customerId, customerName, number, amount } = payment;
  return { invoiceId: null, tourId, customerId, customerName, documentNumber: number, amount };
}

/** An invoice has one rejection, however often it is retried. */
export function getInvoiceRejectionId(invoiceId: string): string {
  return `invoice-${invoiceId}`;
}

export function addInvoiceRejection(
  ledger: Ledger,
  operation: OperationHeader,
  invoice: InvoiceContent,
  reason: RejectionReason,
): void {
  const id = getInvoiceRejectionId(invoice.id);
  const reviewItem =
    ledger.rejections.get(id) ?? createReviewItem(ledger, id, operation, describeInvoice(invoice));
  ledger.rejections.set({ ...reviewItem, kind: 'invoice', reason });
}

export function closeInvoiceRejection(
  ledger: Ledger,
  invoiceId: string,
  resolution: Resolution | null,
): void {
  const rejection = ledger.rejections.get(getInvoiceRejectionId(invoiceId));
  if (rejection?.status === 'open')
    ledger.rejections.set({ ...rejection, status: 'closed', resolution });
}

/** Records an operation that changed no document. */
export function rejectOperation(
  ledger: Ledger,
  operation: OperationHeader,
  { kind, code, subject }: { kind: Rejection['kind']; code: RejectionCode; subject: ReviewSubject },
): void {
  const reviewItem = createReviewItem(ledger, `operation-${operation.id}`, operation, subject);
  ledger.rejections.set({ ...reviewItem, kind, reason: createReason(code) });
}

export function flagOperation(
  ledger: Ledger,
  operation: OperationHeader,
  kind: ReviewFlag['kind'],
  subject: ReviewSubject,
): void {
  ledger.reviewFlags.set({
    ...createReviewItem(ledger, `${kind}-${operation.id}`, operation, subject),
    kind,
  });
}

function createReviewItem(
  ledger: Ledger,
  id: string,
  operation: OperationHeader,
  subject: ReviewSubject,
): ReviewItem {
  return {
    ...subject,
    id,
    companyId: ledger.company.id,
    delegateId: ledger.author.delegateId,
    operationId: operation.id,
    businessDate: operation.businessDate,
    createdAt: ledger.serverTime,
    status: 'open',
    resolution: null,
  };
}
