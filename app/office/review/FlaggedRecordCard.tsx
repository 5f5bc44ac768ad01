import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Button, Card, IconCircle, RowContent, showToast, type IconName } from '@/components/ui';
import type { ReviewFlag } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import type { StoredDocument } from '@/lib/backend/types';
import { t } from '@/lib/i18n';

import { ResolutionNotice } from './ResolutionNotice';
import { ReviewSubjectRow } from './ReviewSubjectRow';

const FLAG_ICONS: Record<ReviewFlag['kind'], IconName> = {
  invoiceVoided: 'slash',
  implausibleDate: 'clock',
  startedAfterCancellation: 'truck',
};

interface FlaggedRecordCardProps {
  flag: StoredDocument<'reviewFlags'>;
  delegateName: string;
}

export function FlaggedRecordCard({ flag, delegateName }: FlaggedRecordCardProps): ReactElement {
  const isOpen = flag.status === 'open';
  return (
    <Card>
      <ReviewSubjectRow
        item={flag}
        delegateName={delegateName}
        fallbackTitle={t('tours.detail.title')}
      />
      <Divider />
      <RowContent
        leading={
          <IconCircle icon={FLAG_ICONS[flag.kind]} tone={isOpen ? 'warning' : 'textMuted'} />
        }
        title={t(`review.flags.${flag.kind}.title`)}
        subtitle={t(`review.flags.${flag.kind}.hint`)}
      />
      {/* The key resets the button's running state when the list recycles this card. */}
      {isOpen ? (
        <AcknowledgeButton key={flag.id} flagId={flag.id} />
      ) : (
        <ResolutionNotice item={flag} />
      )}
    </Card>
  );
}

function AcknowledgeButton({ flagId }: { flagId: string }): ReactElement {
  const acknowledgeFlag = useMutatingCall('acknowledgeReviewFlag');
  const acknowledgeAction = useAction(async () => {
    await acknowledgeFlag({ id: flagId });
    showToast({ tone: 'success', title: t('review.done.acknowledged') });
  });
  return (
    <Button
      variant="tinted"
      icon="check"
      label={t('review.acknowledge')}
      onPress={acknowledgeAction.run}
      isLoading={acknowledgeAction.isRunning}
    />
  );
}
