import { isFilledCell, selectCell, unescapeCell } from '@/domain/imports/cells';
import type { ImportField } from '@/domain/imports/fields';
import { isInactiveHeader } from '@/domain/imports/headers';
import type { FieldSource, FixedSource } from '@/domain/imports/mapping';
import type { ImportTable } from '@/domain/imports/table';
import { formatAmount, formatDate, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getBooleanText } from '@/services/import/importTexts';

const SAMPLE_ROW_COUNT = 200;

export function getColumnName({ headers }: ImportTable, columnIndex: number): string {
  return (
    headers[columnIndex] || t('importColumns.unnamedColumn', { columnNumber: columnIndex + 1 })
  );
}

/** Quotes the first value near the top of the columns, if there is one. */
export function getSampleText({ rows }: ImportTable, columnIndexes: number[]): string | undefined {
  const cell = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => selectCell(cells, columnIndexes))
    .find(isFilledCell);
  if (cell === undefined) return undefined;
  return t('importColumns.sample', { text: isolateDirection(unescapeCell(cell)) });
}

export function getSourceText(table: ImportTable, field: ImportField, source: FieldSource): string {
  if (source.type === 'fixed') {
    const key = source.replacesStoredValue ? 'fixedForAll' : 'fixedForNew';
    return t(`importColumns.${key}`, { text: formatFixedValue(field, source) });
  }
  const columnNames = source.columnIndexes.map((index) => getColumnName(table, index)).join(' + ');
  const isInverted = field.type === 'boolean' && isInactiveHeader(columnNames);
  return joinDetails(
    columnNames,
    isInverted ? t('importColumns.inverted') : getSampleText(table, source.columnIndexes),
  );
}

function formatFixedValue({ type }: ImportField, { value }: FixedSource): string {
  if (typeof value === 'boolean') return getBooleanText(value);
  if (typeof value === 'number') return formatAmount(value);
  return type === 'date' ? formatDate(value) : isolateDirection(value);
}
