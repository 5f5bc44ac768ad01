import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form';
import { useCompany } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { SIGNED_KEYBOARD_TYPE } from './CoordinateFields';
import type { CustomerForm } from './customerFormValues';
import { OpeningDateField } from './OpeningDateField';

export function OpeningBalanceFields({ form }: { form: CustomerForm }): ReactElement {
  const { currency } = useCompany();
  const amountText = useWatch({ control: form.control, name: 'openingBalance' });
  return (
    <>
      <TextField
        control={form.control}
        name="openingBalance"
        label={t('customerForm.openingBalance')}
        hint={t('customerForm.openingBalanceHint')}
        suffix={currency}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        autoCorrect={false}
        {...form.getNextFieldProps('code')}
      />
      {amountText !== '' && <OpeningDateField control={form.control} name="openingDate" />}
    </>
  );
}
