import { addDaysToDate, toBusinessDate } from './dates';
import type { BusinessDate, Device } from './types';

const STALE_AGE_DAYS = 2;
const RECENT_REINSTALL_DAYS = 7;
const SUGGESTED_LABEL_PATTERN = /^VAN(\d{1,4})$/;

export type DeviceState = 'blocked' | 'unassigned' | 'unused' | 'stale' | 'active';

export function getDeviceState(device: Device, today: BusinessDate): DeviceState {
  if (device.status === 'blocked') return 'blocked';
  if (device.delegateId === null) return 'unassigned';
  if (device.lastSyncAt === null) return 'unused';
  const isStale = toBusinessDate(device.lastSyncAt) <= addDaysToDate(today, -STALE_AGE_DAYS);
  return isStale ? 'stale' : 'active';
}

export function hasRecentReinstall({ lastReinstallAt }: Device, today: BusinessDate): boolean {
  return (
    lastReinstallAt !== null &&
    toBusinessDate(lastReinstallAt) > addDaysToDate(today, -RECENT_REINSTALL_DAYS)
  );
}

/**
 * Returns true when `label` and `deviceId` are fixed. An installation numbers its documents with
 * the label, and would keep its access if the hardware ID were changed.
 */
export function isDeviceIdentityLocked(device: Device): boolean {
  return device.installationCount > 0;
}

/** Returns the label after the highest one of the form `VAN01`. */
export function suggestDeviceLabel(devices: readonly Pick<Device, 'label'>[]): string {
  const numbers = devices.map(({ label }) => Number(SUGGESTED_LABEL_PATTERN.exec(label)?.[1] ?? 0));
  return `VAN${String(Math.max(0, ...numbers) + 1).padStart(2, '0')}`;
}
