import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField, type FieldProps } from '@/components/form';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

export function OpeningDateField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const today = useToday();
  return (
    <DateField
      {...props}
      label={t('customerForm.openingDate')}
      hint={t('customerForm.openingDateHint')}
      bounds={{ endDate: today }}
    />
  );
}
