import { MINUTE_MS } from '@/domain/dates';

import type { Workspace } from '../workspace';

const IDLE_INTERVAL_MS = 10 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Returns the delay before the next sync: exponential backoff after failures. */
export function getSyncDelayMs(consecutiveFailureCount: number): number {
  if (consecutiveFailureCount === 0) return IDLE_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Syncs now, after each new operation, and on a timer. Returns a function that stops it. */
export function startSyncScheduler({ sync, delegate }: Workspace): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const requestSync = (): void => void sync.runSync();

  const unsubscribeFromSync = sync.store.subscribe(({ isRunning, consecutiveFailureCount }) => {
    clearTimeout(timer);
    if (!isRunning) timer = setTimeout(requestSync, getSyncDelayMs(consecutiveFailureCount));
  });
  const unsubscribeFromQueue = delegate?.queue.store.subscribe((state, previousState) => {
    if (state.checkpoint.lastSequence > previousState.checkpoint.lastSequence) requestSync();
  });
  requestSync();

  return () => {
    clearTimeout(timer);
    unsubscribeFromSync();
    unsubscribeFromQueue?.();
  };
}
