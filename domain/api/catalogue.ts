import type { BusinessDate, Customer, MinorUnits, PosClass, Product } from '../types';

export type CatalogueErrorCode =
  | 'skuTaken'
  | 'barcodeTaken'
  | 'posClassNameTaken'
  | 'posClassInUse'
  | 'posClassDeleted'
  | 'customerCodeTaken'
  | 'customerHasRecords'
  | 'openingBalancePosted';

/** The fields of each document that a user enters. The server maintains the others. */
export type ProductFields = Pick<
  Product,
  'sku' | 'name' | 'unit' | 'unitPrice' | 'barcode' | 'active'
>;
export type PosClassFields = Pick<PosClass, 'name' | 'discountPct'>;
export type CustomerFields = Pick<
  Customer,
  'name' | 'code' | 'posClassId' | 'address' | 'lat' | 'lng' | 'phone' | 'taxNumber' | 'creditLimit'
>;

/** What a customer owed before Vanledger. It posts once per customer. */
export interface OpeningBalanceFields {
  /** Negative when the customer was in credit. */
  openingBalance?: MinorUnits | null;
  /** Defaults to today. */
  openingDate?: BusinessDate | null;
}

/** An unused `id` creates the document, so a retried request cannot create a second one. */
export type ProductInput = ProductFields & { id: string };
export type PosClassInput = PosClassFields & { id: string };
export type CustomerInput = CustomerFields & { id: string };

export interface CatalogueCallables {
  saveProduct: { request: ProductInput; response: null };
  savePosClass: { request: PosClassInput; response: null };
  deletePosClass: { request: { id: string }; response: null };
  saveCustomer: { request: CustomerInput & OpeningBalanceFields; response: null };
  deleteCustomer: { request: { id: string }; response: null };
  setCustomerArchived: { request: { id: string; archived: boolean }; response: null };
}
