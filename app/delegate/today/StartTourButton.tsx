import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import { startTour } from '@/services/sales/tours';

export function StartTourButton({ tourId }: { tourId: string }): ReactElement {
  const workspace = useDelegateWorkspace();
  const startAction = useAction(() => startTour(workspace, tourId));
  return (
    <Button
      icon="play"
      label={t('today.startTour')}
      onPress={startAction.run}
      isLoading={startAction.isRunning}
    />
  );
}
