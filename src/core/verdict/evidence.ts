import type { Certificate } from '../certificate/parse-certificate';
import type { HashAlgorithm, SignatureAlgorithm } from '../crypto/provider';
import type { IntegrityStatus, SignatureLocation, Timestamp } from './schema';

export interface RevocationData {
  /** Encoded CertificateList values. */
  crls: Uint8Array[];
  /** Encoded OCSPResponse or BasicOCSPResponse values. */
  ocspResponses: Uint8Array[];
}

/** What a format (CMS, PDF, XML) establishes about one signature, before trust is evaluated. */
export interface SignatureEvidence {
  location: SignatureLocation;
  integrity: IntegrityStatus;
  signerCertificate: Certificate | null;
  /** Every certificate that the file offers for building a path. */
  embeddedCertificates: Certificate[];
  signatureAlgorithm: SignatureAlgorithm | null;
  /** The hash of the content, which can differ from the hash of `signatureAlgorithm`. */
  digestAlgorithm: HashAlgorithm | null;
  declaredTime: Date | null;
  timestamps: Timestamp[];
  revocationData: RevocationData;
  countersignatures: SignatureEvidence[];
}

/** The evidence of a signature that is present, but from which nothing can be read. */
export function createUnreadableEvidence(location: SignatureLocation): SignatureEvidence {
  return {
    location,
    integrity: 'signature_unreadable',
    signerCertificate: null,
    embeddedCertificates: [],
    signatureAlgorithm: null,
    digestAlgorithm: null,
    declaredTime: null,
    timestamps: [],
    revocationData: { crls: [], ocspResponses: [] },
    countersignatures: [],
  };
}
