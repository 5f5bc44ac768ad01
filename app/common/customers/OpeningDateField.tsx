import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage, type FieldProps } from '@/components/form';
import { DatePicker, IconCircle, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';

export function OpeningDateField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  const today = useToday();
  const { field, fieldState } = useController(props);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        leading={<IconCircle icon="calendar" />}
        title={t('customerForm.openingDate')}
        subtitle={formatDate(field.value)}
        subtitleColor="accent"
        onPress={() => setIsOpen(true)}
      />
      <FieldMessage error={fieldState.error} hint={t('customerForm.openingDateHint')} />
      {isOpen && (
        <DatePicker
          value={field.value}
          bounds={{ endDate: today }}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
