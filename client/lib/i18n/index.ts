// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';
import '@formatjs/intl-pluralrules/locale-data/cs.js';
import { createInstance } from 'i18next';
import { cs } from '@/locales/cs';
import { en } from '@/locales/en';
import { sk } from '@/locales/sk';
import { formatOutOf } from './formatOutOf';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, sk: { translation: sk }, cs: { translation: cs } },
  initAsync: false,
  // React renders translations as text, and the PDF template escapes what it inserts.
  interpolation: { escapeValue: false },
});
void i18n.init();
i18n.services.formatter?.add('outOf', formatOutOf);
