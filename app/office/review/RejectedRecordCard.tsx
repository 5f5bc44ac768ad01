import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Button, ButtonRow, Card, IconCircle, RowContent, Text } from '@/components/ui';
import type { RejectionDecision } from '@/domain/api/review';
import { canAcceptRejection } from '@/domain/posting/resolution';
import type { StoredDocument } from '@/lib/backend/types';
import { t } from '@/lib/i18n';
import { getRejectionText } from '@/lib/recordText';

import { ResolutionNotice } from './ResolutionNotice';
import { ReviewSubjectRow } from './ReviewSubjectRow';

interface RejectedRecordCardProps {
  rejection: StoredDocument<'rejections'>;
  delegateName: string;
  onDecide(decision: RejectionDecision['decision']): void;
}

export function RejectedRecordCard({
  rejection,
  delegateName,
  onDecide,
}: RejectedRecordCardProps): ReactElement {
  const kindName = t(`rejectionKinds.${rejection.kind}`);
  const isOpen = rejection.status === 'open';
  const isAcceptable = canAcceptRejection(rejection);
  const tone = isOpen ? 'danger' : 'textMuted';
  return (
    <Card>
      <ReviewSubjectRow item={rejection} delegateName={delegateName} fallbackTitle={kindName} />
      <Divider />
      <RowContent
        leading={<IconCircle icon="alert-circle" tone={tone} />}
        title={t('review.rejected', { kind: kindName })}
        subtitle={getRejectionText(rejection.reason)}
        subtitleColor={tone}
      />
      {isOpen && !isAcceptable && <Text color="textMuted">{t('review.dismissOnly')}</Text>}
      {isOpen ? (
        <ButtonRow>
          <Button
            variant="tinted"
            tone="danger"
            icon="x"
            label={t('review.actions.dismissed')}
            onPress={() => onDecide('dismissed')}
          />
          {isAcceptable && (
            <Button
              variant="tinted"
              tone="success"
              icon="check"
              label={t('review.actions.accepted')}
              onPress={() => onDecide('accepted')}
            />
          )}
        </ButtonRow>
      ) : (
        <ResolutionNotice item={rejection} />
      )}
    </Card>
  );
}
