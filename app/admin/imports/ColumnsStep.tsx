import { useState, type ReactElement } from 'react';

import { DiscardGuard } from '@/components/form';
import { Button, Screen, Text } from '@/components/ui';
import { IMPORT_FIELDS, type ImportField } from '@/domain/imports/fields';
import { t } from '@/lib/i18n';
import type { ImportSetup } from '@/services/import/types';

import { FieldSourceRow } from './FieldSourceRow';
import { FileSummary } from './FileSummary';
import { ImportHeader } from './ImportHeader';
import { SourceSheet } from './SourceSheet';
import { TaskFailure } from './TaskFailure';
import type { ImportFile, ImportFlow } from './useImportFlow';

interface ColumnsStepProps {
  flow: ImportFlow;
  file: ImportFile;
  setup: ImportSetup;
}

export function ColumnsStep({ flow, file, setup }: ColumnsStepProps): ReactElement {
  const { kind, table, mapping } = setup;
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const footer = (
    <>
      <TaskFailure error={flow.task.error} offlineMessage={t('importColumns.needsConnection')} />
      <Button
        icon="eye"
        label={t('importColumns.preview')}
        onPress={() => flow.openPreview(setup)}
      />
    </>
  );

  return (
    <Screen header={<ImportHeader kind={kind} stepName="columns" />} footer={footer}>
      <FileSummary flow={flow} file={file} table={table} />
      <Text color="textMuted">{t(`importColumns.matchRule.${kind}`)}</Text>
      {IMPORT_FIELDS[kind].map((field) => (
        <FieldSourceRow
          key={field.name}
          setup={setup}
          field={field}
          onPress={() => setEditedField(field)}
        />
      ))}
      {editedField && (
        <SourceSheet
          setup={setup}
          field={editedField}
          onChange={(source) =>
            flow.changeSetup({ ...setup, mapping: { ...mapping, [editedField.name]: source } })
          }
          onClose={() => setEditedField(null)}
        />
      )}
      <DiscardGuard isDirty />
    </Screen>
  );
}
