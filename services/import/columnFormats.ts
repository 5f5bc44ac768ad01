import { isAmbiguous, listReadings, type CellFormat } from '@/domain/imports/cellFormats';
import { selectCell } from '@/domain/imports/cells';
import { IMPORT_FIELDS } from '@/domain/imports/fields';
import type { ColumnMapping } from '@/domain/imports/mapping';
import type { SheetRow } from '@/domain/imports/table';

import { processInChunks, type TaskOptions } from './tasks';
import type { FormatQuestion, ImportSetup } from './types';

interface ColumnScan {
  /** The formats of the cells that are valid in only one, such as `12,50` and `31/01/2026`. */
  provenFormats: Set<CellFormat>;
  ambiguousExample: FormatQuestion['example'] | null;
}

/** Decides the format of each amount and date column from all of its cells, where they agree. */
export async function detectColumnFormats(
  { kind, table, mapping }: ImportSetup,
  currency: string,
  task: TaskOptions,
): Promise<{ mapping: ColumnMapping; formatQuestions: FormatQuestion[] }> {
  const detectedMapping = { ...mapping };
  const formatQuestions: FormatQuestion[] = [];
  for (const { name, type } of IMPORT_FIELDS[kind]) {
    const source = mapping[name];
    if (source?.type !== 'columns' || (type !== 'amount' && type !== 'date')) continue;

    const scan = await scanColumn(table.rows, { type, source }, currency, task);
    if (scan.provenFormats.size === 1) {
      const [format] = scan.provenFormats;
      detectedMapping[name] = { ...source, format };
    } else if (scan.ambiguousExample) {
      formatQuestions.push({ fieldName: name, type, source, example: scan.ambiguousExample });
    }
  }
  return { mapping: detectedMapping, formatQuestions };
}

async function scanColumn(
  rows: SheetRow[],
  { type, source }: Pick<FormatQuestion, 'type' | 'source'>,
  currency: string,
  task: TaskOptions,
): Promise<ColumnScan> {
  const scan: ColumnScan = { provenFormats: new Set(), ambiguousExample: null };
  const scannedTexts = new Set<string>();
  await processInChunks(rows, task, ({ cells }) => {
    const text = selectCell(cells, source.columnIndexes);
    if (typeof text !== 'string' || scannedTexts.has(text)) return;
    scannedTexts.add(text);

    const readings = listReadings(type, text, currency);
    const [firstReading, secondReading] = readings;
    if (firstReading && !secondReading) scan.provenFormats.add(firstReading.format);
    if (isAmbiguous(readings)) scan.ambiguousExample ??= { text, readings };
  });
  return scan;
}
