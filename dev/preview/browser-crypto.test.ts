import { inspectDocument } from '@/core/inspect-document';

import { createVerificationContext } from '../pki/verification-context';
import { signCms } from '../fixtures/cms/sign-cms';
import { wrapInBase64 } from '../fixtures/cms/text-wrappers';
import { issueSigner } from '../pki/signers';
import { browserCrypto } from './browser-crypto';

const CONTENT = Buffer.from('Procura speciale');

async function getVerdict(bytes) {
  const context = createVerificationContext({ crypto: browserCrypto });
  return (await inspectDocument({ bytes, fileName: 'a.p7m' }, context)).inspection.verdict;
}

describe.each([
  ['RSA PKCS#1', {}],
  ['RSA-PSS', { pssSaltLength: 32 }],
  ['ECDSA P-384', { certificate: issueSigner({ key: 'p384' }) }],
  ['ECDSA brainpool', { certificate: issueSigner({ key: 'brainpoolP256r1' }) }],
])('%s', (_name, options) => {
  test('accepts a genuine signature', async () => {
    expect(await getVerdict(signCms(CONTENT, options))).toBe('valid');
  });

  test('rejects a changed signature', async () => {
    const bytes = signCms(CONTENT, options);
    bytes[bytes.length - 1] ^= 1;
    expect(await getVerdict(bytes)).toBe('invalid');
  });
});

test('decodes an envelope in base64', async () => {
  expect(await getVerdict(wrapInBase64(signCms(CONTENT)))).toBe('valid');
});
