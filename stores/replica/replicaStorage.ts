import { parseJson } from '@/domain/json';
import type { EpochMs } from '@/domain/types';
import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';

import {
  mapCollections,
  REPLICA_COLLECTIONS,
  type ReplicaCollectionName,
  type ReplicaDocument,
} from './collections';
import type { Shard } from './shards';

const MANIFEST_KEY = 'manifest';

export interface PullPosition {
  /** The server time before the last complete pull; the next pull starts from it. */
  cursor: EpochMs;
  /** The device time at the end of that pull. */
  pulledAt: EpochMs;
}

export type ReplicaShards = Record<ReplicaCollectionName, Shard<ReplicaDocument>[]>;

interface Manifest extends PullPosition {
  shardCounts: Partial<Record<ReplicaCollectionName, number>>;
}

/** Server data that can be pulled again. It is cleared at sign-out and before each sign-in. */
export function createReplicaStorage(storage: KeyValueStorage): ScopedStorage {
  return new ScopedStorage(storage, 'replica');
}

/** Removes the manifest first, so an interrupted call leaves a replica that loads as empty. */
export async function clearReplica(storage: ScopedStorage): Promise<void> {
  await storage.removeValues([MANIFEST_KEY]);
  await storage.removeValues(await storage.listKeys());
}

/** Returns `null` when there is no complete, readable replica. */
export async function readReplica(
  storage: ScopedStorage,
): Promise<{ shards: ReplicaShards; position: PullPosition } | null> {
  const values = await storage.readValues(await storage.listKeys()).catch(() => null);
  const manifest = parseJson(values?.get(MANIFEST_KEY)) as Manifest | null;
  if (!values || !manifest?.shardCounts) return null;

  const shards: ReplicaShards = mapCollections(() => []);
  for (const name of REPLICA_COLLECTIONS) {
    const shardCount = manifest.shardCounts[name];
    if (shardCount === undefined) return null;
    // An interrupted save can leave more shards than the manifest counts.
    for (let index = 0; index < shardCount || values.has(getShardKey(name, index)); index += 1) {
      const json = values.get(getShardKey(name, index)) ?? '';
      const documents = parseJson(json);
      if (!Array.isArray(documents)) return null;
      shards[name].push({
        documents: documents as ReplicaDocument[],
        jsonLength: json.length,
        isSaved: true,
      });
    }
  }
  return { shards, position: { cursor: manifest.cursor, pulledAt: manifest.pulledAt } };
}

/** Writes the changed shards and then the cursor, so the cursor is never ahead of the data. */
export async function writeReplica(
  storage: ScopedStorage,
  shards: ReplicaShards,
  position: PullPosition,
): Promise<void> {
  for (const name of REPLICA_COLLECTIONS) {
    for (const [index, shard] of shards[name].entries()) {
      if (shard.isSaved) continue;
      const json = JSON.stringify(shard.documents);
      await storage.writeValue(getShardKey(name, index), json);
      shard.jsonLength = json.length;
      shard.isSaved = true;
    }
  }
  const manifest: Manifest = {
    ...position,
    shardCounts: mapCollections((name) => shards[name].length),
  };
  await storage.writeValue(MANIFEST_KEY, JSON.stringify(manifest));
}

function getShardKey(name: ReplicaCollectionName, index: number): string {
  return `${name}/${index}`;
}
