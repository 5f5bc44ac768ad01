import type { Invoice, OpeningBalance, Payment } from './billing';
import type { Customer, PosClass, Product } from './catalogue';
import type { CompanyDocument, EpochMs } from './common';
import type { OperationEnvelope } from './operations';
import type { Company, Device, Installation, User } from './organization';
import type { CreditNote } from './returns';
import type { Rejection, ReviewFlag } from './review';
import type { SummaryDocument } from './summaries';
import type { Route, Tour } from './tours';
import type { Settlement, StockMovement, Van } from './vans';

/** Permits the Auth account with uid `id` to create one company. */
export interface SetupGrant {
  id: string;
  adminName: string;
  email: string;
  createdAt: EpochMs;
}

/** Reserves a value, such as a SKU, for one document of a company. */
export interface UniqueKey extends CompanyDocument {
  documentId: string;
}

/** The customers that have, or once had, one name and address. An import matches rows by it. */
export interface CustomerLookup extends CompanyDocument {
  customerIds: string[];
}

/** The document type of each Firestore collection. Functions add an `updatedAt` timestamp. */
export interface Collections {
  companies: Company;
  users: User;
  devices: Device;
  installations: Installation;
  products: Product;
  posClasses: PosClass;
  customers: Customer;
  routes: Route;
  tours: Tour;
  operations: OperationEnvelope;
  invoices: Invoice;
  payments: Payment;
  creditNotes: CreditNote;
  openingBalances: OpeningBalance;
  vans: Van;
  stockMovements: StockMovement;
  settlements: Settlement;
  rejections: Rejection;
  reviewFlags: ReviewFlag;
  dailySummaries: SummaryDocument;
  monthlySummaries: SummaryDocument;
  setupGrants: SetupGrant;
  uniqueKeys: UniqueKey;
  customerLookups: CustomerLookup;
}

export type CollectionName = keyof Collections;
