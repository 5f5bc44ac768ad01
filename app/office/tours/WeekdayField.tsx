import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { range, xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/form';
import { Text, Touchable } from '@/components/ui';
import type { TourAssignment } from '@/domain/api/planning';
import { radius, shadows, spacing, TOUCH_SIZE, useColors } from '@/theme';

const WEEKDAYS = range(7).map((weekday) => {
  const date = setDay(0, weekday);
  return { weekday, name: format(date, 'EEEE'), shortName: format(date, 'EEE') };
});

export function WeekdayField({ control }: { control: Control<TourAssignment> }): ReactElement {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <View>
      <View style={styles.days}>
        {WEEKDAYS.map(({ weekday, name, shortName }) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => field.onChange(xor(field.value, [weekday]))}
              style={[
                styles.day,
                { backgroundColor: isSelected ? colors.primary : colors.surface },
              ]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {shortName}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  day: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    maxWidth: TOUCH_SIZE + spacing.sm,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
