import type { HeadlessClient } from '@/dev/headless/headlessClient';
import type { ImportKind } from '@/domain/imports/fields';
import { suggestMapping, type ColumnMapping } from '@/domain/imports/mapping';
import { getProblemText } from '@/services/import/importTexts';
import { previewImport } from '@/services/import/previewImport';
import { readImportFile } from '@/services/import/readImportFile';
import { runImport } from '@/services/import/runImport';
import type { ImportJob } from '@/services/import/types';

import { createPickedFile, SILENT_TASK } from './importFiles';

/** Previews `csv` with the suggested mapping, changed by `mappingChanges`. */
export async function previewCsv(
  { workspace }: HeadlessClient,
  kind: ImportKind,
  csv: string,
  mappingChanges: ColumnMapping = {},
) {
  const [table] = await readImportFile(kind, createPickedFile(csv), SILENT_TASK);
  const mapping = { ...suggestMapping(kind, table.headers), ...mappingChanges };
  return previewImport(workspace, { kind, table, mapping }, SILENT_TASK);
}

export async function completeImport({ dependencies }: HeadlessClient, preview: ImportJob) {
  const { job, error } = await runImport(dependencies, preview, SILENT_TASK);
  if (error) throw error;
  return job;
}

export async function importCsv(...parameters: Parameters<typeof previewCsv>) {
  return completeImport(parameters[0], await previewCsv(...parameters));
}

/** Returns `<row number>: <cause>` for each invalid row. */
export function listProblems(job: ImportJob) {
  return job.rows.flatMap(({ rowNumber, cells, outcome }) =>
    outcome.status === 'invalid'
      ? [`${rowNumber}: ${getProblemText(job, cells, outcome.problem)}`]
      : [],
  );
}

export function listStatuses({ rows }: ImportJob) {
  return rows.map((row) => row.outcome.status);
}
