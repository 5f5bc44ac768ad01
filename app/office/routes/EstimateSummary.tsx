import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { AVERAGE_SPEED_KMH, type RouteEstimate } from '@/domain/routes/estimateRoute';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { formatDistance, formatDuration } from './routeText';

interface EstimateSummaryProps {
  estimate: RouteEstimate | undefined;
  hasFailed: boolean;
}

export function EstimateSummary(props: EstimateSummaryProps): ReactElement {
  const { title, hints } = describeEstimate(props);
  return (
    <View aria-live="polite">
      <Text variant="screenTitle" color={props.hasFailed ? 'warning' : 'text'}>
        {title}
      </Text>
      {hints.map((hint) => (
        <Text key={hint} variant="caption" color="textMuted">
          {hint}
        </Text>
      ))}
    </View>
  );
}

function describeEstimate({ estimate, hasFailed }: EstimateSummaryProps): {
  title: string;
  hints: string[];
} {
  if (hasFailed) {
    return {
      title: t('routes.estimate.unavailable'),
      hints: [t('routes.estimate.unavailableHint')],
    };
  }
  if (!estimate)
    return { title: t('routes.estimate.none'), hints: [t('routes.estimate.noneHint')] };

  const { distanceM, durationS, skippedCount } = estimate;
  const hints: string[] = [t('routes.estimate.method', { speed: AVERAGE_SPEED_KMH })];
  if (skippedCount > 0) hints.push(t('routes.estimate.skipped', { count: skippedCount }));
  return { title: joinDetails(formatDistance(distanceM), formatDuration(durationS)), hints };
}
