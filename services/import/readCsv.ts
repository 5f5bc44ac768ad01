import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { cleanCellText, isFilledCell } from '@/domain/imports/cells';
import type { ImportKind } from '@/domain/imports/fields';
import { countRecognizedFields } from '@/domain/imports/mapping';
import {
  HEADER_SEARCH_ROW_COUNT,
  MIN_RECOGNIZED_FIELD_COUNT,
  type SheetRow,
} from '@/domain/imports/table';
import { LIMITS } from '@/domain/limits';

import { ImportFileError } from './importFileError';
import { yieldToScreen, type TaskOptions } from './tasks';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
const CHUNK_ROW_COUNT = 2_000;
/** Excel takes this first line as a setting, and does not show it as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/i;

/** Returns the rows of a CSV or TSV file that are not empty. */
export async function readCsvRows(
  kind: ImportKind,
  bytes: Uint8Array,
  task: TaskOptions,
): Promise<SheetRow[]> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  const delimiter = findDelimiter(kind, text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const rows: SheetRow[] = [];
  let offset = 0;
  for (let firstRowNumber = 1; offset < text.length; firstRowNumber += CHUNK_ROW_COUNT) {
    const chunk = parseChunk(text.slice(offset), delimiter, firstRowNumber);
    rows.push(...chunk.rows);
    if (rows.length > LIMITS.importRowCount + HEADER_SEARCH_ROW_COUNT) {
      throw new ImportFileError('importTooManyRows', `Too many rows: rowCount>=${rows.length}`);
    }
    offset += chunk.characterCount;
    await yieldToScreen(task, offset / text.length);
  }
  return rows;
}

/** Expo provides `TextDecoder` on Hermes. It supports `fatal`, and removes a byte order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportFileError('importNotUtf8', 'File is not valid UTF-8', { cause });
  }
}

/** Prefers the delimiter that reveals a header: titles and decimal commas mislead Papa Parse. */
function findDelimiter(kind: ImportKind, text: string): string {
  const options = { newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { ...options, delimiter }).data.map((cells) => ({
      delimiter,
      fieldCount: countRecognizedFields(kind, cells),
    })),
  );
  const best = maxBy(candidates, ({ fieldCount }) => fieldCount);
  if (best && best.fieldCount >= MIN_RECOGNIZED_FIELD_COUNT) return best.delimiter;
  return Papa.parse(text, { ...options, delimitersToGuess: DELIMITERS, skipEmptyLines: true }).meta
    .delimiter;
}

/** Parses the first `CHUNK_ROW_COUNT` rows of `text`. */
function parseChunk(
  text: string,
  delimiter: string,
  firstRowNumber: number,
): { rows: SheetRow[]; characterCount: number } {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: CHUNK_ROW_COUNT,
    // Fast mode splits all of `text` into lines, whatever `preview` is.
    fastMode: false,
  });
  const [error] = errors;
  // After a misplaced quote, the boundaries of the following rows are unknown.
  if (error) {
    const rowNumber = firstRowNumber + (error.row ?? 0);
    const message = `Invalid CSV: code=${error.code}, rowNumber=${rowNumber}`;
    throw new ImportFileError('importInvalidQuotes', message, { rowNumber });
  }
  const rows = data
    .map((cells, index) => ({ rowNumber: firstRowNumber + index, cells: cells.map(cleanCellText) }))
    .filter(({ cells }) => cells.some(isFilledCell));
  return { rows, characterCount: meta.truncated ? meta.cursor : text.length };
}
