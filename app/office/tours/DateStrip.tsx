import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { addDaysToDate, parseBusinessDate } from '@/domain/dates';
import type { BusinessDate } from '@/domain/types';
import { t } from '@/lib/i18n';
import { radius, spacing, TOUCH_SIZE, useColors } from '@/theme';

import { formatFullDate } from './tourText';

const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
/** Seven columns have no room for the app's full font scale. */
const MAX_DAY_FONT_SCALE = 1.2;

interface DateStripProps {
  date: BusinessDate;
  today: BusinessDate;
  onChange(date: BusinessDate): void;
}

/** The days around `date`, on the header gradient: seven, or five on a narrow screen. */
export function DateStrip({ date, today, onChange }: DateStripProps): ReactElement {
  const colors = useColors();
  const hasRoomForWeek =
    useWindowDimensions().width >= DAY_OFFSETS.length * TOUCH_SIZE + spacing.sm;
  const dayOffsets = hasRoomForWeek ? DAY_OFFSETS : DAY_OFFSETS.slice(1, -1);
  return (
    <View role="radiogroup" style={styles.strip}>
      {dayOffsets.map((dayOffset) => {
        const day = addDaysToDate(date, dayOffset);
        const isSelected = day === date;
        const textProps = {
          color: isSelected ? 'primary' : 'onPrimary',
          maxFontSizeMultiplier: MAX_DAY_FONT_SCALE,
        } as const;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatFullDate(day)}
            aria-checked={isSelected}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              { backgroundColor: isSelected ? colors.onPrimary : colors.transparent },
            ]}
          >
            <Text variant="badge" {...textProps}>
              {day === today ? t('tours.today') : format(parseBusinessDate(day), 'EEE')}
            </Text>
            <Text variant="rowTitle" {...textProps}>
              {parseBusinessDate(day).getDate()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -spacing.md },
  day: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
