/** In characters. At 3 bytes each, a shard stays far below Android's 2 MB limit per value. */
const MAX_SHARD_LENGTH = 150_000;

/** A group of documents that is stored as one value. */
export interface Shard<Document> {
  documents: Document[];
  /** The length of `documents` as JSON; an estimate until the shard is saved. */
  jsonLength: number;
  /** `null` while the shard has unsaved changes. */
  storageKey: string | null;
}

/** Applies `changes` (by id; `null` removes) to `shards` in place, marking each changed shard. */
export function applyShardChanges<Document extends { id: string }>(
  shards: Shard<Document>[],
  changes: ReadonlyMap<string, Document | null>,
): void {
  const newDocuments = new Map(changes);
  for (const shard of shards) {
    if (!shard.documents.some(({ id }) => changes.has(id))) continue;
    for (const { id } of shard.documents) newDocuments.delete(id);
    shard.documents = shard.documents.flatMap((document) =>
      changes.has(document.id) ? (changes.get(document.id) ?? []) : document,
    );
    shard.storageKey = null;
  }
  for (const document of newDocuments.values()) {
    if (document) insertDocument(shards, document);
  }
}

function insertDocument<Document>(shards: Shard<Document>[], document: Document): void {
  const jsonLength = JSON.stringify(document).length + 1;
  const shard = shards.find(
    (candidate) =>
      candidate.documents.length === 0 || candidate.jsonLength + jsonLength <= MAX_SHARD_LENGTH,
  );
  if (!shard) {
    shards.push({ documents: [document], jsonLength, storageKey: null });
    return;
  }
  shard.documents.push(document);
  shard.jsonLength += jsonLength;
  shard.storageKey = null;
}
