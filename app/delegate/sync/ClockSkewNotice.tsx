import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import { MINUTE_MS } from '@/domain/dates';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export function ClockSkewNotice(): ReactElement | null {
  const isSkewed = useStore(
    useWorkspace().profile.store,
    ({ clockSkewMs }) => Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS,
  );
  return isSkewed ? (
    <Notice
      tone="warning"
      icon="clock"
      title={t('sync.clockSkew')}
      message={t('sync.clockSkewHint')}
    />
  ) : null;
}
