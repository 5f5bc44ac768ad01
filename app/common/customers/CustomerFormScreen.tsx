import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { DecimalField, DiscardGuard, FormError, TextField, SaveActions } from '@/components/form';
import { Screen, SectionHeader, showToast, StackHeader } from '@/components/ui';
import { customerFormSchema } from '@/domain/schemas/catalogue';
import { useMutatingCall } from '@/hooks/callables';
import { useReplica } from '@/hooks/replica';
import { useCompany, useWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

import { CoordinateFields } from './CoordinateFields';
import { createFormValues } from './customerFormValues';
import { OpeningBalanceFields } from './OpeningBalanceFields';
import { PosClassField } from './PosClassField';

export function CustomerFormScreen({
  route,
  navigation,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { dependencies } = useWorkspace();
  const { currency } = useCompany();
  const today = useToday();
  const saveCustomer = useMutatingCall('saveCustomer');
  const [id] = useState(() => route.params?.customerId ?? dependencies.createId());
  const customer = useReplica((replica) => replica.customers.get(id));
  const posClass = useReplica((replica) => customer && replica.posClasses.get(customer.posClassId));
  const form = useSchemaForm({
    schema: customerFormSchema,
    defaultValues: createFormValues(customer, posClass, today),
    async onSubmit(fields) {
      const openingDate = fields.openingBalance ? fields.openingDate : null;
      await saveCustomer({ ...fields, id, openingDate });
      showToast({ tone: 'success', title: t('customerForm.saved') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const isNew = !route.params;
  const title = t(isNew ? 'customerForm.addTitle' : 'customerForm.editTitle');
  // The POS class field cannot take focus, so its own error can be scrolled out of view.
  const footer = (
    <>
      {form.formState.errors.posClassId && <FormError message={t('customerForm.choosePosClass')} />}
      <SaveActions form={form} />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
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
      <DiscardGuard isDirty={form.hasUnsavedInput} />
    </Screen>
  );
}
