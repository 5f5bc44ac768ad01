import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { DecimalField, TextField } from '@/components/form';
import { IconCircle, ListRow } from '@/components/ui';
import type { CompanySetupRequest } from '@/domain/api/organization';
import { t } from '@/lib/i18n';

/** The fields that Company setup and Company settings share. It requires a `FormProvider`. */
export function CompanyFields({ isCurrencyLocked }: { isCurrencyLocked?: boolean }): ReactElement {
  const { control, getValues, setFocus } =
    useFormContext<Record<keyof CompanySetupRequest, string>>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('company.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(isCurrencyLocked ? 'taxRate' : 'currency')}
      />
      {isCurrencyLocked ? (
        <ListRow
          leading={<IconCircle icon="lock" />}
          title={getValues('currency')}
          subtitle={t('errors.currencyLocked')}
        />
      ) : (
        <TextField
          control={control}
          name="currency"
          label={t('company.currency')}
          hint={t('company.currencyHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('taxRate')}
        />
      )}
      <DecimalField
        control={control}
        name="taxRate"
        label={t('company.taxRate')}
        hint={t('company.taxRateHint')}
        suffix="%"
        returnKeyType="done"
      />
    </>
  );
}
