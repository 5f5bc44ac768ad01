import { Linking, Platform } from 'react-native';

import type { BluetoothAdapter } from '../hardwareTypes';
import { createSkiaRasterizer } from '../skiaRasterizer';
import type { ErrorReporter, PlatformAdapters } from '../types';
import { nativeCamera } from './camera';
import { printDocument, shareCsv, sharePdf } from './documents';
import { pickFile } from './filePicker';
import { getHardwareId } from './hardwareId';
import { getCurrentLocation } from './location';

export function createNativeAdapters(
  reportError: ErrorReporter,
  bluetooth: BluetoothAdapter,
): PlatformAdapters {
  const receiptPrinter = {
    bluetooth,
    loadRasterizer: () => Promise.resolve(createSkiaRasterizer({ families: ['sans-serif'] })),
  };
  return {
    getHardwareId,
    reportError,
    getCurrentLocation,
    printDocument,
    sharePdf,
    shareCsv,
    pickFile,
    openAppSettings: () => Linking.openSettings(),
    camera: nativeCamera,
    // iOS allows Bluetooth Classic only with accessories in Apple's MFi programme.
    receiptPrinter: Platform.OS === 'android' ? receiptPrinter : null,
  };
}
