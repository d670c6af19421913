import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

export const REGULAR = 0;
export const WHITESPACE = 1;
const DELIMITER = 2;
const MAX_PADDING_SIZE = 512;
/** Bytes are searched as strings of this size, since a JavaScript loop is slow without a JIT. */
const WINDOW_SIZE = 4096;

/** The class of each byte value (ISO 32000-2 §7.2.3). */
export const CHARACTER_CLASSES = new Uint8Array(256);
for (const byte of latin1fromString('\0\t\n\f\r ')) CHARACTER_CLASSES[byte] = WHITESPACE;
for (const byte of latin1fromString('()<>[]{}/%')) CHARACTER_CLASSES[byte] = DELIMITER;

/** Returns the offset after the whitespace at `start`, of which it skips a bounded amount. */
export function skipPadding(bytes: Uint8Array, start: number): number {
  const limit = Math.min(bytes.length, start + MAX_PADDING_SIZE);
  let offset = start;
  while (offset < limit && CHARACTER_CLASSES[bytes[offset] ?? 0] === WHITESPACE) offset++;
  return offset;
}

/** Whether `start` to `end` is whitespace, too little to hide `startxref` from a viewer. */
export function isPadding(bytes: Uint8Array, start: number, end: number): boolean {
  return skipPadding(bytes, start) >= end;
}

export function hasTextAt(bytes: Uint8Array, text: string, offset: number): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** Returns the first offset of `text` from `start`, or -1. */
export function findText(bytes: Uint8Array, text: string, start = 0): number {
  for (let offset = start; offset < bytes.length; offset += WINDOW_SIZE) {
    const window = bytes.subarray(offset, offset + WINDOW_SIZE + text.length);
    const index = latin1toString(window).indexOf(text);
    if (index >= 0) return offset + index;
  }
  return -1;
}

/** Returns the last offset of `text` in the `distance` bytes before `end`, or -1. */
export function findLastText(
  bytes: Uint8Array,
  text: string,
  end: number,
  distance: number,
): number {
  const limit = Math.max(0, end - distance);
  for (let offset = end; offset > limit; offset -= WINDOW_SIZE) {
    const start = Math.max(limit, offset - WINDOW_SIZE - text.length);
    const index = latin1toString(bytes.subarray(start, offset)).lastIndexOf(text);
    if (index >= 0) return start + index;
  }
  return -1;
}
