import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { createNativeFirebaseClient } from '@/lib/backend/createNativeFirebaseClient';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

import { connectEmulators, getEmulatorOptions } from '../emulators/connect';
import { reportToConsole } from '../reportToConsole';

const firebase = connectEmulators(createNativeFirebaseClient(getEmulatorOptions()));
const platform = createNativeAdapters(reportToConsole);

// `--device-id=native` keeps the phone's own ID, which is unregistered until an admin adds it.
const hardwareId = process.env.EXPO_PUBLIC_DEV_HARDWARE_ID;
if (hardwareId && hardwareId !== 'native')
  platform.getHardwareId = () => Promise.resolve(hardwareId);

export default function PhoneApp(): ReactElement {
  return <App firebase={firebase} platform={platform} />;
}
