import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DecimalField, SegmentedField, SubmitActions, TextField } from '@/components/form';
import { Dialog, playSuccessHaptic, Sheet } from '@/components/ui';
import { toDecimalString } from '@/domain/money';
import { calculateOverpayment } from '@/domain/payments';
import { paymentInputSchema, type PaymentInput } from '@/domain/schemas/operations';
import { PAYMENT_METHODS, type MinorUnits } from '@/domain/types';
import { useCompany, useDelegateWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getCustomerBalance, type SaleTarget } from '@/services/sales/customerDocuments';
import { recordPayment } from '@/services/sales/recordPayment';

const METHOD_OPTIONS = PAYMENT_METHODS.map((value) => ({
  value,
  label: t(`paymentMethods.${value}`),
}));

interface PaymentSheetProps {
  target: SaleTarget;
  /** The invoice that the payment is for. Without one, the payment is on account. */
  invoice?: { id: string; unpaidAmount: MinorUnits };
  onClose(): void;
}

export function PaymentSheet({ target, invoice, onClose }: PaymentSheetProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useDelegateWorkspace();
  const { currency } = useCompany();
  const [paymentId] = useState(() => workspace.dependencies.createId());
  const [balance] = useState(() => getCustomerBalance(workspace, target.customerId));
  const [unconfirmedInput, setUnconfirmedInput] = useState<PaymentInput | null>(null);
  const suggestedAmount = Math.min(balance, invoice?.unpaidAmount ?? balance);

  async function savePayment(input: PaymentInput): Promise<void> {
    await recordPayment(workspace, {
      ...target,
      ...input,
      paymentId,
      invoiceId: invoice?.id ?? null,
    });
    playSuccessHaptic();
    onClose();
    navigation.navigate('Receipt', { paymentId, isNew: true });
  }

  const confirmAction = useAction(savePayment);
  const form = useSchemaForm({
    schema: paymentInputSchema,
    defaultValues: {
      amount: suggestedAmount > 0 ? toDecimalString(suggestedAmount) : '',
      method: 'cash',
      reference: '',
    },
    onSubmit: (input) =>
      calculateOverpayment(input.amount, balance) > 0
        ? setUnconfirmedInput(input)
        : savePayment(input),
  });

  return (
    <>
      <Sheet
        title={t('visit.recordPayment')}
        subtitle={t('payment.balance', { amount: formatMoney(balance, currency) })}
        onClose={onClose}
        isDirty={form.hasUnsavedInput}
        footer={<SubmitActions form={form} icon="check" label={t('payment.submit')} />}
      >
        <DecimalField
          control={form.control}
          name="amount"
          label={t('payment.amount')}
          suffix={currency}
          returnKeyType="done"
        />
        <SegmentedField control={form.control} name="method" options={METHOD_OPTIONS} />
        <TextField
          control={form.control}
          name="reference"
          label={t('payment.reference')}
          autoCorrect={false}
          returnKeyType="done"
        />
      </Sheet>
      {unconfirmedInput && (
        <Dialog
          icon="alert-triangle"
          tone="warning"
          title={t('payment.overpaymentTitle')}
          message={t('payment.overpaymentMessage', {
            amount: formatMoney(calculateOverpayment(unconfirmedInput.amount, balance), currency),
          })}
          confirmLabel={t('payment.overpaymentConfirm')}
          onConfirm={() => confirmAction.run(unconfirmedInput)}
          onCancel={() => setUnconfirmedInput(null)}
          isLoading={confirmAction.isRunning}
        />
      )}
    </>
  );
}
