import { LIMITS } from '@/domain/limits';
import type { CollectionName } from '@/domain/types';
import type { DocumentQuery, PageCursor, QueryFilter, StoredDocument } from '@/lib/backend/types';

import type { Workspace } from '../workspace';

export const EXPORT_PAGE_SIZE = 200;

export type DownloadResult<Row> =
  { status: 'complete'; rows: Row[] } | { status: 'tooLarge' | 'cancelled' };

interface Download<Name extends CollectionName, Row> {
  /** Ordered newest first, and without a `companyId` filter. */
  query: DocumentQuery<Name>;
  /** Runs as each page arrives, so that only the rows stay in memory. */
  createRows(document: StoredDocument<Name>): Row[];
  signal: AbortSignal;
  onPage?(rowCount: number, lastDocument: StoredDocument<Name>): void;
}

/**
 * Reads every page of `query`, and returns the rows of its documents, oldest document first.
 * It stops when `signal` aborts or the rows exceed `LIMITS.exportRowCount`.
 */
export async function downloadRows<Name extends CollectionName, Row>(
  { dependencies, profile }: Workspace,
  { query, createRows, signal, onPage }: Download<Name, Row>,
): Promise<DownloadResult<Row>> {
  const companyFilter = [
    'companyId',
    '==',
    profile.store.getState().company.id,
  ] as QueryFilter<Name>;
  const filters = [companyFilter, ...query.filters];
  const rowsByDocument: Row[][] = [];
  let rowCount = 0;
  let cursor: PageCursor | null = null;
  do {
    const pageQuery: DocumentQuery<Name> = { ...query, filters, limit: EXPORT_PAGE_SIZE, cursor };
    const { documents, nextCursor } = await dependencies.backend.queryDocuments(pageQuery);
    if (signal.aborted) return { status: 'cancelled' };

    for (const rows of documents.map(createRows)) {
      rowsByDocument.push(rows);
      rowCount += rows.length;
    }
    if (rowCount > LIMITS.exportRowCount) return { status: 'tooLarge' };

    const lastDocument = documents.at(-1);
    if (lastDocument) onPage?.(rowCount, lastDocument);
    cursor = nextCursor;
  } while (cursor);
  return { status: 'complete', rows: rowsByDocument.reverse().flat() };
}
