import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { RadioCards } from '@/components/ui';
import { t } from '@/lib/i18n';

import { TextField, type FieldProps } from './TextField';

/** A reason in the user's own words, below the common reasons, which fill it with one tap. */
export function ReasonField<Values extends FieldValues>({
  control,
  name,
  suggestions,
}: FieldProps<Values> & { suggestions: readonly string[] }): ReactElement {
  const { field } = useController({ control, name });
  const options = suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }));
  return (
    <>
      <RadioCards options={options} value={field.value} onChange={field.onChange} />
      <TextField
        control={control}
        name={name}
        label={t('reasonField.label')}
        returnKeyType="done"
      />
    </>
  );
}
