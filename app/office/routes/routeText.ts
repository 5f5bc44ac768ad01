import { round } from 'es-toolkit';

import type { Route } from '@/domain/types';
import { formatNumber, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Returns, for example, `850 m` or `18.4 km`. */
export function formatDistance(distanceM: number): string {
  return distanceM < 1_000
    ? t('routes.units.metres', { value: distanceM })
    : t('routes.units.kilometres', { value: formatNumber(round(distanceM / 1_000, 1)) });
}

/** Returns, for example, `37 min` or `2 h 5 min`. */
export function formatDuration(durationS: number): string {
  const minutes = Math.round(durationS / 60);
  return minutes < 60
    ? t('routes.units.minutes', { minutes })
    : t('routes.units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Returns, for example, `6 stops · 18.4 km · 37 min`. */
export function describeRoute({ stops, distanceM, durationS }: Route): string {
  return joinDetails(
    t('routes.stopCount', { count: stops.length }),
    distanceM !== null && formatDistance(distanceM),
    durationS !== null && formatDuration(durationS),
  );
}
