import type { BusinessDate, MinorUnits } from '../types';
import type { CustomerFields, OpeningBalanceFields, ProductFields } from './catalogue';

/** The reasons for which a whole file is refused. */
export type ImportErrorCode =
  | 'importFileTooLarge'
  | 'importTooManyRows'
  | 'importNoRows'
  | 'importNotUtf8'
  | 'importInvalidQuotes'
  | 'importInvalidWorkbook'
  | 'importWorkbookTooLarge';

/** An absent field keeps its stored value. */
export type ProductImportValues = Partial<ProductFields>;
export type CustomerImportValues = Partial<
  Omit<CustomerFields, 'posClassId'> & OpeningBalanceFields & { posClassName: string }
>;
export type ImportValues = ProductImportValues & CustomerImportValues;
export type ImportFieldName = keyof ImportValues;

export type RowProblem =
  /** `message` is a translation key, like the message of a schema. */
  | { code: 'invalidField'; field: ImportFieldName; message: string }
  | { code: 'extraCells' }
  | { code: 'conflictingRows'; otherRowNumber: number }
  | { code: 'ambiguousCustomer' }
  | {
      code: 'openingBalanceDiffers';
      customerId: string;
      postedAmount: MinorUnits;
      postedDate: BusinessDate;
    };

export const ROW_STATUSES = ['new', 'changed', 'unchanged', 'invalid'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export interface ValidOutcome {
  status: Exclude<RowStatus, 'invalid'>;
  /** Empty unless `status` is `changed`. */
  changedFields: ImportFieldName[];
}

export interface InvalidOutcome {
  status: 'invalid';
  problem: RowProblem;
}

export type RowOutcome = ValidOutcome | InvalidOutcome;

/** The maximum row count of a request, which is one transaction of at most 5 writes per row. */
export const IMPORT_BATCH_SIZE = 200;

export interface ImportRequest<Values> {
  rows: Values[];
  /** Used for a field that has neither a value in its row nor a stored value. */
  defaults: Values;
}

export interface ImportResponse {
  /** In the order of the request's rows. */
  outcomes: RowOutcome[];
}

export interface ImportCallables {
  importProducts: { request: ImportRequest<ProductImportValues>; response: ImportResponse };
  importCustomers: { request: ImportRequest<CustomerImportValues>; response: ImportResponse };
}
