import { timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { inspectSigner } from '../../../dev/fixtures/verdict/inspect-signers';
import { unlistedTimestampAuthority } from '../../../dev/pki/authorities';
import {
  expiredSigner,
  issueSigner,
  lawyer,
  unlistedSigner,
  withdrawnSigner,
} from '../../../dev/pki/signers';
import { CURRENT_TIME } from '../../../dev/pki/verification-context';

const BEFORE_EXPIRY = '2026-05-04T10:00:00.000Z';

describe('verification time', () => {
  test('returns valid when the certificate expired after the declared time', async () => {
    const signer = await inspectSigner({ certificate: expiredSigner, signingTime: BEFORE_EXPIRY });
    expect(signer).toMatchObject({ verdict: 'valid', verificationTime: BEFORE_EXPIRY });
  });

  test.each([
    ['2025-03-03T08:59:59Z', 'certificate_not_yet_valid'],
    ['2025-03-03T09:00:00Z', 'verified'],
    ['2028-03-03T09:00:00Z', 'verified'],
    ['2028-03-03T09:00:01Z', 'certificate_expired'],
  ])('at the edge of the validity period, %s gives %s', async (signingTime, reason) => {
    expect((await inspectSigner({ signingTime })).reason).toBe(reason);
  });

  test('uses the current time when there is no other', async () => {
    expect(await inspectSigner({ certificate: expiredSigner, signingTime: null })).toMatchObject({
      verdict: 'expired',
      verificationTime: CURRENT_TIME.toISOString(),
    });
  });

  test('uses a verified timestamp when no time is declared', async () => {
    const timestamp = timestampWith({ time: BEFORE_EXPIRY });
    const signer = await inspectSigner({
      certificate: expiredSigner,
      signingTime: null,
      timestamp,
    });
    expect(signer).toMatchObject({ verdict: 'valid', provenTime: BEFORE_EXPIRY });
  });

  test('prefers the declared time to a timestamp', async () => {
    const signer = await inspectSigner({ signingTime: BEFORE_EXPIRY, timestamp: timestampWith() });
    expect(signer.verificationTime).toBe(BEFORE_EXPIRY);
  });

  test.each([
    ['forged', { signingKey: 'spare1' }],
    ['unlisted', { authority: unlistedTimestampAuthority }],
  ])('takes no time from a timestamp that is %s', async (_, options) => {
    const timestamp = timestampWith({ time: BEFORE_EXPIRY, ...options });
    const signer = await inspectSigner({
      certificate: expiredSigner,
      signingTime: null,
      timestamp,
    });
    expect(signer).toMatchObject({ verdict: 'expired', provenTime: null });
  });
});

describe('qualified status', () => {
  test('is given to a qualified certificate under a granted service', async () => {
    expect((await inspectSigner({ certificate: lawyer })).isQualified).toBe(true);
  });

  test.each([
    ['under an unlisted issuer', issueSigner({ issuer: unlistedSigner.issuer })],
    ['under a withdrawn service', issueSigner({ issuer: withdrawnSigner.issuer })],
    ['without the statement', issueSigner({ qcStatements: undefined })],
    ['for websites', issueSigner({ qcStatements: { isQualified: true, purpose: 'website' } })],
  ])('is not given to a certificate %s', async (_, certificate) => {
    expect((await inspectSigner({ certificate })).isQualified).toBe(false);
  });
});

describe('algorithm', () => {
  test.each([
    ['RSA 2048 · SHA-256', false, {}],
    ['RSA-PSS 2048 · SHA-384', false, { hash: 'sha384', pssSaltLength: 48 }],
    [
      'ECDSA P-256 · SHA3-256',
      false,
      { certificate: issueSigner({ key: 'p256' }), hash: 'sha3-256' },
    ],
    ['RSA 2048 · SHA-1', true, { hash: 'sha1' }],
    ['RSA 2048 · SHA-256, SHA-1', true, { digestHash: 'sha1' }],
    ['RSA 1024 · SHA-256', true, { certificate: issueSigner({ key: 'rsa1024' }) }],
  ])('%s is valid, with isAlgorithmWeak %s', async (algorithm, isAlgorithmWeak, options) => {
    const expected = { verdict: 'valid', algorithm, isAlgorithmWeak };
    expect(await inspectSigner(options)).toMatchObject(expected);
  });
});
