import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DecimalField, SegmentedField, TextField } from '@/components/form';
import { Chip, ChipBar } from '@/components/ui';
import type { ImportField } from '@/domain/imports/fields';
import { usePosClasses } from '@/hooks/posClasses';
import { useCompany } from '@/hooks/services';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { getBooleanText } from '@/services/import/importTexts';

import { OpeningDateField } from '../../office/customers/OpeningDateField';

const BOOLEAN_OPTIONS = [true, false].map((value) => ({
  value: String(value),
  label: getBooleanText(value),
}));

type FixedValueForm = SchemaForm<{ value: string; replacesStoredValue: boolean }>;

interface FixedValueFieldProps {
  field: ImportField;
  form: FixedValueForm;
}

export function FixedValueField({ field, form }: FixedValueFieldProps): ReactElement {
  const { currency } = useCompany();
  const fieldProps = { control: form.control, name: 'value' } as const;
  const textProps = {
    ...fieldProps,
    label: t('importColumns.value'),
    returnKeyType: 'done',
    onSubmitEditing: form.submit,
  } as const;

  if (field.type === 'date') return <OpeningDateField {...fieldProps} />;
  if (field.type === 'boolean') return <SegmentedField {...fieldProps} options={BOOLEAN_OPTIONS} />;
  if (field.type === 'amount') return <DecimalField {...textProps} suffix={currency} />;
  if (field.name !== 'posClassName') return <TextField {...textProps} />;
  return (
    <>
      <TextField {...textProps} hint={t('importColumns.posClassHint')} />
      <PosClassChips form={form} />
    </>
  );
}

function PosClassChips({ form }: { form: FixedValueForm }): ReactElement | null {
  const posClasses = usePosClasses();
  const selectedName = useWatch({ control: form.control, name: 'value' });
  if (posClasses.length === 0) return null;
  return (
    <ChipBar>
      {posClasses.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon="tag"
          isSelected={name === selectedName}
          onPress={() => form.setValue('value', name, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipBar>
  );
}
