import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage } from '@/lib/storage';

import {
  mapCollections,
  type ReplicaChanges,
  type ReplicaDocument,
  type ReplicaDocuments,
} from './collections';
import {
  clearReplica,
  readReplica,
  writeReplica,
  type PullPosition,
  type ReplicaShards,
} from './replicaStorage';
import { applyShardChanges, type Shard } from './shards';

export interface ReplicaState extends ReplicaDocuments {
  /** `null` until the first pull completes. */
  position: PullPosition | null;
}

/** The device's copy of server documents. Only a pull changes it. */
export class Replica {
  readonly store: StoreApi<ReplicaState>;
  private readonly storage: ScopedStorage;
  private readonly shards: ReplicaShards;

  private constructor(
    storage: ScopedStorage,
    shards: ReplicaShards,
    position: PullPosition | null,
  ) {
    this.storage = storage;
    this.shards = shards;
    const documents = mapCollections((name) => indexDocuments(shards[name])) as ReplicaDocuments;
    this.store = createStore(() => ({ ...documents, position }));
  }

  /** An incomplete or unreadable replica is discarded, and the next sync pulls everything. */
  static async load(storage: ScopedStorage): Promise<Replica> {
    const storedReplica = await readReplica(storage).catch(() => null);
    if (storedReplica) return new Replica(storage, storedReplica.shards, storedReplica.position);
    await clearReplica(storage);
    return new Replica(
      storage,
      mapCollections(() => []),
      null,
    );
  }

  /** Publishes all collections in one update, then saves them. An unchanged map keeps its identity. */
  async applyChanges(changes: ReplicaChanges, position: PullPosition): Promise<void> {
    const documents = mapCollections((name) => {
      const collectionChanges = changes[name];
      if (!collectionChanges?.size) return this.store.getState()[name];
      applyShardChanges(this.shards[name], collectionChanges);
      return indexDocuments(this.shards[name]);
    }) as ReplicaDocuments;
    this.store.setState({ ...documents, position });
    await writeReplica(this.storage, this.shards, position);
  }
}

function indexDocuments(shards: Shard<ReplicaDocument>[]): Map<string, ReplicaDocument> {
  const documentsById = new Map<string, ReplicaDocument>();
  for (const shard of shards) {
    for (const document of shard.documents) documentsById.set(document.id, document);
  }
  return documentsById;
}
