import { type BerElement, requireTag, Tag } from '../asn1/ber';
import { readOctetString } from '../asn1/values';
import { areBytesEqual } from '../bytes';
import { readHashAlgorithm } from '../certificate/algorithms';
import type { Certificate } from '../certificate/parse-certificate';
import { hashParts } from '../crypto/compute-digest';
import type { CryptoProvider, HashAlgorithm } from '../crypto/provider';
import { readOrNull } from '../read-or-null';
import type { IntegrityStatus } from '../verdict/schema';
import { getAttributeValues, readList } from './attributes';
import { AttributeType } from './identifiers';
import type { SignerInfo } from './signer-info';

interface CertificateReference {
  algorithm: HashAlgorithm | null;
  digest: Uint8Array;
}

const DEFAULT_ALGORITHMS: [string, HashAlgorithm][] = [
  [AttributeType.SigningCertificate, 'sha1'],
  [AttributeType.SigningCertificateV2, 'sha256'],
];

/** The first ESSCertID or ESSCertIDv2 names the signer's certificate (RFC 5035 §5.4). */
function readReference(value: BerElement, defaultAlgorithm: HashAlgorithm): CertificateReference {
  const [references] = readList(value);
  const [reference] = readList(references);
  const fields = readList(requireTag(reference, Tag.Sequence));
  const hasAlgorithm = fields[0]?.tag === Tag.Sequence;
  const algorithm = hasAlgorithm ? readHashAlgorithm(fields.shift()) : defaultAlgorithm;
  return { algorithm, digest: readOctetString(fields[0]) };
}

/** Checks the signed references to the signer's certificate. Having none is allowed. */
export function checkSigningCertificate(
  signer: SignerInfo,
  certificate: Certificate,
  crypto: CryptoProvider,
): IntegrityStatus {
  for (const [type, defaultAlgorithm] of DEFAULT_ALGORITHMS) {
    for (const value of getAttributeValues(signer.signedAttributes, type)) {
      const reference = readOrNull(() => readReference(value, defaultAlgorithm));
      if (!reference) return 'signing_certificate_mismatch';
      if (!reference.algorithm) return 'unsupported_algorithm';
      const digest = hashParts(reference.algorithm, [certificate.der], crypto);
      if (!areBytesEqual(digest, reference.digest)) return 'signing_certificate_mismatch';
    }
  }
  return 'intact';
}
