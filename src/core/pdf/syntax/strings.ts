import { fromHex } from '@exodus/bytes/hex.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { createPdfError } from '../budget';
import { hasTextAt } from './bytes';
import type { PdfString } from './objects';

const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const ESCAPE_PATTERN = /\\(?:([0-7]{1,3})|(\r\n?|\n)|([^]))/g;
const DATE_PATTERN =
  /^(?:D:)?(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?(?:([+-])(\d\d)['":]?(\d\d)?)?/;

/** Returns the bytes of `string` as stored, without decrypting them (ISO 32000-2 §7.3.4). */
export function decodeString({ source, start, end, isHexadecimal }: PdfString): Uint8Array {
  const text = latin1toString(source.subarray(start + 1, end - 1));
  if (!isHexadecimal) return latin1fromString(text.replace(ESCAPE_PATTERN, decodeEscape));
  const digits = text.replace(/[\0\t\n\f\r ]/g, '');
  try {
    return fromHex(digits.length % 2 === 0 ? digits : `${digits}0`);
  } catch {
    throw createPdfError(`PDF string at ${start} has a character that is not hexadecimal`);
  }
}

function decodeEscape(_: string, octal?: string, lineEnd?: string, character = ''): string {
  if (octal) return String.fromCharCode(parseInt(octal, 8) & 0xff);
  return lineEnd ? '' : (ESCAPED_CHARACTERS[character] ?? character);
}

/** Decodes a text string (§7.9.2.2). Latin-1 stands in for PDFDocEncoding: no text is displayed. */
export function decodeText(bytes: Uint8Array): string {
  if (hasTextAt(bytes, '\xef\xbb\xbf', 0)) return utf8toStringLoose(bytes.subarray(3));
  if (!hasTextAt(bytes, '\xfe\xff', 0)) return latin1toString(bytes);
  return utf16toStringLoose(bytes.subarray(2, bytes.length - (bytes.length % 2)), 'uint8-be');
}

/** Parses a date (§7.9.4). A date without a time zone is UTC. */
export function parseDate(text: string): Date | null {
  const match = DATE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month = '01', day = '01', hour = '00', minute = '00', second = '00'] = match;
  const [sign = '+', zoneHour = '00', zoneMinute = '00'] = match.slice(7);
  const zone = `${sign}${zoneHour}:${zoneMinute}`;
  const date = new Date(`${year}-${month}-${day}T${hour}:${minute}:${second}${zone}`);
  return /^\d{4}-/.test(date.toJSON() ?? '') ? date : null;
}
