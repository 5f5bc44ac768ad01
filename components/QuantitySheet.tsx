import type { ReactElement } from 'react';
import { object } from 'yup';

import { DecimalField } from '@/components/form';
import { Button, ButtonRow, Sheet } from '@/components/ui';
import { quantitySchema } from '@/domain/schemas/fields';
import type { Product } from '@/domain/types';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

const quantityFormSchema = object({ qty: quantitySchema });

interface QuantitySheetProps {
  product: Pick<Product, 'name' | 'unit'>;
  qty: number;
  onChange(qty: number): void;
  onClose(): void;
}

export function QuantitySheet({
  product,
  qty,
  onChange,
  onClose,
}: QuantitySheetProps): ReactElement {
  function applyQuantity(newQty: number): void {
    onChange(newQty);
    onClose();
  }

  const form = useSchemaForm({
    schema: quantityFormSchema,
    defaultValues: { qty: qty > 0 ? String(qty) : '' },
    onSubmit: (input) => applyQuantity(input.qty),
  });
  const footer = (
    <ButtonRow>
      {qty > 0 && (
        <Button
          variant="tinted"
          tone="danger"
          icon="trash-2"
          label={t('editor.removeLine')}
          onPress={() => applyQuantity(0)}
        />
      )}
      <Button icon="check" label={t('editor.setQuantity')} onPress={form.submit} />
    </ButtonRow>
  );

  return (
    <Sheet title={product.name} onClose={onClose} footer={footer}>
      <DecimalField
        control={form.control}
        name="qty"
        label={t('editor.quantity')}
        suffix={product.unit}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
