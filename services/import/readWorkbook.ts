import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile, { type CellValue, type Sheet } from 'read-excel-file/universal';

import { cleanCellText, isFilledCell, type Cell } from '@/domain/imports/cells';
import type { SheetRow } from '@/domain/imports/table';

import { ImportFileError } from './importFileError';
import { processInChunks, yieldToScreen, type TaskOptions } from './tasks';
import { convertCellsToText, parsePaddingFormats } from './workbookXml';

/** Enough for the row limit with every column filled. A phone holds all of it in memory. */
const MAX_XML_BYTE_COUNT = 50_000_000;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const SHEET_DATA_PATTERN = /<(\w+:)?sheetData[\s>]/;
const STYLES_ENTRY_PATTERN = /(^|\/)styles\d*\.xml$/;
/** A spreadsheet shows 15 digits. Further ones are binary error, as in 0.30000000000000004. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export interface WorkbookSheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
}

export async function readWorkbookSheets(
  bytes: Uint8Array,
  task: TaskOptions,
): Promise<WorkbookSheet[]> {
  const archive = prepareArchive(bytes);
  await yieldToScreen(task, 0);
  const parsedSheets: Sheet[] = await readXlsxFile(archive).catch(throwWorkbookError);

  const sheets: WorkbookSheet[] = [];
  for (const { sheet: name, data } of parsedSheets) {
    const rows: SheetRow[] = [];
    await processInChunks([...data.entries()], task, ([index, values]) => {
      const cells = values.map(toCell);
      if (cells.some(isFilledCell)) rows.push({ rowNumber: index + 1, cells });
    });
    sheets.push({ name, rows });
  }
  return sheets;
}

/**
 * Returns the workbook with converted sheets, as a ZIP archive without compression. read-excel-file
 * inflates an entry of 512 kB or more in a `Worker`, which Hermes does not have.
 */
function prepareArchive(bytes: Uint8Array): Uint8Array {
  let xmlByteCount = 0;
  try {
    const entries = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!XML_ENTRY_PATTERN.test(name)) return false;
        xmlByteCount += originalSize;
        if (xmlByteCount > MAX_XML_BYTE_COUNT) {
          const message = `Workbook is too large: xmlByteCount>=${xmlByteCount}`;
          throw new ImportFileError('importWorkbookTooLarge', message);
        }
        return true;
      },
    });
    return zipSync(convertSheets(entries), { level: 0 });
  } catch (error) {
    return throwWorkbookError(error);
  }
}

function convertSheets(entries: Unzipped): Unzipped {
  const stylesBytes = Object.entries(entries).find(([name]) =>
    STYLES_ENTRY_PATTERN.test(name),
  )?.[1];
  const paddingFormats = parsePaddingFormats(stylesBytes ? strFromU8(stylesBytes) : '');
  return mapValues(entries, (bytes) => {
    const xml = strFromU8(bytes);
    return SHEET_DATA_PATTERN.test(xml) ? strToU8(convertCellsToText(xml, paddingFormats)) : bytes;
  });
}

function throwWorkbookError(cause: unknown): never {
  if (cause instanceof ImportFileError) throw cause;
  throw new ImportFileError('importInvalidWorkbook', 'File is not a valid XLSX workbook', {
    cause,
  });
}

function toCell(value: CellValue | null): Cell {
  if (typeof value === 'number') {
    return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
  // The library returns a cell's date and time as UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return cleanCellText(String(value ?? '').replace(/\r\n?/g, '\n'));
}
