import { sortBy } from 'es-toolkit';

import type { ImportValues } from '@/domain/api/imports';
import { toBusinessDate } from '@/domain/dates';
import { escapeCellText } from '@/domain/imports/cells';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from '@/domain/imports/fields';
import { toDecimalString } from '@/domain/money';
import { t } from '@/lib/i18n';
import type { CsvFile } from '@/platform/types';

import { getBooleanText, getFieldLabel, getProblemText } from './importTexts';
import { downloadOpeningBalances, refreshReplica } from './serverData';
import { processInChunks, yieldToScreen, type TaskOptions } from './tasks';
import type { ImportJob } from './types';
import { createCsvFile, type CsvCell, type CsvRow } from '../export/csv';
import type { Workspace } from '../workspace';

export function createTemplateFile(kind: ImportKind): CsvFile {
  return createCsvFile(t(`importFile.templateName.${kind}`), [listHeaders(kind)]);
}

/** Returns every product or customer in the template's columns. Importing it changes nothing. */
export async function createListFile(
  workspace: Workspace,
  kind: ImportKind,
  task: TaskOptions,
): Promise<CsvFile> {
  await refreshReplica(workspace);
  const documents: ImportValues[] =
    kind === 'products'
      ? [...workspace.replica.store.getState().products.values()]
      : await listCustomerValues(workspace, task.signal);
  const rows = [listHeaders(kind)];
  await processInChunks(sortBy(documents, ['name']), task, (values) =>
    rows.push(IMPORT_FIELDS[kind].map((field) => formatCell(field, values))),
  );
  await yieldToScreen(task, 1);
  const date = toBusinessDate(workspace.dependencies.getTime());
  return createCsvFile(t(`importFile.exportName.${kind}`, { date }), rows);
}

/** The file keeps the original columns, so that it can be corrected and imported. */
export function createInvalidRowsFile(job: ImportJob): CsvFile {
  const headers = [t('importRows.rowHeader'), t('importRows.problemHeader'), ...job.table.headers];
  const rows = job.rows.flatMap(({ rowNumber, cells, outcome }) =>
    outcome.status === 'invalid'
      ? [[rowNumber, getProblemText(job, cells, outcome.problem), ...cells]]
      : [],
  );
  return createCsvFile(t(`importRows.fileName.${job.kind}`), [headers, ...rows]);
}

function listHeaders(kind: ImportKind): CsvRow {
  return IMPORT_FIELDS[kind].map(({ name }) => getFieldLabel(name));
}

async function listCustomerValues(
  workspace: Workspace,
  signal: AbortSignal,
): Promise<ImportValues[]> {
  const openingBalances = await downloadOpeningBalances(workspace, signal);
  const { customers, posClasses } = workspace.replica.store.getState();
  return Array.from(customers.values(), (customer) => ({
    ...customer,
    posClassName: posClasses.get(customer.posClassId)?.name,
    openingBalance: openingBalances.get(customer.id)?.amount,
    openingDate: openingBalances.get(customer.id)?.businessDate,
  }));
}

function formatCell({ name, type }: ImportField, values: ImportValues): CsvCell {
  const value = values[name] ?? null;
  if (typeof value === 'string') return escapeCellText(value);
  if (typeof value === 'boolean') return getBooleanText(value);
  return value !== null && type === 'amount' ? toDecimalString(value) : value;
}
