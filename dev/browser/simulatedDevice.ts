import { DEFAULT_HARDWARE_STATE, type HardwareSettings } from '../hardware/simulatedSettings';
import { DEV_HARDWARE_ID } from '../logins';

export const HARDWARE_ID_KEY = 'dev/hardwareId';
export const AIRPLANE_MODE_KEY = 'dev/airplaneMode';
export const HARDWARE_STATE_KEY = 'dev/hardwareState';

/** Kept in `localStorage`, which the app's frame shares with the controls beside it. */
export const hardwareSettings: HardwareSettings = {
  getState: () => ({
    ...DEFAULT_HARDWARE_STATE,
    ...JSON.parse(localStorage.getItem(HARDWARE_STATE_KEY) ?? '{}'),
  }),
  setState(changes) {
    const state = { ...hardwareSettings.getState(), ...changes };
    localStorage.setItem(HARDWARE_STATE_KEY, JSON.stringify(state));
  },
};

export function readHardwareId(): string {
  return (
    localStorage.getItem(HARDWARE_ID_KEY) ||
    process.env.EXPO_PUBLIC_DEV_HARDWARE_ID ||
    DEV_HARDWARE_ID
  );
}

export function isAirplaneModeOn(): boolean {
  return localStorage.getItem(AIRPLANE_MODE_KEY) === 'true';
}

/** A phone has the app's code and fonts installed, so they load without a connection. */
function isAppAsset(resource: RequestInfo | URL): boolean {
  const url = resource instanceof Request ? resource.url : resource;
  return new URL(url, location.href).origin === location.origin;
}

/** Takes the app offline while the page itself can still reload, which stands for a restart. */
export function installAirplaneMode(): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = (resource, options) =>
    isAirplaneModeOn() && !isAppAsset(resource)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : sendRequest(resource, options);
  Object.defineProperty(navigator, 'onLine', { get: () => !isAirplaneModeOn() });

  // NetInfo listens to the Network Information API where it exists, and to window events elsewhere.
  window.addEventListener('storage', ({ key }) => {
    if (key !== AIRPLANE_MODE_KEY) return;
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(isAirplaneModeOn() ? 'offline' : 'online'));
  });
}
