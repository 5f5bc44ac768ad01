import { difference } from 'es-toolkit';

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
const SHARD_KEY_PREFIX = 'shards/';

export interface PullPosition {
  /** The server time before the last complete pull; the next pull starts from it. */
  cursor: EpochMs;
  /** The device time at the end of that pull. */
  pulledAt: EpochMs;
}

export type ReplicaShards = Record<ReplicaCollectionName, Shard<ReplicaDocument>[]>;

interface Manifest extends PullPosition {
  shardKeys: Partial<Record<ReplicaCollectionName, string[]>>;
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
  const manifest = parseJson(await storage.readValue(MANIFEST_KEY)) as Manifest | null;
  if (!manifest?.shardKeys) return null;
  const values = await storage.readValues(Object.values(manifest.shardKeys).flat());

  const shards: ReplicaShards = mapCollections(() => []);
  for (const name of REPLICA_COLLECTIONS) {
    const storageKeys = manifest.shardKeys[name];
    if (!storageKeys) return null;
    for (const storageKey of storageKeys) {
      const json = values.get(storageKey) ?? '';
      const documents = parseJson(json);
      if (!Array.isArray(documents)) return null;
      shards[name].push({
        documents: documents as ReplicaDocument[],
        jsonLength: json.length,
        storageKey,
      });
    }
  }
  return { shards, position: { cursor: manifest.cursor, pulledAt: manifest.pulledAt } };
}

/**
 * Writes changed shards under new keys, and then the manifest that names them. The manifest is the
 * commit point, so an interrupted save never pairs new invoices with old balances.
 */
export async function writeReplica(
  storage: ScopedStorage,
  shards: ReplicaShards,
  position: PullPosition,
): Promise<void> {
  const shardKeys = mapCollections((): string[] => []);
  for (const name of REPLICA_COLLECTIONS) {
    for (const [index, shard] of shards[name].entries()) {
      if (shard.storageKey === null) {
        const storageKey = `${SHARD_KEY_PREFIX}${name}/${index}-${position.cursor}`;
        const json = JSON.stringify(shard.documents);
        await storage.writeValue(storageKey, json);
        shard.jsonLength = json.length;
        shard.storageKey = storageKey;
      }
      shardKeys[name].push(shard.storageKey);
    }
  }
  const manifest: Manifest = { ...position, shardKeys };
  await storage.writeValue(MANIFEST_KEY, JSON.stringify(manifest));

  const storedKeys = await storage.listKeys(SHARD_KEY_PREFIX);
  await storage.removeValues(difference(storedKeys, Object.values(shardKeys).flat()));
}
