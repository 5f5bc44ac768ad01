import { format } from 'date-fns/format';

import type { DeviceSyncTime } from '@/domain/api/planning';
import { parseBusinessDate, toBusinessDate } from '@/domain/dates';
import type { BusinessDate } from '@/domain/types';
import { formatDateRange, formatRelativeTime, formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Returns, for example, `Saturday 9 January 2027`. */
export function formatFullDate(date: BusinessDate): string {
  return format(parseBusinessDate(date), 'EEEE d MMMM yyyy');
}

/** Returns the range from the first to the last of the ascending `dates`. */
export function formatTourDates(dates: BusinessDate[]): string | undefined {
  const [startDate] = dates;
  const endDate = dates[dates.length - 1];
  return startDate && endDate && formatDateRange({ startDate, endDate });
}

/** Returns, for example, `synced 09:10`. `device` is `undefined` for a delegate without one. */
export function describeDeviceSync(
  device: DeviceSyncTime | undefined,
  today: BusinessDate,
): string {
  if (!device) return t('tours.noDevice');
  const { lastSyncAt } = device;
  if (lastSyncAt === null) return t('tours.neverSynced');
  const isToday = toBusinessDate(lastSyncAt) === today;
  return t('tours.synced', {
    time: isToday ? formatTime(lastSyncAt) : formatRelativeTime(lastSyncAt, today),
  });
}
