import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { DecimalField, SaveFormScreen, SwitchField, TextField } from '@/components/form';
import { BarcodeField } from '@/components/scanning/BarcodeField';
import { showToast } from '@/components/ui';
import { toDecimalString } from '@/domain/money';
import { productFieldsSchema } from '@/domain/schemas/catalogue';
import { useMutatingCall } from '@/hooks/callables';
import { useReplica } from '@/hooks/replica';
import { useCompany, useWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { dependencies } = useWorkspace();
  const { currency } = useCompany();
  const saveProduct = useMutatingCall('saveProduct');
  const [id] = useState(() => route.params?.productId ?? dependencies.createId());
  const product = useReplica((replica) => replica.products.get(id));
  const form = useSchemaForm({
    schema: productFieldsSchema,
    defaultValues: {
      name: product?.name ?? '',
      sku: product?.sku ?? '',
      unit: product?.unit ?? '',
      unitPrice: product ? toDecimalString(product.unitPrice) : '',
      barcode: product?.barcode ?? '',
      active: product?.active ?? true,
    },
    async onSubmit(fields) {
      await saveProduct({ ...fields, id });
      showToast({ tone: 'success', title: t('productForm.saved') });
      closeScreen();
    },
  });
  const title = t(route.params ? 'productForm.editTitle' : 'productForm.addTitle');

  return (
    <SaveFormScreen title={title} form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('productForm.name')}
        {...form.getNextFieldProps('sku')}
      />
      <TextField
        control={form.control}
        name="sku"
        label={t('productForm.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getNextFieldProps('unit')}
      />
      <TextField
        control={form.control}
        name="unit"
        label={t('productForm.unit')}
        hint={t('productForm.unitHint')}
        autoCapitalize="none"
        {...form.getNextFieldProps('unitPrice')}
      />
      <DecimalField
        control={form.control}
        name="unitPrice"
        label={t('productForm.unitPrice')}
        hint={t('productForm.unitPriceHint')}
        suffix={currency}
        {...form.getNextFieldProps('barcode')}
      />
      <BarcodeField control={form.control} name="barcode" label={t('productForm.barcode')} />
      <SwitchField
        control={form.control}
        name="active"
        label={t('productForm.active')}
        hint={t('productForm.activeHint')}
      />
    </SaveFormScreen>
  );
}
