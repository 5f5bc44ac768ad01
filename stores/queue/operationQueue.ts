import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { advanceCounters, type DocumentCounters } from '@/domain/documentNumbers';
import type { InstallationIdentity, Operation } from '@/domain/types';
import type { ScopedStorage } from '@/lib/storage';
import type { ErrorReporter } from '@/platform/types';

import {
  getEntryKey,
  getInstallationKeyPrefix,
  parseStoredOperation,
  readEntryContents,
  writeCheckpoint,
  type QueueCheckpoint,
  type QueueEntry,
} from './queueStorage';

export interface QueueState {
  checkpoint: QueueCheckpoint;
  /** One entry for each sequence after `postedSequence`, in order. */
  entries: QueueEntry[];
}

interface QueueDependencies {
  createId(): string;
  reportError: ErrorReporter;
}

/** The durable, gapless sequence of one installation's operations. */
export class OperationQueue {
  readonly store: StoreApi<QueueState>;
  readonly installation: InstallationIdentity;
  private readonly storage: ScopedStorage;
  private readonly dependencies: QueueDependencies;
  private readonly runExclusively = pLimit(1);

  private constructor(storage: ScopedStorage, state: QueueState, dependencies: QueueDependencies) {
    this.storage = storage;
    this.dependencies = dependencies;
    this.installation = state.checkpoint.installation;
    this.store = createStore(() => state);
  }

  static async load(
    storage: ScopedStorage,
    checkpoint: QueueCheckpoint,
    dependencies: QueueDependencies,
  ): Promise<OperationQueue> {
    const contents = await readEntryContents(storage);
    const queue = new OperationQueue(storage, restoreState(checkpoint, contents), dependencies);
    await queue.requeueReplacedEntries(contents);
    return queue;
  }

  /**
   * Stores the operation that `createOperation` returns, and resolves once it is durable. Calls run
   * one at a time, so `createOperation` sees every earlier operation; it returns `null` to add none.
   */
  appendOperation(
    createOperation: (counters: DocumentCounters) => Operation | null,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const operation = createOperation(this.store.getState().checkpoint.counters);
      if (operation) await this.appendEntry(JSON.stringify(operation), operation);
    });
  }

  /** Call only after the replica holds the results of the operations up to `postedSequence`. */
  removePostedEntries(postedSequence: number): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.store.getState();
      if (postedSequence <= state.checkpoint.postedSequence) return;

      const checkpoint = { ...state.checkpoint, postedSequence };
      await writeCheckpoint(this.storage, checkpoint);
      this.store.setState({
        checkpoint,
        entries: state.entries.filter(({ sequence }) => sequence > postedSequence),
      });

      // Listing the keys also removes entries that an interrupted earlier call left behind.
      const keys = await this.storage.listKeys(getInstallationKeyPrefix(this.installation.id));
      const lastPostedKey = getEntryKey(this.installation.id, postedSequence);
      await this.storage.removeValues(keys.filter((key) => key <= lastPostedKey));
    });
  }

  private async appendEntry(content: string, operation: Operation | null): Promise<void> {
    const state = this.store.getState();
    const entry = { sequence: state.checkpoint.lastSequence + 1, content, operation };
    await this.storage.writeValue(getEntryKey(this.installation.id, entry.sequence), content);

    const checkpoint = advanceCheckpoint(state.checkpoint, entry);
    this.store.setState({ checkpoint, entries: [...state.entries, entry] });
    // The operation is already durable, and `restoreState` recovers a checkpoint that lags.
    await writeCheckpoint(this.storage, checkpoint).catch((error: unknown) =>
      this.dependencies.reportError(error, 'queue'),
    );
  }

  /**
   * Moves the entries of a replaced installation into this one, under new operation ids. The server
   * recognizes an invoice or a payment that it already has by the record's own id.
   */
  private async requeueReplacedEntries(contents: Map<string, string | null>): Promise<void> {
    const ownPrefix = getInstallationKeyPrefix(this.installation.id);
    for (const key of [...contents.keys()]
      .filter((entryKey) => !entryKey.startsWith(ownPrefix))
      .sort()) {
      const content = contents.get(key) ?? '';
      const storedOperation = parseStoredOperation(content);
      const operation = storedOperation && { ...storedOperation, id: this.dependencies.createId() };
      await this.appendEntry(operation ? JSON.stringify(operation) : content, operation);
      await this.storage.removeValues([key]);
    }
  }
}

/** A missing entry below `lastSequence` is restored as unreadable, so the sequence has no gap. */
function restoreState(
  savedCheckpoint: QueueCheckpoint,
  contents: Map<string, string | null>,
): QueueState {
  let checkpoint = savedCheckpoint;
  const entries: QueueEntry[] = [];
  for (let sequence = savedCheckpoint.postedSequence + 1; ; sequence += 1) {
    const key = getEntryKey(checkpoint.installation.id, sequence);
    const isAfterCheckpoint = sequence > savedCheckpoint.lastSequence;
    if (isAfterCheckpoint && !contents.has(key)) return { checkpoint, entries };

    const content = contents.get(key) ?? '';
    const entry = { sequence, content, operation: parseStoredOperation(content) };
    entries.push(entry);
    if (isAfterCheckpoint) checkpoint = advanceCheckpoint(checkpoint, entry);
  }
}

function advanceCheckpoint(
  checkpoint: QueueCheckpoint,
  { sequence, operation }: QueueEntry,
): QueueCheckpoint {
  const counters = operation
    ? advanceCounters(checkpoint.counters, operation)
    : checkpoint.counters;
  return { ...checkpoint, lastSequence: sequence, counters };
}
