import type { ReactElement } from 'react';

import { RangePickerChip } from '@/components/RangePickerChip';
import { addDaysToDate } from '@/domain/dates';
import type { BusinessDate, DateRange } from '@/domain/types';
import { formatDateRange } from '@/lib/format';
import { t } from '@/lib/i18n';

const PERIOD_OPTIONS = (['today', 'week', 'all'] as const).map((value) => ({
  value,
  label: t(`invoices.periods.${value}`),
}));

type PeriodPreset = 'today' | 'week' | 'all';

/** A preset follows the current date; a range stays fixed. */
export type Period = PeriodPreset | DateRange;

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
  return (
    <RangePickerChip<PeriodPreset>
      icon="chevron-down"
      isSelected={false}
      label={typeof period === 'string' ? t(`invoices.periods.${period}`) : formatDateRange(period)}
      presetOptions={PERIOD_OPTIONS}
      calendarLabel={t('invoices.periods.custom')}
      selection={period}
      dateRange={getPeriodRange(period, today) ?? { startDate: today, endDate: today }}
      onSelectPreset={onChange}
      onSelectDates={onChange}
    />
  );
}
