import { createCrl } from '../../../dev/fixtures/cms/crl';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { inspectEnvelope, SIGNED_TEXT } from '../../../dev/fixtures/verdict/inspect-signers';
import { qualifiedCa } from '../../../dev/pki/authorities';
import { expiredSigner, issueSigner, lawyer, unlistedSigner } from '../../../dev/pki/signers';
import { findDecidingSigner } from './rank-verdicts';

const VALID = { certificate: lawyer };
const EXPIRED = { certificate: expiredSigner };
const UNTRUSTED = { certificate: unlistedSigner };
const INVALID = { certificate: lawyer, signingKey: 'spare1' };

const inspect = (options) => inspectEnvelope(signCms(SIGNED_TEXT, options));

describe('overall verdict', () => {
  test.each([
    ['unsigned', []],
    ['valid', [VALID, VALID]],
    ['expired', [VALID, EXPIRED]],
    ['untrusted', [UNTRUSTED, EXPIRED, VALID]],
    ['invalid', [UNTRUSTED, INVALID, EXPIRED]],
  ])('is %s when no signer is worse', async (expected, signers) => {
    expect((await inspect({ signers })).verdict).toBe(expected);
  });

  test('counts a countersigner', async () => {
    expect((await inspect({ countersigners: [INVALID] })).verdict).toBe('invalid');
  });

  test('is decided by the first of the worst signers', async () => {
    const { signers } = await inspect({ signers: [VALID, EXPIRED, EXPIRED] });
    expect(findDecidingSigner(signers)).toBe(signers[1]);
  });
});

describe('signers', () => {
  test('lists each countersigner after its parent', async () => {
    const countersigned = { ...VALID, countersigners: [{ ...VALID, countersigners: [VALID] }] };
    const { signers } = await inspect({ signers: [countersigned, VALID] });
    expect(signers.map(({ id, parentId }) => [id, parentId])).toEqual([
      ['1', null],
      ['1.1', '1'],
      ['1.1.1', '1.1'],
      ['2', null],
    ]);
  });

  test('accepts 100 signers', async () => {
    expect((await inspect({ signers: Array(100).fill(VALID) })).signers).toHaveLength(100);
  });

  test('refuses 101 signers in two envelopes', async () => {
    const inner = signCms(SIGNED_TEXT, { signers: Array(100).fill(VALID) });
    await expect(inspectEnvelope(signCms(inner))).rejects.toMatchObject({
      exceededLimit: 'signer_count',
    });
  });
});

describe('verdictExpiresAt', () => {
  test('is null when every signer has a signing time', async () => {
    expect((await inspect({})).verdictExpiresAt).toBeNull();
  });

  test('is the earliest expiry among signers without a time', async () => {
    const signers = [lawyer, issueSigner({ notAfter: '2027-06-01' })].map((certificate) => ({
      certificate,
      signingTime: null,
    }));
    expect((await inspect({ signers })).verdictExpiresAt).toBe('2027-06-01T00:00:00.000Z');
  });

  test('is the start of a validity period that has not begun', async () => {
    const certificate = issueSigner({ notBefore: '2027-02-01' });
    const { verdictExpiresAt } = await inspect({ certificate, signingTime: null });
    expect(verdictExpiresAt).toBe('2027-02-01T00:00:00.000Z');
  });

  test('is the date of an announced revocation', async () => {
    const revoked = [{ certificate: lawyer, revokedAt: '2027-03-01' }];
    const crls = [createCrl({ issuer: qualifiedCa, revoked })];
    const { verdictExpiresAt } = await inspect({ signingTime: null, crls });
    expect(verdictExpiresAt).toBe('2027-03-01T00:00:00.000Z');
  });

  test('is null when the certificate has already expired', async () => {
    expect((await inspect({ ...EXPIRED, signingTime: null })).verdictExpiresAt).toBeNull();
  });
});
