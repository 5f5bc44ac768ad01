import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { DateField, SwitchField } from '@/components/form';
import { Notice } from '@/components/ui';
import type { TourAssignment } from '@/domain/api/planning';
import { LIMITS } from '@/domain/limits';
import { getAssignableRange, getRepeatEndRange } from '@/domain/tourAssignment';
import type { BusinessDate } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

import { formatFullDate, formatTourDates } from './tourText';
import { WeekdayField } from './WeekdayField';

const REPEAT_FIELD_NAMES: (keyof TourAssignment)[] = ['weekdays', 'endDate'];

interface ScheduleFieldsProps {
  control: Control<TourAssignment>;
  /** The dates that the current values produce. */
  tourDates: BusinessDate[];
}

export function ScheduleFields({ control, tourDates }: ScheduleFieldsProps): ReactElement {
  const today = useToday();
  const [date, isRepeated] = useWatch({ control, name: ['date', 'isRepeated'] });
  return (
    <>
      <DateField
        control={control}
        name="date"
        dependentNames={REPEAT_FIELD_NAMES}
        formatValue={formatFullDate}
        label={t(isRepeated ? 'tourAssign.startDate' : 'tourAssign.date')}
        bounds={getAssignableRange(today)}
      />
      <SwitchField
        control={control}
        name="isRepeated"
        dependentNames={REPEAT_FIELD_NAMES}
        label={t('tourAssign.repeat')}
        hint={t('tourAssign.repeatHint', { weekCount: LIMITS.tourRepeatWeeks })}
      />
      {isRepeated && (
        <>
          <WeekdayField control={control} />
          <DateField
            control={control}
            name="endDate"
            dependentNames={REPEAT_FIELD_NAMES}
            formatValue={formatFullDate}
            label={t('tourAssign.endDate')}
            bounds={getRepeatEndRange(date)}
          />
          {tourDates.length > 0 && (
            <Notice
              tone="accent"
              icon="repeat"
              title={t('tours.count', { count: tourDates.length })}
              message={formatTourDates(tourDates)}
            />
          )}
        </>
      )}
    </>
  );
}
