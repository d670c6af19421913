import { createCrl } from '../../../dev/fixtures/cms/crl';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { timestampWith } from '../../../dev/fixtures/cms/timestamp';
import {
  inspectEnvelope,
  inspectSigner,
  SIGNED_TEXT,
} from '../../../dev/fixtures/verdict/inspect-signers';
import { italianRoot, qualifiedCa } from '../../../dev/pki/authorities';
import { encodeElement } from '../../../dev/pki/der';
import { expiredSigner, lawyer, notary } from '../../../dev/pki/signers';
import { ReasonCode } from './source';

const UNUSABLE = { status: 'not_checked', cause: 'unusable_data' };

const createEmptyCrl = (options) => createCrl({ issuer: qualifiedCa, ...options });
const createRevokingCrl = (revokedAt, { reasonCode, ...options } = {}) =>
  createEmptyCrl({ revoked: [{ certificate: lawyer, revokedAt, reasonCode }], ...options });
const inspectRevocation = async (options) => (await inspectSigner(options)).checks.revocation;

test('is not checked when the file has no data', async () => {
  expect(await inspectRevocation({})).toEqual({ status: 'not_checked', cause: 'no_data' });
});

describe('revoked', () => {
  test('counts a revocation at the very time of signing', async () => {
    const signer = await inspectSigner({ crls: [createRevokingCrl('2027-01-08T15:42:00Z')] });
    expect(signer.reason).toBe('certificate_revoked');
  });

  test('keeps a signature valid when the revocation is later', async () => {
    const signer = await inspectSigner({ crls: [createRevokingCrl('2027-01-08T15:50:00Z')] });
    expect(signer.verdict).toBe('valid');
    expect(signer.checks.revocation.status).toBe('revoked_after_signing');
  });

  test('uses the proven time when the declared time precedes the revocation', async () => {
    const crls = [createRevokingCrl('2026-10-01')];
    const options = { signingTime: '2026-09-01', timestamp: timestampWith(), crls };
    expect((await inspectSigner(options)).reason).toBe('certificate_revoked');
  });

  test('counts a revoked intermediate', async () => {
    const revoked = [{ certificate: qualifiedCa, revokedAt: '2026-10-01' }];
    const crls = [createEmptyCrl(), createCrl({ issuer: italianRoot, revoked })];
    expect(await inspectRevocation({ crls })).toMatchObject({ status: 'revoked', chainIndex: 1 });
  });

  test('is not undone by a later CRL that omits the certificate', async () => {
    const crls = [
      createEmptyCrl({ thisUpdate: '2027-01-08' }),
      createRevokingCrl('2026-10-01', { thisUpdate: '2026-10-02' }),
    ];
    expect((await inspectRevocation({ crls })).status).toBe('revoked');
  });

  test('counts data that another envelope of the file carries', async () => {
    const crls = [createRevokingCrl('2026-10-01')];
    const { signers } = await inspectEnvelope(
      signCms(signCms(SIGNED_TEXT), { certificate: notary, crls }),
    );
    expect(signers.map(({ reason }) => reason)).toEqual(['verified', 'certificate_revoked']);
  });

  test.each([
    ['before signing', '2027-01-08T12:00:00Z', 'good'],
    ['only after signing', '2027-01-09T12:00:00Z', 'revoked'],
  ])('a suspension that is shown as lifted %s', async (_, thisUpdate, expected) => {
    const hold = { reasonCode: ReasonCode.CertificateHold, thisUpdate: '2026-10-02' };
    const crls = [createRevokingCrl('2026-10-01', hold), createEmptyCrl({ thisUpdate })];
    expect((await inspectRevocation({ crls })).status).toBe(expected);
  });
});

describe('good', () => {
  const signedBeforeExpiry = { certificate: expiredSigner, signingTime: '2026-05-04' };

  test('names the latest data that covers the signing time', async () => {
    const crls = ['2027-01-09', '2027-01-08'].map((thisUpdate) => createEmptyCrl({ thisUpdate }));
    const expected = { status: 'good', source: 'crl', asOf: '2027-01-09T00:00:00.000Z' };
    expect(await inspectRevocation({ crls })).toEqual(expected);
  });

  test('accepts data issued hours before signing', async () => {
    const crls = [createEmptyCrl({ thisUpdate: '2027-01-08', nextUpdate: '2027-01-09' })];
    expect((await inspectRevocation({ crls })).status).toBe('good');
  });

  test('is not claimed from data issued long before signing', async () => {
    const crls = [createEmptyCrl({ thisUpdate: '2026-11-01', nextUpdate: '2027-11-01' })];
    expect(await inspectRevocation({ crls })).toEqual(UNUSABLE);
  });

  test('is not claimed from data that was superseded before signing', async () => {
    const crls = [createEmptyCrl({ thisUpdate: '2027-01-08', nextUpdate: '2027-01-08T01:00Z' })];
    expect(await inspectRevocation({ crls })).toEqual(UNUSABLE);
  });

  test('is not claimed from data issued after the certificate expired', async () => {
    const crls = [createEmptyCrl()];
    expect(await inspectRevocation({ ...signedBeforeExpiry, crls })).toEqual(UNUSABLE);
  });

  test('accepts a CRL issued after expiry that keeps expired certificates', async () => {
    const value = encodeElement(0x18, Buffer.from('20160101000000Z'));
    const crls = [createEmptyCrl({ extraExtensions: [{ oid: '2.5.29.60', value }] })];
    expect((await inspectRevocation({ ...signedBeforeExpiry, crls })).status).toBe('good');
  });

  test('is not claimed when the check limit leaves data unread', async () => {
    const forgedCrls = Array(100).fill(createEmptyCrl({ signingKey: 'spare1' }));
    const crls = [createEmptyCrl(), ...forgedCrls, createRevokingCrl('2026-10-01')];
    expect(await inspectRevocation({ crls })).toEqual(UNUSABLE);
  });
});
