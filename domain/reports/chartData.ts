import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { sumBy } from 'es-toolkit';

import type { DaySales, PosClassSales } from '../api/reports';
import { getMonthPeriod, parseBusinessDate, toBusinessDate } from '../dates';
import type { BusinessDate, DateRange, MinorUnits } from '../types';

export type BarInterval = 'day' | 'week' | 'month';

export interface SalesBar extends DateRange {
  sales: MinorUnits;
}

const MAX_DAILY_BAR_DAYS = 31;
const MAX_WEEKLY_BAR_DAYS = 26 * 7;
/** Half of each has at most one decimal, so the middle gridline also has a short label. */
const AXIS_FACTORS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];

/** Returns the shortest interval whose bars fit the width of a phone. */
export function getBarInterval(dayCount: number): BarInterval {
  if (dayCount <= MAX_DAILY_BAR_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_BAR_DAYS ? 'week' : 'month';
}

/** `salesByDay` must be in date order. The first and last bar can cover part of an interval. */
export function groupSalesBars(salesByDay: readonly DaySales[], interval: BarInterval): SalesBar[] {
  const bars = new Map<string, SalesBar>();
  for (const { date, sales } of salesByDay) {
    const key = getIntervalKey(date, interval);
    const bar = bars.get(key) ?? { startDate: date, sales: 0 };
    bars.set(key, { startDate: bar.startDate, endDate: date, sales: bar.sales + sales });
  }
  return Array.from(bars.values());
}

/** Returns a round amount that is at least `maxSales`, and at least 10.00. */
export function getAxisMaximum(maxSales: MinorUnits): MinorUnits {
  const amount = Math.max(maxSales, 1_000);
  const magnitude = 10 ** Math.floor(Math.log10(amount));
  const factor = AXIS_FACTORS.find((candidate) => candidate * magnitude >= amount) ?? 10;
  return Math.round(factor * magnitude);
}

/** Merges the last classes into one named `remainderName`, so that at most `maxCount` remain. */
export function limitSlices(
  posClasses: readonly PosClassSales[],
  maxCount: number,
  remainderName: string,
): readonly PosClassSales[] {
  if (posClasses.length <= maxCount) return posClasses;
  const sales = sumBy(posClasses.slice(maxCount - 1), (posClass) => posClass.sales);
  return [...posClasses.slice(0, maxCount - 1), { id: 'remainder', name: remainderName, sales }];
}

function getIntervalKey(date: BusinessDate, interval: BarInterval): string {
  switch (interval) {
    case 'day':
      return date;
    case 'week':
      return toBusinessDate(startOfISOWeek(parseBusinessDate(date)));
    case 'month':
      return getMonthPeriod(date);
  }
}
