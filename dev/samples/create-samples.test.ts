import { inspectDocument } from '@/core/inspect-document';
import { reasonSchema } from '@/core/verdict/schema';

import { createVerificationContext } from '../pki/verification-context';
import { createSample, SAMPLE_IDS } from './create-samples';

const VERIFIED = { reason: 'verified' };

function describeResult(verdict, reason, signer = {}) {
  return { verdict, signers: [{ reason, ...signer }] };
}

function describeValid(signer = {}) {
  return describeResult('valid', 'verified', signer);
}

function describeUnlisted(cause) {
  return describeResult('untrusted', 'issuer_not_listed', { checks: { trust: { cause } } });
}

const VALID_PDF = { ...describeValid(), innerMime: 'application/pdf' };
const VALID_INVOICE = { ...describeValid(), invoice: expect.anything() };
const UNSIGNED_INVOICE = { verdict: 'unsigned', signers: [], invoice: expect.anything() };

const EXPECTED_RESULTS = {
  valid: describeValid({ isQualified: true, timestamps: [{ status: 'verified' }] }),
  'valid-with-revocation-data': describeValid({ checks: { revocation: { status: 'good' } } }),
  romanian: describeValid({ checks: { trust: { service: { country: 'RO' } } } }),
  seal: describeValid({ chain: [{ purpose: 'seal' }, {}, {}] }),
  'weak-algorithm': describeValid({ isAlgorithmWeak: true }),
  'long-names': describeValid(),
  'expired-since-signing': describeValid({ provenTime: null }),
  'revoked-after-signing': describeValid({
    checks: { revocation: { status: 'revoked_after_signing' } },
  }),
  'timestamp-only': describeValid({ declaredTime: null, provenTime: '2027-01-08T15:42:07.000Z' }),
  'broken-timestamp': describeValid({ provenTime: null, timestamps: [{ status: 'broken' }] }),
  'unlisted-timestamp': describeValid({ provenTime: null, timestamps: [{ status: 'unlisted' }] }),
  'two-signers': { verdict: 'expired', signers: [VERIFIED, { reason: 'certificate_expired' }] },
  nested: { verdict: 'valid', nestingDepth: 2, signers: [VERIFIED, VERIFIED] },
  'nested-expired': { verdict: 'expired', signers: [{ reason: 'certificate_expired' }, VERIFIED] },
  'six-signers': {
    verdict: 'expired',
    signers: [...Array(4).fill(VERIFIED), { reason: 'certificate_expired' }, VERIFIED],
  },

  expired: describeResult('expired', 'certificate_expired'),
  'not-yet-valid': describeResult('expired', 'certificate_not_yet_valid'),
  untrusted: describeUnlisted('unknown'),
  'foreign-issuer': describeUnlisted('foreign_country'),
  'identity-card': describeUnlisted('identity_card'),
  'withdrawn-service': describeResult('untrusted', 'service_not_granted', {
    checks: { trust: { wasGrantedWhenSigned: true } },
  }),
  'key-usage-not-allowed': describeResult('untrusted', 'key_usage_not_allowed'),
  revoked: describeResult('untrusted', 'certificate_revoked'),
  'certificate-missing': describeResult('untrusted', 'signer_certificate_missing'),
  'unsupported-algorithm': describeResult('untrusted', 'unsupported_algorithm'),
  tampered: describeResult('invalid', 'digest_mismatch'),
  'forged-signature': describeResult('invalid', 'signature_mismatch'),
  'substituted-certificate': describeResult('invalid', 'signing_certificate_mismatch'),

  'signed-pdf': { ...VALID_PDF, envelopeType: 'pades' },
  'pdf-two-revisions': {
    verdict: 'valid',
    signers: [{ ...VERIFIED, location: { signedVersionLength: expect.any(Number) } }, VERIFIED],
  },
  'pdf-document-timestamp': {
    ...describeValid({ checks: { revocation: { status: 'good' } } }),
    documentTimestamps: [{ status: 'verified' }],
  },
  'pdf-changed-after-signing': describeResult('invalid', 'modified_after_signing'),
  'pdf-incomplete-coverage': describeResult('invalid', 'incomplete_coverage'),
  'pdf-unreadable-signature': describeResult('untrusted', 'signature_unreadable'),
  'unsigned-pdf': { verdict: 'unsigned', signers: [] },

  invoice: { ...VALID_INVOICE, envelopeType: 'cades' },
  'invoice-xades': { ...VALID_INVOICE, envelopeType: 'xml_plain' },
  'invoice-xades-tampered': describeResult('invalid', 'digest_mismatch'),
  'invoice-plain': UNSIGNED_INVOICE,
  'invoice-professional-fee': UNSIGNED_INVOICE,
  'invoice-simplified': UNSIGNED_INVOICE,
  'invoice-credit-note': VALID_INVOICE,
  'invoice-batch': VALID_INVOICE,
  'invoice-long': VALID_INVOICE,
  'invoice-attachments': VALID_INVOICE,
  'invoice-warnings': UNSIGNED_INVOICE,
  'invoice-malformed': UNSIGNED_INVOICE,
  'invoice-tax-agency-seal': describeUnlisted('tax_agency'),

  ber: VALID_PDF,
  pem: VALID_PDF,
  base64: VALID_PDF,
  'base64-twice': VALID_PDF,
  png: { ...describeValid(), innerMime: 'image/png' },
  jpeg: { ...describeValid(), innerMime: 'image/jpeg' },
  tiff: { ...describeValid(), innerMime: 'image/tiff' },
  xml: { ...describeValid(), innerMime: 'application/xml', invoice: null },
  docx: { ...describeValid(), innerMime: expect.stringContaining('wordprocessingml') },
  'password-pdf': VALID_PDF,
  'unreadable-pdf': VALID_PDF,

  unsupported: { errorCode: 'unsupported_format' },
  damaged: { errorCode: 'malformed_input' },
  detached: { errorCode: 'detached_signature' },
  'six-envelopes': { errorCode: 'nesting_too_deep' },
};

test.each(SAMPLE_IDS)('sample "%s" has its expected result', async (id) => {
  const result = await inspectDocument(await createSample(id), createVerificationContext()).then(
    ({ inspection }) => inspection,
    (error) => ({ errorCode: error.code ?? error }),
  );

  expect(result).toMatchObject(EXPECTED_RESULTS[id]);
});

test('every reason code has a sample', () => {
  const reasons = Object.values(EXPECTED_RESULTS).flatMap(({ signers = [] }) =>
    signers.map(({ reason }) => reason),
  );

  expect(new Set(reasons)).toEqual(new Set(reasonSchema.options));
});
