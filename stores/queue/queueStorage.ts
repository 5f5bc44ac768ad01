import type { DocumentCounters } from '@/domain/documentNumbers';
import { parseJson } from '@/domain/json';
import type { InstallationIdentity, Operation } from '@/domain/types';
import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';

const DELEGATES_SCOPE = 'delegates';
const CHECKPOINT_KEY = 'checkpoint';
const ENTRY_KEY_PREFIX = 'queue/';

/** The saved position of a queue. Entries can be ahead of it; it is never ahead of them. */
export interface QueueCheckpoint {
  installation: InstallationIdentity;
  lastSequence: number;
  postedSequence: number;
  counters: DocumentCounters;
}

export interface QueueEntry {
  sequence: number;
  /** The stored text, which is uploaded unchanged. */
  content: string;
  /** `null` when `content` is unreadable. */
  operation: Operation | null;
}

/** A delegate's queue and drafts. They outlive a sign-out. */
export function createDelegateStorage(storage: KeyValueStorage, userId: string): ScopedStorage {
  return new ScopedStorage(storage, `${DELEGATES_SCOPE}/${userId}`);
}

/** Counts the queue entries of every delegate who has used this device. */
export async function countUnsentOperations(storage: KeyValueStorage): Promise<number> {
  const keys = await new ScopedStorage(storage, DELEGATES_SCOPE).listKeys();
  return keys.filter((key) => key.includes(`/${ENTRY_KEY_PREFIX}`)).length;
}

export async function readCheckpoint(storage: ScopedStorage): Promise<QueueCheckpoint | null> {
  const checkpoint = parseJson(await storage.readValue(CHECKPOINT_KEY)) as QueueCheckpoint | null;
  return checkpoint?.installation ? checkpoint : null;
}

export function writeCheckpoint(
  storage: ScopedStorage,
  checkpoint: QueueCheckpoint,
): Promise<void> {
  return storage.writeValue(CHECKPOINT_KEY, JSON.stringify(checkpoint));
}

export function getInstallationKeyPrefix(installationId: string): string {
  return `${ENTRY_KEY_PREFIX}${installationId}/`;
}

/** The sequence is padded so that keys sort in sequence order. */
export function getEntryKey(installationId: string, sequence: number): string {
  return getInstallationKeyPrefix(installationId) + String(sequence).padStart(10, '0');
}

/** Returns the stored entries of every installation, by key. */
export async function readEntryContents(
  storage: ScopedStorage,
): Promise<Map<string, string | null>> {
  return storage.readValues(await storage.listKeys(ENTRY_KEY_PREFIX));
}

/** Checks only the outer shape: the operation was validated in full before it was stored. */
export function parseStoredOperation(content: string): Operation | null {
  const operation = parseJson(content) as Operation | null;
  return operation?.id && operation.type && operation.payload ? operation : null;
}
