import type { InstallationIdentity, OperationEnvelope } from '@/domain/types';
import type { Backend } from '@/lib/backend/types';
import type { QueueEntry } from '@/stores/queue/queueStorage';

import { processConcurrently } from './requests';
import type { ProgressListener } from './syncEngine';

/** Each write costs 2 document lookups in the security rules, which allow 20 for each batch. */
const MAX_BATCH_ENTRY_COUNT = 10;
/** Keeps a batch of large invoices small enough to upload within the timeout on a slow network. */
const MAX_BATCH_CONTENT_LENGTH = 100_000;

/** Avoids a repeated upload while the app runs. After a restart, a repeat is merely redundant. */
const uploadedEntries = new WeakSet<QueueEntry>();

export async function pushEntries(
  backend: Backend,
  installation: InstallationIdentity,
  entries: QueueEntry[],
  onProgress: ProgressListener,
): Promise<void> {
  const unsentEntries = entries.filter((entry) => !uploadedEntries.has(entry));
  let completedCount = entries.length - unsentEntries.length;
  await processConcurrently(splitIntoBatches(unsentEntries), async (batch) => {
    await backend.uploadOperations(batch.map((entry) => createEnvelope(installation, entry)));
    for (const entry of batch) uploadedEntries.add(entry);
    completedCount += batch.length;
    onProgress({ phase: 'pushing', completedCount, totalCount: entries.length });
  });
}

function splitIntoBatches(entries: QueueEntry[]): QueueEntry[][] {
  const batches: QueueEntry[][] = [];
  let batch: QueueEntry[] = [];
  let contentLength = 0;
  for (const entry of entries) {
    if (batch.length === 0) batches.push(batch);
    batch.push(entry);
    contentLength += entry.content.length;
    if (batch.length === MAX_BATCH_ENTRY_COUNT || contentLength >= MAX_BATCH_CONTENT_LENGTH) {
      batch = [];
      contentLength = 0;
    }
  }
  return batches;
}

/**
 * An unreadable entry is uploaded too and posts as a rejection, so it leaves no gap. Its id sorts
 * after every UUID, so the server prefers a readable copy that was uploaded before the corruption.
 */
export function createEnvelope(
  installation: InstallationIdentity,
  { sequence, content, operation }: QueueEntry,
): OperationEnvelope {
  return {
    id: operation?.id ?? `unreadable-${installation.id}-${sequence}`,
    companyId: installation.companyId,
    ownerUid: installation.delegateId,
    installationId: installation.id,
    sequence,
    content,
  };
}
