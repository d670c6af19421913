import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

import { hashParts } from '../crypto/compute-digest';
import type { CryptoProvider, HashAlgorithm } from '../crypto/provider';
import { readBasicConstraints, readExtendedKeyUsages, readKeyUsages } from './constraints';
import { describeName } from './describe-name';
import type { CertificateDetails } from './details-schema';
import { readHolderIdentifiers } from './holder-identifiers';
import type { Certificate } from './parse-certificate';
import { readPolicies } from './policies';
import { describePublicKey } from './public-key';
import { readQualifiedStatements } from './qualified-statements';

/** An authority is in the chain of many signers. */
const detailsByCertificate = new WeakMap<Certificate, CertificateDetails>();

/** Never throws: a field that cannot be read is null or empty. */
export function describeCertificate(
  certificate: Certificate,
  crypto: CryptoProvider,
): CertificateDetails {
  const details = detailsByCertificate.get(certificate) ?? readDetails(certificate, crypto);
  detailsByCertificate.set(certificate, details);
  return details;
}

function readDetails(certificate: Certificate, crypto: CryptoProvider): CertificateDetails {
  const key = describePublicKey(certificate);
  return {
    der: toBase64(certificate.der),
    subject: describeName(certificate.subject),
    issuer: describeName(certificate.issuer),
    identifiers: readHolderIdentifiers(certificate.subject),
    notBefore: certificate.notBefore.toISOString(),
    notAfter: certificate.notAfter.toISOString(),
    isCertificateAuthority: readBasicConstraints(certificate)?.isCertificateAuthority ?? false,
    keyUsages: readKeyUsages(certificate),
    extendedKeyUsages: readExtendedKeyUsages(certificate),
    ...readPolicies(certificate),
    ...readQualifiedStatements(certificate),
    keyDescription: key && `${key.type} ${key.strength}`,
    serialNumber: certificate.serialNumber,
    sha256Fingerprint: computeFingerprint(certificate, 'sha256', crypto),
    sha1Fingerprint: computeFingerprint(certificate, 'sha1', crypto),
  };
}

function computeFingerprint(
  { der }: Certificate,
  algorithm: HashAlgorithm,
  crypto: CryptoProvider,
): string {
  return toHex(hashParts(algorithm, [der], crypto)).toUpperCase();
}
