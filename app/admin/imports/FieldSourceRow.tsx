import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/ui';
import type { ImportField } from '@/domain/imports/fields';
import { t } from '@/lib/i18n';
import { getFieldLabel } from '@/services/import/importTexts';
import type { ImportSetup } from '@/services/import/types';

import { getSourceText } from './sourceTexts';

const STATE_ICONS = {
  columns: { icon: 'check', tone: 'success' },
  fixed: { icon: 'edit-3', tone: 'info' },
  missing: { icon: 'alert-triangle', tone: 'warning' },
  skipped: { icon: 'minus', tone: 'textMuted' },
} as const;

interface FieldSourceRowProps {
  setup: ImportSetup;
  field: ImportField;
  onPress(): void;
}

export function FieldSourceRow({ setup, field, onPress }: FieldSourceRowProps): ReactElement {
  const source = setup.mapping[field.name];
  const state = source?.type ?? (field.isRequired ? 'missing' : 'skipped');
  const noSourceText = field.isRequired
    ? t(`importColumns.required.${setup.kind}`)
    : t('importColumns.notImported');
  return (
    <ListRow
      leading={<IconCircle {...STATE_ICONS[state]} />}
      title={getFieldLabel(field.name)}
      subtitle={source ? getSourceText(setup.table, field, source) : noSourceText}
      subtitleColor={state === 'missing' ? 'warning' : 'textMuted'}
      onPress={onPress}
    />
  );
}
