import pLimit from 'p-limit';

import { getErrorCode } from '@/domain/errors';

const MAX_CONCURRENT_REQUEST_COUNT = 5;
const MAX_ATTEMPT_COUNT = 3;

/** Repeats an idempotent request that got no response, so one lost page does not restart a sync. */
export async function retryUnreachable<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'unreachable' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Runs `processItem` on a few items at a time. After a failure it starts no more, and it throws only
 * when the running ones have settled, so none of them overlaps the next sync.
 */
export async function processConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  await pLimit(MAX_CONCURRENT_REQUEST_COUNT).map(items, async (item) => {
    if (errors.length === 0) await processItem(item).catch((error: unknown) => errors.push(error));
  });
  if (errors.length > 0) throw errors[0];
}
