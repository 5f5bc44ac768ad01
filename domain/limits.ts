/** Input past one of these limits is refused with a message that names the limit. */
export const LIMITS = {
  invoiceLineCount: 1_000,
  quantity: 999_999.999,
  /** A price or a document total, in minor units. */
  amount: 99_999_999_999,
  /** Documents of one series that one installation can number on one date. */
  dailyDocumentCount: 9_999,
  /** Products in one load, unload or stock count. */
  stockLineCount: 1_000,
  expenseCount: 50,
  routeStopCount: 300,
  /** How far ahead of today a tour can be assigned. */
  tourLeadDays: 366,
  tourRepeatWeeks: 13,
  nameLength: 200,
  /** An address, a reason or a note. */
  textLength: 500,
  /** A SKU, barcode, customer code, phone number, tax number or payment reference. */
  codeLength: 64,
  unitLength: 30,
  deviceLabelLength: 12,
  importByteCount: 10_000_000,
  importRowCount: 50_000,
  /** A phone holds the whole file in memory while it writes it. */
  exportRowCount: 100_000,
  reportRangeDays: 366,
} as const;
