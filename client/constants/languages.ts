import type { Locale } from '@shared/profile';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  sk: 'Slovenčina',
  cs: 'Čeština',
  en: 'English',
};
