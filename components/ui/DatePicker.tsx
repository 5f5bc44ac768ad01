import type { ReactElement } from 'react';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import { parseBusinessDate, toBusinessDate } from '@/domain/dates';
import type { BusinessDate, DateRange } from '@/domain/types';
import { t } from '@/lib/i18n';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

const SHARED_PROPS = {
  visible: true,
  locale: LOCALE,
  closeIcon: 'x',
  editIcon: 'edit-2',
  calendarIcon: 'calendar',
  uppercase: false,
  startYear: 2020,
  endYear: 2100,
  saveLabel: t('common.datePicker.apply'),
};

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
  /** The dates that can be picked. */
  bounds?: Partial<DateRange>;
}

/** Render it only while it is open. */
export function DatePicker({
  value,
  onChange,
  onClose,
  bounds,
}: PickerProps<BusinessDate>): ReactElement {
  return (
    <DatePickerModal
      {...SHARED_PROPS}
      mode="single"
      label={t('common.datePicker.selectDate')}
      date={parseBusinessDate(value)}
      validRange={toValidRange(bounds)}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        onClose();
        if (date) onChange(toBusinessDate(date));
      }}
    />
  );
}

/** Render it only while it is open. Picking one date gives a range of one day. */
export function DateRangePicker({
  value,
  onChange,
  onClose,
  bounds,
}: PickerProps<DateRange>): ReactElement {
  return (
    <DatePickerModal
      {...SHARED_PROPS}
      mode="range"
      label={t('common.datePicker.selectRange')}
      startDate={parseBusinessDate(value.startDate)}
      endDate={parseBusinessDate(value.endDate)}
      validRange={toValidRange(bounds)}
      onDismiss={onClose}
      onConfirm={({ startDate, endDate }) => {
        onClose();
        if (startDate)
          onChange({
            startDate: toBusinessDate(startDate),
            endDate: toBusinessDate(endDate ?? startDate),
          });
      }}
    />
  );
}

function toValidRange({ startDate, endDate }: Partial<DateRange> = {}): {
  startDate?: Date;
  endDate?: Date;
} {
  return {
    startDate: startDate ? parseBusinessDate(startDate) : undefined,
    endDate: endDate ? parseBusinessDate(endDate) : undefined,
  };
}
