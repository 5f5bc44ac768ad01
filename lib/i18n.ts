// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not markup. The HTML renderer escapes its own output.
  interpolation: { escapeValue: false },
});

/** Translates a key of `locales/`. The language is fixed while the app runs. */
export const t = i18n.t;
