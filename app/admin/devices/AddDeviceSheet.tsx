import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StackParams } from '@/app/navigation/types';
import { Button, Sheet, Text } from '@/components/ui';
import type { Device } from '@/domain/types';
import { useHardwareId } from '@/hooks/ownDevice';
import { t } from '@/lib/i18n';

export function AddDeviceSheet({
  devices,
  onClose,
}: {
  devices: Device[];
  onClose(): void;
}): ReactElement {
  const navigation = useNavigation();
  const hardwareId = useHardwareId()?.toLowerCase();
  const ownDevice = devices.find(({ deviceId }) => deviceId === hardwareId);

  function openForm(params: StackParams['DeviceForm']): void {
    onClose();
    navigation.navigate('DeviceForm', params);
  }

  return (
    <Sheet title={t('devices.add')} onClose={onClose}>
      <Text color="textMuted">
        {ownDevice
          ? t('devices.alreadyRegistered', { label: ownDevice.label })
          : t('devices.addHint')}
      </Text>
      {!ownDevice && (
        <Button
          icon="smartphone"
          label={t('devices.registerThis')}
          isDisabled={!hardwareId}
          onPress={() => openForm({ hardwareId })}
        />
      )}
      <Button
        variant="tinted"
        icon="clipboard"
        label={t('devices.registerOther')}
        onPress={() => openForm({})}
      />
    </Sheet>
  );
}
