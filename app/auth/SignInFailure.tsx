import type { ReactElement } from 'react';

import { CopyButton } from '@/components/CopyButton';
import { Notice } from '@/components/ui';
import type { ErrorCode } from '@/domain/errors';
import { useHardwareId } from '@/hooks/ownDevice';
import { getErrorCodeText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

export function SignInFailure({ errorCode }: { errorCode: ErrorCode }): ReactElement {
  const hardwareId = useHardwareId();
  const title = getErrorCodeText(errorCode);
  if (errorCode === 'deviceNotRegistered' && hardwareId) {
    return (
      <Notice
        tone="danger"
        icon="smartphone"
        title={title}
        message={t('signIn.deviceId', { hardwareId })}
        trailing={<CopyButton label={t('signIn.copyDeviceId')} text={hardwareId} />}
      />
    );
  }
  if (errorCode === 'unreachable')
    return (
      <Notice tone="danger" icon="wifi-off" title={title} message={t('signIn.unreachableHint')} />
    );
  return <Notice tone="danger" title={title} />;
}
