import type { PostingResult } from '@/domain/api/session';
import type { Backend } from '@/lib/backend/types';
import type { QueueEntry } from '@/stores/queue/queueStorage';

import type { ProgressListener } from './syncEngine';

/** Asks the server to post the uploaded `entries`, in as many calls as it needs. */
export async function postEntries(
  backend: Backend,
  entries: QueueEntry[],
  onProgress: ProgressListener,
): Promise<PostingResult> {
  let completedCount = 0;
  for (;;) {
    if (entries.length > 0)
      onProgress({ phase: 'posting', completedCount, totalCount: entries.length });
    const result = await backend.callFunction('postOperations', {});
    if (!result.hasMore) return result;
    completedCount = entries.filter(({ sequence }) => sequence <= result.postedSequence).length;
  }
}
