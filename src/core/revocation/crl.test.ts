import { createCrl } from '../../../dev/fixtures/cms/crl';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import {
  inspectEnvelope,
  inspectSigner,
  SIGNED_TEXT,
} from '../../../dev/fixtures/verdict/inspect-signers';
import { qualifiedCa, romanianCa } from '../../../dev/pki/authorities';
import { encodeElement, encodeInteger, encodeSequence, encodeTagged } from '../../../dev/pki/der';
import { issueSigner, lawyer } from '../../../dev/pki/signers';

const UNUSABLE = { status: 'not_checked', cause: 'unusable_data' };
const LAWYER_ENTRY = { certificate: lawyer, revokedAt: '2026-10-01' };

async function inspectCrl(crlOptions, certificate = lawyer) {
  const crls = [createCrl({ issuer: qualifiedCa, ...crlOptions })];
  return (await inspectSigner({ certificate, crls })).checks.revocation;
}

const createEntry = (...serialOctets) => ({
  certificate: { serialNumber: Uint8Array.from(serialOctets) },
  revokedAt: '2026-01-01',
});

describe('entries', () => {
  test('reports the revocation date of a listed certificate', async () => {
    expect(await inspectCrl({ revoked: [createEntry(1), LAWYER_ENTRY] })).toEqual({
      status: 'revoked',
      source: 'crl',
      revokedAt: '2026-10-01T00:00:00.000Z',
      chainIndex: 0,
    });
  });

  test('ignores a serial number that only ends like that of the signer', async () => {
    const revoked = [createEntry(...lawyer.serialNumber.slice(1))];
    expect((await inspectCrl({ revoked })).status).toBe('good');
  });

  test('finds the last entry of a large CRL, yielding between slices', async () => {
    const entries = Array.from({ length: 30_000 }, (_, index) =>
      createEntry(1, index >> 8, index & 0xff),
    );
    const crls = [createCrl({ issuer: qualifiedCa, revoked: [...entries, LAWYER_ENTRY] })];
    const [yieldWithoutCrl, yieldWithCrl] = [jest.fn(), jest.fn()];
    await inspectEnvelope(signCms(SIGNED_TEXT), { yieldControl: yieldWithoutCrl });
    const { signers } = await inspectEnvelope(signCms(SIGNED_TEXT, { crls }), {
      yieldControl: yieldWithCrl,
    });
    expect(signers[0].reason).toBe('certificate_revoked');
    expect(yieldWithCrl.mock.calls.length).toBeGreaterThan(yieldWithoutCrl.mock.calls.length);
  });
});

describe('authenticity', () => {
  test('takes no revocation from a CRL signed by the wrong key', async () => {
    expect(await inspectCrl({ revoked: [LAWYER_ENTRY], signingKey: 'spare1' })).toEqual(UNUSABLE);
  });

  test('takes no good status from a CRL signed by the wrong key', async () => {
    expect(await inspectCrl({ signingKey: 'spare1' })).toEqual(UNUSABLE);
  });

  test('ignores the same serial number on the CRL of another issuer', async () => {
    const revocation = await inspectCrl({ issuer: romanianCa, revoked: [LAWYER_ENTRY] });
    expect(revocation).toEqual({ status: 'not_checked', cause: 'no_data' });
  });

  test('skips an unreadable CRL and uses the next', async () => {
    const crls = [encodeSequence(encodeInteger(1)), createCrl({ issuer: qualifiedCa })];
    expect((await inspectSigner({ crls })).checks.revocation.status).toBe('good');
  });
});

describe('scope', () => {
  const encodePoint = (url) =>
    encodeTagged(0, encodeTagged(0, encodeElement(0x86, Buffer.from(url))));
  const encodeFlag = (tagNumber) => encodeElement(0x80 + tagNumber, Uint8Array.of(0xff));
  const createScope = (field) => ({
    oid: '2.5.29.28',
    isCritical: true,
    value: encodeSequence(field),
  });
  const points = encodeSequence(encodeSequence(encodePoint('http://crl.example/1')));
  const certificate = issueSigner({ extraExtensions: [{ oid: '2.5.29.31', value: points }] });

  test.each([
    ['the partition of the certificate', createScope(encodePoint('http://crl.example/1'))],
    ['a CRL of user certificates', createScope(encodeFlag(1))],
  ])('takes a good status from %s', async (_, extension) => {
    expect((await inspectCrl({ extraExtensions: [extension] }, certificate)).status).toBe('good');
  });

  test.each([
    ['another partition', createScope(encodePoint('http://crl.example/2'))],
    ['a CRL of authorities', createScope(encodeFlag(2))],
    ['a CRL of some reasons', createScope(encodeElement(0x83, Uint8Array.of(6, 0x40)))],
    ['an indirect CRL', createScope(encodeFlag(4))],
    ['a delta CRL', { oid: '2.5.29.27', value: encodeInteger(1) }],
    ['a CRL of unknown scope', { oid: '1.2.3.4', isCritical: true, value: encodeInteger(1) }],
  ])('takes no good status from %s', async (_, extension) => {
    expect(await inspectCrl({ extraExtensions: [extension] }, certificate)).toEqual(UNUSABLE);
  });

  test('takes a revocation from a delta CRL', async () => {
    const extraExtensions = [{ oid: '2.5.29.27', isCritical: true, value: encodeInteger(1) }];
    expect((await inspectCrl({ extraExtensions, revoked: [LAWYER_ENTRY] })).status).toBe('revoked');
  });
});
