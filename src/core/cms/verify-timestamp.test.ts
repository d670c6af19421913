import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { tamperWith } from '../../../dev/fixtures/cms/tamper';
import { createTimestampToken, TIMESTAMP_TIME } from '../../../dev/fixtures/cms/timestamp';
import { timestampAuthority, unlistedTimestampAuthority } from '../../../dev/pki/authorities';
import { lawyer } from '../../../dev/pki/signers';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { parseCertificate } from '../certificate/parse-certificate';
import { verifyTimestampToken } from './verify-timestamp';

const message = Buffer.from('signature value');
const verify = (token, extraCertificates) =>
  verifyTimestampToken(
    token,
    [message],
    'signature',
    createVerificationContext(),
    extraCertificates,
  );

test('proves the time of a token from a listed authority', async () => {
  expect(await verify(createTimestampToken(message))).toEqual({
    type: 'signature',
    status: 'verified',
    time: TIMESTAMP_TIME.toISOString(),
    authorityName: timestampAuthority.options.subject.commonName,
  });
});

test("finds the authority's certificate among extraCertificates", async () => {
  const authority = unlistedTimestampAuthority;
  const token = createTimestampToken(message, { authority, certificates: [] });
  const { authorityName } = await verify(token, [parseCertificate(authority.der)]);
  expect(authorityName).toBe(authority.options.subject.commonName);
});

test("finds the authority's certificate on a list when the file omits it", async () => {
  const token = createTimestampToken(message, { certificates: [] });
  expect((await verify(token)).status).toBe('verified');
});

test.each([
  ['a certificate that is nowhere', { authority: unlistedTimestampAuthority, certificates: [] }],
  ['an unsupported imprint hash', { hash: 'md5' }],
])('is unlisted when it cannot be checked because of %s', async (_, options) => {
  expect(await verify(createTimestampToken(message, options))).toMatchObject({
    status: 'unlisted',
    time: TIMESTAMP_TIME.toISOString(),
  });
});

test.each([
  ['an authority on no list', unlistedTimestampAuthority],
  ['a qualified signer who is no timestamp authority', lawyer],
])('is unlisted for %s', async (_, authority) => {
  expect((await verify(createTimestampToken(message, { authority }))).status).toBe('unlisted');
});

test.each([
  ['forged with another key', createTimestampToken(message, { signingKey: 'spare1' })],
  ['issued for another message', createTimestampToken(Buffer.from('another signature'))],
  ['whose time was changed', tamperWith(createTimestampToken(message), '20270108154207Z')],
  [
    'forged in the name of a listed authority that it omits',
    createTimestampToken(message, { signingKey: 'spare1', certificates: [] }),
  ],
  [
    'of an unknown authority for another message',
    createTimestampToken(Buffer.from('another signature'), {
      authority: unlistedTimestampAuthority,
      certificates: [],
    }),
  ],
  ['that is truncated', createTimestampToken(message).subarray(0, 200)],
  ['that is an ordinary signature', signCms(message, { certificate: timestampAuthority })],
])('is broken for a token %s', async (_, token) => {
  expect((await verify(token)).status).toBe('broken');
});
