import { format } from 'date-fns/format';

import { parseBusinessDate } from '@/domain/dates';
import type { BarInterval, SalesBar } from '@/domain/reports/chartData';
import { calculateFigures, FIGURE_TYPES, type FigureName } from '@/domain/reports/figures';
import type { MinorUnits, SummaryTotals } from '@/domain/types';

import { createCountOptions } from './countOptions';
import { formatAmount, formatDateRange, formatDay, formatNumber } from './format';
import { t } from './i18n';

const COMPACT_SCALES = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

export function formatFigure(
  totals: SummaryTotals,
  name: FigureName,
): { label: string; value: string } {
  const value = calculateFigures(totals)[name];
  return {
    label: t(`reports.figures.${name}`),
    value: FIGURE_TYPES[name] === 'amount' ? formatAmount(value) : formatNumber(value),
  };
}

export function formatInvoiceCount(count: number): string {
  return t('reports.invoiceCount', createCountOptions(count));
}

/** Returns, for example, `104`, `5.2k` or `12M`. Hermes lacks compact notation on iOS. */
export function formatCompactAmount(amount: MinorUnits): string {
  const majorUnits = amount / 100;
  // 0.9995 of a scale would round to 1000 of the next smaller scale.
  const scale = COMPACT_SCALES.find(({ divisor }) => Math.abs(majorUnits) / divisor >= 0.9995);
  const value = majorUnits / (scale?.divisor ?? 1);
  const roundedValue = Number(value.toFixed(Math.abs(value) < 10 ? 1 : 0));
  return formatNumber(roundedValue) + (scale?.suffix ?? '');
}

/** Returns `part` as a whole percentage of `total`, which must be positive. */
export function formatShare(part: number, total: number): string {
  const percent = Math.round((100 * part) / total);
  return percent === 0 && part > 0 ? '<1%' : `${percent}%`;
}

export function formatBarDates(bar: SalesBar): string {
  return bar.startDate === bar.endDate ? formatDay(bar.startDate) : formatDateRange(bar);
}

/** Returns the axis label of `bar`: `Sat` within one week, otherwise `9 Jan` or `Jan`. */
export function formatBarLabel(bar: SalesBar, interval: BarInterval, barCount: number): string {
  const startTime = parseBusinessDate(bar.startDate);
  if (interval === 'month') return format(startTime, 'MMM');
  return format(startTime, interval === 'day' && barCount <= 7 ? 'EEE' : 'd MMM');
}
