import { crc32 } from 'node:zlib';

import { computeCrc32 } from './crc32';

it.each([0, 1, 4, 7, 1002])('agrees with zlib on %d bytes', (length) => {
  const bytes = Uint8Array.from({ length }, (_, index) => index * 37);
  expect(computeCrc32(bytes) >>> 0).toBe(crc32(bytes));
});
