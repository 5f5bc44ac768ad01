import { initializeApp } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { App } from '@/app/App';
import { createFirebaseClient } from '@/lib/backend/firebaseClient';

import { browserAdapters, simulatedPrinter } from './browserAdapters';
import { PhoneFrame } from './PhoneFrame';
import { installAirplaneMode } from './simulatedDevice';
import { connectEmulators, getEmulatorOptions } from '../emulators/connect';
import { PaperOverlay } from '../hardware/PaperOverlay';

const MAX_PHONE_WIDTH = 500;

function createRootElement(): ReactElement {
  if (window.innerWidth > MAX_PHONE_WIDTH) return <PhoneFrame />;
  installAirplaneMode();
  const firebase = createFirebaseClient(
    initializeApp(getEmulatorOptions()),
    browserLocalPersistence,
  );
  return (
    <>
      <App firebase={connectEmulators(firebase)} platform={browserAdapters} />
      <PaperOverlay paper={simulatedPrinter.paper} />
    </>
  );
}

const rootElement = createRootElement();

export default function BrowserApp(): ReactElement {
  return rootElement;
}
