import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { SaveFormScreen, SelectField, TextField } from '@/components/form';
import { Button, Notice, showToast } from '@/components/ui';
import { suggestDeviceLabel } from '@/domain/devices';
import { deviceSchema } from '@/domain/schemas/organization';
import { useMutatingCall } from '@/hooks/callables';
import { useDevicesQuery } from '@/hooks/registeredDevices';
import { useServices } from '@/hooks/services';
import { useAction } from '@/hooks/useAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useUsersQuery } from '@/hooks/users';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { listUserOptions } from '../userOptions';

const NO_DELEGATE_OPTION = { value: '', label: t('devices.noDelegate') };

/** Registers a device, or corrects the label and the ID of one that has had no installation. */
export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>): ReactElement {
  const { device, hardwareId = '' } = route.params;
  const closeScreen = useCloseScreen();
  const { dependencies } = useServices();
  const devices = useDevicesQuery().data ?? [];
  const users = useUsersQuery().data ?? [];
  const saveDevice = useMutatingCall('saveDevice');
  const [defaultValues] = useState(() => ({
    id: device?.id ?? dependencies.createId(),
    label: device?.label ?? suggestDeviceLabel(devices),
    deviceId: device?.deviceId ?? hardwareId,
    delegateId: device?.delegateId ?? '',
    status: device?.status ?? 'active',
  }));
  const form = useSchemaForm({
    schema: deviceSchema,
    defaultValues,
    async onSubmit(request) {
      await saveDevice(request);
      showToast({ tone: 'success', title: t('common.saved') });
      closeScreen();
    },
  });
  const pasteAction = useAction(async () => {
    const text = (await getStringAsync()).trim();
    if (text === '') showToast({ tone: 'info', title: t('devices.clipboardEmpty') });
    else form.setValue('deviceId', text, { shouldDirty: true, shouldValidate: true });
  });

  return (
    <SaveFormScreen title={t(device ? 'devices.edit' : 'devices.add')} form={form}>
      <TextField
        control={form.control}
        name="deviceId"
        label={t('account.deviceId')}
        hint={t(hardwareId ? 'devices.ownDeviceIdHint' : 'devices.deviceIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getNextFieldProps('label')}
      />
      {!hardwareId && (
        <Button
          variant="tinted"
          icon="clipboard"
          label={t('devices.paste')}
          onPress={pasteAction.run}
        />
      )}
      <TextField
        control={form.control}
        name="label"
        label={t('devices.label')}
        hint={t('devices.labelHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!device && (
        <SelectField
          control={form.control}
          name="delegateId"
          label={t('devices.delegate')}
          options={[...listUserOptions(users, 'delegate'), NO_DELEGATE_OPTION]}
        />
      )}
      <Notice tone="info" icon="lock" title={t('devices.identityHint')} />
    </SaveFormScreen>
  );
}
