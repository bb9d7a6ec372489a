import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormatters, type Formatters } from '@/lib/format/formatters';
import { i18n } from '@/lib/i18n';
import { useSettingsStore } from '@/stores/settingsStore';
import { LOCALES, type Locale } from '@shared/profile';

/** Applies the chosen language, or else the device's first supported one, or else English. */
export function useApplyLanguageSetting(): void {
  const language = useSettingsStore((settings) => settings.language);
  const deviceLocale = useLocales()
    .map(({ languageCode }) => LOCALES.find((locale) => locale === languageCode))
    .find((locale) => locale !== undefined);
  const activeLocale = language === 'device' ? (deviceLocale ?? 'en') : language;
  useLayoutEffect(() => {
    void i18n.changeLanguage(activeLocale);
  }, [activeLocale]);
}

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function useFormatters(): Formatters {
  return getFormatters(useLocale());
}
