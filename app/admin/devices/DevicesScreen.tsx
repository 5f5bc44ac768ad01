import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { FilterToolbar } from '@/components/FilterToolbar';
import { TabHeader } from '@/components/TabHeader';
import { AddButton, ItemList, ListScreen, NoMatchState } from '@/components/ui';
import { MINUTE_MS } from '@/domain/dates';
import { getDeviceState, hasRecentReinstall } from '@/domain/devices';
import { createSearchIndex, searchIndex } from '@/domain/search';
import type { BusinessDate, Device } from '@/domain/types';
import { useDevicesQuery } from '@/hooks/registeredDevices';
import { useUsersQuery } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

import { AddDeviceSheet } from './AddDeviceSheet';
import { DeviceCard } from './DeviceCard';
import { NoDevicesState } from './NoDevicesState';

const FILTERS = ['all', 'stale', 'reinstalled', 'unassigned', 'blocked'] as const;
const FILTER_OPTIONS = FILTERS.map((value) => ({ value, label: t(`devices.filters.${value}`) }));
type Filter = (typeof FILTERS)[number];

export function DevicesScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const devicesQuery = useDevicesQuery({ refetchInterval: useIsFocused() && MINUTE_MS });
  const users = useUsersQuery().data ?? [];
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [isAddOpen, setIsAddOpen] = useState(false);

  const devices = (devicesQuery.data ?? []).map((device) => ({
    ...device,
    delegate: users.find(({ id }) => id === device.delegateId),
  }));
  const hasDevices = devices.length > 0;
  const deviceIndex = createSearchIndex(
    devices,
    ({ label, deviceId, delegate }) => `${label} ${deviceId} ${delegate?.name ?? ''}`,
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.Devices')} subtitle={t('devices.subtitle')} />}
      toolbar={
        hasDevices && (
          <FilterToolbar<Filter>
            placeholder={t('devices.search')}
            onSearch={setQuery}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    >
      <ItemList
        items={searchIndex(deviceIndex, query).filter((device) =>
          matchesFilter(device, filter, today),
        )}
        scrollResetKey={`${filter}/${query}`}
        header={devicesQuery.isError && <StaleDataNotice query={devicesQuery} />}
        renderItem={(device) => (
          <DeviceCard
            device={device}
            delegate={device.delegate}
            today={today}
            onPress={() => navigation.navigate('Device', { deviceDocumentId: device.id })}
          />
        )}
        placeholder={
          <QueryGate query={devicesQuery}>
            {hasDevices ? <NoMatchState /> : <NoDevicesState />}
          </QueryGate>
        }
        onRefresh={devicesQuery.refetch}
        hasAddButton
      />
      {hasDevices && <AddButton label={t('devices.add')} onPress={() => setIsAddOpen(true)} />}
      {isAddOpen && <AddDeviceSheet devices={devices} onClose={() => setIsAddOpen(false)} />}
    </ListScreen>
  );
}

function matchesFilter(device: Device, filter: Filter, today: BusinessDate): boolean {
  if (filter === 'all') return true;
  if (filter === 'reinstalled') return hasRecentReinstall(device, today);
  return getDeviceState(device, today) === filter;
}
