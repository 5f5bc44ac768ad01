import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useHardwareId } from '@/hooks/ownDevice';
import { t } from '@/lib/i18n';

export function NoDevicesState(): ReactElement {
  const navigation = useNavigation();
  const hardwareId = useHardwareId();
  return (
    <EmptyState icon="smartphone" title={t('devices.empty')} hint={t('devices.emptyHint')}>
      <Button
        icon="smartphone"
        label={t('devices.registerThis')}
        isDisabled={!hardwareId}
        onPress={() => navigation.navigate('DeviceForm', { hardwareId })}
      />
      <Button
        variant="tinted"
        icon="clipboard"
        label={t('devices.registerOther')}
        onPress={() => navigation.navigate('DeviceForm', {})}
      />
    </EmptyState>
  );
}
