import type { IntegrityStatus, Reason, Signer, SignerVerdict } from './schema';

const VERDICTS: Record<Reason, SignerVerdict> = {
  digest_mismatch: 'invalid',
  signature_mismatch: 'invalid',
  signing_certificate_mismatch: 'invalid',
  modified_after_signing: 'invalid',
  incomplete_coverage: 'invalid',
  signer_certificate_missing: 'untrusted',
  unsupported_algorithm: 'untrusted',
  signature_unreadable: 'untrusted',
  issuer_not_listed: 'untrusted',
  service_not_granted: 'untrusted',
  key_usage_not_allowed: 'untrusted',
  certificate_revoked: 'untrusted',
  certificate_expired: 'expired',
  certificate_not_yet_valid: 'expired',
  verified: 'valid',
};

/** False both for an intact signature and for one that cannot be checked. */
export function isAlterationShown(integrity: IntegrityStatus): boolean {
  return integrity !== 'intact' && VERDICTS[integrity] === 'invalid';
}

function findReason(checks: Signer['checks']): Reason {
  const { integrity, trust, isKeyUsageAllowed, revocation, validity } = checks;
  if (integrity !== 'intact') return integrity;
  if (trust.status === 'not_checked' || validity === 'not_checked') {
    return 'signer_certificate_missing';
  }
  if (trust.status !== 'granted') return trust.status;
  if (!isKeyUsageAllowed) return 'key_usage_not_allowed';
  if (revocation.status === 'revoked') return 'certificate_revoked';
  if (validity !== 'valid') return validity;
  return 'verified';
}

/** The first failing check decides. */
export function decideVerdict(checks: Signer['checks']): Pick<Signer, 'verdict' | 'reason'> {
  const reason = findReason(checks);
  return { verdict: VERDICTS[reason], reason };
}
