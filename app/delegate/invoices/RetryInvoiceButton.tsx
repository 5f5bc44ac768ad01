import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import { retryInvoice } from '@/services/sales/invoiceCorrections';

export function RetryInvoiceButton({ invoiceId }: { invoiceId: string }): ReactElement {
  const workspace = useDelegateWorkspace();
  const retryAction = useAction(() => retryInvoice(workspace, invoiceId));
  return (
    <Button
      variant="tinted"
      label={t('sync.tryAgain')}
      onPress={retryAction.run}
      isLoading={retryAction.isRunning}
    />
  );
}
