import type { BusinessDate, CompanyDocument, EpochMs, MinorUnits } from './common';
import type { RejectionReason, Resolution } from './review';
import type { VisitReference } from './tours';

export interface DraftLine {
  productId: string;
  productName: string;
  unit: string;
  qty: number;
  unitPrice: MinorUnits;
}

/** An unissued invoice. It exists only on the handheld, under the id that the invoice will have. */
export interface InvoiceDraft extends VisitReference {
  id: string;
  customerId: string;
  lines: DraftLine[];
  editedAt: EpochMs;
}

export interface InvoiceLine extends DraftLine {
  lineTotal: MinorUnits;
}

export interface InvoiceTotals {
  subtotal: MinorUnits;
  discount: MinorUnits;
  tax: MinorUnits;
  total: MinorUnits;
}

/** The fields that every printed customer document has. */
export interface CustomerDocumentContent extends VisitReference {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
  customerAddress: string;
  customerTaxNumber: string | null;
  /** The balance that the handheld showed after this document. Printed, never summed. */
  balanceAfter: MinorUnits;
}

export interface InvoiceRates {
  posClassId: string;
  posClassName: string;
  discountPct: number;
  taxRate: number;
}

/** The part of an invoice that is fixed on the handheld when it is issued. */
export interface InvoiceContent extends CustomerDocumentContent, InvoiceRates, InvoiceTotals {
  lines: InvoiceLine[];
}

/** `pending` exists only on the handheld; `error` is a rejection by the server. */
export type SyncState = 'pending' | 'synced' | 'error';

/** The fields that a record takes from the operation that created it. */
export interface DelegateRecord extends CompanyDocument {
  delegateId: string;
  /** The id of the Device document; `null` when a decision in the office posted the record. */
  deviceId: string | null;
  operationId: string;
  businessDate: BusinessDate;
  syncState: SyncState;
}

export interface Invoice extends InvoiceContent, DelegateRecord {
  status: 'issued' | 'void';
  issuedAt: EpochMs;
  paidAtIssue: MinorUnits;
  /** The posted payments that name this invoice, less their reversals. Queued ones are not in it. */
  paidAmount: MinorUnits;
  creditedAmount: MinorUnits;
  creditNoteIds: string[];
  /** By line index. */
  returnedQuantities: Record<number, number>;
  /** When the server added the total to the balance; `null` if it never has. */
  postedAt: EpochMs | null;
  rejectionReason: RejectionReason | null;
  /** The supervisor's decision on a rejected invoice. */
  resolution: Resolution | null;
  voidReason: string | null;
  voidedAt: EpochMs | null;
  voidOperationId: string | null;
}

export const PAYMENT_METHODS = ['cash', 'cheque', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface PaymentContent extends CustomerDocumentContent {
  invoiceId: string | null;
  /** Negative only in a reversal. */
  amount: MinorUnits;
  method: PaymentMethod;
  reference: string | null;
}

export interface Payment extends PaymentContent, DelegateRecord {
  at: EpochMs;
  /** Set in a reversal, which is a separate record that keeps the original. */
  reversesPaymentId: string | null;
  isReversed: boolean;
  /** In a supervisor's reversal: who made it, and why. */
  resolution: Resolution<'reversed'> | null;
  /** The `index` of the delegate's settlement that includes this payment; `null` until it posts. */
  settlementIndex: number | null;
}

/** The debt that a customer had before Vanledger. `id` is the customer's id. */
export interface OpeningBalance extends CompanyDocument {
  /** Negative when the customer was in credit. */
  amount: MinorUnits;
  businessDate: BusinessDate;
  userId: string;
  createdAt: EpochMs;
}
