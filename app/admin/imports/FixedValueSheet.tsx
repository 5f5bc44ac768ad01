import type { ReactElement } from 'react';

import { SwitchField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import type { ImportField } from '@/domain/imports/fields';
import type { FieldSource, FixedSource } from '@/domain/imports/mapping';
import { toDecimalString } from '@/domain/money';
import { createFixedSourceSchema } from '@/domain/schemas/imports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { getFieldLabel } from '@/services/import/importTexts';
import type { ImportSetup } from '@/services/import/types';

import { FixedValueField } from './FixedValueField';

export interface SourceSheetProps {
  setup: ImportSetup;
  field: ImportField;
  /** `undefined` leaves the field out of the import. */
  onChange(source: FieldSource | undefined): void;
  onClose(): void;
}

export function FixedValueSheet({
  setup,
  field,
  onChange,
  onClose,
}: SourceSheetProps): ReactElement {
  const today = useToday();
  const source = setup.mapping[field.name];
  const form = useSchemaForm({
    schema: createFixedSourceSchema(field),
    defaultValues:
      source?.type === 'fixed'
        ? { value: toFieldText(source), replacesStoredValue: source.replacesStoredValue }
        : { value: field.type === 'date' ? today : '', replacesStoredValue: false },
    onSubmit: (fields) => onChange({ type: 'fixed', ...fields }),
  });

  return (
    <Sheet
      title={getFieldLabel(field.name)}
      subtitle={t('importColumns.fixedValueHint')}
      onClose={onClose}
      isDirty={form.hasUnsavedInput}
      footer={<Button icon="check" label={t('common.done')} onPress={form.submit} />}
    >
      <FixedValueField field={field} form={form} />
      {/* A posted opening balance never changes, so neither does its date. */}
      {field.name !== 'openingDate' && (
        <SwitchField
          control={form.control}
          name="replacesStoredValue"
          label={t(`importColumns.replaceStored.${setup.kind}`)}
        />
      )}
    </Sheet>
  );
}

function toFieldText({ value }: FixedSource): string {
  return typeof value === 'number' ? toDecimalString(value) : String(value);
}
