import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toBusinessDate } from '@/domain/dates';
import type { BusinessDate } from '@/domain/types';

const POLL_INTERVAL_MS = 15_000;

/** Returns the device's date, and renders again after midnight or a clock change. */
export function useToday(): BusinessDate {
  return useSyncExternalStore(subscribeToClock, () => toBusinessDate(Date.now()));
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}
