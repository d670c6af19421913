import type { CertificateDetails } from '@/core/certificate/details-schema';
import type { ListedService, Signer } from '@/core/verdict/schema';

import { getListedService } from '../signature/wording/signer-facts';

/** A certificate, with what the verification of its signer established about it. */
export interface ChainCertificate {
  certificate: CertificateDetails;
  /** Null unless the certificate is the trust anchor. */
  service: ListedService | null;
  /** Whether the chain ends at a granted service. */
  isTrusted: boolean;
  isQualified: boolean;
  revokedAt: string | null;
}

export function findChainCertificate(signer: Signer, chainIndex: number): ChainCertificate | null {
  const { chain, checks } = signer;
  const certificate = chain[chainIndex];
  if (!certificate) return null;
  const { revocation } = checks;
  const isTrusted = checks.trust.status === 'granted';
  const isRevoked = 'revokedAt' in revocation && revocation.chainIndex === chainIndex;
  return {
    certificate,
    service: chainIndex === chain.length - 1 ? getListedService(signer) : null,
    isTrusted,
    isQualified: chainIndex === 0 ? signer.isQualified : isTrusted && certificate.claimsQualified,
    revokedAt: isRevoked ? revocation.revokedAt : null,
  };
}
