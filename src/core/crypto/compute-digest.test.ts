import { createHash } from 'node:crypto';

import { nodeCrypto } from '../../../scripts/node-crypto';
import { computeDigest } from './compute-digest';
import { createHashCache } from './hash-cache';

const MEBIBYTE = 2 ** 20;
const document = Buffer.alloc(3.5 * MEBIBYTE, 'Verbale di assemblea');

/** A context whose `hashedSize` counts every byte that reaches a hash. */
function createCountingContext() {
  const context = { hashCache: createHashCache(document), hashedSize: 0 };
  const wrapHash = (hash) => ({
    update(bytes) {
      context.hashedSize += bytes.length;
      hash.update(bytes);
    },
    copy: () => wrapHash(hash.copy()),
    digest: () => hash.digest(),
  });
  context.crypto = { ...nodeCrypto, createHash: (name) => wrapHash(createHash(name)) };
  return context;
}

test.each([
  ['the whole document', 'sha256', [document]],
  [
    'a prefix and a later range',
    'sha256',
    [document.subarray(0, 2.5 * MEBIBYTE), document.subarray(-9)],
  ],
  ['a range that is no prefix', 'sha256', [document.subarray(1)]],
  ['a prefix in second position', 'sha256', [document.subarray(5, 9), document]],
  ['other bytes of the same length', 'sha256', [Buffer.alloc(document.length)]],
  ['another algorithm', 'sha512', [document]],
])('gives the right digest of %s once the cache is filled', async (_, algorithm, parts) => {
  const context = createCountingContext();
  await computeDigest('sha256', [document], context);
  const expected = createHash(algorithm).update(Buffer.concat(parts)).digest();
  expect(await computeDigest(algorithm, parts, context)).toEqual(expected);
});

test('hashes growing prefixes of a document in one pass', async () => {
  const context = createCountingContext();
  for (const length of [100, 2.2 * MEBIBYTE, document.length, document.length]) {
    await computeDigest('sha256', [document.subarray(0, length)], context);
  }
  expect(context.hashedSize).toBe(document.length);
});

test('yields after each mebibyte', async () => {
  const yieldControl = jest.fn();
  await computeDigest('sha256', [document], { crypto: nodeCrypto, yieldControl });
  expect(yieldControl).toHaveBeenCalledTimes(3);
});
