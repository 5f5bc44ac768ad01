import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { Button, ChoiceCard, Sheet } from '@/components/ui';
import type { FieldSource } from '@/domain/imports/mapping';
import { t } from '@/lib/i18n';
import { getFieldLabel } from '@/services/import/importTexts';

import { FixedValueSheet, type SourceSheetProps } from './FixedValueSheet';
import { getColumnName, getSampleText } from './sourceTexts';

/** Chooses where the value of one field comes from. */
export function SourceSheet(props: SourceSheetProps): ReactElement {
  const { setup, field, onChange, onClose } = props;
  const [isEditingFixedValue, setIsEditingFixedValue] = useState(false);
  const source = setup.mapping[field.name];
  const selectedIndexes = source?.type === 'columns' ? source.columnIndexes : [];
  const joinsColumns = field.name === 'address';

  function selectSource(selectedSource: FieldSource | undefined): void {
    onChange(selectedSource);
    onClose();
  }

  function toggleColumn(columnIndex: number): void {
    const columnIndexes = xor(selectedIndexes, [columnIndex]);
    onChange(columnIndexes.length > 0 ? { type: 'columns', columnIndexes } : undefined);
  }

  if (isEditingFixedValue) return <FixedValueSheet {...props} onChange={selectSource} />;
  return (
    <Sheet
      title={getFieldLabel(field.name)}
      subtitle={t(joinsColumns ? 'importColumns.addressHint' : 'importColumns.sourceHint')}
      onClose={onClose}
      footer={joinsColumns && <Button icon="check" label={t('common.done')} onPress={onClose} />}
    >
      <ChoiceCard
        icon="minus"
        label={t('importColumns.skip')}
        isSelected={!source}
        onPress={() => selectSource(undefined)}
      />
      {field.allowsFixedValue && (
        <ChoiceCard
          icon="edit-3"
          label={t('importColumns.useFixedValue')}
          isSelected={source?.type === 'fixed'}
          onPress={() => setIsEditingFixedValue(true)}
        />
      )}
      {setup.table.headers.map((_header, index) => (
        <ChoiceCard
          key={index}
          role={joinsColumns ? 'checkbox' : 'radio'}
          icon="columns"
          label={getColumnName(setup.table, index)}
          description={getSampleText(setup.table, [index])}
          isSelected={selectedIndexes.includes(index)}
          onPress={() =>
            joinsColumns
              ? toggleColumn(index)
              : selectSource({ type: 'columns', columnIndexes: [index] })
          }
        />
      ))}
    </Sheet>
  );
}
