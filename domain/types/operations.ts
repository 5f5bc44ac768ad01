import type { InvoiceContent, PaymentContent } from './billing';
import type { BusinessDate, CompanyDocument, EpochMs } from './common';
import type { CreditNoteContent } from './returns';
import type { SkipReason } from './tours';
import type { SettlementContent } from './vans';

export interface OperationPayloads {
  /** `cashPaymentId` is set for a sale that is paid in full, in cash, when it is issued. */
  issueInvoice: { invoice: InvoiceContent; cashPaymentId: string | null };
  retryInvoice: { invoiceId: string };
  voidInvoice: { invoiceId: string; reason: string; refundedPaymentIds: string[] };
  recordPayment: { payment: PaymentContent };
  issueCreditNote: { creditNote: CreditNoteContent };
  submitSettlement: { settlement: SettlementContent };
  startTour: { tourId: string };
  skipVisit: { tourId: string; visitId: string; reason: SkipReason; note: string | null };
  endTour: { tourId: string };
}

export type OperationType = keyof OperationPayloads;

export interface OperationHeader {
  id: string;
  businessDate: BusinessDate;
  /** Device time. Informational: only `sequence` orders operations. */
  createdAt: EpochMs;
}

export type OperationBody = {
  [Type in OperationType]: { type: Type; payload: OperationPayloads[Type] };
}[OperationType];

/** One immutable delegate action. */
export type Operation = OperationHeader & OperationBody;

export type OperationOf<Type extends OperationType> = Extract<Operation, { type: Type }>;

/** The uploaded form of an operation. */
export interface OperationEnvelope extends CompanyDocument {
  ownerUid: string;
  installationId: string;
  sequence: number;
  /** The queue entry as it was stored: an `Operation` as JSON, unless the entry was corrupted. */
  content: string;
}

export interface QueuedOperation {
  sequence: number;
  operation: Operation;
}
