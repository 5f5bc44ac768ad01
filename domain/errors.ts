import type { FeatureErrorCode } from './api/featureErrors';

/** The server no longer accepts this session, so the app signs the user out. */
export const ACCESS_ERROR_CODES = [
  'sessionExpired',
  'accountUnknown',
  'accountDeactivated',
  'deviceNotRegistered',
] as const;

export type AccessErrorCode = (typeof ACCESS_ERROR_CODES)[number];

type CoreErrorCode =
  | AccessErrorCode
  | 'unreachable'
  | 'unexpected'
  | 'forbidden'
  | 'notFound'
  | 'invalidInput'
  | 'invalidCredentials'
  | 'tooManyAttempts'
  | 'weakPassword'
  | 'wrongPassword'
  | 'storageFailed'
  | 'invoiceEmpty'
  | 'tooManyInvoiceLines'
  | 'amountTooLarge'
  | 'dailyDocumentLimit'
  | 'productUnavailable'
  | 'customerUnavailable'
  | 'creditBlocked'
  | 'invoiceNotVoidable'
  | 'invoiceHasReturns'
  | 'returnExceedsSale'
  | 'vanStockDisabled'
  | 'transferAlreadySaved'
  | 'clockWrong'
  | 'invalidTourState';

export type ErrorCode = CoreErrorCode | FeatureErrorCode;

/** An expected failure. `code` selects the text that users see; `message` is for logs. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** The form field that caused the failure, if one did. */
  readonly field: string | null;

  constructor(
    code: ErrorCode,
    message: string,
    options: { field?: string | null; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.field = options.field ?? null;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}

export function isAccessErrorCode(code: ErrorCode): code is AccessErrorCode {
  return ACCESS_ERROR_CODES.some((accessCode) => accessCode === code);
}
