import type { ReactElement } from 'react';

import { SubmitActions, TextField } from '@/components/form';
import { Sheet, showToast, Text } from '@/components/ui';
import { DifferenceSummary } from '@/components/vans/Differences';
import { settlementApprovalSchema } from '@/domain/schemas/officePosting';
import { listStockDifferences } from '@/domain/settlements';
import type { Settlement } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';

interface ApprovalSheetProps {
  settlement: Settlement;
  onClose(): void;
}

export function ApprovalSheet({ settlement, onClose }: ApprovalSheetProps): ReactElement {
  const approveSettlement = useMutatingCall('approveSettlement');
  const form = useSchemaForm({
    schema: settlementApprovalSchema,
    defaultValues: { id: settlement.id, note: '' },
    async onSubmit(approval) {
      await approveSettlement(approval);
      showToast({ tone: 'success', title: t('settlementReview.done') });
      onClose();
    },
  });
  const stockDifferenceCount = listStockDifferences(settlement).length;
  const footer = <SubmitActions form={form} icon="check" label={t('settlementReview.confirm')} />;

  return (
    <Sheet
      title={t('settlementReview.question')}
      subtitle={settlement.number}
      onClose={onClose}
      isDirty={form.hasUnsavedInput}
      footer={footer}
    >
      <DifferenceSummary count={settlement} />
      <Text color="textMuted">
        {t('settlementReview.consequence', createCountOptions(stockDifferenceCount))}
      </Text>
      <TextField
        control={form.control}
        name="note"
        label={t('settlement.note')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
