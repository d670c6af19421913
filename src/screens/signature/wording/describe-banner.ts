import type { Inspection } from '@/core/inspection-schema';
import { findDecidingSigner } from '@/core/verdict/rank-verdicts';
import type { Reason, Signer } from '@/core/verdict/schema';

import { describeReason } from './describe-reason';
import { describeSignerName } from './describe-signer';
import { classifyTimeEvidence } from './describe-time';
import { getSigningTime, isSeal } from './signer-facts';
import type { Translator } from './translator';

const TITLE_KEYS = {
  verified: 'valid',
  certificate_expired: 'expired',
  certificate_not_yet_valid: 'notYetValid',
  issuer_not_listed: 'untrusted',
  service_not_granted: 'untrusted',
  key_usage_not_allowed: 'unsuitable',
  certificate_revoked: 'revoked',
  signer_certificate_missing: 'unverifiable',
  unsupported_algorithm: 'unverifiable',
  signature_unreadable: 'unverifiable',
  digest_mismatch: 'invalid',
  signature_mismatch: 'invalid',
  signing_certificate_mismatch: 'invalid',
  modified_after_signing: 'invalid',
  incomplete_coverage: 'invalid',
} as const satisfies Record<Reason, string>;

export interface BannerText {
  title: string;
  subtitle: string;
}

export function describeBanner(
  { signers, documentTimestamps }: Pick<Inspection, 'signers' | 'documentTimestamps'>,
  translator: Translator,
): BannerText {
  const { t } = translator;
  const signer = findDecidingSigner(signers);
  if (!signer) {
    const isTimestamped = documentTimestamps.some(({ status }) => status === 'verified');
    const subtitle = t(isTimestamped ? 'banner.timestampOnly' : 'banner.unsigned');
    return { title: t('banner.title.unsigned'), subtitle };
  }
  if (signers.length === 1) return describeOnlySigner(signer, translator);

  const count = signers.filter(({ verdict }) => verdict !== 'valid').length;
  if (count === 0) {
    return { title: t('banner.title.allValid'), subtitle: describeNames(signers, translator) };
  }
  return {
    title: t(`banner.title.${TITLE_KEYS[signer.reason]}`),
    subtitle: t('banner.attention', { count, total: signers.length }),
  };
}

function describeOnlySigner(signer: Signer, translator: Translator): BannerText {
  const { t } = translator;
  const isValidSeal = signer.verdict === 'valid' && isSeal(signer);
  // Only these verdicts establish who signed. Anyone can put a name in a certificate.
  const isIdentified = signer.verdict === 'valid' || signer.verdict === 'expired';
  return {
    title: t(`banner.title.${isValidSeal ? 'validSeal' : TITLE_KEYS[signer.reason]}`),
    subtitle: isIdentified
      ? describeSigning(signer, translator)
      : describeReason(signer, translator).title,
  };
}

function describeSigning(signer: Signer, translator: Translator): string {
  const { t, formatDate } = translator;
  const key = isSeal(signer) ? 'banner.sealedBy' : 'banner.signedBy';
  const name = describeSignerName(signer, translator);
  const isContradicted = classifyTimeEvidence(signer) === 'contradicted';
  const time = isContradicted ? signer.provenTime : getSigningTime(signer);
  return time ? t(`${key}On`, { name, date: formatDate(time) }) : t(key, { name });
}

function describeNames(signers: readonly Signer[], translator: Translator): string {
  const { t } = translator;
  const names = new Set(signers.map((signer) => describeSignerName(signer, translator)));
  const [first = '', second] = names;
  if (!second) return t('banner.signedBy', { name: first });
  if (names.size === 2) return t('banner.signedByTwo', { first, second });
  return t('banner.signedByMany', { name: first, count: names.size - 1 });
}
