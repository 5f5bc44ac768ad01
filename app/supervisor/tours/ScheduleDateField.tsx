import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/form';
import { DatePicker, IconCircle, ListRow } from '@/components/ui';
import type { TourAssignment } from '@/domain/api/planning';
import type { DateRange } from '@/domain/types';
import { t } from '@/lib/i18n';

import { formatFullDate } from './tourText';

interface ScheduleDateFieldProps {
  control: Control<TourAssignment>;
  name: 'date' | 'endDate';
  label: string;
  bounds: DateRange;
}

export function ScheduleDateField({
  control,
  name,
  label,
  bounds,
}: ScheduleDateFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['weekdays', 'endDate'] },
  });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        leading={<IconCircle icon="calendar" tone={fieldState.invalid ? 'danger' : 'accent'} />}
        title={label}
        subtitle={field.value ? formatFullDate(field.value) : t('tourAssign.chooseDate')}
        subtitleColor={field.value ? 'accent' : 'textMuted'}
        onPress={() => setIsOpen(true)}
      />
      <FieldMessage error={fieldState.error} />
      {isOpen && (
        <DatePicker
          value={field.value ?? bounds.startDate}
          bounds={bounds}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
