import { DEV_HARDWARE_ID } from '../logins';

export const HARDWARE_ID_KEY = 'dev/hardwareId';
export const AIRPLANE_MODE_KEY = 'dev/airplaneMode';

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

/** Takes the app offline while the page itself can still reload, which stands for a restart. */
export function installAirplaneMode(): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = (...requestArguments) =>
    isAirplaneModeOn()
      ? Promise.reject(new TypeError('Failed to fetch'))
      : sendRequest(...requestArguments);
  Object.defineProperty(navigator, 'onLine', { get: () => !isAirplaneModeOn() });

  // NetInfo listens to the Network Information API where it exists, and to window events elsewhere.
  window.addEventListener('storage', ({ key }) => {
    if (key !== AIRPLANE_MODE_KEY) return;
    (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(isAirplaneModeOn() ? 'offline' : 'online'));
  });
}
