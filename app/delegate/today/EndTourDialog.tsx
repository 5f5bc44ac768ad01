import type { ReactElement } from 'react';

import { Dialog, playSuccessHaptic } from '@/components/ui';
import { countDoneVisits } from '@/domain/tours';
import type { Tour } from '@/domain/types';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import { endTour } from '@/services/sales/tours';

export function EndTourDialog({ tour, onClose }: { tour: Tour; onClose(): void }): ReactElement {
  const workspace = useDelegateWorkspace();
  const missedCount = tour.visits.length - countDoneVisits(tour);
  const endAction = useAction(async () => {
    await endTour(workspace, tour.id);
    playSuccessHaptic();
    onClose();
  });
  return (
    <Dialog
      icon="flag"
      tone={missedCount > 0 ? 'warning' : 'success'}
      title={t('today.endTitle')}
      message={t('today.endMessage', { count: missedCount })}
      confirmLabel={t('today.endTour')}
      onConfirm={endAction.run}
      onCancel={onClose}
      isLoading={endAction.isRunning}
    />
  );
}
