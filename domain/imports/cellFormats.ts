import { unescapeCell } from './cells';
import { parseDateText } from './dateText';
import { parseNumberText, removeCurrency } from './numberText';
import { normalizeDigits } from '../numberInput';

/** Spreadsheets in right-to-left languages put these invisible marks around numbers. */
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F]/g;
/** No amount or date is longer, and the patterns are slow on long text. */
const MAX_CELL_LENGTH = 64;

export type CellFormat = 'decimalPoint' | 'decimalComma' | 'dayFirst' | 'monthFirst';

export interface CellReading {
  format: CellFormat;
  /** Plain decimal text, or a business date. */
  value: string;
}

/** Returns the value of `cellText` in each format in which it is valid. */
export function listReadings(
  type: 'amount' | 'date',
  cellText: string,
  currency: string,
): CellReading[] {
  if (cellText.length > MAX_CELL_LENGTH) return [];
  const text = normalizeDigits(unescapeCell(cellText)).replace(DIRECTION_MARK_PATTERN, '');
  if (type === 'date') {
    return [
      ...createReadings('dayFirst', parseDateText(text, 'd M')),
      ...createReadings('monthFirst', parseDateText(text, 'M d')),
    ];
  }
  const numberText = removeCurrency(text, currency);
  return [
    ...createReadings('decimalPoint', parseNumberText(numberText, '.')),
    ...createReadings('decimalComma', parseNumberText(numberText, ',')),
  ];
}

/** True for the readings of `1,250` and of `01/02/2026`. */
export function isAmbiguous(readings: CellReading[]): boolean {
  return readings.some(({ value }) => value !== readings[0]?.value);
}

function createReadings(format: CellFormat, value: string | null): CellReading[] {
  return value === null ? [] : [{ format, value }];
}
