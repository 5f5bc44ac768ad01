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

/** What a delegate sees: the pulled records with the queued operations applied on top. */
export interface Projection {
  invoices: Map<string, Invoice>;
  payments: Map<string, Payment>;
  creditNotes: Map<string, CreditNote>;
  settlements: Map<string, Settlement>;
  tours: Map<string, Tour>;
  /** By customer id: the queued amounts that the pulled balance does not include. */
  balanceChanges: Map<string, MinorUnits>;
  van: Van;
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
