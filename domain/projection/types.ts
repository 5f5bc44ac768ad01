import type {
  CreditNote,
  Invoice,
  MinorUnits,
  Payment,
  Settlement,
  StockLine,
  Tour,
  Van,
} from '../types';

/** The read-only part of a map by id. */
export type RecordView<Value> = Pick<ReadonlyMap<string, Value>, 'size' | 'get' | 'has' | 'values'>;

/** What a delegate sees: the pulled records with the queued operations applied on top. */
export interface Projection {
  invoices: RecordView<Invoice>;
  payments: RecordView<Payment>;
  creditNotes: RecordView<CreditNote>;
  settlements: RecordView<Settlement>;
  tours: RecordView<Tour>;
  /** By customer id: the queued amounts that the pulled balance does not include. */
  balanceChanges: RecordView<MinorUnits>;
  van: Van;
}

export interface MutableProjection extends Projection {
  invoices: Map<string, Invoice>;
  payments: Map<string, Payment>;
  creditNotes: Map<string, CreditNote>;
  settlements: Map<string, Settlement>;
  tours: Map<string, Tour>;
  balanceChanges: Map<string, MinorUnits>;
}

/** What one operation adds to a customer's balance and to the van. */
export interface OperationEffect {
  customerId?: string;
  /** Negative for a void or a return. */
  chargedAmount?: MinorUnits;
  payments?: Payment[];
  stockLines?: StockLine[];
  settlement?: Settlement;
}
