import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import type { ReviewCollection } from '@/hooks/review';
import type { StoredDocument } from '@/lib/backend/types';
import { formatDateTime, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

const APPEARANCES = {
  accepted: { tone: 'success', icon: 'check-circle' },
  dismissed: { tone: 'textMuted', icon: 'slash' },
  acknowledged: { tone: 'info', icon: 'eye' },
} as const;

/** Who closed `item`, when and why. */
export function ResolutionNotice({
  item,
}: {
  item: StoredDocument<ReviewCollection>;
}): ReactElement {
  if (!item.resolution) {
    return (
      <Notice
        tone="textMuted"
        icon="smartphone"
        title={t('review.closedByDelegate')}
        message={formatDateTime(item.updatedAt)}
      />
    );
  }
  const { decision, userName, at, note } = item.resolution;
  return (
    <Notice
      {...APPEARANCES[decision]}
      title={t(`review.decidedBy.${decision}`, { name: isolateDirection(userName) })}
      message={joinDetails(formatDateTime(at), note)}
    />
  );
}
