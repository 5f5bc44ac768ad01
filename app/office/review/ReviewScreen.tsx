import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/PagedList';
import {
  ChoiceChips,
  EmptyState,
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
import { useDelegateNameLookup } from '@/hooks/users';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DecisionSheet, type PendingDecision } from './DecisionSheet';
import { FlaggedRecordCard } from './FlaggedRecordCard';
import { RejectedRecordCard } from './RejectedRecordCard';
import { formatReviewCount } from './reviewText';

const STATUS_OPTIONS = (['open', 'closed'] as const).map((value) => ({
  value,
  label: t(`review.statuses.${value}`),
}));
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
    <ChoiceChips<ReviewItem['status']>
      options={STATUS_OPTIONS}
      value={status}
      onChange={setStatus}
    />
  );

  return (
    <ListScreen header={header} toolbar={toolbar}>
      <PagedList
        query={itemsQuery}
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
        emptyState={
          <EmptyState
            {...EMPTY_APPEARANCES[status]}
            title={t(`review.empty.${status}`)}
            hint={t(`review.emptyHints.${collection}`)}
          />
        }
        onRefresh={() => queryClient.invalidateQueries()}
      />
      {pendingDecision && (
        <DecisionSheet {...pendingDecision} onClose={() => setPendingDecision(null)} />
      )}
    </ListScreen>
  );
}
