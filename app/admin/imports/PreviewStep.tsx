import { usePreventRemove } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { Button, ChoiceCard, ListScreen } from '@/components/ui';
import type { CellFormat } from '@/domain/imports/cellFormats';
import { createCountOptions } from '@/lib/countOptions';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';
import {
  listMissingPosClassNames,
  listPendingRows,
  rejectMissingPosClasses,
} from '@/services/import/importRows';
import type { FormatQuestion, ImportJob } from '@/services/import/types';

import { FormatQuestionCard } from './FormatQuestionCard';
import { ImportHeader } from './ImportHeader';
import { ImportRowList } from './ImportRowList';
import type { ImportFlow } from './useImportFlow';

interface PreviewStepProps {
  flow: ImportFlow;
  preview: ImportJob;
  createsPosClasses: boolean;
  onCreatesPosClassesChange(createsPosClasses: boolean): void;
}

export function PreviewStep({
  flow,
  preview,
  createsPosClasses,
  onCreatesPosClassesChange,
}: PreviewStepProps): ReactElement {
  const { kind, table, mapping } = preview;
  const job = useMemo(
    () => (createsPosClasses ? preview : rejectMissingPosClasses(preview)),
    [preview, createsPosClasses],
  );
  const missingNames = useMemo(() => listMissingPosClassNames(preview), [preview]);
  const pendingCount = listPendingRows(job).length;
  usePreventRemove(true, flow.closePreview);

  function answerQuestion({ fieldName, source }: FormatQuestion, format: CellFormat): void {
    flow.openPreview({ kind, table, mapping: { ...mapping, [fieldName]: { ...source, format } } });
  }

  const footer = (
    <Button
      icon="upload-cloud"
      label={t('importPreview.import', createCountOptions(pendingCount))}
      onPress={() => flow.startImport(job)}
      isDisabled={pendingCount === 0}
    />
  );

  return (
    <ListScreen header={<ImportHeader kind={kind} stepName="preview" />} footer={footer}>
      <ImportRowList job={job} rows={job.rows}>
        {preview.formatQuestions.map((question) => (
          <FormatQuestionCard
            key={question.fieldName}
            question={question}
            onAnswer={(format) => answerQuestion(question, format)}
          />
        ))}
        {missingNames.length > 0 && (
          <ChoiceCard
            role="checkbox"
            icon="tag"
            label={t('importPreview.createPosClasses', createCountOptions(missingNames.length))}
            description={t('importPreview.posClassNames', {
              names: missingNames.map(isolateDirection).join(', '),
            })}
            isSelected={createsPosClasses}
            onPress={() => onCreatesPosClassesChange(!createsPosClasses)}
          />
        )}
      </ImportRowList>
    </ListScreen>
  );
}
