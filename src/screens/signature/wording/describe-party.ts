import type { PartyName } from '@/core/certificate/details-schema';

import type { Translator } from './translator';

export function describePartyName(party: PartyName | undefined, { t }: Translator): string {
  return party?.displayName || t('certificate:unnamed');
}

/** Hermes has no Intl.DisplayNames, so a country outside the locale files keeps its code. */
export function describeCountry(countryCode: string, { t }: Translator): string {
  const names: Record<string, string> = t('certificate:countries', { returnObjects: true });
  return names[countryCode] ?? countryCode;
}
