import { fromHex, toHex } from '@exodus/bytes/hex.js';

import type { HashAlgorithm } from './provider';

/** The DER encodings of the hash algorithms' object identifiers. */
const HASH_IDENTIFIERS: Record<HashAlgorithm, string> = {
  sha1: '06052b0e03021a',
  sha224: '0609608648016503040204',
  sha256: '0609608648016503040201',
  sha384: '0609608648016503040202',
  sha512: '0609608648016503040203',
  'sha3-224': '0609608648016503040207',
  'sha3-256': '0609608648016503040208',
  'sha3-384': '0609608648016503040209',
  'sha3-512': '060960864801650304020a',
};

const SEQUENCE_TAG = '30';
const OCTET_STRING_TAG = '04';
const NULL_PARAMETERS = '0500';

/** In hexadecimal. Every DigestInfo is shorter than 128 bytes, so the short length form applies. */
function encodeShortElement(tag: string, contents: string): string {
  return tag + (contents.length / 2).toString(16).padStart(2, '0') + contents;
}

/**
 * The two encodings that an RSA PKCS#1 v1.5 signature can hold: with NULL parameters and without
 * (RFC 8017 §9.2 and B.1). Comparing whole encodings rules out forgeries that a parser would admit.
 */
export function encodeDigestInfos(algorithm: HashAlgorithm, digest: Uint8Array): Uint8Array[] {
  const digestElement = encodeShortElement(OCTET_STRING_TAG, toHex(digest));
  return [NULL_PARAMETERS, ''].map((parameters) => {
    const identifier = encodeShortElement(SEQUENCE_TAG, HASH_IDENTIFIERS[algorithm] + parameters);
    return fromHex(encodeShortElement(SEQUENCE_TAG, identifier + digestElement));
  });
}
