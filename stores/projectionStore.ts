import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  projectOperation,
  type MutableProjection,
  type Projection,
  type RecordView,
} from '@/domain/projection';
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
  let projection: MutableProjection;

  function applyEntries(entries: QueueEntry[]): Projection {
    const { customers } = replica.store.getState();
    const { tracksVanStock } = profile.store.getState().company;
    for (const { sequence, operation } of entries) {
      if (operation)
        projectOperation(
          projection,
          { sequence, operation },
          { installation, customers, tracksVanStock },
        );
    }
    return createProjectionView(projection);
  }

  function rebuildProjection(): Projection {
    const { invoices, payments, creditNotes, settlements, tours, vans } = replica.store.getState();
    projection = {
      invoices: new Map(invoices),
      payments: new Map(payments),
      creditNotes: new Map(creditNotes),
      settlements: new Map(settlements),
      tours: new Map(tours),
      balanceChanges: new Map(),
      van: vans.get(installation.delegateId) ?? createVan(installation),
    };
    return applyEntries(queue.store.getState().entries);
  }

  const store = createStore(rebuildProjection);
  replica.store.subscribe(() => store.setState(rebuildProjection()));
  queue.store.subscribe(({ entries }, { entries: previousEntries }) => {
    // Applying only the new entry keeps a sale fast behind a long queue.
    const isAppend = entries.length > previousEntries.length;
    store.setState(
      isAppend ? applyEntries(entries.slice(previousEntries.length)) : rebuildProjection(),
    );
  });
  return store;
}

/** Gives each collection a new identity, which React needs to see a change, without copying it. */
function createProjectionView(projection: MutableProjection): Projection {
  return {
    invoices: createRecordView(projection.invoices),
    payments: createRecordView(projection.payments),
    creditNotes: createRecordView(projection.creditNotes),
    settlements: createRecordView(projection.settlements),
    tours: createRecordView(projection.tours),
    balanceChanges: createRecordView(projection.balanceChanges),
    van: projection.van,
  };
}

function createRecordView<Value>(records: Map<string, Value>): RecordView<Value> {
  return {
    size: records.size,
    get: (id) => records.get(id),
    has: (id) => records.has(id),
    values: () => records.values(),
  };
}
