import type { ReactElement } from 'react';

import { ProgressBar, StackHeader } from '@/components/ui';
import type { ImportKind } from '@/domain/imports/fields';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

const STEP_NAMES = ['file', 'columns', 'preview', 'result'] as const;

interface ImportHeaderProps {
  kind: ImportKind;
  stepName: (typeof STEP_NAMES)[number];
}

export function ImportHeader({ kind, stepName }: ImportHeaderProps): ReactElement {
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const stepText = t('importFlow.step', { stepNumber, stepCount: STEP_NAMES.length });
  return (
    <StackHeader
      title={t(`importFlow.title.${kind}`)}
      subtitle={joinDetails(stepText, t(`importFlow.steps.${stepName}`))}
    >
      <ProgressBar fraction={stepNumber / STEP_NAMES.length} label={stepText} color="onPrimary" />
    </StackHeader>
  );
}
