import { legacyHookDecode } from '@exodus/bytes/encoding.js';
// The package's main entry imports node:stream; this one runs on Hermes.
import { getEncoding } from 'encoding-sniffer/sniffer';

import { replaceInSlices } from '../text/replace-in-slices';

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

const LATIN_1_DECLARATION_PATTERN =
  /^\s*<\?xml[^>]*encoding\s*=\s*["'](?:iso[-_]?8859-1|latin1)["']/i;
const C1_START = 0x80;
const C1_BYTES = Uint8Array.from({ length: 32 }, (_, index) => C1_START + index);

/**
 * `decodeXml` reads ISO-8859-1 as windows-1252, which shows the euro signs and quotes that writers
 * meant. Signing tools read those bytes as control characters, and so must a signature check.
 */
export function restoreLatin1Controls(text: string): string {
  if (!LATIN_1_DECLARATION_PATTERN.test(text)) return text;
  const characters = legacyHookDecode(C1_BYTES, 'windows-1252');
  return replaceInSlices(text, new RegExp(`[${characters}]`, 'g'), (character) =>
    String.fromCharCode(C1_START + characters.indexOf(character)),
  );
}
