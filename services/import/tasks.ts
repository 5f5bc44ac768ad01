import { delay } from 'es-toolkit';

/** How long a task can block the JavaScript thread before the screen gets a turn. */
const MAX_CHUNK_DURATION_MS = 80;

export interface TaskOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Reports progress, and lets the screen render and handle taps. Throws if the task was aborted. */
export async function yieldToScreen(task: TaskOptions, fraction: number): Promise<void> {
  task.onProgress(fraction);
  await delay(0);
  if (task.signal.aborted) throw new Error(`Task was aborted: fraction=${fraction}`);
}

export async function processInChunks<Item>(
  items: readonly Item[],
  task: TaskOptions,
  processItem: (item: Item) => void,
): Promise<void> {
  let chunkStartTime = Date.now();
  for (const [index, item] of items.entries()) {
    processItem(item);
    if (Date.now() - chunkStartTime >= MAX_CHUNK_DURATION_MS) {
      await yieldToScreen(task, (index + 1) / items.length);
      chunkStartTime = Date.now();
    }
  }
}

/** For a short preparatory step, which must not move the progress bar of the main step. */
export function omitProgress({ signal }: TaskOptions): TaskOptions {
  return { signal, onProgress: () => {} };
}
