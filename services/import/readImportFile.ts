import { compact, sortBy } from 'es-toolkit';

import type { ImportKind } from '@/domain/imports/fields';
import { countRecognizedFields } from '@/domain/imports/mapping';
import { createImportTable, type ImportTable } from '@/domain/imports/table';
import { LIMITS } from '@/domain/limits';
import type { PickedFile } from '@/platform/types';

import { ImportFileError } from './importFileError';
import { readCsvRows } from './readCsv';
import { readWorkbookSheets } from './readWorkbook';
import { yieldToScreen, type TaskOptions } from './tasks';

const WORKBOOK_NAME_PATTERN = /\.xls[xm]$/i;

/**
 * Returns one table per sheet that has data, starting with the one whose headers fit `kind` best.
 * Throws an `ImportFileError` for a file that cannot be imported.
 */
export async function readImportFile(
  kind: ImportKind,
  file: PickedFile,
  task: TaskOptions,
): Promise<[ImportTable, ...ImportTable[]]> {
  if (file.byteCount > LIMITS.importByteCount) {
    throw new ImportFileError('importFileTooLarge', `File too large: byteCount=${file.byteCount}`);
  }
  const bytes = await file.readBytes();
  await yieldToScreen(task, 0);
  const sheets = WORKBOOK_NAME_PATTERN.test(file.name)
    ? await readWorkbookSheets(bytes, task)
    : [{ name: null, rows: await readCsvRows(kind, bytes, task) }];

  const tables = compact(sheets.map(({ name, rows }) => createImportTable(kind, name, rows)));
  const [bestTable, ...otherTables] = sortBy(tables, [
    ({ headers }) => -countRecognizedFields(kind, headers),
  ]);
  if (!bestTable) throw new ImportFileError('importNoRows', 'File has no rows below a header');
  if (!isWithinRowLimit(bestTable)) {
    const message = `Too many rows: rowCount=${bestTable.rows.length}`;
    throw new ImportFileError('importTooManyRows', message);
  }
  return [bestTable, ...otherTables.filter(isWithinRowLimit)];
}

function isWithinRowLimit({ rows }: ImportTable): boolean {
  return rows.length <= LIMITS.importRowCount;
}
