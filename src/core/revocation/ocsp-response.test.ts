import { createBasicOcspResponse, createOcspResponse } from '../../../dev/fixtures/cms/ocsp';
import { inspectSigner } from '../../../dev/fixtures/verdict/inspect-signers';
import { ocspResponder, qualifiedCa, romanianCa } from '../../../dev/pki/authorities';
import { getChain, issueCertificate } from '../../../dev/pki/issue-certificate';
import { issueSigner, lawyer, notary } from '../../../dev/pki/signers';

const UNUSABLE = { status: 'not_checked', cause: 'unusable_data' };
const REVOKED = { revokedAt: '2026-10-01' };

const reissueResponder = (options) => issueCertificate({ ...ocspResponder.options, ...options });

async function inspectResponse(responseOptions, envelopeOptions) {
  const ocspResponses = [createOcspResponse({ certificate: lawyer, ...responseOptions })];
  return (await inspectSigner({ ocspResponses, ...envelopeOptions })).checks.revocation;
}

describe('status', () => {
  test('reports good with the time of the response', async () => {
    const expected = { status: 'good', source: 'ocsp', asOf: '2027-01-08T16:00:00.000Z' };
    expect(await inspectResponse({})).toEqual(expected);
  });

  test('reports the revocation date', async () => {
    expect(await inspectResponse({ status: REVOKED })).toMatchObject({
      status: 'revoked',
      source: 'ocsp',
      revokedAt: '2026-10-01T00:00:00.000Z',
    });
  });

  test('does not report unknown as good', async () => {
    expect(await inspectResponse({ status: 'unknown' })).toEqual(UNUSABLE);
  });

  test('reads a bare BasicOCSPResponse from CAdES revocation values', async () => {
    const ocspResponses = [createBasicOcspResponse({ certificate: lawyer, status: REVOKED })];
    const signer = await inspectSigner({ revocationValues: { ocspResponses } });
    expect(signer.reason).toBe('certificate_revoked');
  });
});

describe('certificate identifier', () => {
  test('matches with SHA-256', async () => {
    expect((await inspectResponse({ certificateIdHash: 'sha256' })).status).toBe('good');
  });

  test('ignores a response about another certificate', async () => {
    const revocation = await inspectResponse({ certificate: notary, status: REVOKED });
    expect(revocation).toEqual({ status: 'not_checked', cause: 'no_data' });
  });

  test('ignores the same serial number under another issuer', async () => {
    const { serialNumber } = lawyer.options;
    const certificate = issueSigner({ issuer: romanianCa, serialNumber });
    expect(await inspectResponse({ certificate, responder: qualifiedCa })).toEqual(UNUSABLE);
  });
});

describe('authenticity', () => {
  test('accepts a delegated responder', async () => {
    expect((await inspectResponse({ responder: ocspResponder })).status).toBe('good');
  });

  test('accepts a responder whose certificate is elsewhere in the file', async () => {
    const revocation = await inspectResponse(
      { responder: ocspResponder, certificates: [] },
      { certificates: [...getChain(lawyer), ocspResponder] },
    );
    expect(revocation.status).toBe('good');
  });

  test('takes no revocation from a response signed by the wrong key', async () => {
    expect(await inspectResponse({ status: REVOKED, signingKey: 'spare1' })).toEqual(UNUSABLE);
  });

  test('takes no good status from a response signed by the wrong key', async () => {
    const revocation = await inspectResponse({ responder: ocspResponder, signingKey: 'spare1' });
    expect(revocation).toEqual(UNUSABLE);
  });

  test.each([
    ['is the signer', lawyer],
    ['has a forged certificate', reissueResponder({ signingKey: 'spare1' })],
    ['belongs to another issuer', reissueResponder({ issuer: romanianCa })],
    ['had expired', reissueResponder({ notAfter: '2026-01-01' })],
  ])('rejects a responder that %s', async (_, responder) => {
    expect(await inspectResponse({ responder })).toEqual(UNUSABLE);
  });
});
