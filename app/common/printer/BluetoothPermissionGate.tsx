import type { ReactElement } from 'react';

import { PermissionButton } from '@/components/PermissionButton';
import { EmptyState, Skeleton } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import { t } from '@/lib/i18n';
import type { BluetoothAdapter } from '@/platform/hardwareTypes';

interface BluetoothPermissionGateProps {
  bluetooth: BluetoothAdapter;
  /** Rendered once the permission is granted. */
  children: ReactElement;
}

export function BluetoothPermissionGate({
  bluetooth,
  children,
}: BluetoothPermissionGateProps): ReactElement {
  const permission = usePermission('bluetooth', bluetooth);
  const { status } = permission;
  if (status === 'granted') return children;
  if (status === 'checking') return <Skeleton rowCount={3} />;
  return (
    <EmptyState
      icon="bluetooth"
      tone={status === 'unrequested' ? 'accent' : 'warning'}
      title={t(`printer.permission.${status}.title`)}
      hint={t(`printer.permission.${status}.hint`)}
    >
      <PermissionButton permission={permission} label={t('printer.permission.allow')} />
    </EmptyState>
  );
}
