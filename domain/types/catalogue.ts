import type { BusinessDate, CompanyDocument, MinorUnits, PreviousValue } from './common';

export interface Product extends CompanyDocument {
  sku: string;
  name: string;
  unit: string;
  unitPrice: MinorUnits;
  barcode: string | null;
  active: boolean;
  /** Recent values of `unitPrice`. */
  previousValues: PreviousValue<MinorUnits>[];
}

export interface PosClass extends CompanyDocument {
  name: string;
  discountPct: number;
  /** A tombstone: replicas remove the document when they pull it. */
  deleted: boolean;
  /** Recent values of `discountPct`. */
  previousValues: PreviousValue<number>[];
}

export interface Customer extends CompanyDocument {
  name: string;
  code: string | null;
  posClassId: string;
  address: string;
  lat: number | null;
  lng: number | null;
  phone: string | null;
  taxNumber: string | null;
  /** `null` is no limit; 0 is no credit. */
  creditLimit: MinorUnits | null;
  balance: MinorUnits;
  /** By installation id: `balance` includes that installation's operations up to this sequence. */
  postedSequences: Record<string, number>;
  /** By date: recent charges, less the payments and credit notes that name them. For aging. */
  recentCharges: Record<BusinessDate, MinorUnits>;
  hasFinancialRecords: boolean;
  archived: boolean;
  /** A tombstone. It is set together with `archived`, and cleared by a late financial record. */
  deleted: boolean;
  /** Recent values of `posClassId`. */
  previousValues: PreviousValue<string>[];
}
