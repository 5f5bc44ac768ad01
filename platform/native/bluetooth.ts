import { delay } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';

import type { BluetoothAdapter, PermissionResult, PrinterConnection } from '../hardwareTypes';

/** Android 12. Earlier versions grant access to paired devices at installation. */
const RUNTIME_PERMISSION_API_LEVEL = 31;
const CONNECT_PERMISSION = 'android.permission.BLUETOOTH_CONNECT';
const PERMISSION_RESULTS = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
} as const;

const CONNECT_TIMEOUT_MS = 20_000;
const REQUEST_TIMEOUT_MS = 10_000;
/** About 42 mm of 58 mm paper per second. A printer without flow control drops what it cannot buffer. */
const MAX_BYTES_PER_MS = 16;
/** A write resolves once Android has buffered it, and closing the socket discards that buffer. */
const DRAIN_DELAY_MS = 1_000;

/** Android only. Importing the library is safe where its native module is absent. */
export const androidBluetooth: BluetoothAdapter = {
  hasPermission,
  requestPermission,
  async getRadioState() {
    if (!(await BluetoothClassic.isBluetoothAvailable())) return 'unsupported';
    return (await BluetoothClassic.isBluetoothEnabled()) ? 'on' : 'off';
  },
  // The library rejects when the user declines.
  requestRadio: () => BluetoothClassic.requestBluetoothEnabled().catch(() => false),
  openSettings: () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
  async listPairedDevices() {
    const devices = await BluetoothClassic.getBondedDevices();
    return devices.map(({ address, name }) => ({ address, name }));
  },
  openConnection,
};

async function hasPermission(): Promise<boolean> {
  if (Number(Platform.Version) < RUNTIME_PERMISSION_API_LEVEL) return true;
  return PermissionsAndroid.check(CONNECT_PERMISSION);
}

async function requestPermission(): Promise<PermissionResult> {
  if (await hasPermission()) return 'granted';
  return PERMISSION_RESULTS[await PermissionsAndroid.request(CONNECT_PERMISSION)];
}

async function openConnection(address: string): Promise<PrinterConnection> {
  await pTimeout(BluetoothClassic.connectToDevice(address), { milliseconds: CONNECT_TIMEOUT_MS });
  // Awaited before the next write, so that the caller renders its next strip in the meantime.
  let throttleDelay = Promise.resolve();
  return {
    async writeBytes(bytes) {
      await throttleDelay;
      const message = String.fromCharCode(...bytes);
      await applyTimeout(BluetoothClassic.writeToDevice(address, message, 'latin1'));
      throttleDelay = delay(bytes.length / MAX_BYTES_PER_MS);
    },
    async flush() {
      await delay(DRAIN_DELAY_MS);
      const isConnected = await applyTimeout(BluetoothClassic.isDeviceConnected(address));
      if (!isConnected) throw new Error('Bluetooth socket closed before its buffer was drained');
    },
    async close() {
      // The library rejects when the connection is already closed.
      await applyTimeout(BluetoothClassic.disconnectFromDevice(address)).catch(() => undefined);
    },
  };
}

function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}
