import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import {
  Chip,
  ChipBar,
  EmptyState,
  ItemList,
  ListScreen,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import type { ReviewItem } from '@/domain/types';
import {
  REVIEW_COLLECTIONS,
  useOpenReviewCounts,
  useReviewItemsQuery,
  type ReviewCollection,
} from '@/hooks/review';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DecisionSheet, type PendingDecision } from './DecisionSheet';
import { FlaggedRecordCard } from './FlaggedRecordCard';
import { RejectedRecordCard } from './RejectedRecordCard';
import { formatReviewCount } from './reviewText';
import { useDelegateNameLookup } from '../useDelegateNameLookup';

const STATUSES = ['open', 'closed'] as const;
const EMPTY_APPEARANCES = {
  open: { icon: 'check-circle', tone: 'success' },
  closed: { icon: 'inbox', tone: 'textMuted' },
} as const;

export function ReviewScreen(): ReactElement {
  const queryClient = useQueryClient();
  const getDelegateName = useDelegateNameLookup();
  const counts = useOpenReviewCounts();
  const hasOnlyFlags = counts?.rejections === 0 && counts.reviewFlags > 0;
  const [collection, setCollection] = useState<ReviewCollection>(
    hasOnlyFlags ? 'reviewFlags' : 'rejections',
  );
  const [status, setStatus] = useState<ReviewItem['status']>('open');
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const itemsQuery = useReviewItemsQuery(collection, status);

  function loadNextPage(): void {
    if (itemsQuery.hasNextPage && !itemsQuery.isFetching) void itemsQuery.fetchNextPage();
  }

  const collectionOptions = REVIEW_COLLECTIONS.map((value) => {
    const count = counts?.[value] ?? 0;
    return {
      value,
      label: joinDetails(t(`review.collections.${value}`), count > 0 && formatReviewCount(count)),
    };
  });
  const subtitle =
    counts &&
    t('review.openCount', { count: counts.total, formattedCount: formatReviewCount(counts.total) });
  const header = (
    <StackHeader title={t('review.title')} subtitle={subtitle}>
      <SegmentedControl<ReviewCollection>
        options={collectionOptions}
        value={collection}
        onChange={setCollection}
        isOnHeader
      />
    </StackHeader>
  );
  const toolbar = (
    <ChipBar>
      {STATUSES.map((value) => (
        <Chip
          key={value}
          label={t(`review.statuses.${value}`)}
          isSelected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </ChipBar>
  );

  return (
    <ListScreen header={header} toolbar={toolbar}>
      <ItemList
        items={itemsQuery.data ?? []}
        scrollResetKey={`${collection}/${status}`}
        renderItem={(item) =>
          'reason' in item ? (
            <RejectedRecordCard
              rejection={item}
              delegateName={getDelegateName(item.delegateId)}
              onDecide={(decision) => setPendingDecision({ rejection: item, decision })}
            />
          ) : (
            <FlaggedRecordCard flag={item} delegateName={getDelegateName(item.delegateId)} />
          )
        }
        header={itemsQuery.isError && <StaleDataNotice query={itemsQuery} />}
        placeholder={
          <QueryGate query={itemsQuery}>
            <EmptyState
              {...EMPTY_APPEARANCES[status]}
              title={t(`review.empty.${status}`)}
              hint={t(`review.emptyHints.${collection}`)}
            />
          </QueryGate>
        }
        onRefresh={() => queryClient.invalidateQueries()}
        onEndReached={loadNextPage}
      />
      {pendingDecision && (
        <DecisionSheet {...pendingDecision} onClose={() => setPendingDecision(null)} />
      )}
    </ListScreen>
  );
}
