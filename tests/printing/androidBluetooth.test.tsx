import { range } from 'es-toolkit';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const ADDRESS = '02:00:00:00:00:58';

/** Loads the adapter and the library's JavaScript on top of `nativeModule`. */
function loadAdapter(nativeModule?: object) {
  NativeModules.RNBluetoothClassic = nativeModule;
  const reactNative = jest.requireActual('react-native');
  let adapter;
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    adapter = jest.requireActual('@/platform/native/bluetooth').androidBluetooth;
  });
  return adapter;
}

function createNativeModule(methods = {}) {
  return {
    connectToDevice: async () => ({ address: ADDRESS }),
    writeToDevice: jest.fn().mockResolvedValue(true),
    ...methods,
  };
}

function mockPermissions(apiLevel: number, requestResult: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue(requestResult);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('can be imported without the native module, as on iOS and in Expo Go', () => {
  expect(() => loadAdapter(undefined)).not.toThrow();
});

it('requests no permission on Android 11', async () => {
  const requestSpy = mockPermissions(30, 'denied');

  expect(await loadAdapter().requestPermission()).toBe('granted');
  expect(requestSpy).not.toHaveBeenCalled();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
])('maps the BLUETOOTH_CONNECT result %s to %s on Android 12', async (result, expectedResult) => {
  const requestSpy = mockPermissions(31, result);

  expect(await loadAdapter().requestPermission()).toBe(expectedResult);
  expect(requestSpy).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});

it('passes every byte value to the native module unchanged', async () => {
  const nativeModule = createNativeModule();
  const connection = await loadAdapter(nativeModule).openConnection(ADDRESS);
  const bytes = Uint8Array.from(range(256));

  await connection.writeBytes(bytes);

  expect(nativeModule.writeToDevice).toHaveBeenCalledWith(
    ADDRESS,
    Buffer.from(bytes).toString('base64'),
  );
});

it('limits writes to 16 bytes per millisecond', async () => {
  const nativeModule = createNativeModule();
  const connection = await loadAdapter(nativeModule).openConnection(ADDRESS);
  await connection.writeBytes(new Uint8Array(1600));

  void connection.writeBytes(new Uint8Array(1));

  await jest.advanceTimersByTimeAsync(99);
  expect(nativeModule.writeToDevice).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(nativeModule.writeToDevice).toHaveBeenCalledTimes(2);
});

it('times out a connection attempt after 20 s', async () => {
  const adapter = loadAdapter(createNativeModule({ connectToDevice: () => new Promise(() => {}) }));

  const result = adapter.openConnection(ADDRESS).catch((error) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ name: 'TimeoutError' });
});

it('rejects the flush if the socket closed after the last write', async () => {
  const adapter = loadAdapter(createNativeModule({ isDeviceConnected: async () => false }));
  const connection = await adapter.openConnection(ADDRESS);

  const result = connection.flush().catch((error) => error);
  await jest.advanceTimersByTimeAsync(1_000);

  expect((await result).message).toMatch('socket closed');
});
