import type { ListedService, Reason, Signer } from '@/core/verdict/schema';

/** These reasons say nothing about whether the content was altered. */
const UNVERIFIABLE_REASONS: readonly Reason[] = [
  'signer_certificate_missing',
  'unsupported_algorithm',
  'signature_unreadable',
];

export function isUnverifiable({ reason }: Signer): boolean {
  return UNVERIFIABLE_REASONS.includes(reason);
}

export function isSeal({ chain }: Signer): boolean {
  return chain[0]?.purpose === 'seal';
}

export function getSigningTime({ declaredTime, provenTime }: Signer): string | null {
  return declaredTime ?? provenTime;
}

/** The service at the end of the signer's chain, whether or not it is granted. */
export function getListedService({ checks: { trust } }: Signer): ListedService | null {
  return 'service' in trust ? trust.service : null;
}

/** Whether the PDF has an earlier revision whose bytes this signer is known to have signed. */
export function hasSignedVersion({ location, parentId, checks }: Signer): boolean {
  const isEarlierRevision = location.type === 'pdf' && location.signedVersionLength !== null;
  const isRevisionIntact = ['intact', 'modified_after_signing'].includes(checks.integrity);
  return isEarlierRevision && isRevisionIntact && parentId === null;
}
