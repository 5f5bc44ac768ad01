import type { ReactElement } from 'react';

import { FormError } from '@/components/form';
import { Notice } from '@/components/ui';
import { getErrorCode } from '@/domain/errors';
import { getErrorText } from '@/lib/errorText';
import { t } from '@/lib/i18n';
import { ImportFileError } from '@/services/import/importFileError';
import { getFileErrorText } from '@/services/import/importTexts';

interface TaskFailureProps {
  error: unknown;
  /** Replaces the default text for a failure without a connection. */
  offlineMessage?: string;
}

export function TaskFailure({ error, offlineMessage }: TaskFailureProps): ReactElement | null {
  if (!error) return null;
  if (error instanceof ImportFileError) {
    return (
      <Notice tone="danger" title={t('importFile.refused')} message={getFileErrorText(error)} />
    );
  }
  const isOffline = getErrorCode(error) === 'unreachable';
  return <FormError message={isOffline && offlineMessage ? offlineMessage : getErrorText(error)} />;
}
