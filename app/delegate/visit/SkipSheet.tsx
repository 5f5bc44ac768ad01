import type { ReactElement } from 'react';

import { RadioField, SubmitActions, TextField } from '@/components/form';
import { Sheet, showToast, type IconName } from '@/components/ui';
import { skipInputSchema } from '@/domain/schemas/operations';
import { SKIP_REASONS, type SkipReason, type Visit } from '@/domain/types';
import { useDelegateWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { skipVisit } from '@/services/sales/tours';

const REASON_ICONS: Record<SkipReason, IconName> = {
  closed: 'lock',
  refused: 'thumbs-down',
  no_stock: 'package',
  other: 'more-horizontal',
};
const REASON_OPTIONS = SKIP_REASONS.map((value) => ({
  value,
  label: t(`skipReasons.${value}`),
  icon: REASON_ICONS[value],
}));

export function SkipSheet({
  tourId,
  visit,
  onClose,
}: {
  tourId: string;
  visit: Visit;
  onClose(): void;
}): ReactElement {
  const closeScreen = useCloseScreen();
  const workspace = useDelegateWorkspace();
  const form = useSchemaForm({
    schema: skipInputSchema,
    defaultValues: { reason: '', note: '' },
    async onSubmit(input) {
      await skipVisit(workspace, { ...input, tourId, visitId: visit.id });
      showToast({ tone: 'warning', icon: 'skip-forward', title: t('visit.skipped') });
      onClose();
      closeScreen();
    },
  });

  return (
    <Sheet
      title={t('visit.skipTitle')}
      subtitle={visit.customerName}
      onClose={onClose}
      isDirty={form.formState.dirtyFields.note}
      footer={<SubmitActions form={form} icon="skip-forward" label={t('visit.skipSubmit')} />}
    >
      <RadioField control={form.control} name="reason" options={REASON_OPTIONS} />
      <TextField
        control={form.control}
        name="note"
        label={t('visit.skipNote')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
