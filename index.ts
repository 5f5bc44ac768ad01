import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { MissingSettingsScreen } from '@/app/common/FallbackScreens';
import { createNativeFirebaseClient } from '@/lib/backend/createNativeFirebaseClient';
import { findMissingSettings, OPTIONAL_SETTING_NAME, readSettings } from '@/lib/settings';
import { androidBluetooth } from '@/platform/native/bluetooth';
import { startCrashReports } from '@/platform/native/crashReports';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

function createRootElement(): ReactElement {
  const settings = readSettings();
  const reportError = startCrashReports(settings.EXPO_PUBLIC_BUGSNAG_API_KEY);

  const missingNames = findMissingSettings(settings);
  if (missingNames.some((name) => name !== OPTIONAL_SETTING_NAME)) {
    return createElement(MissingSettingsScreen, { names: missingNames });
  }

  const firebase = createNativeFirebaseClient({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  const platform = createNativeAdapters(reportError, androidBluetooth);
  return createElement(App, { firebase, platform });
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
