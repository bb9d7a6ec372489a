import type { Locale } from '@shared/profile';

/** The short not-a-medical-device notice, for Welcome, Review, Profile and every export. */
export const SHORT_NOTICE: Record<Locale, { title: string; body: string }> = {
  en: {
    title: 'Not a medical device',
    body: 'Sutura is a personal record of your work. It gives no diagnosis, treatment or medical advice.',
  },
  sk: {
    title: 'Nie je zdravotnícka pomôcka',
    body: 'Sutura je osobný záznam vašej práce. Neposkytuje diagnózu, liečbu ani lekárske rady.',
  },
  cs: {
    title: 'Není zdravotnický prostředek',
    body: 'Sutura je osobní záznam vaší práce. Neposkytuje diagnózu, léčbu ani lékařské rady.',
  },
};

/** Returns the short notice in `locale` as one line. */
export function formatShortNotice(locale: Locale): string {
  const { title, body } = SHORT_NOTICE[locale];
  return `${title}. ${body}`;
}
