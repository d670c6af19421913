import { latin1fromString } from '@exodus/bytes/single-byte.js';

export const REGULAR = 0;
export const WHITESPACE = 1;
const DELIMITER = 2;

/** The class of each byte value (ISO 32000-2 §7.2.3). */
export const CHARACTER_CLASSES = new Uint8Array(256);
for (const byte of latin1fromString('\0\t\n\f\r ')) CHARACTER_CLASSES[byte] = WHITESPACE;
for (const byte of latin1fromString('()<>[]{}/%')) CHARACTER_CLASSES[byte] = DELIMITER;

export function skipWhitespace(bytes: Uint8Array, start: number): number {
  let offset = start;
  while (offset < bytes.length && CHARACTER_CLASSES[bytes[offset] ?? 0] === WHITESPACE) offset++;
  return offset;
}

export function hasTextAt(bytes: Uint8Array, text: string, offset: number): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns the first offset of `text` from `start`, or -1. The native `indexOf` does the scanning. */
export function findText(bytes: Uint8Array, text: string, start = 0): number {
  const firstByte = text.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, start);
  while (offset >= 0 && !hasTextAt(bytes, text, offset)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}

/** Returns the last offset of `text` in the `distance` bytes before `end`, or -1. */
export function findLastText(
  bytes: Uint8Array,
  text: string,
  end: number,
  distance: number,
): number {
  const start = Math.max(0, end - distance);
  const window = bytes.subarray(start, end);
  const firstByte = text.charCodeAt(0);
  let offset = window.lastIndexOf(firstByte);
  while (offset >= 0 && !hasTextAt(window, text, offset)) {
    offset = offset > 0 ? window.lastIndexOf(firstByte, offset - 1) : -1;
  }
  return offset < 0 ? -1 : start + offset;
}
