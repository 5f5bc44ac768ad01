import { createStore, type StoreApi } from 'zustand/vanilla';

import { projectOperations, type Projection } from '@/domain/projection';

import type { OperationQueue } from './queue/operationQueue';
import type { QueueEntry } from './queue/queueStorage';
import type { Replica } from './replica/replica';

/** Returns a store that always holds `replica` with the entries of `queue` applied. */
export function createProjectionStore(
  replica: Replica,
  queue: OperationQueue,
): StoreApi<Projection> {
  function projectEntries(base: Projection, entries: QueueEntry[]): Projection {
    const queuedOperations = entries.flatMap(({ sequence, operation }) =>
      operation ? [{ sequence, operation }] : [],
    );
    return projectOperations(
      base,
      queuedOperations,
      queue.installation,
      replica.store.getState().customers,
    );
  }

  function buildProjection(): Projection {
    const { invoices, payments, tours } = replica.store.getState();
    return projectEntries(
      { invoices, payments, tours, balanceChanges: new Map() },
      queue.store.getState().entries,
    );
  }

  const store = createStore(buildProjection);
  replica.store.subscribe(() => store.setState(buildProjection()));
  queue.store.subscribe(({ entries }, { entries: previousEntries }) => {
    // Projecting only the new entry keeps a sale fast behind a long queue.
    const isAppend = entries.length > previousEntries.length;
    store.setState(
      isAppend
        ? projectEntries(store.getState(), entries.slice(previousEntries.length))
        : buildProjection(),
    );
  });
  return store;
}
