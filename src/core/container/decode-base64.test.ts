import { randomBytes } from 'node:crypto';

import { wrapInBase64 } from '../../../dev/fixtures/cms/text-wrappers';
import { nodeCrypto } from '../../../scripts/node-crypto';
import { decodeBase64 } from './decode-base64';

const content = randomBytes(300_001);
const isDecodedTo = async (input, expected) =>
  expected.equals(await decodeBase64(input, { crypto: nodeCrypto }));

test.each([
  [64, '\n'],
  [76, '\r\n'],
  [64, '\r'],
  [73, '\n'],
  [74, '\n'],
  [75, ' \r\n\t'],
  [1, '\n'],
  [100_001, '\n'],
  [Infinity, ''],
])('decodes lines of %d characters that end in %j', async (lineLength, lineEnd) => {
  expect(await isDecodedTo(wrapInBase64(content, { lineLength, lineEnd }), content)).toBe(true);
});

test('decodes text without padding', async () => {
  expect(await isDecodedTo(Buffer.from('QUJDRA'), Buffer.from('ABCD'))).toBe(true);
});

test('stops at a PEM footer', async () => {
  expect(await isDecodedTo(Buffer.from('QUJD\n-----END CMS-----\n'), Buffer.from('ABC'))).toBe(
    true,
  );
});
