import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import {
  HeaderAction,
  IconCircle,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  StackHeader,
} from '@/components/ui';
import { getDeviceState, hasRecentReinstall, isDeviceIdentityLocked } from '@/domain/devices';
import { isPerson } from '@/domain/people';
import { useDevicesQuery } from '@/hooks/registeredDevices';
import { useUsersQuery } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';
import { formatRelativeTime } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DeviceActions } from './DeviceActions';
import { DeviceCard } from './DeviceCard';
import { PersonRow } from '../people/PersonRow';

export function DeviceScreen({ navigation, route }: ScreenProps<'Device'>): ReactElement {
  const today = useToday();
  const devicesQuery = useDevicesQuery();
  const people = (useUsersQuery().data ?? []).filter(isPerson);
  const device = devicesQuery.data?.find(({ id }) => id === route.params.deviceDocumentId);
  if (!device) {
    return (
      <Screen header={<StackHeader title={t('account.device')} />}>
        <QueryGate query={devicesQuery} />
      </Screen>
    );
  }

  const delegate = people.find(({ id }) => id === device.delegateId);
  const editAction = !isDeviceIdentityLocked(device) && (
    <HeaderAction
      icon="edit-2"
      label={t('devices.edit')}
      onPress={() => navigation.navigate('DeviceForm', { device })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('account.device')} actions={editAction} />}
      footer={<DeviceActions device={device} people={people} />}
      onRefresh={devicesQuery.refetch}
    >
      <StaleDataNotice query={devicesQuery} />
      <DeviceCard device={device} today={today} />
      {getDeviceState(device, today) === 'stale' && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title={t('devices.stale')}
          message={t('devices.staleHint')}
        />
      )}
      {device.lastReinstallAt !== null && (
        <Notice
          tone={hasRecentReinstall(device, today) ? 'warning' : 'textMuted'}
          icon="rotate-ccw"
          title={t('devices.reinstalledAt', {
            time: formatRelativeTime(device.lastReinstallAt, today),
          })}
          message={t('devices.reinstallHint')}
        />
      )}
      <SectionHeader title={t('devices.assignedTo')} />
      {delegate && <PersonRow person={delegate} people={people} />}
      {device.delegateId === null && (
        <ListRow
          leading={<IconCircle icon="user-x" tone="textMuted" />}
          title={t('devices.noDelegate')}
          subtitle={t('devices.noDelegateHint')}
        />
      )}
    </Screen>
  );
}
