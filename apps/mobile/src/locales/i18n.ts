import { LANGUAGES, type Language } from '@home-energy/core/model/fields';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as locales from './index.ts';

type Translation = { [Name in keyof typeof locales]: (typeof locales)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function collectResources(language: Language) {
  const entries = Object.entries(locales).map(
    ([name, locale]) => [name, locale[language]] as const,
  );
  return { translation: Object.fromEntries(entries) };
}

function toLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** The first of the system's languages that the app supports. */
export function chooseLanguage(systemTags: readonly string[]): Language {
  return systemTags.map(toLanguage).find(Boolean) ?? 'en';
}

/** The system's regional variant of `language`, if it has one: `en-GB` for `en`. */
export function chooseLocale(language: string, systemTags: readonly string[]): string {
  // Some Linux browsers append a modifier that Intl rejects, as in `en-US@posix`.
  return systemTags.find((tag) => toLanguage(tag) === language)?.split('@')[0] ?? language;
}

export function initI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((name) => [name, collectResources(name)])),
    initAsync: false,
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
}
