import { latin1toString } from '@exodus/bytes/single-byte.js';

const HEAD_SIZE = 4096;

export type Utf16ByteOrder = 'little-endian' | 'big-endian';

/** The first bytes of a file, one character for each, to be matched against magic numbers. */
export function readHead(bytes: Uint8Array): string {
  return latin1toString(bytes.subarray(0, HEAD_SIZE));
}

/** From the byte order mark, or from the zero bytes of two leading ASCII characters. */
export function detectUtf16(bytes: Uint8Array): Utf16ByteOrder | null {
  const [first, second, third, fourth] = bytes.subarray(0, 4);
  if (first === 0xff && second === 0xfe) return 'little-endian';
  if (first === 0xfe && second === 0xff) return 'big-endian';
  if (first && second === 0 && third && fourth === 0) return 'little-endian';
  if (first === 0 && second && third === 0 && fourth) return 'big-endian';
  return null;
}

/** Keeps the low byte of each code unit, which preserves ASCII, and drops a byte order mark. */
export function narrowUtf16(bytes: Uint8Array, byteOrder: Utf16ByteOrder): Uint8Array {
  const hasByteOrderMark = (bytes[0] ?? 0) >= 0xfe;
  const units = hasByteOrderMark ? bytes.subarray(2) : bytes;
  const lowByteIndex = byteOrder === 'little-endian' ? 0 : 1;
  const narrowed = new Uint8Array(units.length >> 1);
  for (let index = 0; index < narrowed.length; index++) {
    narrowed[index] = units[2 * index + lowByteIndex] ?? 0;
  }
  return narrowed;
}

/** Like `readHead`, for text in any ASCII-compatible encoding or in UTF-16. */
export function readTextHead(bytes: Uint8Array): string {
  const byteOrder = detectUtf16(bytes);
  return readHead(byteOrder ? narrowUtf16(bytes.subarray(0, HEAD_SIZE), byteOrder) : bytes);
}
