import { chunk, zip } from 'es-toolkit';
import pLimit from 'p-limit';

import { IMPORT_BATCH_SIZE, type RowOutcome } from '@/domain/api/imports';
import { getErrorCode } from '@/domain/errors';

import { listMissingPosClassNames, listPendingRows } from './importRows';
import type { TaskOptions } from './tasks';
import type { ImportJob, ImportRow } from './types';
import type { ServiceDependencies } from '../dependencies';

/** Product batches run in order, because a row can take a barcode that an earlier row released. */
const UPLOADS = {
  products: { callableName: 'importProducts', concurrency: 1 },
  customers: { callableName: 'importCustomers', concurrency: 3 },
} as const;

export interface ImportResult {
  /** Rows are still pending after a failure or an abort. Run the job again to send them. */
  job: ImportJob;
  /** The failure that stopped the import, or `null`. */
  error: unknown;
}

/** Creates the missing POS classes and sends the pending rows. It does not refresh the replica. */
export async function runImport(
  dependencies: ServiceDependencies,
  job: ImportJob,
  { signal, onProgress }: TaskOptions,
): Promise<ImportResult> {
  const { callableName, concurrency } = UPLOADS[job.kind];
  const pendingRows = listPendingRows(job);
  const outcomesByRow = new Map<ImportRow, RowOutcome>();
  const errors: unknown[] = [];

  /** Waits for the requests in flight, but starts none after a failure or an abort. */
  async function sendRequests<Item>(
    items: Item[],
    sendRequest: (item: Item) => Promise<void>,
  ): Promise<void> {
    await pLimit(concurrency).map(items, async (item) => {
      if (signal.aborted || errors.length > 0) return;
      await sendRequest(item).catch((error: unknown) => errors.push(error));
    });
  }

  await sendRequests(listMissingPosClassNames(job), (name) => ensurePosClass(dependencies, name));
  await sendRequests(chunk(pendingRows, IMPORT_BATCH_SIZE), async (batch) => {
    const request = { rows: batch.map((row) => row.values), defaults: job.defaults };
    const { outcomes } = await dependencies.backend.callFunction(callableName, request);
    for (const [row, outcome] of zip(batch, outcomes)) outcomesByRow.set(row, outcome);
    onProgress(outcomesByRow.size / pendingRows.length);
  });

  const rows = job.rows.map((row) => {
    const outcome = outcomesByRow.get(row);
    return outcome ? { ...row, outcome, isPending: false } : row;
  });
  return { job: { ...job, rows }, error: errors[0] ?? null };
}

async function ensurePosClass(
  { backend, createId }: ServiceDependencies,
  name: string,
): Promise<void> {
  try {
    await backend.callFunction('savePosClass', { id: createId(), name, discountPct: 0 });
  } catch (error) {
    // An interrupted or concurrent import has already created it.
    if (getErrorCode(error) !== 'posClassNameTaken') throw error;
  }
}
