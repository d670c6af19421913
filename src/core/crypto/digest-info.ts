import { fromHex } from '@exodus/bytes/hex.js';

import { Tag } from '../asn1/ber';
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

/** Every DigestInfo is shorter than 128 bytes, so the short length form always applies. */
function encodeShortElement(tag: number, contents: number[]): number[] {
  return [tag, contents.length, ...contents];
}

/**
 * The two encodings that an RSA PKCS#1 v1.5 signature can hold: with NULL parameters and without
 * (RFC 8017 §9.2 and B.1). Comparing whole encodings rules out forgeries that a parser would admit.
 */
export function encodeDigestInfos(algorithm: HashAlgorithm, digest: Uint8Array): Uint8Array[] {
  const identifier = fromHex(HASH_IDENTIFIERS[algorithm]);
  return [[Tag.Null, 0], []].map((parameters) =>
    Uint8Array.from(
      encodeShortElement(Tag.Sequence, [
        ...encodeShortElement(Tag.Sequence, [...identifier, ...parameters]),
        ...encodeShortElement(Tag.OctetString, [...digest]),
      ]),
    ),
  );
}
