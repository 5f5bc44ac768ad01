import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/TabHeader';
import { ItemList, ListScreen, SectionHeader } from '@/components/ui';
import { useOpenRejections, useQueueEntries } from '@/hooks/delegateRecords';
import { useReplica } from '@/hooks/replica';
import { useWorkspace } from '@/hooks/services';
import { useToday } from '@/hooks/useToday';
import { formatRelativeTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { ClockSkewNotice } from './ClockSkewNotice';
import { QueueEntryRow } from './QueueEntryRow';
import { RejectionCard, ReviewedRow } from './RejectionCard';
import { SyncStatusCard } from './SyncStatusCard';

const MAX_REVIEWED_COUNT = 10;

export function SyncScreen(): ReactElement {
  const { sync } = useWorkspace();
  const today = useToday();
  const entries = useQueueEntries();
  const openRejections = useOpenRejections();
  const rejections = useReplica((replica) => replica.rejections);
  const pulledAt = useReplica((replica) => replica.position?.pulledAt);
  const reviewedRejections = orderBy(
    [...rejections.values()].filter(({ resolution }) => resolution),
    ['updatedAt'],
    ['desc'],
  ).slice(0, MAX_REVIEWED_COUNT);
  const subtitle =
    pulledAt === undefined
      ? t('sync.neverSynced')
      : t('sync.lastSync', { time: formatRelativeTime(pulledAt, today) });

  const listHeader = (
    <>
      <SyncStatusCard pendingCount={entries.length} />
      <ClockSkewNotice />
      {openRejections.length > 0 && <SectionHeader title={t('sync.needsAttention')} />}
      {openRejections.map((rejection) => (
        <RejectionCard key={rejection.id} rejection={rejection} />
      ))}
      {entries.length > 0 && <SectionHeader title={t('sync.waiting')} />}
    </>
  );
  const listFooter = reviewedRejections.length > 0 && (
    <>
      <SectionHeader title={t('sync.reviewed')} />
      {reviewedRejections.map((rejection) => (
        <ReviewedRow key={rejection.id} rejection={rejection} />
      ))}
    </>
  );

  return (
    <ListScreen header={<TabHeader title={t('common.tabs.Sync')} subtitle={subtitle} />}>
      <ItemList
        items={entries.map(({ sequence, operation }) => ({ id: String(sequence), operation }))}
        renderItem={({ operation }) => <QueueEntryRow operation={operation} />}
        header={listHeader}
        footer={listFooter}
        onRefresh={() => sync.runSync()}
      />
    </ListScreen>
  );
}
