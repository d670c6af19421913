import type { enResources } from '@/i18n/locales/en/resources';

import type { Translator } from '../signature/wording/translator';

type Texts = typeof enResources.certificate;

const POLICY_KEYS: Record<string, keyof Texts['policies']> = {
  '2.5.29.32.0': 'any',
  // ETSI EN 319 411-2 §5.3.
  '0.4.0.194112.1.0': 'naturalPerson',
  '0.4.0.194112.1.1': 'legalPerson',
  '0.4.0.194112.1.2': 'naturalPersonSecureDevice',
  '0.4.0.194112.1.3': 'legalPersonSecureDevice',
  '0.4.0.194112.1.4': 'website',
  // ETSI TS 101 456 §5.2.
  '0.4.0.1456.1.1': 'directiveSecureDevice',
  '0.4.0.1456.1.2': 'directive',
  // ETSI EN 319 411-1 §5.3.
  '0.4.0.2042.1.1': 'normalized',
  '0.4.0.2042.1.2': 'normalizedSecureDevice',
  '0.4.0.2042.1.3': 'lightweight',
  // The arc of the Agenzia per l'Italia Digitale.
  '1.3.76.16.6': 'agid',
  '1.3.76.16.2.1': 'serviceCard',
};

const EXTENDED_KEY_USAGE_KEYS: Record<string, keyof Texts['extendedKeyUsages']> = {
  // RFC 5280 §4.2.1.12 and RFC 9336.
  '2.5.29.37.0': 'any',
  '1.3.6.1.5.5.7.3.1': 'serverAuthentication',
  '1.3.6.1.5.5.7.3.2': 'clientAuthentication',
  '1.3.6.1.5.5.7.3.3': 'codeSigning',
  '1.3.6.1.5.5.7.3.4': 'emailProtection',
  '1.3.6.1.5.5.7.3.8': 'timeStamping',
  '1.3.6.1.5.5.7.3.9': 'ocspSigning',
  '1.3.6.1.5.5.7.3.36': 'documentSigning',
  // Microsoft and Adobe.
  '1.3.6.1.4.1.311.10.3.12': 'documentSigning',
  '1.3.6.1.4.1.311.20.2.2': 'smartCardLogon',
  '1.2.840.113583.1.1.5': 'documentSigning',
};

export function describePolicy(oid: string, { t }: Translator): string {
  return t(`certificate:policies.${POLICY_KEYS[oid] ?? 'unknown'}`);
}

export function describeExtendedKeyUsage(oid: string, { t }: Translator): string {
  const key = EXTENDED_KEY_USAGE_KEYS[oid];
  return key
    ? t(`certificate:extendedKeyUsages.${key}`)
    : t('certificate:use.unknownUsage', { oid });
}
