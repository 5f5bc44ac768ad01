import type { PostingResult } from '@/domain/api/session';
import type { InstallationIdentity } from '@/domain/types';
import type { Backend } from '@/lib/backend/types';
import type { QueueEntry } from '@/stores/queue/queueStorage';

import { pushEntries } from './push';
import type { ProgressListener } from './syncEngine';

/** One posting transaction's worth of operations. */
const EARLY_POSTING_ENTRY_COUNT = 50;

/** Uploads `entries`, and asks the server to post them in as many calls as it needs. */
export async function pushAndPostEntries(
  backend: Backend,
  installation: InstallationIdentity,
  entries: QueueEntry[],
  onProgress: ProgressListener,
): Promise<PostingResult> {
  const earlyResult = await pushWhilePosting(backend, installation, entries, onProgress);
  let completedCount = countPostedEntries(entries, earlyResult);
  if (earlyResult && completedCount === entries.length) return earlyResult;

  for (;;) {
    if (entries.length > 0)
      onProgress({ phase: 'posting', completedCount, totalCount: entries.length });
    const result = await backend.callFunction('postOperations', {});
    if (!result.hasMore) return result;
    completedCount = countPostedEntries(entries, result);
  }
}

/**
 * Lets the server post the start of a backlog while the rest uploads. Returns the result of the
 * last such call, or `null` if there was none or it failed; the caller then calls again.
 */
async function pushWhilePosting(
  backend: Backend,
  installation: InstallationIdentity,
  entries: QueueEntry[],
  onProgress: ProgressListener,
): Promise<PostingResult | null> {
  let lastCall = Promise.resolve<PostingResult | null>(null);
  let isCallRunning = false;

  await pushEntries(backend, installation, entries, (progress) => {
    onProgress(progress);
    if (isCallRunning || progress.completedCount < EARLY_POSTING_ENTRY_COUNT) return;
    isCallRunning = true;
    lastCall = backend
      .callFunction('postOperations', {})
      .catch(() => null)
      .finally(() => {
        isCallRunning = false;
      });
  });
  return lastCall;
}

function countPostedEntries(entries: QueueEntry[], result: PostingResult | null): number {
  return entries.filter(({ sequence }) => sequence <= (result?.postedSequence ?? 0)).length;
}
