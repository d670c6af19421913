import type { Language } from '@/i18n/create-i18n';

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  it: 'Italiano',
  ro: 'Română',
  en: 'English',
};
