import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ScopedStorage, type KeyValueStorage } from '@/lib/storage';
import type { PairedDevice } from '@/platform/hardwareTypes';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const PAPER_SIZES = ['58mm', '80mm'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  /** `null` prints through the system dialog. */
  printer: PairedDevice | null;
  paperSize: PaperSize;
}

/** Preferences belong to the device, so they outlive a sign-out. */
export function createPreferencesStore(storage: KeyValueStorage): StoreApi<Preferences> {
  const deviceStorage = new ScopedStorage(storage, 'device');
  return createStore<Preferences>()(
    persist((): Preferences => ({ appearance: 'dark', printer: null, paperSize: '58mm' }), {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        getItem: (key) => deviceStorage.readValue(key),
        setItem: (key, value) => deviceStorage.writeValue(key, value),
        removeItem: (key) => deviceStorage.removeValues([key]),
      })),
    }),
  );
}
