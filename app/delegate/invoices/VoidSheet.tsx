import type { ReactElement } from 'react';

import { RadioField, SubmitActions, TextField } from '@/components/form';
import { Sheet, showToast, Text } from '@/components/ui';
import { createChoiceSchema } from '@/domain/schemas/fields';
import { voidInputSchema } from '@/domain/schemas/operations';
import type { Invoice, MinorUnits } from '@/domain/types';
import { useCompany, useDelegateWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { voidInvoice } from '@/services/sales/invoiceCorrections';

const REFUND_CHOICES = ['returned', 'kept'] as const;
const REFUND_OPTIONS = REFUND_CHOICES.map((value) => ({
  value,
  label: t(`invoices.void.${value}`),
}));
const voidFormSchema = voidInputSchema.shape({ refund: createChoiceSchema(REFUND_CHOICES) });

interface VoidSheetProps {
  invoice: Invoice;
  paidAmount: MinorUnits;
  onClose(): void;
}

export function VoidSheet({ invoice, paidAmount, onClose }: VoidSheetProps): ReactElement {
  const workspace = useDelegateWorkspace();
  const { currency } = useCompany();
  const isPaid = paidAmount > 0;
  const form = useSchemaForm({
    schema: voidFormSchema,
    // For a paid invoice nothing is preselected: only the delegate knows where the money is.
    defaultValues: { reason: '', refund: isPaid ? '' : 'kept' },
    async onSubmit({ reason, refund }) {
      await voidInvoice(workspace, {
        invoiceId: invoice.id,
        reason,
        isMoneyReturned: refund === 'returned',
      });
      showToast({ tone: 'success', title: t('invoices.void.done') });
      onClose();
    },
  });

  return (
    <Sheet
      title={t('invoices.void.action')}
      subtitle={invoice.number}
      onClose={onClose}
      isDirty={form.hasUnsavedInput}
      footer={
        <SubmitActions
          form={form}
          variant="tinted"
          tone="danger"
          icon="slash"
          label={t('invoices.void.action')}
        />
      }
    >
      <Text color="textMuted">{t('invoices.void.hint')}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('invoices.void.reason')}
        returnKeyType="done"
      />
      {isPaid && (
        <>
          <Text variant="rowTitle">
            {t('invoices.void.refundQuestion', { amount: formatMoney(paidAmount, currency) })}
          </Text>
          <RadioField control={form.control} name="refund" options={REFUND_OPTIONS} />
        </>
      )}
    </Sheet>
  );
}
