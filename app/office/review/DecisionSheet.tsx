import type { ReactElement } from 'react';

import { SubmitActions, TextField } from '@/components/form';
import { Sheet, showToast, Text } from '@/components/ui';
import type { RejectionDecision } from '@/domain/api/review';
import { rejectionDecisionSchema } from '@/domain/schemas/review';
import type { Rejection } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useCompany } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMoney, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { describeConsequence } from './reviewText';

const BUTTON_APPEARANCES = {
  accepted: { icon: 'check' },
  dismissed: { icon: 'x', variant: 'tinted', tone: 'danger' },
} as const;

export interface PendingDecision {
  rejection: Rejection;
  decision: RejectionDecision['decision'];
}

export function DecisionSheet({
  rejection,
  decision,
  onClose,
}: PendingDecision & { onClose(): void }): ReactElement {
  const { currency } = useCompany();
  const resolveRejection = useMutatingCall('resolveRejection');
  const form = useSchemaForm({
    schema: rejectionDecisionSchema,
    defaultValues: { rejectionId: rejection.id, decision, note: '' },
    async onSubmit(input) {
      const { isApplied } = await resolveRejection(input);
      showToast(
        isApplied
          ? { tone: 'success', title: t(`review.done.${decision}`) }
          : {
              tone: 'danger',
              title: t('review.alreadyClosed'),
              message: t('review.alreadyClosedHint'),
            },
      );
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`review.questions.${decision}`)}
      subtitle={joinDetails(
        rejection.documentNumber ?? t(`rejectionKinds.${rejection.kind}`),
        rejection.amount !== null && formatMoney(rejection.amount, currency),
      )}
      onClose={onClose}
      isDirty={form.hasUnsavedInput}
      footer={
        <SubmitActions
          form={form}
          {...BUTTON_APPEARANCES[decision]}
          label={t(`review.actions.${decision}`)}
        />
      }
    >
      <Text color="textMuted">{describeConsequence(rejection, decision)}</Text>
      <TextField
        control={form.control}
        name="note"
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
