import type { DelegateRecord, PaymentMethod } from './billing';
import type { CompanyDocument, EpochMs, MinorUnits } from './common';
import type { Resolution } from './review';

/** Quantities by product id. A product at 0 has no entry. */
export type StockLevels = Record<string, number>;

export type AmountsByMethod = Record<PaymentMethod, MinorUnits>;

/** The goods and the money that one delegate holds. `id` equals `delegateId`. */
export interface Van extends CompanyDocument {
  delegateId: string;
  /** The sum of the delegate's stock movements. */
  stock: StockLevels;
  /** The count differences of settlements that are not approved yet. */
  pendingAdjustments: StockLevels;
  /** The payments that belong to the next settlement. */
  unsettledAmounts: AmountsByMethod;
  settlementCount: number;
  lastSettledAt: EpochMs | null;
  /** By installation id: this document includes that installation's operations up to this sequence. */
  postedSequences: Record<string, number>;
}

export interface StockLine {
  productId: string;
  /** In a movement, negative when goods leave the van. */
  qty: number;
}

export const TRANSFER_KINDS = ['load', 'unload'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

export interface StockMovement extends CompanyDocument {
  delegateId: string;
  kind: TransferKind | 'sale' | 'void' | 'return' | 'adjustment';
  lines: StockLine[];
  /** The number of the invoice, credit note or settlement that caused the movement. */
  documentNumber: string | null;
  /** The office user who recorded a load, an unload or an adjustment. */
  userName: string | null;
  at: EpochMs;
}

export interface Expense {
  description: string;
  amount: MinorUnits;
}

export interface StockCount {
  productId: string;
  productName: string;
  unit: string;
  expectedQty: number;
  countedQty: number;
}

/** The server replaces `expectedAmounts` and each `expectedQty` with its own figures. */
export interface SettlementContent {
  id: string;
  number: string;
  /** Loads and unloads after this time are not part of the expected stock. */
  countedAt: EpochMs;
  expectedAmounts: AmountsByMethod;
  countedCash: MinorUnits;
  countedCheques: MinorUnits;
  expenses: Expense[];
  stockCounts: StockCount[];
  note: string | null;
}

export interface Settlement extends SettlementContent, DelegateRecord {
  /** Its payments are those of the delegate whose `settlementIndex` equals this. */
  index: number;
  submittedAt: EpochMs;
  status: 'submitted' | 'approved';
  resolution: Resolution<'approved'> | null;
}
