const SETTING_NAMES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_BUGSNAG_API_KEY',
] as const;

type SettingName = (typeof SETTING_NAMES)[number];
export type Settings = Record<SettingName, string>;

/** The app runs without crash reports, so their key is the only optional setting. */
export const OPTIONAL_SETTING_NAME: SettingName = 'EXPO_PUBLIC_BUGSNAG_API_KEY';

/** Expo inlines only literal `process.env.NAME` expressions, so each name is spelled out. */
export function readSettings(): Settings {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? '',
  };
}

export function findMissingSettings(settings: Settings): SettingName[] {
  return SETTING_NAMES.filter((name) => settings[name].trim() === '');
}
