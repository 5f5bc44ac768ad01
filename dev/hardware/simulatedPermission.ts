import type { PermissionAdapter } from '@/platform/hardwareTypes';

import type { HardwareSettings } from './simulatedSettings';

const UNGRANTED_CONDITIONS = ['permissionUnrequested', 'permissionDenied', 'permissionBlocked'];

export function createSimulatedPermission(
  settings: HardwareSettings,
  device: 'printer' | 'camera',
): PermissionAdapter {
  return {
    hasPermission: async () => !UNGRANTED_CONDITIONS.includes(settings.getState()[device]),
    async requestPermission() {
      const condition = settings.getState()[device];
      if (condition === 'permissionDenied') return 'denied';
      if (condition === 'permissionBlocked') return 'blocked';
      if (condition === 'permissionUnrequested') settings.setState({ [device]: 'ready' });
      return 'granted';
    },
  };
}
