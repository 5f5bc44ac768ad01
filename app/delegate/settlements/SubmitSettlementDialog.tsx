import type { ReactElement } from 'react';

import { Dialog, Notice, playSuccessHaptic } from '@/components/ui';
import { DifferenceSummary, type SettlementCount } from '@/components/vans/Differences';
import { useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';
import { submitSettlement } from '@/services/sales/settlements';

interface SubmitSettlementDialogProps {
  settlementId: string;
  count: SettlementCount;
  uncountedCount: number;
  onCancel(): void;
}

export function SubmitSettlementDialog({
  settlementId,
  count,
  uncountedCount,
  onCancel,
}: SubmitSettlementDialogProps): ReactElement {
  const workspace = useDelegateWorkspace();
  const submitAction = useAction(async () => {
    await submitSettlement(workspace, { ...count, settlementId });
    playSuccessHaptic();
  });
  return (
    <Dialog
      icon="clipboard"
      title={t('settlement.confirmTitle')}
      message={t('settlement.confirmMessage')}
      confirmLabel={t('settlement.confirm')}
      onConfirm={submitAction.run}
      onCancel={onCancel}
      isLoading={submitAction.isRunning}
    >
      <DifferenceSummary count={count} />
      {uncountedCount > 0 && (
        <Notice
          tone="warning"
          title={t('goodsCount.uncounted', createCountOptions(uncountedCount))}
        />
      )}
    </Dialog>
  );
}
