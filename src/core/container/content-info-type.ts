import { toHex } from '@exodus/bytes/hex.js';

import { Tag } from '../asn1/ber';

export type ContentInfoType = 'signed_data' | 'timestamped_data' | 'other';

// DER prefixes of content types: 1.2.840.113549.1.7 (PKCS #7) and 1.2.840.113549.1.9.16.1 (S/MIME).
const PKCS7_PREFIX = '06092a864886f70d0107';
const SMIME_PREFIX = '060b2a864886f70d01091001';
const MAX_IDENTIFIER_SIZE = 13;

/** Recognizes a CMS ContentInfo (RFC 5652 §3) from its first bytes, so a truncated one counts. */
export function detectContentInfoType(bytes: Uint8Array): ContentInfoType | null {
  if (bytes[0] !== Tag.Sequence) return null;
  const extraLengthSize = Math.max((bytes[1] ?? 0) - 0x80, 0);
  const start = 2 + extraLengthSize;
  const identifier = toHex(bytes.subarray(start, start + MAX_IDENTIFIER_SIZE));
  if (identifier.startsWith(`${PKCS7_PREFIX}02`)) return 'signed_data';
  if (identifier === `${SMIME_PREFIX}1f`) return 'timestamped_data';
  return identifier.startsWith(PKCS7_PREFIX) || identifier.startsWith(SMIME_PREFIX)
    ? 'other'
    : null;
}
