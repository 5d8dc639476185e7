// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18next = createInstance();

void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text goes to native views. The report escapes it where it builds HTML.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;
