import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { BusinessDate, DateRange, EpochMs } from './types';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const MAX_PLAUSIBLE_AGE_DAYS = 30;
/** A handheld's time zone can be one calendar day ahead of the server's. */
const MAX_PLAUSIBLE_LEAD_DAYS = 1;

/** Returns the date of `time` in the local time zone. */
export function toBusinessDate(time: EpochMs | Date): BusinessDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseBusinessDate(date: BusinessDate): Date {
  return parseISO(date);
}

export function isBusinessDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseBusinessDate(text));
}

export function addDaysToDate(date: BusinessDate, dayCount: number): BusinessDate {
  return toBusinessDate(addDays(parseBusinessDate(date), dayCount));
}

/** Counts both ends: a range of one date has 1 day. */
export function countRangeDays({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseBusinessDate(endDate), parseBusinessDate(startDate)) + 1;
}

/** Returns the `YYYY-MM` part of `date`. */
export function getMonthPeriod(date: BusinessDate): string {
  return date.slice(0, 7);
}

/** Returns false when `date` suggests that the handheld's clock was wrong. */
export function isPlausibleDate(date: BusinessDate, serverTime: EpochMs): boolean {
  const ageDays = differenceInCalendarDays(serverTime, parseBusinessDate(date));
  return ageDays >= -MAX_PLAUSIBLE_LEAD_DAYS && ageDays <= MAX_PLAUSIBLE_AGE_DAYS;
}
