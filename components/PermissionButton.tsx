import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { usePlatform } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import type { Permission } from '@/hooks/usePermission';
import { t } from '@/lib/i18n';

interface PermissionButtonProps {
  permission: Permission;
  label: string;
}

/** Requests the permission, or opens the app's settings once the system no longer prompts. */
export function PermissionButton({ permission, label }: PermissionButtonProps): ReactElement {
  const settingsAction = useAction(usePlatform().openAppSettings);
  if (permission.status === 'blocked')
    return (
      <Button icon="settings" label={t('permissions.openSettings')} onPress={settingsAction.run} />
    );
  return <Button label={label} onPress={permission.request} />;
}
