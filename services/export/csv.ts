import Papa from 'papaparse';

import { toDecimalString } from '@/domain/money';
import type { MinorUnits } from '@/domain/types';
import type { CsvFile } from '@/platform/types';

export type CsvCell = string | number | null;
export type CsvRow = CsvCell[];

export interface CsvColumn<Item> {
  header: string;
  getCell(item: Item): CsvCell;
}

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const AMOUNT_PATTERN = /^-?\d+\.\d\d$/;
/**
 * Text that a spreadsheet would evaluate, except a negative amount. Papa Parse's default pattern
 * does not match text that contains a line break.
 */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)\s*[=+\-@\t\r]/;
/** File systems permit 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

export function createColumn<Item>(
  header: string,
  getCell: (item: Item) => CsvCell,
): CsvColumn<Item> {
  return { header, getCell };
}

/** Writes an amount as a plain number with two decimals, as in `-1234.50`. */
export function createAmountColumn<Item>(
  header: string,
  getAmount: (item: Item) => MinorUnits,
): CsvColumn<Item> {
  return createColumn(header, (item) => toDecimalString(getAmount(item)));
}

export function createHeaderRow<Item>(columns: readonly CsvColumn<Item>[]): CsvRow {
  return columns.map((column) => column.header);
}

export function createItemRow<Item>(columns: readonly CsvColumn<Item>[], item: Item): CsvRow {
  return columns.map((column) => column.getCell(item));
}

/** Returns the header row and one row per item. */
export function createTable<Item>(
  items: readonly Item[],
  columns: readonly CsvColumn<Item>[],
): CsvRow[] {
  return [createHeaderRow(columns), ...items.map((item) => createItemRow(columns, item))];
}

/** `name` and the cells can hold any user text: a formula gets a leading apostrophe. */
export function createCsvFile(name: string, rows: CsvRow[]): CsvFile {
  const csv = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: CsvCell) => typeof cell === 'string' && !AMOUNT_PATTERN.test(cell),
  });
  return { fileName: toFileName(name), content: BYTE_ORDER_MARK + csv };
}

export function toFileName(name: string): string {
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_FILE_NAME_LENGTH).join('');
}
