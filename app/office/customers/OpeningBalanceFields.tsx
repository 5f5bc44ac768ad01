import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { SignedDecimalField } from '@/components/form';
import { useCompany } from '@/hooks/services';
import { t } from '@/lib/i18n';

import type { CustomerForm } from './customerFormValues';
import { OpeningDateField } from './OpeningDateField';

export function OpeningBalanceFields({ form }: { form: CustomerForm }): ReactElement {
  const { currency } = useCompany();
  const amountText = useWatch({ control: form.control, name: 'openingBalance' });
  return (
    <>
      <SignedDecimalField
        control={form.control}
        name="openingBalance"
        label={t('customerForm.openingBalance')}
        hint={t('customerForm.openingBalanceHint')}
        suffix={currency}

        {...form.getNextFieldProps('code')}
      />
      {amountText !== '' && <OpeningDateField control={form.control} name="openingDate" />}
    </>
  );
}
