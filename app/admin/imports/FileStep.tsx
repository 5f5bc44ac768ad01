import type { ReactElement } from 'react';

import { Button, Icon, IconCircle, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useReplica } from '@/hooks/replica';
import { usePlatform, useWorkspace } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import { createListFile, createTemplateFile } from '@/services/import/exportFiles';
import { FILE_LIMIT_VALUES } from '@/services/import/importTexts';

import { ImportHeader } from './ImportHeader';
import { StepSummary } from './StepSummary';
import { TaskFailure } from './TaskFailure';
import type { ImportFlow } from './useImportFlow';

export function FileStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { kind, task } = flow;
  const workspace = useWorkspace();
  const { shareCsv } = usePlatform();
  const hasDocuments = useReplica((replica) => replica[kind].size > 0);
  const shareTemplateAction = useAction(() => shareCsv(createTemplateFile(kind)));

  function exportList(): void {
    task.runTask('exporting', async (options) => {
      await shareCsv(await createListFile(workspace, kind, options));
    });
  }

  const footer = (
    <>
      <TaskFailure error={task.error} offlineMessage={t('importFile.exportNeedsConnection')} />
      <Button icon="folder" label={t('importFile.choose')} onPress={flow.chooseFile} />
    </>
  );

  return (
    <Screen header={<ImportHeader kind={kind} stepName="file" />} footer={footer}>
      <StepSummary
        icon="upload"
        title={t('importFile.title')}
        hint={t('importFile.hint', FILE_LIMIT_VALUES)}
      />
      <SectionHeader title={t('importFile.otherSources')} />
      <ListRow
        leading={<IconCircle icon="file-plus" tone="info" />}
        title={t('importFile.template')}
        subtitle={t('importFile.templateHint')}
        trailing={<Icon name="share-2" />}
        onPress={shareTemplateAction.run}
      />
      {hasDocuments && (
        <ListRow
          leading={<IconCircle icon="download" tone="success" />}
          title={t(`importFile.export.${kind}`)}
          subtitle={t('importFile.exportHint')}
          trailing={<Icon name="share-2" />}
          onPress={exportList}
        />
      )}
    </Screen>
  );
}
