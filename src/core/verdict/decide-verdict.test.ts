import { createCrl } from '../../../dev/fixtures/cms/crl';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { tamperWith } from '../../../dev/fixtures/cms/tamper';
import {
  inspectEnvelope,
  inspectSigner,
  SIGNED_TEXT,
} from '../../../dev/fixtures/verdict/inspect-signers';
import { ocspResponder, qualifiedCa, timestampAuthority } from '../../../dev/pki/authorities';
import { NULL } from '../../../dev/pki/der';
import {
  encryptionOnlySigner,
  expiredSigner,
  issueSigner,
  lawyer,
  notary,
  notYetValidSigner,
  unlistedSigner,
  withdrawnSigner,
} from '../../../dev/pki/signers';
import { decideVerdict } from './decide-verdict';

const createRevokingCrl = (certificate) =>
  createCrl({ issuer: qualifiedCa, revoked: [{ certificate, revokedAt: '2026-10-01' }] });

describe('reason codes', () => {
  test('returns invalid with digest_mismatch when the content has changed', async () => {
    const { signers } = await inspectEnvelope(tamperWith(signCms(SIGNED_TEXT), SIGNED_TEXT));
    expect(signers[0]).toMatchObject({ verdict: 'invalid', reason: 'digest_mismatch' });
  });

  test.each([
    ['valid', 'verified', {}],
    ['invalid', 'signature_mismatch', { signingKey: 'spare1' }],
    ['invalid', 'signing_certificate_mismatch', { signingCertificate: notary }],
    ['untrusted', 'signer_certificate_missing', { certificates: [qualifiedCa] }],
    ['untrusted', 'unsupported_algorithm', { hash: 'md5' }],
    ['untrusted', 'issuer_not_listed', { certificate: unlistedSigner }],
    ['untrusted', 'service_not_granted', { certificate: withdrawnSigner }],
    ['untrusted', 'key_usage_not_allowed', { certificate: encryptionOnlySigner }],
    ['untrusted', 'certificate_revoked', { crls: [createRevokingCrl(lawyer)] }],
    ['expired', 'certificate_expired', { certificate: expiredSigner }],
    ['expired', 'certificate_not_yet_valid', { certificate: notYetValidSigner }],
  ])('returns %s with %s', async (verdict, reason, options) => {
    expect(await inspectSigner(options)).toMatchObject({ verdict, reason });
  });

  test.each([
    ['invalid', 'modified_after_signing'],
    ['invalid', 'incomplete_coverage'],
    ['untrusted', 'signature_unreadable'],
  ])('returns %s when a PDF or XML signature reports %s', async (verdict, integrity) => {
    const { checks } = await inspectSigner();
    expect(decideVerdict({ ...checks, integrity })).toEqual({ verdict, reason: integrity });
  });
});

describe('order of the checks', () => {
  test('reports failed math before an unlisted issuer, and keeps both results', async () => {
    const signer = await inspectSigner({ certificate: unlistedSigner, signingKey: 'spare3' });
    expect(signer.reason).toBe('signature_mismatch');
    expect(signer.checks.trust.status).toBe('issuer_not_listed');
  });

  test('reports an unlisted issuer before expiry, and keeps both results', async () => {
    const signer = await inspectSigner({ certificate: unlistedSigner, signingTime: '2035-01-01' });
    expect(signer.reason).toBe('issuer_not_listed');
    expect(signer.checks.validity).toBe('certificate_expired');
  });

  test('reports revocation before expiry', async () => {
    const crls = [createRevokingCrl(expiredSigner)];
    const signer = await inspectSigner({ certificate: expiredSigner, crls });
    expect(signer.reason).toBe('certificate_revoked');
  });
});

describe('key usage', () => {
  test.each([[['digitalSignature']], [['nonRepudiation']], [null]])(
    'allows the key usage %j',
    async (keyUsage) => {
      expect((await inspectSigner({ certificate: issueSigner({ keyUsage }) })).verdict).toBe(
        'valid',
      );
    },
  );

  test('does not allow an unreadable key usage', async () => {
    const extraExtensions = [{ oid: '2.5.29.15', value: NULL }];
    const certificate = issueSigner({ keyUsage: null, extraExtensions });
    expect((await inspectSigner({ certificate })).reason).toBe('key_usage_not_allowed');
  });

  test.each([
    ['an OCSP responder', ocspResponder],
    ['a timestamp authority', timestampAuthority],
  ])('does not allow the certificate of %s', async (_, certificate) => {
    expect((await inspectSigner({ certificate })).reason).toBe('key_usage_not_allowed');
  });
});
