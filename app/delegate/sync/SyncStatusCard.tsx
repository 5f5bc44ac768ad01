import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconCircle, Notice, ProgressBar, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/services';
import { useSyncState } from '@/hooks/sync';
import { getErrorCodeText } from '@/lib/errorText';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

export function SyncStatusCard({ pendingCount }: { pendingCount: number }): ReactElement {
  const { sync } = useWorkspace();
  const { isRunning, progress, errorCode } = useSyncState((state) => state);
  const idleText = t(pendingCount > 0 ? 'sync.pendingHint' : 'sync.upToDateHint');
  const statusText = progress ? t(`sync.phases.${progress.phase}`, { ...progress }) : idleText;

  return (
    <Card>
      <View style={styles.summary}>
        {pendingCount > 0 ? (
          <IconCircle icon="upload-cloud" tone="warning" size={64} />
        ) : (
          <IconCircle icon="check" tone="success" size={64} />
        )}
        <Text variant="tabTitle" aria-live="polite">
          {t('sync.pending', { formattedCount: formatNumber(pendingCount) })}
        </Text>
        <Text color="textMuted" isCentered>
          {statusText}
        </Text>
      </View>
      {progress?.totalCount ? (
        <ProgressBar fraction={progress.completedCount / progress.totalCount} label={statusText} />
      ) : null}
      <Button
        icon="refresh-cw"
        label={t('sync.syncNow')}
        onPress={() => void sync.runSync()}
        isLoading={isRunning}
      />
      {errorCode && (
        <Notice
          tone={errorCode === 'unreachable' ? 'warning' : 'danger'}
          icon="cloud-off"
          title={getErrorCodeText(errorCode)}
          message={t('sync.failedHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});
