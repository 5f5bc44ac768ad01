import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/api/region';

/**
 * `firestore` is Firestore Lite. In the full SDK, an offline write never settles and replays later
 * from a hidden queue, and an offline query resolves empty.
 */
export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(app: FirebaseApp, persistence: Persistence): FirebaseClient {
  // By default, a failed request is written to the device log with its customer data.
  setLogLevel('silent');
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
