import { areBytesEqual } from '../bytes';
import { type Certificate, parseReadableCertificates } from '../certificate/parse-certificate';
import { hashParts } from '../crypto/compute-digest';
import type { CryptoProvider } from '../crypto/provider';
import { readHashAlgorithm } from './algorithm-uris';
import { findElements, readBase64, type XmlElement } from './xml-tree';

// Real signatures carry a handful of each, and every certificate is hashed for every reference.
const MAX_CERTIFICATE_COUNT = 50;
const MAX_CERTIFICATE_REFERENCE_COUNT = 10;

/** Parses base64 certificate elements, skipping those that are unreadable. */
export function readCertificates(elements: readonly XmlElement[]): Certificate[] {
  return parseReadableCertificates(
    elements.slice(0, MAX_CERTIFICATE_COUNT).flatMap((element) => readBase64(element) ?? []),
  );
}

/** The `Cert` elements of `SigningCertificate` and `SigningCertificateV2` (EN 319 132-1 §5.2.2). */
export function findCertificateReferences(signedProperties: XmlElement | undefined): XmlElement[] {
  return ['SigningCertificate', 'SigningCertificateV2']
    .flatMap((name) => findElements(signedProperties, 'SignedSignatureProperties', name, 'Cert'))
    .slice(0, MAX_CERTIFICATE_REFERENCE_COUNT);
}

/** `unsupported`: no reference matches, and one of them uses an unknown hash algorithm. */
export function matchCertificateReferences(
  certificate: Certificate,
  references: readonly XmlElement[],
  crypto: CryptoProvider,
): 'match' | 'mismatch' | 'unsupported' {
  let outcome: 'mismatch' | 'unsupported' = 'mismatch';
  for (const reference of references) {
    const algorithm = readHashAlgorithm(findElements(reference, 'CertDigest', 'DigestMethod')[0]);
    if (!algorithm) {
      outcome = 'unsupported';
      continue;
    }
    const [digestValue] = findElements(reference, 'CertDigest', 'DigestValue');
    const expectedDigest = digestValue && readBase64(digestValue);
    const digest = hashParts(algorithm, [certificate.der], crypto);
    if (expectedDigest && areBytesEqual(digest, expectedDigest)) return 'match';
  }
  return outcome;
}
