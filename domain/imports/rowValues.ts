import { memoize } from 'es-toolkit';

import { isAmbiguous, listReadings, type CellFormat } from './cellFormats';
import {
  isFormulaError,
  isScientificNotation,
  parseBarcodeCell,
  selectCell,
  unescapeCell,
  type Cell,
} from './cells';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from './fields';
import { isInactiveHeader } from './headers';
import type { ColumnMapping } from './mapping';
import { createFieldError } from './rowErrors';
import type { ImportValues } from '../api/imports';
import { parseCoordinate } from '../coordinateInput';
import { parseAmount } from '../numberInput';
import { normalizeSearchText } from '../search';
import type { MinorUnits } from '../types';

const YES_WORDS = ['yes', 'y', 'true', 't', '1', 'x', '✓', 'on', 'ja', 'oui', 'si', 'نعم'];
const NO_WORDS = ['no', 'n', 'false', 'f', '0', 'off', 'nein', 'non', 'لا'];
/** Unlike yes and no, these have the same meaning under any header. */
const ACTIVE_WORDS = ['active', 'enabled', 'نشط'];
const INACTIVE_WORDS = ['inactive', 'disabled', 'discontinued', 'archived', 'غير نشط', 'موقوف'];

type FieldValue = string | number | boolean;

interface Column {
  field: ImportField;
  header: string;
  format: CellFormat | undefined;
  currency: string;
}

interface RowLayout {
  kind: ImportKind;
  headers: string[];
  mapping: ColumnMapping;
  currency: string;
}

/** Returns a function that converts a row's cells to field values, or throws a `RowError`. */
export function createRowReader(layout: RowLayout): (cells: Cell[]) => ImportValues {
  const fieldReaders = IMPORT_FIELDS[layout.kind].map((field) => ({
    name: field.name,
    readValue: createFieldReader(field, layout),
  }));
  return (cells) => {
    const values: Record<string, FieldValue | null> = {};
    for (const { name, readValue } of fieldReaders) {
      const value = readValue(cells);
      if (value !== undefined) values[name] = value;
    }
    return values;
  };
}

/** Returns the fixed values of `mapping`. */
export function getDefaultValues(mapping: ColumnMapping): ImportValues {
  return Object.fromEntries(
    Object.entries(mapping).flatMap(([name, source]) =>
      source?.type === 'fixed' ? [[name, source.value]] : [],
    ),
  );
}

/** The reader returns `null` to erase the stored value, and `undefined` to keep it. */
function createFieldReader(
  field: ImportField,
  { headers, mapping, currency }: RowLayout,
): (cells: Cell[]) => FieldValue | null | undefined {
  const source = mapping[field.name];
  if (source?.type !== 'columns') {
    return () => (source?.replacesStoredValue ? source.value : undefined);
  }
  const header = String(selectCell(headers, source.columnIndexes));
  const column = { field, header, format: source.format, currency };
  // Dates, prices and classes repeat throughout a column.
  const parseColumnCell = memoize((cell: Cell) => parseCell(cell, column));
  return (cells) => {
    const hasFormulaError = source.columnIndexes.some((index) =>
      isFormulaError(cells[index] ?? ''),
    );
    if (hasFormulaError) rejectCell(column, 'formulaError');
    const cell = selectCell(cells, source.columnIndexes);
    if (cell === '') return field.isErasable ? null : undefined;
    return parseColumnCell(cell);
  };
}

function parseCell(cell: Cell, column: Column): FieldValue {
  switch (column.field.type) {
    case 'text':
      if (isScientificNotation(cell)) rejectCell(column, 'scientific');
      return column.field.name === 'barcode' ? parseBarcodeCell(cell) : unescapeCell(cell);
    case 'amount':
      return parseAmountCell(cell, column);
    case 'date':
      return selectReading('date', String(cell), column);
    case 'coordinate':
      return parseCoordinate(unescapeCell(cell)) ?? rejectCell(column, 'coordinate');
    case 'boolean':
      return parseActiveCell(cell, column);
  }
}

function parseAmountCell(cell: Cell, column: Column): MinorUnits {
  // Accounting formats show 0 as a dash. As a credit limit, it could also mean "no limit".
  if (cell === '-' && column.field.name === 'openingBalance') return 0;
  const text = typeof cell === 'number' ? String(cell) : selectReading('amount', cell, column);
  return parseAmount(text) ?? rejectCell(column, 'tooManyDecimals');
}

function selectReading(type: 'amount' | 'date', text: string, column: Column): string {
  const readings = listReadings(type, text, column.currency);
  if (!isAmbiguous(readings)) return readings[0]?.value ?? rejectCell(column, type);
  const reading = readings.find(({ format }) => format === column.format);
  return reading?.value ?? rejectCell(column, `${type}Ambiguous`);
}

function parseActiveCell(cell: Cell, column: Column): boolean {
  const word = normalizeSearchText(String(cell));
  if (ACTIVE_WORDS.includes(word)) return true;
  if (INACTIVE_WORDS.includes(word)) return false;
  const isYes = YES_WORDS.includes(word);
  if (!isYes && !NO_WORDS.includes(word)) rejectCell(column, 'boolean');
  return isInactiveHeader(column.header) ? !isYes : isYes;
}

function rejectCell({ field }: Column, messageName: string): never {
  throw createFieldError(field.name, `importProblems.cell.${messageName}`);
}
