import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { TourState } from '@/domain/types';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';

export const TOUR_STATE_TONES: Record<TourState, Tone> = {
  planned: 'textMuted',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function TourStateBadge({ state }: { state: TourState }): ReactElement {
  return <Badge tone={TOUR_STATE_TONES[state]} label={t(`tourStates.${state}`)} />;
}
