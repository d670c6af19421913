// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { enResources } from './locales/en/resources';
import { itResources } from './locales/it/resources';
import { roResources } from './locales/ro/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof enResources;
  }
}

export const resources = { en: enResources, it: itResources, ro: roResources };

export type Language = keyof typeof resources;

/** The first of the system's languages that the app has, else English. */
export function selectLanguage(systemLanguageCodes: readonly (string | null)[]): Language {
  const isLanguage = (code: string | null): code is Language => code !== null && code in resources;
  return systemLanguageCodes.find(isLanguage) ?? 'en';
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
