import type { FieldProps } from '@/components/field';
import type { CertificateDetails } from '@/core/certificate/details-schema';
import type { Signer } from '@/core/verdict/schema';

import type { Translator } from './translator';

/** No field for an absent value. */
export function createField(label: string, value: string | null | undefined): FieldProps[] {
  return value ? [{ label, value }] : [];
}

export function listIdentifierFields(
  { identifiers }: CertificateDetails,
  { t }: Translator,
): FieldProps[] {
  return identifiers.map(({ type, value }) => ({
    label: t(`certificate:identifiers.${type}`),
    value,
    isCode: true,
  }));
}

export function listLimitFields(
  { valueLimit, usageLimits }: CertificateDetails,
  { t, formatAmount }: Translator,
): FieldProps[] {
  const amount = valueLimit && formatAmount(valueLimit.amount, valueLimit.currency);
  return [
    ...createField(t('certificate:use.valueLimit'), amount),
    ...createField(t('certificate:use.usageLimit'), usageLimits.join('\n\n')),
  ];
}

export function listHolderFields(
  certificate: CertificateDetails,
  translator: Translator,
): FieldProps[] {
  return [
    ...listIdentifierFields(certificate, translator),
    ...createField(translator.t('certificate:name.organization'), certificate.subject.organization),
  ];
}

export function listAuthorityFields({ chain, algorithm }: Signer, { t }: Translator): FieldProps[] {
  return [
    ...createField(t('fields.issuer'), chain[0]?.issuer.displayName),
    ...createField(t('fields.algorithm'), algorithm),
  ];
}
