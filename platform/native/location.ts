import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pTimeout from 'p-timeout';

import type { LocationResult } from '../types';

const POSITION_TIMEOUT_MS = 20_000;

export async function getCurrentLocation(): Promise<LocationResult> {
  const permission = await requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  try {
    const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), {
      milliseconds: POSITION_TIMEOUT_MS,
    });
    return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are off, or there was no position within the timeout.
    return { status: 'unavailable' };
  }
}
