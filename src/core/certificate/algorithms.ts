import { type BerElement, getContextTag, readChildren, requireTag, Tag } from '../asn1/ber';
import { readInteger, readObjectIdentifier } from '../asn1/values';
import type { HashAlgorithm, SignatureAlgorithm } from '../crypto/provider';

export const RSA_ENCRYPTION = '1.2.840.113549.1.1.1';
export const RSA_PSS = '1.2.840.113549.1.1.10';
export const EC_PUBLIC_KEY = '1.2.840.10045.2.1';
const MGF1 = '1.2.840.113549.1.1.8';

const DIGEST_HASHES = new Map<string, HashAlgorithm>([
  ['1.3.14.3.2.26', 'sha1'],
  ['2.16.840.1.101.3.4.2.4', 'sha224'],
  ['2.16.840.1.101.3.4.2.1', 'sha256'],
  ['2.16.840.1.101.3.4.2.2', 'sha384'],
  ['2.16.840.1.101.3.4.2.3', 'sha512'],
  ['2.16.840.1.101.3.4.2.7', 'sha3-224'],
  ['2.16.840.1.101.3.4.2.8', 'sha3-256'],
  ['2.16.840.1.101.3.4.2.9', 'sha3-384'],
  ['2.16.840.1.101.3.4.2.10', 'sha3-512'],
]);

const RSA_PKCS1_HASHES = new Map<string, HashAlgorithm>([
  ['1.2.840.113549.1.1.5', 'sha1'],
  ['1.3.14.3.2.29', 'sha1'],
  ['1.2.840.113549.1.1.14', 'sha224'],
  ['1.2.840.113549.1.1.11', 'sha256'],
  ['1.2.840.113549.1.1.12', 'sha384'],
  ['1.2.840.113549.1.1.13', 'sha512'],
  ['2.16.840.1.101.3.4.3.13', 'sha3-224'],
  ['2.16.840.1.101.3.4.3.14', 'sha3-256'],
  ['2.16.840.1.101.3.4.3.15', 'sha3-384'],
  ['2.16.840.1.101.3.4.3.16', 'sha3-512'],
]);

const ECDSA_HASHES = new Map<string, HashAlgorithm>([
  ['1.2.840.10045.4.1', 'sha1'],
  ['1.2.840.10045.4.3.1', 'sha224'],
  ['1.2.840.10045.4.3.2', 'sha256'],
  ['1.2.840.10045.4.3.3', 'sha384'],
  ['1.2.840.10045.4.3.4', 'sha512'],
  ['2.16.840.1.101.3.4.3.9', 'sha3-224'],
  ['2.16.840.1.101.3.4.3.10', 'sha3-256'],
  ['2.16.840.1.101.3.4.3.11', 'sha3-384'],
  ['2.16.840.1.101.3.4.3.12', 'sha3-512'],
]);

/** BSI TR-03111 §5.2.1: r followed by s, without the ASN.1 wrapper. */
const PLAIN_ECDSA_HASHES = new Map<string, HashAlgorithm>([
  ['0.4.0.127.0.7.1.1.4.1.1', 'sha1'],
  ['0.4.0.127.0.7.1.1.4.1.2', 'sha224'],
  ['0.4.0.127.0.7.1.1.4.1.3', 'sha256'],
  ['0.4.0.127.0.7.1.1.4.1.4', 'sha384'],
  ['0.4.0.127.0.7.1.1.4.1.5', 'sha512'],
]);

export interface AlgorithmIdentifier {
  oid: string;
  parameters: BerElement | undefined;
}

export function readAlgorithmIdentifier(element: BerElement | undefined): AlgorithmIdentifier {
  const [oid, parameters] = readChildren(requireTag(element, Tag.Sequence));
  return { oid: readObjectIdentifier(oid), parameters };
}

/**
 * Returns null for an unsupported hash, MD5 included. Some signing software writes an RSA signature
 * algorithm where a digest algorithm belongs; that names a hash too.
 */
export function readHashAlgorithm(element: BerElement | undefined): HashAlgorithm | null {
  const { oid } = readAlgorithmIdentifier(element);
  return DIGEST_HASHES.get(oid) ?? RSA_PKCS1_HASHES.get(oid) ?? null;
}

/**
 * Returns null for an unsupported algorithm. `digestAlgorithm` supplies the hash when the identifier
 * names only a key type, as `rsaEncryption` does in a SignerInfo (RFC 3370 §3.2).
 */
export function readSignatureAlgorithm(
  element: BerElement | undefined,
  digestAlgorithm: HashAlgorithm | null = null,
): SignatureAlgorithm | null {
  const { oid, parameters } = readAlgorithmIdentifier(element);
  if (oid === RSA_PSS) return readPssParameters(parameters);

  const rsaHash = oid === RSA_ENCRYPTION ? digestAlgorithm : RSA_PKCS1_HASHES.get(oid);
  if (rsaHash) return { scheme: 'rsa-pkcs1', hash: rsaHash };

  const ecdsaHash = oid === EC_PUBLIC_KEY ? digestAlgorithm : ECDSA_HASHES.get(oid);
  if (ecdsaHash) return { scheme: 'ecdsa', hash: ecdsaHash, encoding: 'der' };

  const plainHash = PLAIN_ECDSA_HASHES.get(oid);
  return plainHash ? { scheme: 'ecdsa', hash: plainHash, encoding: 'ieee-p1363' } : null;
}

/** RFC 4055 §3.1. The crypto provider uses one hash for both the message and the mask. */
function readPssParameters(parameters: BerElement | undefined): SignatureAlgorithm | null {
  if (parameters?.tag !== Tag.Sequence) return null;
  const fields = readChildren(parameters);
  const [hashField, maskField, saltField, trailerField] = [0, 1, 2, 3].map((tagNumber) => {
    const field = fields.find(({ tag }) => tag === getContextTag(tagNumber));
    return field && readChildren(field)[0];
  });
  const hash = hashField ? readHashAlgorithm(hashField) : 'sha1';
  const maskHash = maskField ? readMaskHash(maskField) : 'sha1';
  const saltLength = saltField ? readInteger(saltField) : 20;
  const trailer = trailerField ? readInteger(trailerField) : 1;
  if (!hash || maskHash !== hash || saltLength < 0 || trailer !== 1) return null;
  return { scheme: 'rsa-pss', hash, saltLength };
}

function readMaskHash(element: BerElement): HashAlgorithm | null {
  const { oid, parameters } = readAlgorithmIdentifier(element);
  return oid === MGF1 ? readHashAlgorithm(parameters) : null;
}
