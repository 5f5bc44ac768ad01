import pLimit from 'p-limit';

import type { ServiceDependencies } from '@/services/dependencies';
import { PrintHistory } from '@/stores/printHistory';

import type { PrintableDocument } from '../printableDocument';
import { sendReceipt, type PrintJob } from './sendReceipt';

/** A job outlives its screen, and two jobs on one connection would interleave their strips. */
const runInOrder = pLimit(1);

/** Prints the document, marked as a reprint if this device has already sent it completely. */
export function printReceipt(
  { storage, reportError }: Pick<ServiceDependencies, 'storage' | 'reportError'>,
  job: PrintJob,
): Promise<void> {
  const history = new PrintHistory(storage);
  const documentKey = getDocumentKey(job.document);
  // A storage failure must not withhold a receipt, or report a printed one as failed.
  const reportHistoryError = (error: unknown): void => reportError(error, 'printHistory');

  return runInOrder(async () => {
    const isReprint = (await history.hasDocument(documentKey).catch(reportHistoryError)) === true;
    await sendReceipt(job, isReprint);
    if (!isReprint) await history.addDocument(documentKey).catch(reportHistoryError);
  });
}

export function printTestPage(job: PrintJob): Promise<void> {
  return runInOrder(() => sendReceipt(job, false));
}

function getDocumentKey({ title, number, date, buyer }: PrintableDocument): string {
  return [title, number, date, buyer.name].join('|');
}
