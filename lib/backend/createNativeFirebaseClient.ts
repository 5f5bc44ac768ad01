import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClient, type FirebaseClient } from './firebaseClient';

export function createNativeFirebaseClient(options: FirebaseOptions): FirebaseClient {
  return createFirebaseClient(initializeApp(options), getReactNativePersistence(AsyncStorage));
}
