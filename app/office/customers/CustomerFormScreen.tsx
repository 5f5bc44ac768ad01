import { useState, type ReactElement } from 'react';

import { DecimalField, SaveFormScreen, TextField } from '@/components/form';
import { SectionHeader, showToast } from '@/components/ui';
import { customerFormSchema } from '@/domain/schemas/catalogue';
import { useMutatingCall } from '@/hooks/callables';
import { useCustomerPosClass } from '@/hooks/posClasses';
import { useReplica } from '@/hooks/replica';
import { useCompany, useWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

import { CoordinateFields } from './CoordinateFields';
import { createFormValues } from './customerFormValues';
import { OpeningBalanceFields } from './OpeningBalanceFields';
import { PosClassField } from './PosClassField';
import type { ScreenProps } from '../../navigation/types';

export function CustomerFormScreen({ route }: ScreenProps<'CustomerForm'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { dependencies } = useWorkspace();
  const { currency } = useCompany();
  const today = useToday();
  const saveCustomer = useMutatingCall('saveCustomer');
  const [id] = useState(() => route.params?.customerId ?? dependencies.createId());
  const customer = useReplica((replica) => replica.customers.get(id));
  const posClass = useCustomerPosClass(customer);
  const form = useSchemaForm({
    schema: customerFormSchema,
    defaultValues: createFormValues(customer, posClass, today),
    async onSubmit(fields) {
      const openingDate = fields.openingBalance ? fields.openingDate : null;
      await saveCustomer({ ...fields, id, openingDate });
      showToast({ tone: 'success', title: t('customerForm.saved') });
      closeScreen();
    },
  });
  const isNew = !route.params;
  const title = t(isNew ? 'customerForm.addTitle' : 'customerForm.editTitle');

  return (
    <SaveFormScreen title={title} form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('customerForm.name')}
        autoCapitalize="words"
        {...form.getNextFieldProps('address')}
      />
      <PosClassField form={form} />
      <TextField
        control={form.control}
        name="address"
        label={t('customerForm.address')}
        autoCapitalize="words"
        {...form.getNextFieldProps('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('customerForm.phone')}
        inputMode="tel"
        {...form.getNextFieldProps('lat')}
      />
      <SectionHeader title={t('customerForm.coordinates')} />
      <CoordinateFields form={form} />
      <SectionHeader title={t('customerForm.billing')} />
      <DecimalField
        control={form.control}
        name="creditLimit"
        label={t('customerForm.creditLimit')}
        hint={t('customerForm.creditLimitHint')}
        suffix={currency}
        {...form.getNextFieldProps(isNew ? 'openingBalance' : 'code')}
      />
      {isNew && <OpeningBalanceFields form={form} />}
      <TextField
        control={form.control}
        name="code"
        label={t('customerForm.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getNextFieldProps('taxNumber')}
      />
      <TextField
        control={form.control}
        name="taxNumber"
        label={t('customerForm.taxNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </SaveFormScreen>
  );
}
