import type { ReactElement } from 'react';

import { ReasonField, SubmitActions } from '@/components/form';
import { Sheet } from '@/components/ui';
import type { MinorUnits } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { formatMoney } from '@/lib/format';
import { t } from '@/lib/i18n';

const SUGGESTIONS = (['unsold', 'expired', 'wrongProduct'] as const).map((name) =>
  t(`returns.reasons.${name}`),
);

interface ReturnReasonSheetProps {
  form: SchemaForm<{ reason: string }>;
  total: MinorUnits;
  onClose(): void;
}

export function ReturnReasonSheet({ form, total, onClose }: ReturnReasonSheetProps): ReactElement {
  const amount = formatMoney(total, useCompany().currency);
  const footer = <SubmitActions form={form} icon="check" label={t('returns.issue')} />;
  return (
    <Sheet
      title={t('returns.reasonTitle')}
      subtitle={t('returns.reasonHint', { amount })}
      footer={footer}
      onClose={onClose}
    >
      <ReasonField control={form.control} name="reason" suggestions={SUGGESTIONS} />
    </Sheet>
  );
}
