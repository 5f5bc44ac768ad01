import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Screen, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { spacing, useColors } from '@/theme';

import { ImportHeader } from './ImportHeader';
import { StepSummary } from './StepSummary';
import type { ImportFlow } from './useImportFlow';
import type { TaskProgress } from './useImportTask';

const PHASE_APPEARANCES = {
  exporting: { stepName: 'file', icon: 'download' },
  reading: { stepName: 'file', icon: 'file-text' },
  checking: { stepName: 'preview', icon: 'search' },
  importing: { stepName: 'result', icon: 'upload-cloud' },
} as const;

interface ProgressStepProps {
  flow: ImportFlow;
  progress: TaskProgress;
}

export function ProgressStep({ flow, progress }: ProgressStepProps): ReactElement {
  const { phase, fraction } = progress;
  const { stepName, icon } = PHASE_APPEARANCES[phase];
  const [isStopping, setIsStopping] = useState(false);
  const title = t(`importProgress.${phase}.title`);
  const isRefreshing = phase === 'importing' && fraction === 1;

  function stopTask(): void {
    setIsStopping(true);
    flow.task.abortTask();
  }

  usePreventRemove(true, stopTask);
  const footer = (
    <Button
      variant="tinted"
      icon="x"
      label={t('importProgress.stop')}
      onPress={stopTask}
      isLoading={isStopping}
      isDisabled={isRefreshing}
    />
  );

  return (
    <Screen header={<ImportHeader kind={flow.kind} stepName={stepName} />} footer={footer}>
      <StepSummary icon={icon} title={title} hint={t(`importProgress.${phase}.hint`)}>
        <ProgressBar fraction={fraction} label={title} />
        <View style={styles.status}>
          {/* The native indicator keeps turning while a workbook blocks the JavaScript thread. */}
          <ActivityIndicator aria-hidden color={useColors().accent} />
          <Text variant="label" style={styles.statusText}>
            {isRefreshing
              ? t('importProgress.refreshing')
              : t('importProgress.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
        </View>
      </StepSummary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
});
