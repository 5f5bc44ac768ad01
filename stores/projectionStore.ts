import { createStore, type StoreApi } from 'zustand/vanilla';

import { projectOperations, type Projection } from '@/domain/projection';
import { createVan } from '@/domain/vans';

import type { CachedProfile } from './cachedProfile';
import type { OperationQueue } from './queue/operationQueue';
import type { QueueEntry } from './queue/queueStorage';
import type { Replica } from './replica/replica';

/** Returns a store that always holds `replica` with the entries of `queue` applied. */
export function createProjectionStore(
  profile: CachedProfile,
  replica: Replica,
  queue: OperationQueue,
): StoreApi<Projection> {
  const { installation } = queue;

  function projectEntries(base: Projection, entries: QueueEntry[]): Projection {
    const queuedOperations = entries.flatMap(({ sequence, operation }) =>
      operation ? [{ sequence, operation }] : [],
    );
    const { customers } = replica.store.getState();
    const { tracksVanStock } = profile.store.getState().company;
    return projectOperations(base, queuedOperations, { installation, customers, tracksVanStock });
  }

  function buildProjection(): Projection {
    const documents = replica.store.getState();
    const van = documents.vans.get(installation.delegateId) ?? createVan(installation);
    return projectEntries(
      { ...documents, van, balanceChanges: new Map() },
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
