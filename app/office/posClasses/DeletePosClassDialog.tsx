import type { ReactElement } from 'react';

import { Dialog, showToast } from '@/components/ui';
import type { PosClass } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

interface DeletePosClassDialogProps {
  posClass: PosClass;
  onDeleted(): void;
  onCancel(): void;
}

export function DeletePosClassDialog({
  posClass,
  onDeleted,
  onCancel,
}: DeletePosClassDialogProps): ReactElement {
  const deletePosClass = useMutatingCall('deletePosClass');
  const deleteAction = useAction(async () => {
    await deletePosClass({ id: posClass.id });
    showToast({ tone: 'success', title: t('posClassForm.deleted') });
    onDeleted();
  });
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title={t('posClassForm.deleteTitle')}
      message={t('posClassForm.deleteMessage', { name: isolateDirection(posClass.name) })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAction.run}
      onCancel={onCancel}
      isLoading={deleteAction.isRunning}
    />
  );
}
