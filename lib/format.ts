import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { addDaysToDate, parseBusinessDate, toBusinessDate } from '@/domain/dates';
import { toDecimalString } from '@/domain/money';
import type { BusinessDate, DateRange, EpochMs, MinorUnits } from '@/domain/types';

import { t } from './i18n';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** Returns, for example, `1,234.50` or `−10.00`. */
export function formatAmount(amount: MinorUnits): string {
  return groupDigits(toDecimalString(amount));
}

export function formatMoney(amount: MinorUnits, currency: string): string {
  return `${formatAmount(amount)} ${currency}`;
}

/** Formats a count or a quantity, as in `1,200` or `0.333`. */
export function formatNumber(value: number): string {
  return groupDigits(String(value));
}

export function formatTime(time: EpochMs): string {
  return format(time, 'HH:mm');
}

/** Returns, for example, `Sat 9 Jan`. */
export function formatDay(date: BusinessDate): string {
  return format(parseBusinessDate(date), 'EEE d MMM');
}

/** Returns, for example, `9 Jan 2027`. */
export function formatDate(date: BusinessDate): string {
  return format(parseBusinessDate(date), 'd MMM yyyy');
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${format(parseBusinessDate(startDate), isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${formatDate(endDate)}`;
}

/** Returns, for example, `9 Jan, 09:24`, with the year unless it is the current one. */
export function formatDateTime(time: EpochMs): string {
  return format(time, isThisYear(time) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}

/** Returns, for example, `today, 09:24`, for use inside a sentence. */
export function formatRelativeTime(time: EpochMs, today: BusinessDate): string {
  const date = toBusinessDate(time);
  if (date === today) return t('common.todayAt', { time: formatTime(time) });
  if (date === addDaysToDate(today, -1)) return t('common.yesterdayAt', { time: formatTime(time) });
  return formatDateTime(time);
}

/** Joins the parts of a status line, omitting absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? [isolateDirection(part)] : [])).join(' · ');
}

/** Keeps right-to-left text from reordering the numbers and words around it. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200E\u2068${text}\u2069` : text;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function groupDigits(decimalText: string): string {
  return decimalText
    .replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace('-', '−');
}
