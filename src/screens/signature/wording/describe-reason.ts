import type { RevocationCheck, Signer, TrustCheck } from '@/core/verdict/schema';

import { describeCountry, describePartyName } from './describe-party';
import { getCurrentStatus } from './describe-service';
import { describeLevel } from './describe-signer';
import { getSigningTime } from './signer-facts';
import type { Translator } from './translator';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface Explanation {
  title: string;
  description: string;
  /** What the reader should do next. */
  action?: string;
}

/** Explains the check that decided the signer's verdict. */
export function describeReason(signer: Signer, translator: Translator): Explanation {
  const { t } = translator;
  return (
    explainIntegrityFailure(signer, translator) ??
    explainTrustFailure(signer, translator) ??
    explainKeyUsageFailure(signer, translator) ??
    explainRevocation(signer, translator) ??
    explainValidityFailure(signer, translator) ?? {
      title: describeLevel(signer, translator),
      description: t('reasons.verified.description'),
    }
  );
}

function explainIntegrityFailure(signer: Signer, { t }: Translator): Explanation | null {
  const code =
    signer.reason === 'signer_certificate_missing' ? signer.reason : signer.checks.integrity;
  if (code === 'intact') return null;
  // A countersignature signs another signature, so its mismatch is not one of the document.
  const key = code === 'digest_mismatch' && signer.parentId ? 'countersignature_mismatch' : code;
  return t(`reasons.${key}`, { returnObjects: true });
}

export function explainTrustFailure(signer: Signer, translator: Translator): Explanation | null {
  const { t } = translator;
  const { trust } = signer.checks;
  if (trust.status === 'service_not_granted') return explainWithdrawal(signer, trust, translator);
  if (trust.status !== 'issuer_not_listed') return null;
  const issuer = signer.chain[0]?.issuer;
  const key = `reasons.issuer_not_listed.${trust.cause}` as const;
  return {
    title: t(`${key}.title`),
    description: t(`${key}.description`, {
      issuer: describePartyName(issuer, translator),
      country: describeCountry(issuer?.country ?? '', translator),
    }),
    action: t(`${key}.action`),
  };
}

function explainWithdrawal(
  signer: Signer,
  { service, wasGrantedWhenSigned }: Extract<TrustCheck, { status: 'service_not_granted' }>,
  { t, formatDate }: Translator,
): Explanation {
  const key = 'reasons.service_not_granted';
  const { status, since } = getCurrentStatus(service);
  const signingTime = getSigningTime(signer);
  const history = wasGrantedWhenSigned ? 'grantedWhenSigned' : 'notGrantedWhenSigned';
  return {
    title: t(`${key}.${status === 'withdrawn' ? 'withdrawnTitle' : 'title'}`, {
      date: formatDate(since),
    }),
    description: signingTime
      ? t(`${key}.${history}`, { date: formatDate(signingTime) })
      : t(`${key}.undated`),
    action: t(`${key}.${wasGrantedWhenSigned ? 'actionWhenGranted' : 'action'}`),
  };
}

function explainKeyUsageFailure({ checks }: Signer, { t }: Translator): Explanation | null {
  if (checks.isKeyUsageAllowed) return null;
  return t('reasons.key_usage_not_allowed', { returnObjects: true });
}

function explainRevocation(signer: Signer, translator: Translator): Explanation | null {
  const { t } = translator;
  const { revocation } = signer.checks;
  if (revocation.status !== 'revoked') return null;
  return {
    title: describeRevocationDate(signer, revocation, translator),
    description: t('reasons.certificate_revoked.description'),
    action: t('reasons.certificate_revoked.action'),
  };
}

export function describeRevocationDate(
  { chain }: Signer,
  { chainIndex, revokedAt }: Extract<RevocationCheck, { revokedAt: string }>,
  translator: Translator,
): string {
  const { t, formatDate } = translator;
  return t(`reasons.certificate_revoked.${chainIndex === 0 ? 'title' : 'authorityTitle'}`, {
    name: describePartyName(chain[chainIndex]?.subject, translator),
    date: formatDate(revokedAt),
  });
}

export function explainValidityFailure(signer: Signer, translator: Translator): Explanation | null {
  const { t, formatDate } = translator;
  const { validity, validityChainIndex } = signer.checks;
  const certificate = signer.chain[validityChainIndex];
  if (!certificate || validity === 'valid' || validity === 'not_checked') return null;

  const key = `reasons.${validity}` as const;
  const limit = validity === 'certificate_expired' ? certificate.notAfter : certificate.notBefore;
  const intervalMs = Math.abs(Date.parse(signer.verificationTime) - Date.parse(limit));
  const interval =
    intervalMs < DAY_MS
      ? t(`${key}.sameDay`)
      : t(`${key}.days`, { count: Math.round(intervalMs / DAY_MS) });
  return {
    title: t(`${key}.${validityChainIndex === 0 ? 'title' : 'authorityTitle'}`, {
      name: describePartyName(certificate.subject, translator),
      date: formatDate(limit),
    }),
    description: getSigningTime(signer)
      ? interval
      : t('reasons.undated', { date: formatDate(signer.verificationTime) }),
    action: t(`${key}.action`),
  };
}
