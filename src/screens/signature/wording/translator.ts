import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters, type Formatters } from '@/i18n/formatters';

export const NAMESPACES = ['signature', 'certificate', 'common'] as const;

/** What a wording function needs to turn stored codes into text in one language. */
export interface Translator extends Formatters {
  t: TFunction<typeof NAMESPACES>;
}

export function useTranslator(): Translator {
  const { t } = useTranslation(NAMESPACES);
  return { t, ...useFormatters() };
}
