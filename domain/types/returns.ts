import type {
  CustomerDocumentContent,
  DelegateRecord,
  InvoiceLine,
  InvoiceRates,
  InvoiceTotals,
} from './billing';
import type { EpochMs } from './common';

export const RETURN_CONDITIONS = ['sellable', 'damaged'] as const;
export type ReturnCondition = (typeof RETURN_CONDITIONS)[number];

/** A quantity of one invoice line. A line appears twice when it comes back in both conditions. */
export interface ReturnedItem {
  lineIndex: number;
  qty: number;
  condition: ReturnCondition;
}

export interface CreditNoteLine extends InvoiceLine, ReturnedItem {}

export interface CreditNoteContent extends CustomerDocumentContent, InvoiceRates, InvoiceTotals {
  invoiceId: string;
  invoiceNumber: string;
  reason: string;
  lines: CreditNoteLine[];
}

export interface CreditNote extends CreditNoteContent, DelegateRecord {
  issuedAt: EpochMs;
  /** False while its invoice is rejected, and for good if that invoice is dismissed. */
  isCounted: boolean;
}
