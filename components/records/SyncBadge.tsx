import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components/ui';
import type { SyncState } from '@/domain/types';
import { t } from '@/lib/i18n';

const APPEARANCES: Record<SyncState, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock' },
  synced: { tone: 'info', icon: 'cloud' },
  error: { tone: 'danger', icon: 'alert-circle' },
};

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  return <Badge {...APPEARANCES[syncState]} label={t(`syncState.${syncState}`)} />;
}
