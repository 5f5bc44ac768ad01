import { findMissingSettings } from './settings';

it('names each setting that is empty', () => {
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'id',
    EXPO_PUBLIC_BUGSNAG_API_KEY: '',
  };

  expect(findMissingSettings(settings)).toEqual([
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_BUGSNAG_API_KEY',
  ]);
});
