import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { createBackend } from '@/lib/backend/createBackend';
import type { FirebaseClient } from '@/lib/backend/firebaseClient';
import type { PlatformAdapters } from '@/platform/types';
import { createAppServices } from '@/services/appServices';

import { AppRoot } from './AppRoot';

interface AppProps {
  firebase: FirebaseClient;
  platform: PlatformAdapters;
}

/** Mounted by each entry point with that entry's Firebase client and adapters. */
export function App({ firebase, platform }: AppProps): ReactElement {
  const [services] = useState(() =>
    createAppServices(platform, {
      backend: createBackend(firebase),
      storage: AsyncStorage,
      createId: randomUUID,
    }),
  );
  return <AppRoot services={services} />;
}
