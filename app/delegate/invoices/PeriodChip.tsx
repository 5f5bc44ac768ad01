import { useState, type ReactElement } from 'react';

import { Chip, DateRangePicker, OptionSheet } from '@/components/ui';
import { addDaysToDate } from '@/domain/dates';
import type { BusinessDate, DateRange } from '@/domain/types';
import { formatDateRange } from '@/lib/format';
import { t } from '@/lib/i18n';

const PERIOD_OPTIONS = (['today', 'week', 'all', 'custom'] as const).map((value) => ({
  value,
  label: t(`invoices.periods.${value}`),
}));

/** A preset follows the current date; a range stays fixed. */
export type Period = 'today' | 'week' | 'all' | DateRange;

export function getPeriodRange(period: Period, today: BusinessDate): DateRange | null {
  if (period === 'today') return { startDate: today, endDate: today };
  if (period === 'week') return { startDate: addDaysToDate(today, -6), endDate: today };
  return period === 'all' ? null : period;
}

interface PeriodChipProps {
  period: Period;
  today: BusinessDate;
  onChange(period: Period): void;
}

export function PeriodChip({ period, today, onChange }: PeriodChipProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'presets' | 'calendar' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const isPreset = typeof period === 'string';
  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={false}
        label={isPreset ? t(`invoices.periods.${period}`) : formatDateRange(period)}
        onPress={() => setOpenPicker('presets')}
      />
      {openPicker === 'presets' && (
        <OptionSheet
          title={t('common.datePicker.selectRange')}
          options={PERIOD_OPTIONS}
          value={isPreset ? period : 'custom'}
          onChange={(value) => (value === 'custom' ? setOpenPicker('calendar') : onChange(value))}
          onClose={closePicker}
        />
      )}
      {openPicker === 'calendar' && (
        <DateRangePicker
          value={getPeriodRange(period, today) ?? { startDate: today, endDate: today }}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
