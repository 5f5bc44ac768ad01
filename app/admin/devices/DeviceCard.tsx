import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge, Card, Icon, IconCircle, RowContent, Text } from '@/components/ui';
import { getDeviceState, hasRecentReinstall, type DeviceState } from '@/domain/devices';
import type { BusinessDate, Device, User } from '@/domain/types';
import { formatRelativeTime, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing, type Tone } from '@/theme';

const STATE_TONES: Record<DeviceState, Tone> = {
  active: 'success',
  stale: 'warning',
  unused: 'info',
  unassigned: 'textMuted',
  blocked: 'danger',
};

interface DeviceCardProps {
  device: Device;
  delegate?: User;
  today: BusinessDate;
  onPress?(): void;
}

export function DeviceCard({ device, delegate, today, onPress }: DeviceCardProps): ReactElement {
  const state = getDeviceState(device, today);
  const syncColor = state === 'stale' ? 'warning' : 'textMuted';
  return (
    <Card onPress={onPress}>
      <RowContent
        leading={
          <IconCircle
            icon={state === 'blocked' ? 'slash' : 'smartphone'}
            tone={STATE_TONES[state]}
          />
        }
        title={device.label}
        subtitle={
          delegate &&
          joinDetails(delegate.name, !delegate.active && t('people.statuses.deactivated'))
        }
        trailing={<Badge tone={STATE_TONES[state]} label={t(`devices.states.${state}`)} />}
      />
      <Divider />
      <View style={styles.details}>
        <View style={styles.detail}>
          <Icon name="hash" size={14} />
          <Text variant="caption" color="textMuted" style={styles.detailText}>
            {device.deviceId}
          </Text>
        </View>
        <View style={styles.detail}>
          <Icon name="refresh-cw" color={syncColor} size={14} />
          <Text variant="caption" color={syncColor} style={styles.detailText}>
            {device.lastSyncAt === null
              ? t('devices.neverSynced')
              : t('devices.synced', { time: formatRelativeTime(device.lastSyncAt, today) })}
          </Text>
          {hasRecentReinstall(device, today) && (
            <Badge tone="warning" label={t('devices.reinstalled')} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailText: { flex: 1 },
});
