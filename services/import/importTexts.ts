import type { ImportFieldName, RowProblem } from '@/domain/api/imports';
import { selectCell, unescapeCell, type Cell } from '@/domain/imports/cells';
import type { ColumnMapping } from '@/domain/imports/mapping';
import { LIMITS } from '@/domain/limits';
import { getValidationText } from '@/lib/errorText';
import { formatAmount, formatDate, formatNumber, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

import type { ImportFileError } from './importFileError';
import type { ImportSetup } from './types';

const MAX_QUOTED_CELL_LENGTH = 40;

/** The values of the limit placeholders in import texts. */
export const FILE_LIMIT_VALUES = {
  maxMegabytes: LIMITS.importByteCount / 1_000_000,
  maxRowCount: formatNumber(LIMITS.importRowCount),
};

export function getFieldLabel(fieldName: ImportFieldName): string {
  return t(`importFields.${fieldName}`);
}

export function getBooleanText(value: boolean): string {
  return t(value ? 'importColumns.yes' : 'importColumns.no');
}

export function getFileErrorText({ code, rowNumber }: ImportFileError): string {
  return t(`errors.${code}`, { ...FILE_LIMIT_VALUES, rowNumber });
}

/** Returns what a row has in the columns of a field, which is empty for an unmapped field. */
export function getCellText(
  mapping: ColumnMapping,
  cells: Cell[],
  fieldName: ImportFieldName,
): string {
  const source = mapping[fieldName];
  return source?.type === 'columns' ? unescapeCell(selectCell(cells, source.columnIndexes)) : '';
}

export function getProblemText(
  { kind, mapping }: ImportSetup,
  cells: Cell[],
  problem: RowProblem,
): string {
  switch (problem.code) {
    case 'invalidField': {
      const cellText = getCellText(mapping, cells, problem.field);
      return t(cellText ? 'importProblems.invalidCell' : 'importProblems.invalidField', {
        field: getFieldLabel(problem.field),
        text: isolateDirection(truncateCellText(cellText)),
        cause: getValidationText(problem.message),
      });
    }
    case 'conflictingRows':
      return t(`importProblems.conflictingRows.${kind}`, { rowNumber: problem.otherRowNumber });
    case 'openingBalanceDiffers':
      return t('importProblems.openingBalanceDiffers', {
        amount: formatAmount(problem.postedAmount),
        date: formatDate(problem.postedDate),
      });
    case 'extraCells':
    case 'ambiguousCustomer':
      return t(`importProblems.${problem.code}`);
  }
}

function truncateCellText(text: string): string {
  return text.length > MAX_QUOTED_CELL_LENGTH ? `${text.slice(0, MAX_QUOTED_CELL_LENGTH)}…` : text;
}
