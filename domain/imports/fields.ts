import type { ImportFieldName } from '../api/imports';

export type ImportKind = 'products' | 'customers';

export interface ImportField {
  name: ImportFieldName;
  type: 'text' | 'amount' | 'coordinate' | 'boolean' | 'date';
  /** A new document needs a value. */
  isRequired?: boolean;
  /** An empty cell erases the stored value. In any other field it keeps the stored value. */
  isErasable?: boolean;
  allowsFixedValue?: boolean;
}

/** In the column order of a template and an export. */
export const IMPORT_FIELDS: Record<ImportKind, ImportField[]> = {
  products: [
    { name: 'sku', type: 'text', isRequired: true },
    { name: 'name', type: 'text', isRequired: true },
    { name: 'unit', type: 'text', isRequired: true, allowsFixedValue: true },
    { name: 'unitPrice', type: 'amount', isRequired: true, allowsFixedValue: true },
    { name: 'barcode', type: 'text', isErasable: true },
    { name: 'active', type: 'boolean', allowsFixedValue: true },
  ],
  customers: [
    { name: 'code', type: 'text' },
    { name: 'name', type: 'text', isRequired: true },
    { name: 'address', type: 'text', isRequired: true, allowsFixedValue: true },
    { name: 'posClassName', type: 'text', isRequired: true, allowsFixedValue: true },
    { name: 'phone', type: 'text', isErasable: true },
    { name: 'taxNumber', type: 'text', isErasable: true },
    { name: 'creditLimit', type: 'amount', isErasable: true, allowsFixedValue: true },
    { name: 'openingBalance', type: 'amount' },
    { name: 'openingDate', type: 'date', allowsFixedValue: true },
    { name: 'lat', type: 'coordinate', isErasable: true },
    { name: 'lng', type: 'coordinate', isErasable: true },
  ],
};
