import type { CellFormat } from './cellFormats';
import { IMPORT_FIELDS, type ImportKind } from './fields';
import { ADDRESS_PART_HEADERS, FIELD_HEADERS, INACTIVE_HEADERS, normalizeHeader } from './headers';
import type { ImportFieldName } from '../api/imports';

export interface ColumnSource {
  type: 'columns';
  /** Only an address can have several columns, which are joined. */
  columnIndexes: number[];
  /** How to read a cell that has two readings. */
  format?: CellFormat;
}

export interface FixedSource {
  type: 'fixed';
  value: string | number | boolean;
  /** When false, only new documents get the value. */
  replacesStoredValue: boolean;
}

export type FieldSource = ColumnSource | FixedSource;

/** A field without a source is not imported. */
export type ColumnMapping = Partial<Record<ImportFieldName, FieldSource>>;

export function suggestMapping(kind: ImportKind, headers: string[]): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const { name } of IMPORT_FIELDS[kind]) {
    const columnIndexes = findColumnIndexes(name, normalizedHeaders);
    if (columnIndexes.length > 0) mapping[name] = { type: 'columns', columnIndexes };
  }
  return mapping;
}

export function countRecognizedFields(kind: ImportKind, headers: string[]): number {
  return Object.keys(suggestMapping(kind, headers)).length;
}

function findColumnIndexes(fieldName: ImportFieldName, normalizedHeaders: string[]): number[] {
  const knownHeaders = FIELD_HEADERS[fieldName].concat(
    fieldName === 'active' ? INACTIVE_HEADERS : [],
  );
  const bestHeader = knownHeaders.find((header) => normalizedHeaders.includes(header));
  if (!bestHeader) return [];
  const columnIndex = normalizedHeaders.indexOf(bestHeader);
  if (fieldName !== 'address') return [columnIndex];

  const partIndexes = normalizedHeaders.flatMap((header, index) =>
    ADDRESS_PART_HEADERS.includes(header) ? [index] : [],
  );
  return [columnIndex, ...partIndexes];
}
