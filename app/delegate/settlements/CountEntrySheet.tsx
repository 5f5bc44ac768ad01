import type { ReactElement } from 'react';
import { object } from 'yup';

import { DecimalField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { countSchema } from '@/domain/schemas/fields';
import type { StockItem } from '@/domain/stockItems';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { describeExpectedQuantity } from '@/lib/vanText';

const countFormSchema = object({ countedQty: countSchema });

interface CountEntrySheetProps {
  item: StockItem;
  countedQty: number | undefined;
  onChange(countedQty: number): void;
  onClose(): void;
}

export function CountEntrySheet({
  item,
  countedQty,
  onChange,
  onClose,
}: CountEntrySheetProps): ReactElement {
  const form = useSchemaForm({
    schema: countFormSchema,
    defaultValues: { countedQty: String(countedQty ?? '') },
    onSubmit(input) {
      onChange(input.countedQty);
      onClose();
    },
  });
  return (
    <Sheet
      title={item.product.name}
      subtitle={describeExpectedQuantity(item)}
      onClose={onClose}
      footer={<Button icon="check" label={t('goodsCount.save')} onPress={form.submit} />}
    >
      <DecimalField
        control={form.control}
        name="countedQty"
        label={t('goodsCount.field')}
        suffix={item.product.unit}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
