import type { ReactElement } from 'react';

import { ReasonField, SubmitActions } from '@/components/form';
import { Sheet, showToast, Text } from '@/components/ui';
import { paymentReversalSchema } from '@/domain/schemas/officePosting';
import type { Payment } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useCompany } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { formatMoney, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

const reversalFormSchema = paymentReversalSchema.pick(['reason']);

const SUGGESTED_REASONS = {
  cash: ['typingError', 'duplicate'],
  cheque: ['typingError', 'bouncedCheque'],
  transfer: ['typingError', 'transferMissing'],
} as const;

export function ReversalSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose(): void;
}): ReactElement {
  const { currency } = useCompany();
  const today = useToday();
  const reversePayment = useMutatingCall('reversePayment');
  const form = useSchemaForm({
    schema: reversalFormSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reversePayment({ paymentId: payment.id, reason, businessDate: today });
      showToast({ tone: 'success', title: t('reversal.done') });
      onClose();
    },
  });

  const footer = (
    <SubmitActions
      form={form}
      variant="tinted"
      tone="danger"
      icon="corner-up-left"
      label={t('reversal.action')}
    />
  );
  return (
    <Sheet
      title={t('reversal.action')}
      subtitle={payment.number}
      footer={footer}
      isDirty={form.hasUnsavedInput}
      onClose={onClose}
    >
      <Text color="textMuted">
        {t('reversal.hint', {
          name: isolateDirection(payment.customerName),
          amount: formatMoney(payment.amount, currency),
        })}
      </Text>
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={SUGGESTED_REASONS[payment.method].map((name) => t(`reversal.reasons.${name}`))}
      />
    </Sheet>
  );
}
