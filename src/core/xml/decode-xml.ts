import { legacyHookDecode } from '@exodus/bytes/encoding.js';
// The package's main entry imports node:stream; this one runs on Hermes.
import { getEncoding } from 'encoding-sniffer/sniffer';

const HEAD_SIZE = 4096;
const WHITESPACE_BYTES = [0x09, 0x0a, 0x0d, 0x20];
const GREATER_THAN_BYTE = 0x3e;

/**
 * Decodes by the byte order mark, else the declared encoding, else UTF-8 (XML 1.0 §4.3.3).
 * An invalid byte sequence becomes U+FFFD.
 */
export function decodeXml(bytes: Uint8Array): string {
  const head = bytes.subarray(0, HEAD_SIZE);
  const start = head.findIndex((byte) => !WHITESPACE_BYTES.includes(byte));
  // Past the first tag, the sniffer would obey an HTML <meta charset>.
  const declaration = head.subarray(start, head.indexOf(GREATER_THAN_BYTE) + 1);
  return legacyHookDecode(bytes, getEncoding(declaration, { defaultEncoding: 'utf-8' }));
}
