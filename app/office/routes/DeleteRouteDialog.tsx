import type { ReactElement } from 'react';

import { Dialog, showToast } from '@/components/ui';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { t } from '@/lib/i18n';

/** Leaves the editor after the route is deleted. */
export function DeleteRouteDialog({
  routeId,
  onClose,
}: {
  routeId: string;
  onClose(): void;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const deleteRoute = useMutatingCall('deleteRoute');
  const deleteAction = useAction(async () => {
    await deleteRoute({ id: routeId });
    showToast({ tone: 'success', title: t('routes.delete.done') });
    closeScreen();
  });
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title={t('routes.delete.title')}
      message={t('routes.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAction.run}
      onCancel={onClose}
      isLoading={deleteAction.isRunning}
    />
  );
}
