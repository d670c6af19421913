import { createI18n, type Language } from '@/i18n/create-i18n';
import { createFormatters } from '@/i18n/formatters';
import { NAMESPACES, type Translator } from '@/screens/signature/wording/translator';

/** Its dates have plain spaces, so that an expected sentence reads as it is typed. */
export function createTranslator(language: Language = 'en'): Translator {
  const formatters = createFormatters(language);
  return {
    ...formatters,
    t: createI18n().getFixedT(language, NAMESPACES),
    formatDate: (time) => formatters.formatDate(time).replaceAll('\u00A0', ' '),
  };
}
