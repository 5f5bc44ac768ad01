import type { StoreApi } from 'zustand/vanilla';

import type { PlatformAdapters } from '@/platform/types';
import { createPreferencesStore, type Preferences } from '@/stores/preferences';

import type { ServiceDependencies } from './dependencies';
import { Session } from './session/session';

/** The services that live as long as the app. */
export interface AppServices {
  dependencies: ServiceDependencies;
  platform: PlatformAdapters;
  preferences: StoreApi<Preferences>;
  session: Session;
}

export function createAppServices(
  platform: PlatformAdapters,
  environment: Pick<ServiceDependencies, 'backend' | 'storage' | 'createId'>,
): AppServices {
  const dependencies: ServiceDependencies = {
    ...environment,
    getHardwareId: platform.getHardwareId,
    reportError: platform.reportError,
    getTime: () => Date.now(),
  };
  return {
    dependencies,
    platform,
    preferences: createPreferencesStore(environment.storage),
    session: new Session(dependencies),
  };
}
