import { groupBy } from 'es-toolkit';

import type { ImportValues, RowProblem } from '@/domain/api/imports';
import { toBusinessDate } from '@/domain/dates';
import { catchRowError, RowError } from '@/domain/imports/rowErrors';
import { requiresWrite, toRowOutcome } from '@/domain/imports/rowPlans';
import { createRowReader, getDefaultValues } from '@/domain/imports/rowValues';
import { hasExtraCells } from '@/domain/imports/table';

import { detectColumnFormats } from './columnFormats';
import { rejectRow } from './importRows';
import { createReplicaPlanner } from './replicaPlanners';
import { refreshReplica } from './serverData';
import { omitProgress, processInChunks, yieldToScreen, type TaskOptions } from './tasks';
import type { ImportJob, ImportRow, ImportSetup } from './types';
import type { Workspace } from '../workspace';

interface MatchedRow extends ImportRow {
  /** The document that the row creates or matches; `null` when it is not known. */
  documentId: string | null;
}

/** Syncs, and then predicts the outcome of every row. It changes nothing on the server. */
export async function previewImport(
  workspace: Workspace,
  setup: ImportSetup,
  task: TaskOptions,
): Promise<ImportJob> {
  await refreshReplica(workspace);
  const { kind, table } = setup;
  const { currency } = workspace.profile.store.getState().company;
  const preparation = omitProgress(task);
  const { mapping, formatQuestions } = await detectColumnFormats(setup, currency, preparation);
  const today = toBusinessDate(workspace.dependencies.getTime());
  const defaults = { openingDate: today, ...getDefaultValues(mapping) };
  const readRow = createRowReader({ kind, headers: table.headers, mapping, currency });
  const planRow = await createReplicaPlanner(workspace, setup, defaults, preparation);

  const rows: MatchedRow[] = [];
  await processInChunks(table.rows, task, (sheetRow) => {
    let values: ImportValues = {};
    const plan = catchRowError(() => {
      if (hasExtraCells(sheetRow, table)) throw new RowError({ code: 'extraCells' });
      values = readRow(sheetRow.cells);
      return planRow(values);
    });
    const isInvalid = plan.status === 'invalid';
    rows.push({
      ...sheetRow,
      values,
      outcome: toRowOutcome(plan),
      isPending: requiresWrite(plan),
      missingPosClassName: isInvalid ? null : (plan.missingPosClassName ?? null),
      documentId: isInvalid ? findProblemDocumentId(plan.problem) : plan.document.id,
    });
  });
  await yieldToScreen(task, 1);
  return { ...setup, defaults, formatQuestions, rows: rejectConflictingRows(rows) };
}

/** The opening balance that a row contradicts can be one that an earlier row has yet to post. */
function findProblemDocumentId(problem: RowProblem): string | null {
  return problem.code === 'openingBalanceDiffers' ? problem.customerId : null;
}

/** When rows give one document different values, all are rejected: any of them can be the wrong one. */
function rejectConflictingRows(rows: MatchedRow[]): ImportRow[] {
  const matchedRows = rows.filter((row) => row.documentId !== null);
  const conflictingRowNumbers = new Map<ImportRow, number>();
  for (const group of Object.values(groupBy(matchedRows, (row) => String(row.documentId)))) {
    const [firstRow, ...laterRows] = group;
    const differingRow = laterRows.find((row) => row.outcome.status !== 'unchanged');
    if (!firstRow || !differingRow || !group.some((row) => row.isPending)) continue;
    for (const row of group) {
      const otherRow = row.rowNumber < differingRow.rowNumber ? differingRow : firstRow;
      conflictingRowNumbers.set(row, otherRow.rowNumber);
    }
  }
  return rows.map((row) => {
    const otherRowNumber = conflictingRowNumbers.get(row);
    return otherRowNumber ? rejectRow(row, { code: 'conflictingRows', otherRowNumber }) : row;
  });
}
