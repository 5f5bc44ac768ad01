import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
}

/** Preferences belong to the device, so they outlive a sign-out. */
export function createPreferencesStore(storage: KeyValueStorage): StoreApi<Preferences> {
  const deviceStorage = new ScopedStorage(storage, 'device');
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'dark' }), {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        getItem: (key) => deviceStorage.readValue(key),
        setItem: (key, value) => deviceStorage.writeValue(key, value),
        removeItem: (key) => deviceStorage.removeValues([key]),
      })),
    }),
  );
}
