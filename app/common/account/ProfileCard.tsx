import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { CopyButton } from '@/components/CopyButton';
import { Card, FigureRow, IconCircle, RowContent } from '@/components/ui';
import { useHardwareId } from '@/hooks/ownDevice';
import { useCompany, useUser, useWorkspace } from '@/hooks/services';
import { getInitials } from '@/lib/format';
import { t } from '@/lib/i18n';

export function ProfileCard(): ReactElement {
  const user = useUser();
  const company = useCompany();
  const hardwareId = useHardwareId();
  const deviceLabel = useWorkspace().delegate?.queue.installation.deviceLabel;
  return (
    <Card>
      <RowContent
        leading={<IconCircle text={getInitials(user.name)} size={56} />}
        title={user.name}
        subtitle={user.email}
      />
      <Divider />
      <FigureRow label={t('account.role')} value={t(`account.roles.${user.role}`)} />
      <FigureRow label={t('account.company')} value={company.name} />
      {deviceLabel ? <FigureRow label={t('account.device')} value={deviceLabel} /> : null}
      {hardwareId ? (
        <>
          <Divider />
          <RowContent
            title={t('account.deviceId')}
            subtitle={hardwareId}
            trailing={<CopyButton label={t('signIn.copyDeviceId')} text={hardwareId} />}
          />
        </>
      ) : null}
    </Card>
  );
}
