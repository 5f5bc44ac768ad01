import { strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile, { type SheetData } from 'write-excel-file/universal-single-thread';

import type { PickedFile } from '@/platform/types';
import type { TaskOptions } from '@/services/import/tasks';

export const SILENT_TASK: TaskOptions = { signal: new AbortController().signal, onProgress() {} };

export function createPickedFile(content: string | Uint8Array, name = 'list.csv'): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export async function writeWorkbook(dataBySheetName: Record<string, SheetData>): Promise<Buffer> {
  const sheets = Object.entries(dataBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return Buffer.from(await writeXlsxFile(sheets).toArrayBuffer());
}

/** Returns a workbook with one row, for cells that write-excel-file cannot write. */
export async function writeWorkbookFromXml(cellsXml: string): Promise<Uint8Array> {
  const namespace = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
  const sheetXml = `<worksheet xmlns="${namespace}" xmlns:x="${namespace}"><sheetData><row r="1">${cellsXml}</row></sheetData></worksheet>`;
  const entries = unzipSync(await writeWorkbook({ List: [['A']] }));
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(sheetXml) });
}

export function createProductCsv(rowCount: number) {
  const lines = Array.from({ length: rowCount }, (_, index) => `P${index},Product ${index},box,5`);
  return ['SKU,Name,Unit,Price', ...lines].join('\n');
}
