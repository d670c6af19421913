import type { Signer } from '@/core/verdict/schema';

import {
  describeRevocationDate,
  explainTrustFailure,
  explainValidityFailure,
} from './describe-reason';
import type { Finding } from './finding';
import { getSigningTime, hasSignedVersion, isUnverifiable } from './signer-facts';
import type { Translator } from './translator';

/**
 * Integrity, trust, validity and revocation, with the warnings that qualify them. A failure
 * gives its cause, unless it is the one that decided the verdict, which the card explains above.
 */
export function describeChecks(
  signer: Signer,
  currentTime: Date,
  translator: Translator,
): Finding[] {
  return [
    describeIntegrity(signer, translator),
    ...describeWeakAlgorithm(signer, translator),
    describeTrust(signer, translator),
    ...describeKeyUsage(signer, translator),
    ...describeValidity(signer, currentTime, translator),
    describeRevocation(signer, translator),
  ];
}

function describeIntegrity(signer: Signer, { t }: Translator): Finding {
  if (isUnverifiable(signer)) return { status: 'info', title: t('checks.integrity.notChecked') };
  if (signer.checks.integrity !== 'intact') {
    return { status: 'failed', title: t('checks.integrity.failed') };
  }
  if (signer.parentId) {
    return { status: 'passed', title: t('checks.integrity.intactCountersignature') };
  }
  const key = hasSignedVersion(signer) ? 'intactVersion' : 'intact';
  return { status: 'passed', title: t(`checks.integrity.${key}`) };
}

function describeWeakAlgorithm(
  { isAlgorithmWeak, algorithm }: Signer,
  { t }: Translator,
): Finding[] {
  if (!isAlgorithmWeak || !algorithm) return [];
  const description = t('checks.weakAlgorithm.description', { algorithm });
  return [{ status: 'warning', title: t('checks.weakAlgorithm.title'), description }];
}

function describeTrust(signer: Signer, translator: Translator): Finding {
  const { t } = translator;
  const { trust } = signer.checks;
  if (trust.status === 'not_checked') {
    return { status: 'info', title: t('checks.trust.notChecked') };
  }
  if (trust.status !== 'granted') {
    const cause = explainTrustFailure(signer, translator)?.title;
    const description = signer.reason === trust.status ? undefined : cause;
    return { status: 'failed', title: t('checks.trust.failed'), description };
  }
  const level = signer.chain[0]?.isKeyOnSecureDevice ? 'qualifiedOnSecureDevice' : 'qualified';
  return {
    status: 'passed',
    title: t(`checks.trust.${trust.service.country}`),
    description: t(`checks.trust.${signer.isQualified ? level : 'notQualified'}`),
  };
}

function describeKeyUsage({ checks }: Signer, { t }: Translator): Finding[] {
  return checks.isKeyUsageAllowed ? [] : [{ status: 'failed', title: t('checks.keyUsage.failed') }];
}

function describeValidity(signer: Signer, currentTime: Date, translator: Translator): Finding[] {
  const { t, formatDate } = translator;
  const { validity } = signer.checks;
  const [certificate] = signer.chain;
  if (!certificate || validity === 'not_checked') {
    return [{ status: 'info', title: t('checks.validity.notChecked') }];
  }
  if (validity !== 'valid') {
    const cause = explainValidityFailure(signer, translator)?.title;
    const description = signer.reason === validity ? undefined : cause;
    return [{ status: 'expired', title: t('checks.validity.failed'), description }];
  }
  if (!getSigningTime(signer)) {
    const description = t('reasons.undated', { date: formatDate(signer.verificationTime) });
    return [{ status: 'passed', title: t('checks.validity.withinDates'), description }];
  }

  // A revoked or untrusted certificate is never called valid, whatever its dates.
  const key = signer.verdict === 'valid' ? 'valid' : 'withinDates';
  const passed: Finding = { status: 'passed', title: t(`checks.validity.${key}`) };
  if (currentTime <= new Date(certificate.notAfter)) return [passed];
  const date = formatDate(certificate.notAfter);
  // Strings from toISOString compare in time order.
  const isTimestampedWhileValid = signer.timestamps.some(
    ({ status, time }) =>
      status === 'verified' &&
      time &&
      time >= certificate.notBefore &&
      time <= certificate.notAfter,
  );
  if (isTimestampedWhileValid) {
    return [{ ...passed, description: t('checks.validity.expiredSinceProven', { date }) }];
  }
  const title = t('checks.expiredSince.title', { date });
  return [passed, { status: 'warning', title, description: t('checks.expiredSince.description') }];
}

function describeRevocation(signer: Signer, translator: Translator): Finding {
  const { t, formatDate } = translator;
  const { revocation } = signer.checks;
  switch (revocation.status) {
    case 'not_checked':
      return {
        status: 'info',
        title: t('checks.revocation.notChecked'),
        // Without a certificate, the file's revocation data was not looked at.
        description: signer.chain[0] && t(`checks.revocation.${revocation.cause}`),
      };
    case 'good':
      return {
        status: 'passed',
        title: t('checks.revocation.good', { date: formatDate(revocation.asOf) }),
        description: t(`checks.revocation.${revocation.source}`),
      };
    case 'revoked':
      return {
        status: 'failed',
        title:
          signer.reason === 'certificate_revoked'
            ? t('checks.revocation.failed')
            : describeRevocationDate(signer, revocation, translator),
        description: t(`checks.revocation.${revocation.source}`),
      };
    case 'revoked_after_signing':
      return {
        status: 'warning',
        title: describeRevocationDate(signer, revocation, translator),
        description: t(
          `checks.revocation.${signer.provenTime ? 'afterProvenTime' : 'afterUnprovenTime'}`,
        ),
      };
  }
}
