import { createI18n, type Language } from '@/i18n/create-i18n';
import { createFormatters } from '@/i18n/formatters';
import { NAMESPACES, type Translator } from '@/screens/signature/wording/translator';

export function createTranslator(language: Language = 'en'): Translator {
  return { t: createI18n().getFixedT(language, NAMESPACES), ...createFormatters(language) };
}
