import type {
  BusinessDate,
  CustomerDocumentContent,
  DateRange,
  MinorUnits,
  PaymentMethod,
} from '../types';

export interface StatementRequest extends DateRange {
  customerId: string;
}

/** Entries with the same time are listed in this order. */
export const STATEMENT_ENTRY_KINDS = [
  'openingBalance',
  'invoice',
  'payment',
  'creditNote',
  'void',
  'reversal',
] as const;
export type StatementEntryKind = (typeof STATEMENT_ENTRY_KINDS)[number];

export interface StatementEntry {
  /** Unique in a statement, unlike `documentId`, which an invoice and its void share. */
  id: string;
  kind: StatementEntryKind;
  documentId: string;
  businessDate: BusinessDate;
  number: string | null;
  method: PaymentMethod | null;
  /** A payment's reference, or the number of a credit note's invoice. */
  reference: string | null;
  /** The change to the balance: negative for a payment, a credit note and a void. */
  amount: MinorUnits;
  /** The balance after this entry. */
  balance: MinorUnits;
}

/** `openingBalance + debitTotal - creditTotal` equals `closingBalance`. */
export interface Statement
  extends
    DateRange,
    Pick<CustomerDocumentContent, 'customerName' | 'customerAddress' | 'customerTaxNumber'> {
  openingBalance: MinorUnits;
  debitTotal: MinorUnits;
  creditTotal: MinorUnits;
  closingBalance: MinorUnits;
  /** Oldest first. */
  entries: StatementEntry[];
}

export interface StatementCallables {
  getStatement: { request: StatementRequest; response: Statement };
}
