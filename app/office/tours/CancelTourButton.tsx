import { useState, type ReactElement } from 'react';

import { Button, Dialog, showToast } from '@/components/ui';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';

export function CancelTourButton({ tourId }: { tourId: string }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const cancelTour = useMutatingCall('cancelTour');
  const cancelAction = useAction(async () => {
    await cancelTour({ id: tourId }).finally(() => setIsDialogOpen(false));
    showToast({ tone: 'success', title: t('tours.cancel.done') });
  });
  return (
    <>
      <Button
        variant="tinted"
        tone="danger"
        icon="x-circle"
        label={t('tours.cancel.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon="x-circle"
          tone="danger"
          title={t('tours.cancel.title')}
          message={t('tours.cancel.message')}
          confirmLabel={t('tours.cancel.action')}
          cancelLabel={t('tours.cancel.keep')}
          onConfirm={cancelAction.run}
          onCancel={() => setIsDialogOpen(false)}
          isLoading={cancelAction.isRunning}
        />
      )}
    </>
  );
}
