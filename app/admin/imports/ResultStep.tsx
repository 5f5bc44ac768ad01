import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { DiscardGuard } from '@/components/form';
import { Button, ListScreen } from '@/components/ui';
import { createCountOptions } from '@/lib/countOptions';
import { t } from '@/lib/i18n';
import { countRows } from '@/services/import/importRows';
import type { ImportJob } from '@/services/import/types';

import { ImportHeader } from './ImportHeader';
import { ImportRowList } from './ImportRowList';
import { StepSummary } from './StepSummary';
import { TaskFailure } from './TaskFailure';
import type { ImportFlow } from './useImportFlow';

export function ResultStep({ flow, job }: { flow: ImportFlow; job: ImportJob }): ReactElement {
  const navigation = useNavigation();
  const finishedRows = useMemo(() => job.rows.filter((row) => !row.isPending), [job]);
  const counts = countRows(finishedRows);
  const pendingCount = job.rows.length - finishedRows.length;
  const isComplete = pendingCount === 0;
  const sentences = compact([
    t('importResult.saved', createCountOptions(counts.new + counts.changed)),
    counts.invalid > 0 && t('importResult.leftOut', createCountOptions(counts.invalid)),
    !isComplete && t('importResult.remaining', createCountOptions(pendingCount)),
  ]);

  const footer = isComplete ? (
    <Button icon="check" label={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <>
      <TaskFailure error={flow.task.error} />
      <Button
        icon="play"
        label={t('importResult.continue')}
        onPress={() => flow.startImport(job)}
      />
    </>
  );

  return (
    <ListScreen header={<ImportHeader kind={job.kind} stepName="result" />} footer={footer}>
      <ImportRowList job={job} rows={finishedRows}>
        <StepSummary
          icon={isComplete ? 'check' : 'pause'}
          tone={isComplete ? 'success' : 'warning'}
          title={t(isComplete ? 'importResult.completed' : 'importResult.stopped')}
          hint={sentences.join(' ')}
        />
      </ImportRowList>
      <DiscardGuard isDirty={!isComplete} />
    </ListScreen>
  );
}
