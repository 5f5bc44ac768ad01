import { isEqual, maxBy, minBy } from 'es-toolkit';

import { isFilledCell, type Cell } from './cells';
import type { ImportKind } from './fields';
import { countRecognizedFields } from './mapping';

/** The header is among this many of the first rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** A title or a data row can contain one known header by chance. */
export const MIN_RECOGNIZED_FIELD_COUNT = 2;

export interface SheetRow {
  /** As a spreadsheet shows it: from 1, and counting titles, the header and empty rows. */
  rowNumber: number;
  cells: Cell[];
}

export interface ImportTable {
  /** `null` for a text file. */
  sheetName: string | null;
  headerRowNumber: number;
  /** Up to the last column that has a header. */
  headers: string[];
  /** The cell count of a well-formed row. It includes a trailing delimiter that every row has. */
  maxCellCount: number;
  rows: SheetRow[];
}

/** Splits non-empty rows into the header and the data below it. Returns `null` without data. */
export function createImportTable(
  kind: ImportKind,
  sheetName: string | null,
  sheetRows: SheetRow[],
): ImportTable | null {
  const headerRow = findHeaderRow(kind, sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT));
  if (!headerRow) return null;
  const rows = sheetRows.filter(
    (row) => row.rowNumber > headerRow.rowNumber && !isRepeatedHeader(row, headerRow),
  );
  if (rows.length === 0) return null;

  const headerCount = headerRow.cells.map(isFilledCell).lastIndexOf(true) + 1;
  const completeRows = rows.filter(({ cells }) => cells.length >= headerRow.cells.length);
  return {
    sheetName,
    headerRowNumber: headerRow.rowNumber,
    headers: headerRow.cells.slice(0, headerCount).map(String),
    maxCellCount: (minBy(completeRows, ({ cells }) => cells.length) ?? headerRow).cells.length,
    rows,
  };
}

/** An extra cell counts even when it is empty: a stray separator has shifted the cells before it. */
export function hasExtraCells({ cells }: SheetRow, table: ImportTable): boolean {
  return cells.length > table.maxCellCount || cells.slice(table.headers.length).some(isFilledCell);
}

/** Returns the row with the most known headers, otherwise the first of the fullest rows. */
function findHeaderRow(kind: ImportKind, rows: SheetRow[]): SheetRow | undefined {
  const countFields = ({ cells }: SheetRow): number =>
    countRecognizedFields(kind, cells.map(String));
  const bestRow = maxBy(rows, countFields);
  if (bestRow && countFields(bestRow) >= MIN_RECOGNIZED_FIELD_COUNT) return bestRow;
  return maxBy(rows, ({ cells }) => cells.filter(isFilledCell).length);
}

/** A paged report repeats its header on each page. */
function isRepeatedHeader({ cells }: SheetRow, headerRow: SheetRow): boolean {
  return cells[0] === headerRow.cells[0] && isEqual(cells, headerRow.cells);
}
