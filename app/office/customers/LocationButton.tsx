import { useState, type ReactElement } from 'react';

import { Button, IconButton, Notice } from '@/components/ui';
import type { Coordinates } from '@/domain/routes/distance';
import { usePlatform } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import type { LocationResult } from '@/platform/types';

type LocationFailure = Exclude<LocationResult['status'], 'found'>;

/** Asks for the location permission only when pressed, and explains a refusal or a failure. */
export function LocationButton({
  onFound,
}: {
  onFound(coordinates: Coordinates): void;
}): ReactElement {
  const platform = usePlatform();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const settingsAction = useAction(platform.openAppSettings);
  const locateAction = useAction(async () => {
    setFailure(null);
    const result = await platform.getCurrentLocation();
    if (result.status === 'found') onFound(result.coordinates);
    else setFailure(result.status);
  });

  return (
    <>
      <Button
        variant="tinted"
        icon="crosshair"
        label={t('customerForm.useLocation')}
        onPress={locateAction.run}
        isLoading={locateAction.isRunning}
      />
      {failure && (
        <Notice
          tone="warning"
          title={t(`customerForm.locationFailures.${failure}.title`)}
          message={t(`customerForm.locationFailures.${failure}.hint`)}
          trailing={
            failure === 'denied' && (
              <IconButton
                icon="settings"
                color="warning"
                label={t('customerForm.openSettings')}
                onPress={settingsAction.run}
              />
            )
          }
        />
      )}
    </>
  );
}
