import { toHex } from '@exodus/bytes/hex.js';
import { latin1toString, windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import {
  type BerElement,
  CONSTRUCTED_BIT,
  createBerError,
  getContents,
  readChildren,
  requireTag,
  Tag,
} from './ber';

const MAX_OBJECT_IDENTIFIER_SIZE = 128;
const MAX_SAFE_INTEGER_SIZE = 6;
const MAX_CODE_POINT = 0x10ffff;

/** Returns the dotted form, such as `2.5.4.3` (X.690 §8.19). */
export function readObjectIdentifier(element: BerElement | undefined): string {
  const { bytes, start, contentStart, contentEnd } = requireTag(element, Tag.ObjectIdentifier);
  const size = contentEnd - contentStart;
  if (size === 0 || size > MAX_OBJECT_IDENTIFIER_SIZE || (bytes[contentEnd - 1] ?? 0) >= 0x80) {
    throw createBerError(`Object identifier at offset ${start} is malformed`);
  }
  let text = '';
  let arc = 0;
  let arcStart = contentStart;
  for (let offset = contentStart; offset < contentEnd; offset++) {
    const octet = bytes[offset] ?? 0;
    arc = arc * 128 + (octet & 0x7f);
    if (octet >= 0x80) continue;
    if (arcStart === contentStart) {
      text = arc < 80 ? `${Math.floor(arc / 40)}.${arc % 40}` : `2.${arc - 80}`;
    } else {
      const isExact = arc <= Number.MAX_SAFE_INTEGER;
      text += `.${isExact ? arc : decodeLargeArc(bytes.subarray(arcStart, offset + 1))}`;
    }
    arc = 0;
    arcStart = offset + 1;
  }
  return text;
}

function decodeLargeArc(octets: Uint8Array): bigint {
  return octets.reduce((arc, octet) => (arc << 7n) | BigInt(octet & 0x7f), 0n);
}

export function readBoolean(element: BerElement | undefined): boolean {
  return getContents(requireTag(element, Tag.Boolean)).some((octet) => octet !== 0);
}

/** Reads a signed integer of at most 48 bits. Pass `Tag.Enumerated` for an enumeration. */
export function readInteger(element: BerElement | undefined, tag: number = Tag.Integer): number {
  const octets = getContents(requireTag(element, tag));
  if (octets.length === 0 || octets.length > MAX_SAFE_INTEGER_SIZE) {
    throw createBerError(`Integer has ${octets.length} octets, expected 1 to 6`);
  }
  const signExtension = (octets[0] ?? 0) >= 0x80 ? -1 : 0;
  return octets.reduce((value, octet) => value * 256 + octet, signExtension);
}

/**
 * Returns the octets of an integer without leading zeros. Issuers disagree on the zero octet before
 * a high bit, so the sign is not kept.
 */
export function readIntegerOctets(element: BerElement | undefined): Uint8Array {
  const { bytes, contentStart, contentEnd } = requireTag(element, Tag.Integer);
  let offset = contentStart;
  while (offset < contentEnd - 1 && bytes[offset] === 0) offset++;
  return bytes.subarray(offset, contentEnd);
}

/** Returns `readIntegerOctets` in upper-case hexadecimal, the form of `Certificate.serialNumber`. */
export function readSerialNumber(element: BerElement | undefined): string {
  return toHex(readIntegerOctets(element)).toUpperCase();
}

/** Returns the octets of a bit string, without the count of unused bits. */
export function readBitString(element: BerElement | undefined): Uint8Array {
  return getContents(requireTag(element, Tag.BitString)).subarray(1);
}

/** Returns the contents of a primitive or constructed octet string, joining its chunks. */
export function readOctetString(element: BerElement | undefined): Uint8Array {
  const isChunked = element?.tag === (Tag.OctetString | CONSTRUCTED_BIT);
  return joinChunks(isChunked ? element : requireTag(element, Tag.OctetString));
}

function joinChunks(element: BerElement): Uint8Array {
  if (!(element.tag & CONSTRUCTED_BIT)) return getContents(element);
  const joined = new Uint8Array(element.contentEnd - element.contentStart);
  let size = 0;
  for (const child of readChildren(element)) {
    const chunk = joinChunks(child);
    joined.set(chunk, size);
    size += chunk.length;
  }
  return joined.subarray(0, size);
}

function decodeUniversalString(octets: Uint8Array): string {
  const view = new DataView(octets.buffer, octets.byteOffset, octets.length);
  let text = '';
  for (let offset = 0; offset + 4 <= octets.length; offset += 4) {
    const codePoint = view.getUint32(offset);
    text += codePoint > MAX_CODE_POINT ? '\ufffd' : String.fromCodePoint(codePoint);
  }
  return text;
}

function decodeBmpString(octets: Uint8Array): string {
  return utf16toStringLoose(octets.subarray(0, octets.length & ~1), 'uint8-be');
}

/** Issuers fill the single-byte types with Western European text, whatever X.680 permits in them. */
const STRING_DECODERS = new Map<number, (octets: Uint8Array) => string>([
  [0x0c, utf8toStringLoose], // UTF8String
  [0x12, windows1252toString], // NumericString
  [0x13, windows1252toString], // PrintableString
  [0x14, windows1252toString], // TeletexString
  [0x15, windows1252toString], // VideotexString
  [0x16, windows1252toString], // IA5String
  [0x19, windows1252toString], // GraphicString
  [0x1a, windows1252toString], // VisibleString
  [0x1b, windows1252toString], // GeneralString
  [0x1c, decodeUniversalString],
  [0x1e, decodeBmpString],
]);

/** Decodes any character string type. Returns null when `element` is of another type. */
export function readString(element: BerElement): string | null {
  const decode = STRING_DECODERS.get(element.tag & ~CONSTRUCTED_BIT);
  return decode ? decode(joinChunks(element)) : null;
}

const TIME_PATTERN =
  /^(\d{4})(\d\d)(\d\d)([01]\d|2[0-3])([0-5]\d)(?:([0-5]\d)(?:[.,](\d+))?)?(?:Z|([+-]\d\d)(\d\d))$/;

export function isTime(element: BerElement | undefined): element is BerElement {
  return element?.tag === Tag.UtcTime || element?.tag === Tag.GeneralizedTime;
}

/** Reads a UTCTime or GeneralizedTime, also in the BER forms without seconds or with an offset. */
export function readTime(element: BerElement | undefined): Date {
  if (!isTime(element)) throw createBerError('Expected UTCTime or GeneralizedTime');
  let text = latin1toString(getContents(element));
  // RFC 5280 §4.1.2.5.1: two-digit years run from 1950 to 2049.
  if (element.tag === Tag.UtcTime) text = (text < '50' ? '20' : '19') + text;

  const match = TIME_PATTERN.exec(text);
  if (!match) throw createBerError(`Time at offset ${element.start} is malformed`);
  const [, year, month, day, hour, minute, second, fraction, zoneHour, zoneMinute] = match;
  const time = new Date(0);
  time.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  const isCalendarDate = time.getUTCMonth() === Number(month) - 1;
  const zoneSign = zoneHour?.startsWith('-') ? -1 : 1;
  time.setUTCHours(
    Number(hour) - Number(zoneHour ?? 0),
    Number(minute) - zoneSign * Number(zoneMinute ?? 0),
    Number(second ?? 0),
    Number((fraction ?? '').padEnd(3, '0').slice(0, 3)),
  );
  if (!isCalendarDate || time.getUTCFullYear() < 0 || time.getUTCFullYear() > 9999) {
    throw createBerError(`Time at offset ${element.start} is out of range`);
  }
  return time;
}
