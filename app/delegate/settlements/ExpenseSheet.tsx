import type { ReactElement } from 'react';

import { DecimalField, SaveActions, TextField } from '@/components/form';
import { Sheet } from '@/components/ui';
import { expenseSchema } from '@/domain/schemas/operations';
import type { Expense } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

interface ExpenseSheetProps {
  onAdd(expense: Expense): void;
  onClose(): void;
}

export function ExpenseSheet({ onAdd, onClose }: ExpenseSheetProps): ReactElement {
  const { currency } = useCompany();
  const form = useSchemaForm({
    schema: expenseSchema,
    defaultValues: { description: '', amount: '' },
    onSubmit(expense) {
      onAdd(expense);
      onClose();
    },
  });
  return (
    <Sheet
      title={t('settlementExpenses.add')}
      onClose={onClose}
      isDirty={form.hasUnsavedInput}
      footer={<SaveActions form={form} />}
    >
      <TextField
        control={form.control}
        name="description"
        label={t('settlementExpenses.description')}
        autoFocus
        {...form.getNextFieldProps('amount')}
      />
      <DecimalField
        control={form.control}
        name="amount"
        label={t('payment.amount')}
        suffix={currency}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
