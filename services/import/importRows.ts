import { compact, uniq } from 'es-toolkit';

import type { RowProblem, RowStatus } from '@/domain/api/imports';
import { UNKNOWN_POS_CLASS_PROBLEM } from '@/domain/imports/customerPlanner';

import type { ImportJob, ImportRow } from './types';

export function countRows(rows: ImportRow[]): Record<RowStatus, number> {
  const counts = { new: 0, changed: 0, unchanged: 0, invalid: 0 };
  for (const { outcome } of rows) counts[outcome.status] += 1;
  return counts;
}

export function listPendingRows({ rows }: ImportJob): ImportRow[] {
  return rows.filter((row) => row.isPending);
}

export function listMissingPosClassNames(job: ImportJob): string[] {
  return uniq(compact(listPendingRows(job).map((row) => row.missingPosClassName)));
}

export function rejectRow(row: ImportRow, problem: RowProblem): ImportRow {
  return { ...row, outcome: { status: 'invalid', problem }, isPending: false };
}

/** Returns `job` as it is when the user declines to create the missing POS classes. */
export function rejectMissingPosClasses(job: ImportJob): ImportJob {
  const rows = job.rows.map((row) =>
    row.missingPosClassName ? rejectRow(row, UNKNOWN_POS_CLASS_PROBLEM) : row,
  );
  return { ...job, rows };
}
