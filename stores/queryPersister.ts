import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import { DAY_MS } from '@/domain/dates';
import type { ScopedStorage } from '@/lib/storage';

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Stores query results beside the replica, so that they are cleared with it at sign-out. */
export function createQueryPersister(replicaStorage: ScopedStorage): QueryPersister {
  return experimental_createQueryPersister({
    prefix: 'query',
    maxAge: 30 * DAY_MS,
    refetchOnRestore: 'always',
    storage: {
      getItem: (key) => replicaStorage.readValue(key),
      // A result that cannot be stored is fetched again, so the failure needs no handling.
      setItem: (key, value) => replicaStorage.writeValue(key, value).catch(() => undefined),
      removeItem: (key) => replicaStorage.removeValues([key]),
    },
  });
}
