import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ProgressBar, Text } from '@/components/ui';
import { countDoneVisits } from '@/domain/tours';
import type { Tour } from '@/domain/types';
import { useQueueEntries } from '@/hooks/delegateRecords';
import { useIsOffline } from '@/hooks/sync';
import { formatNumber, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

/** The day's progress and the connection state, on the header gradient. */
export function DayProgress({ tours }: { tours: Tour[] }): ReactElement | null {
  const isOffline = useIsOffline();
  const pendingCount = useQueueEntries().length;
  const connectionText = joinDetails(
    isOffline && t('sync.offline'),
    pendingCount > 0 && t('sync.pending', { formattedCount: formatNumber(pendingCount) }),
  );
  const stopCount = sumBy(tours, (tour) => tour.visits.length);
  const doneCount = sumBy(tours, countDoneVisits);
  const progressText = t('today.progress', { doneCount, count: stopCount });
  if (stopCount === 0 && !connectionText) return null;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {stopCount > 0 && (
          <Text variant="rowTitle" color="onPrimary">
            {progressText}
          </Text>
        )}
        {connectionText ? (
          <Badge
            tone="onPrimary"
            icon={isOffline ? 'cloud-off' : 'upload-cloud'}
            label={connectionText}
          />
        ) : null}
      </View>
      {stopCount > 0 && (
        <ProgressBar fraction={doneCount / stopCount} label={progressText} color="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: spacing.xl,
  },
});
