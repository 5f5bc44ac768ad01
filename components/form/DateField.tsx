import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { DatePicker, IconCircle, ListRow } from '@/components/ui';
import type { BusinessDate, DateRange } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';

import { FieldMessage } from './FieldMessage';
import type { DependencyProps, FieldProps } from './TextField';

interface DateFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, DependencyProps<Values> {
  label: string;
  hint?: string;
  /** The dates that can be picked. */
  bounds: Partial<DateRange>;
  formatValue?(date: BusinessDate): string;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  dependentNames,
  label,
  hint,
  bounds,
  formatValue = formatDate,
}: DateFieldProps<Values>): ReactElement {
  const today = useToday();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <ListRow
        leading={<IconCircle icon="calendar" tone={fieldState.invalid ? 'danger' : 'accent'} />}
        title={label}
        subtitle={field.value ? formatValue(field.value) : t('common.datePicker.chooseDate')}
        subtitleColor={field.value ? 'accent' : 'textMuted'}
        onPress={openPicker}
      />
      <FieldMessage error={fieldState.error} hint={hint} />
      {isOpen && (
        <DatePicker
          value={field.value ?? bounds.startDate ?? today}
          bounds={bounds}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
