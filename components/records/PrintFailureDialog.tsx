import type { ReactElement } from 'react';

import { Button, Dialog } from '@/components/ui';
import type { PrintFailure } from '@/hooks/printer';
import { t } from '@/lib/i18n';

interface PrintFailureDialogProps {
  failure: PrintFailure;
  onRetry(): void;
  onUseSystemDialog?(): void;
  onClose(): void;
}

export function PrintFailureDialog({
  failure,
  onRetry,
  onUseSystemDialog,
  onClose,
}: PrintFailureDialogProps): ReactElement {
  return (
    <Dialog
      icon="printer"
      tone="warning"
      title={t(`printer.failures.${failure}.title`)}
      message={t(`printer.failures.${failure}.message`)}
      confirmLabel={t('common.retry')}
      onConfirm={onRetry}
      onCancel={onClose}
    >
      {onUseSystemDialog && (
        <Button variant="text" label={t('printer.useSystemDialog')} onPress={onUseSystemDialog} />
      )}
    </Dialog>
  );
}
