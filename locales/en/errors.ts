import type { ErrorCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { ValidationKey } from '@/domain/schemas/messages';

export const errors: Record<ErrorCode, string> = {
  sessionExpired: 'Your session has ended. Sign in again.',
  accountUnknown: 'This account does not belong to a company. Ask your admin to add you.',
  accountDeactivated: 'Your account has been deactivated. Contact your admin.',
  deviceNotRegistered: 'This device is not registered to your company',
  unreachable: 'Cannot connect',
  unexpected: 'Something went wrong. Try again.',
  forbidden: 'You are not allowed to do this.',
  notFound: 'This record no longer exists.',
  invalidInput: 'A value is not valid. Check it and try again.',
  invalidCredentials: 'Wrong e-mail or password',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
  weakPassword: 'Choose a stronger password.',
  wrongPassword: 'This is not your current password',
  storageFailed: 'Not saved. Free some storage on this device and try again.',
  invoiceEmpty: 'Add at least one product.',
  tooManyInvoiceLines: 'An invoice can have up to {{maxLineCount}} lines.',
  amountTooLarge: 'A total cannot be more than {{maxAmount}}.',
  dailyDocumentLimit:
    'This device has reached the limit of {{maxDocumentCount}} numbers for today.',
  productUnavailable: 'A product on this invoice is no longer sold. Remove it first.',
  customerUnavailable: 'This customer is not available on this device. Sync and try again.',
  creditBlocked: 'This sale is over the credit limit. It can only be paid in cash.',
  invoiceNotVoidable: 'An invoice can be voided only on the day it was issued.',
  invoiceHasReturns: 'An invoice with a credit note cannot be voided.',
  returnExceedsSale: 'This is more than is left to return on the invoice.',
  vanStockDisabled: 'Van stock is turned off in the company settings.',
  transferAlreadySaved:
    'This was already saved before your last changes. Go back and check the van’s stock.',
  clockWrong: 'This device’s date is wrong. Correct it and try again.',
  invalidTourState: 'This tour has changed, so this is no longer possible.',

  skuTaken: 'Another product has this SKU',
  barcodeTaken: 'Another product has this barcode',
  posClassNameTaken: 'Another POS class has this name',
  posClassInUse: 'This POS class has customers, so it cannot be deleted.',
  posClassDeleted: 'This POS class has been deleted. Choose another.',
  customerCodeTaken: 'Another customer has this code. It may be an archived one.',
  customerHasRecords: 'This customer has invoices or payments, and cannot be deleted.',
  openingBalancePosted: 'This customer was already saved with another opening balance',

  currencyLocked: 'The currency is fixed after the first invoice or payment',
  emailTaken: 'Another account already uses this e-mail address',
  supervisorUnavailable: 'Choose an active supervisor',
  supervisorHasDelegates: 'Choose a supervisor to take over their delegates',
  deviceIdTaken: 'This device is already registered',
  deviceLabelTaken: 'Another device has, or once had, this label',
  deviceIdentityLocked: 'This is fixed, because a delegate has signed in on the device',
  deviceDelegateUnavailable: 'Choose an active delegate',

  routeHasNoCustomers: 'Every customer on this route is archived or deleted',
  tourDelegateUnavailable: 'This person is no longer an active delegate',
  tourDateInPast: 'Choose today or a later date',
  tourDateTooLate: `A tour can be assigned up to ${LIMITS.tourLeadDays} days ahead`,

  reportRangeTooLong: `A report can cover up to ${LIMITS.reportRangeDays} days. Choose a shorter range.`,

  importFileTooLarge: 'A file can be up to {{maxMegabytes}} MB. Split it and import each part.',
  importTooManyRows: 'A file can have up to {{maxRowCount}} rows. Split it and import each part.',
  importNoRows: 'It needs a row of column names, and at least one row below it.',
  importNotUtf8:
    'Open it in your spreadsheet program and save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  importInvalidQuotes:
    'Row {{rowNumber}} has a quotation mark (") that is misplaced or never closed. Correct it, or save the file as .xlsx.',
  importInvalidWorkbook:
    'The workbook is damaged or has a password. Save it again without a password, or as “CSV UTF-8”.',
  importWorkbookTooLarge:
    'The workbook is too large to open. Save only the sheet that you need, with up to {{maxRowCount}} rows, as “CSV UTF-8”.',
};

export const validation: Record<ValidationKey, string> = {
  required: 'Required',
  invalid: 'This value is not valid',
  tooLong: 'Use at most {{limit}} characters',
  tooShort: 'Use at least {{limit}} characters',
  tooMany: 'The limit is {{limit}}',
  controlCharacters: 'Remove tabs and invisible characters',
  email: 'Enter an e-mail address, like name@company.com',
  date: 'Choose a date',
  amount: 'Enter an amount with at most 2 decimals and no thousands separator',
  amountNegative: 'The amount cannot be negative',
  amountNotPositive: 'The amount must be more than 0',
  amountTooLarge: 'The amount cannot be more than {{maxAmount}}',
  percent: 'Enter a percentage from 0 to 100, with at most 3 decimals',
  quantity: 'Enter more than 0 and up to {{maxQuantity}}, with at most 3 decimals',
  count: 'Enter 0 to {{maxQuantity}}, with at most 3 decimals',
  passwordMismatch: 'The passwords do not match',
};
