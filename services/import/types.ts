import type { ImportFieldName, ImportValues, RowOutcome } from '@/domain/api/imports';
import type { CellReading } from '@/domain/imports/cellFormats';
import type { ImportKind } from '@/domain/imports/fields';
import type { ColumnMapping, ColumnSource } from '@/domain/imports/mapping';
import type { ImportTable, SheetRow } from '@/domain/imports/table';

/** A table, and the user's choices of how to read it. */
export interface ImportSetup {
  kind: ImportKind;
  table: ImportTable;
  mapping: ColumnMapping;
}

/** A column whose cells do not show which of two formats it has. */
export interface FormatQuestion {
  fieldName: ImportFieldName;
  type: 'amount' | 'date';
  /** Its `format` is the user's answer. */
  source: ColumnSource;
  example: { text: string; readings: CellReading[] };
}

export interface ImportRow extends SheetRow {
  /** Empty when the cells could not be read. */
  values: ImportValues;
  /** The prediction of the preview, until the server's outcome replaces it. */
  outcome: RowOutcome;
  /** The row changes something, and the server has not confirmed it yet. */
  isPending: boolean;
  /** The POS class that must be created before the row can be saved. */
  missingPosClassName: string | null;
}

/** An import from its preview to its result. */
export interface ImportJob extends ImportSetup {
  defaults: ImportValues;
  formatQuestions: FormatQuestion[];
  rows: ImportRow[];
}
