import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ReviewItem } from '@/domain/types';
import type { StoredDocument } from '@/lib/backend/types';

import { useDocumentsQuery, usePagedDocumentsQuery } from './documents';
import { usePollingOptions } from './usePollingOptions';

export const REVIEW_COLLECTIONS = ['rejections', 'reviewFlags'] as const;
export type ReviewCollection = (typeof REVIEW_COLLECTIONS)[number];

/** Counting reads the documents, so a collection's count stops one above this value. */
export const MAX_EXACT_REVIEW_COUNT = 99;

type OpenReviewCounts = Record<ReviewCollection | 'total', number>;

/** Returns `undefined` until both collections have loaded. */
export function useOpenReviewCounts(): OpenReviewCounts | undefined {
  const rejections = useOpenItemCount('rejections');
  const reviewFlags = useOpenItemCount('reviewFlags');
  if (rejections === undefined || reviewFlags === undefined) return undefined;
  return { rejections, reviewFlags, total: rejections + reviewFlags };
}

/** The most recently created or decided item comes first. */
export function useReviewItemsQuery(
  collection: ReviewCollection,
  status: ReviewItem['status'],
): UseInfiniteQueryResult<StoredDocument<ReviewCollection>[]> {
  return usePagedDocumentsQuery({
    collection,
    filters: [['status', '==', status]],
    orderBy: [['updatedAt', 'desc']],
  });
}

function useOpenItemCount(collection: ReviewCollection): number | undefined {
  return useDocumentsQuery(
    { collection, filters: [['status', '==', 'open']], limit: MAX_EXACT_REVIEW_COUNT + 1 },
    usePollingOptions(),
  ).data?.length;
}
