import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { groupBy, range } from 'es-toolkit';

import {
  addDaysToDate,
  countRangeDays,
  getMonthPeriod,
  parseBusinessDate,
  toBusinessDate,
} from '../dates';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import type { BusinessDate, DateRange } from '../types';

export type RangePreset =
  | 'last7Days'
  | 'last90Days'
  | 'today'
  | 'yesterday'
  | 'thisMonth'
  | 'lastMonth'
  | 'thisYear'
  | 'last12Months';

/** A preset follows the current date; a range stays fixed. */
export type RangeSelection = RangePreset | DateRange;

/** The summaries that cover the part of a range in one calendar month. */
export interface SummarySource {
  collectionName: 'dailySummaries' | 'monthlySummaries';
  /** At most 30, which is Firestore's limit for an `in` filter: 31 dates are a whole month. */
  periods: string[];
}

export function resolveRange(selection: RangeSelection, today: BusinessDate): DateRange {
  if (typeof selection !== 'string') return selection;
  switch (selection) {
    case 'last7Days':
      return { startDate: addDaysToDate(today, -6), endDate: today };
    case 'last90Days':
      return { startDate: addDaysToDate(today, -89), endDate: today };
    case 'today':
      return { startDate: today, endDate: today };
    case 'yesterday':
      return resolveRange('today', addDaysToDate(today, -1));
    case 'thisMonth':
      return { startDate: getMonthStart(today), endDate: today };
    case 'lastMonth':
      return resolveRange('thisMonth', addDaysToDate(getMonthStart(today), -1));
    case 'thisYear':
      return { startDate: toBusinessDate(startOfYear(parseBusinessDate(today))), endDate: today };
    case 'last12Months':
      return {
        startDate: toBusinessDate(subMonths(parseBusinessDate(getMonthStart(today)), 11)),
        endDate: today,
      };
  }
}

export function isRangeTooLong(dateRange: DateRange): boolean {
  return countRangeDays(dateRange) > LIMITS.reportRangeDays;
}

export function assertRangeLength(dateRange: DateRange): void {
  if (isRangeTooLong(dateRange)) {
    throw new AppError(
      'reportRangeTooLong',
      `Date range is too long: dayCount=${countRangeDays(dateRange)}, limit=${LIMITS.reportRangeDays}`,
    );
  }
}

export function listRangeDates(dateRange: DateRange): BusinessDate[] {
  return range(countRangeDays(dateRange)).map((index) => addDaysToDate(dateRange.startDate, index));
}

/** Covers each date of `dateRange` once: whole months by monthly summaries, the rest by daily ones. */
export function listSummarySources(dateRange: DateRange): SummarySource[] {
  const datesByMonth = groupBy(listRangeDates(dateRange), getMonthPeriod);
  return Object.entries(datesByMonth).map(([month, dates]) =>
    dates.length === getDaysInMonth(parseBusinessDate(`${month}-01`))
      ? { collectionName: 'monthlySummaries', periods: [month] }
      : { collectionName: 'dailySummaries', periods: dates },
  );
}

function getMonthStart(date: BusinessDate): BusinessDate {
  return `${getMonthPeriod(date)}-01`;
}
