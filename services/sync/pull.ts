import { difference, isEqual, pick } from 'es-toolkit';

import type { SyncContext } from '@/domain/api/session';
import { MINUTE_MS } from '@/domain/dates';
import type { EpochMs, User } from '@/domain/types';
import type {
  Backend,
  DocumentQuery,
  PageCursor,
  QueryFilter,
  StoredDocument,
} from '@/lib/backend/types';
import {
  CATALOGUE_COLLECTIONS,
  DELEGATE_COLLECTIONS,
  RECORD_COLLECTIONS,
  REPLICA_COLLECTIONS,
  type ReplicaChanges,
  type ReplicaCollectionName,
  type ReplicaDocuments,
} from '@/stores/replica/collections';
import type { ReplicaState } from '@/stores/replica/replica';

import { processConcurrently, retryUnreachable } from './requests';
import { HISTORY_DAYS, RETENTION_POLICIES, subtractDays } from './retention';
import type { ProgressListener } from './syncEngine';

/** `updatedAt` is set before a write commits, so a document can appear behind the cursor. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
const CATALOGUE_PAGE_SIZE = 500;
const DELEGATE_PAGE_SIZE = 200;

/** Downloads what changed since the replica's cursor. It changes nothing on the device. */
export async function pullChanges(
  backend: Backend,
  replica: ReplicaState,
  { user, serverTime }: SyncContext,
  onProgress: ProgressListener,
): Promise<ReplicaChanges> {
  let completedCount = 0;
  function reportPage(documentCount: number): void {
    completedCount += documentCount;
    onProgress({ phase: 'pulling', completedCount, totalCount: null });
  }

  const changes: ReplicaChanges = {};
  async function pullCollection(name: ReplicaCollectionName): Promise<void> {
    const query = createPullQuery(
      name,
      user,
      getPullStart(name, replica.position?.cursor, serverTime),
    );
    const documents = await downloadPages(backend, query, reportPage);
    changes[name] = findChanges(name, replica, documents, subtractDays(serverTime, HISTORY_DAYS));
  }

  reportPage(0);
  if (user.role !== 'delegate') {
    await processConcurrently(CATALOGUE_COLLECTIONS, pullCollection);
    return changes;
  }

  // Queries share no snapshot. Records are read before totals, so a total includes every record
  // that is shown; if a total changed meanwhile, the records are read again until they are stable.
  await processConcurrently(RECORD_COLLECTIONS, pullCollection);
  for (;;) {
    await processConcurrently(difference(REPLICA_COLLECTIONS, RECORD_COLLECTIONS), pullCollection);
    if (!hasChangeSince(changes, serverTime)) return changes;
    const previousRecords = pick(changes, RECORD_COLLECTIONS);
    await processConcurrently(RECORD_COLLECTIONS, pullCollection);
    if (isEqual(previousRecords, pick(changes, RECORD_COLLECTIONS))) return changes;
  }
}

function hasChangeSince(changes: ReplicaChanges, time: EpochMs): boolean {
  return Object.values(changes).some((documentsById) =>
    [...documentsById.values()].some((document) => document !== null && document.updatedAt >= time),
  );
}

function getPullStart(
  name: ReplicaCollectionName,
  cursor: EpochMs | undefined,
  serverTime: EpochMs,
): EpochMs {
  if (cursor !== undefined) return cursor - CURSOR_OVERLAP_MS;
  const { firstPullDays } = RETENTION_POLICIES[name];
  return firstPullDays === null ? 0 : subtractDays(serverTime, firstPullDays);
}

function createPullQuery<Name extends ReplicaCollectionName>(
  name: Name,
  user: User,
  startTime: EpochMs,
): DocumentQuery<Name> {
  const isDelegateCollection = DELEGATE_COLLECTIONS.some((delegateName) => delegateName === name);
  const ownerFilters = isDelegateCollection
    ? [['delegateId', '==', user.id] as QueryFilter<Name>]
    : [];
  return {
    collection: name,
    filters: [
      ['companyId', '==', user.companyId],
      ...ownerFilters,
      ['updatedAt', '>=', new Date(startTime)],
    ],
    orderBy: [['updatedAt', 'asc']],
    limit: isDelegateCollection ? DELEGATE_PAGE_SIZE : CATALOGUE_PAGE_SIZE,
  };
}

async function downloadPages<Name extends ReplicaCollectionName>(
  backend: Backend,
  query: DocumentQuery<Name>,
  onPage: (documentCount: number) => void,
): Promise<StoredDocument<Name>[]> {
  const documents: StoredDocument<Name>[] = [];
  let cursor: PageCursor | null = null;
  do {
    const pageQuery: DocumentQuery<Name> = { ...query, cursor };
    const page = await retryUnreachable(() => backend.queryDocuments(pageQuery));
    documents.push(...page.documents);
    onPage(page.documents.length);
    cursor = page.nextCursor;
  } while (cursor);
  return documents;
}

/** Omits the documents that the cursor overlap returned again, so their shards are not rewritten. */
function findChanges<Name extends ReplicaCollectionName>(
  name: Name,
  replica: ReplicaDocuments,
  pulledDocuments: StoredDocument<Name>[],
  historyStart: EpochMs,
): Map<string, StoredDocument<Name> | null> {
  const storedDocuments: Map<string, StoredDocument<Name>> = replica[name];
  const policy = RETENTION_POLICIES[name];
  const changes = new Map<string, StoredDocument<Name> | null>();
  for (const document of storedDocuments.values()) {
    if (!policy.isRetained(document, historyStart)) changes.set(document.id, null);
  }
  for (const document of pulledDocuments) {
    if (!policy.isRetained(document, historyStart)) changes.set(document.id, null);
    else if (!isEqual(document, storedDocuments.get(document.id)))
      changes.set(document.id, document);
  }
  return changes;
}
