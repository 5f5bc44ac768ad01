import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';

import { DecimalField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { createLineReturnSchema } from '@/domain/schemas/returns';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { describeLine, type ReturnLineProps } from './ReturnLineCard';

export function ReturnQuantitySheet({
  line,
  lineReturn,
  onChange,
  onClose,
}: ReturnLineProps & { onClose(): void }): ReactElement {
  const form = useSchemaForm({
    schema: createLineReturnSchema(line.returnableQty),
    defaultValues: mapValues(lineReturn, (qty) => (qty > 0 ? String(qty) : '')),
    onSubmit(input) {
      onChange(input);
      onClose();
    },
  });

  return (
    <Sheet
      title={line.productName}
      subtitle={describeLine(line)}
      footer={<Button icon="check" label={t('returns.setQuantities')} onPress={form.submit} />}
      onClose={onClose}
    >
      <DecimalField
        control={form.control}
        name="sellable"
        label={t('returns.conditions.sellable')}
        suffix={line.unit}
        autoFocus
        {...form.getNextFieldProps('damaged')}
      />
      <DecimalField
        control={form.control}
        name="damaged"
        label={t('returns.conditions.damaged')}
        suffix={line.unit}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
