import type { LinkVerifier } from '../certificate/link-verifier';
import type { Certificate } from '../certificate/parse-certificate';
import type { TaskContext } from '../context';

/** RFC 5280 §5.3.1. */
export const ReasonCode = { CertificateHold: 6, RemoveFromCrl: 8 } as const;

export interface Revocation {
  revokedAt: Date;
  /** A suspension, which the issuer can lift. */
  isHold: boolean;
}

/** What an authentic CRL or OCSP response says about one certificate. */
export interface StatusStatement {
  source: 'crl' | 'ocsp';
  /** Null when the certificate is not revoked. */
  revocation: Revocation | null;
  thisUpdate: Date;
  nextUpdate: Date | null;
  /** Certificates that expired from this time on are still reported; null when none are. */
  archiveCutoff: Date | null;
}

export interface StatusQuery {
  certificate: Certificate;
  issuer: Certificate;
  embeddedCertificates: readonly Certificate[];
  linkVerifier: LinkVerifier;
}

/** One CRL or OCSP response. */
export interface RevocationSource {
  /** Whether it claims to be about `certificate`. Nothing is verified. */
  matchesCertificate(certificate: Certificate): boolean;
  /** Returns null when it is not authentic or establishes nothing. */
  queryStatus(query: StatusQuery, context: TaskContext): Promise<StatusStatement | null>;
}
