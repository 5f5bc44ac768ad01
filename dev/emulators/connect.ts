import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/backend/firebaseClient';

import { getPort, readEmulatorAddress } from './address';

export function getEmulatorOptions(): FirebaseOptions {
  return { projectId: readEmulatorAddress().projectId, apiKey: 'emulator' };
}

export function connectEmulators(client: FirebaseClient): FirebaseClient {
  const address = readEmulatorAddress();
  connectAuthEmulator(client.auth, `http://${address.host}:${getPort(address, 'auth')}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, address.host, getPort(address, 'firestore'));
  connectFunctionsEmulator(client.functions, address.host, getPort(address, 'functions'));
  return client;
}
