import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';

import { App } from '@/app/App';
import { createNativeFirebaseClient } from '@/lib/backend/createNativeFirebaseClient';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

import { connectEmulators, getEmulatorOptions } from '../emulators/connect';
import { PaperOverlay } from '../hardware/PaperOverlay';
import { createSimulatedPrinter } from '../hardware/simulatedPrinter';
import { DEFAULT_HARDWARE_STATE } from '../hardware/simulatedSettings';
import { reportToConsole } from '../reportToConsole';
import { PrinterControls } from './PrinterControls';

const firebase = connectEmulators(createNativeFirebaseClient(getEmulatorOptions()));
// Expo Go has the camera and Skia, but no Bluetooth Classic module.
const hardwareSettings = createStore(() => DEFAULT_HARDWARE_STATE);
const printer = createSimulatedPrinter(hardwareSettings);
const platform = createNativeAdapters(reportToConsole, printer.bluetooth);

// `--device-id=native` keeps the phone's own ID, which is unregistered until an admin adds it.
const hardwareId = process.env.EXPO_PUBLIC_DEV_HARDWARE_ID;
if (hardwareId && hardwareId !== 'native')
  platform.getHardwareId = () => Promise.resolve(hardwareId);

export default function PhoneApp(): ReactElement {
  return (
    <>
      <App firebase={firebase} platform={platform} />
      {platform.receiptPrinter && <PrinterControls settings={hardwareSettings} />}
      <PaperOverlay paper={printer.paper} />
    </>
  );
}
