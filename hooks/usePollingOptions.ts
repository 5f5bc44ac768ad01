import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 20_000;

/** Returns query options that refetch when the screen gains focus, and poll until it loses it. */
export function usePollingOptions(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
