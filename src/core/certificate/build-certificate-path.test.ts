import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import {
  inspectEnvelope,
  inspectSigner,
  SIGNED_TEXT,
} from '../../../dev/fixtures/verdict/inspect-signers';
import { italianRoot, qualifiedCa, unlistedCa } from '../../../dev/pki/authorities';
import { NULL } from '../../../dev/pki/der';
import { getChain, issueCertificate } from '../../../dev/pki/issue-certificate';
import { createService, GRANTED, WITHDRAWN } from '../../../dev/pki/listed-services';
import { issueSigner, lawyer, unlistedSigner } from '../../../dev/pki/signers';
import { createTestTrustLists, createTrustList } from '../../../dev/pki/trust-lists';

const UNKNOWN_CRITICAL_EXTENSION = { oid: '1.2.3.4', isCritical: true, value: NULL };
const UNVERIFIED_LINK = { status: 'issuer_not_listed', cause: 'unverified_link' };

const reissue = (certificate, options) => issueCertificate({ ...certificate.options, ...options });
const withdraw = (certificate) =>
  createService(certificate, { statusHistory: [WITHDRAWN, GRANTED] });
const getChainNames = ({ chain }) => chain.map(({ subject }) => subject.displayName);

function inspectUnder(issuer, services) {
  return inspectSigner({ certificate: issueSigner({ issuer }) }, services);
}

describe('links', () => {
  test('reaches an anchor through an embedded intermediate', async () => {
    const signer = await inspectSigner({ certificates: [qualifiedCa, lawyer] });
    expect(signer.verdict).toBe('valid');
    expect(getChainNames(signer)).toEqual([
      'Mario Rossi',
      'Esempio Qualified CA',
      'Esempio Root CA',
    ]);
  });

  test('reaches an anchor that the file omits', async () => {
    const signer = await inspectSigner({ certificates: [lawyer] }, [createService(qualifiedCa)]);
    expect(signer.verdict).toBe('valid');
  });

  test('matches an issuer name in another encoding and case', async () => {
    const commonName = { text: 'ESEMPIO QUALIFIED CA', type: 'bmp' };
    const certificate = issueSigner({ issuerName: { ...qualifiedCa.options.subject, commonName } });
    expect((await inspectSigner({ certificate })).verdict).toBe('valid');
  });

  test.each([
    ['ECDSA', 'p384', {}],
    ['RSA-PSS', 'spare2', { pssSaltLength: 32 }],
  ])('verifies a link signed with %s', async (_, key, options) => {
    const issuer = reissue(italianRoot, { key });
    const certificate = issueSigner({ issuer, ...options });
    expect((await inspectSigner({ certificate }, [createService(issuer)])).verdict).toBe('valid');
  });

  test('rejects an authority that only shares the name of a listed one', async () => {
    const subjectKeyIdentifier = italianRoot.keyIdentifier;
    const signer = await inspectUnder(
      reissue(italianRoot, { key: 'spare2', subjectKeyIdentifier }),
    );
    expect(signer).toMatchObject({ verdict: 'untrusted', checks: { trust: UNVERIFIED_LINK } });
  });

  test('rejects a certificate that its embedded issuer did not sign', async () => {
    const signer = await inspectSigner({ certificate: issueSigner({ signingKey: 'spare1' }) });
    expect(signer.checks.trust).toEqual(UNVERIFIED_LINK);
    expect(signer.chain).toHaveLength(1);
  });

  test('names no listed authority for a forged certificate of an unlisted one', async () => {
    const certificate = issueSigner({ issuer: unlistedCa, signingKey: 'spare1' });
    expect((await inspectSigner({ certificate })).checks.trust).toMatchObject({ cause: 'unknown' });
  });

  test('rejects a link signed with MD5', async () => {
    const certificate = issueSigner({ issuer: italianRoot, hash: 'md5' });
    expect((await inspectSigner({ certificate })).checks.trust).toEqual(UNVERIFIED_LINK);
  });

  test('shows the verified issuers of an unlisted signer', async () => {
    const signer = await inspectSigner({ certificate: unlistedSigner });
    expect(getChainNames(signer).slice(1)).toEqual(['Studio Verdi CA interna']);
  });
});

describe('constraints', () => {
  test.each([
    ['is marked as no authority', { isCa: false, keyUsage: ['keyCertSign'] }],
    ['has no basic constraints', { isCa: undefined, keyUsage: ['keyCertSign'] }],
    ['may not sign certificates', { keyUsage: ['cRLSign'] }],
    ['has an unknown critical extension', { extraExtensions: [UNKNOWN_CRITICAL_EXTENSION] }],
  ])('rejects an intermediate that %s', async (_, options) => {
    expect((await inspectUnder(reissue(qualifiedCa, options))).reason).toBe('issuer_not_listed');
  });

  test('rejects a signer with an unknown critical extension', async () => {
    const certificate = issueSigner({ extraExtensions: [UNKNOWN_CRITICAL_EXTENSION] });
    expect((await inspectSigner({ certificate })).reason).toBe('issuer_not_listed');
  });

  test.each([
    ['an intermediate', italianRoot],
    ['the anchor', qualifiedCa],
  ])('enforces the path length of %s', async (_, anchor) => {
    const subject = { commonName: 'Subordinate CA' };
    const issuer = issueCertificate({ subject, issuer: qualifiedCa, key: 'spare2', isCa: true });
    const signer = await inspectUnder(issuer, [createService(anchor)]);
    expect(signer.reason).toBe('issuer_not_listed');
  });

  test('does not let a listed certificate that is no authority issue', async () => {
    expect((await inspectUnder(lawyer, [createService(lawyer)])).reason).toBe('issuer_not_listed');
  });

  test.each([
    ['has expired', { notAfter: '2020-01-01' }],
    ['has no constraints', { isCa: undefined, keyUsage: null }],
    ['has an unknown critical extension', { extraExtensions: [UNKNOWN_CRITICAL_EXTENSION] }],
  ])('accepts a granted anchor that %s', async (_, options) => {
    const anchor = reissue(italianRoot, options);
    expect((await inspectUnder(anchor, [createService(anchor)])).verdict).toBe('valid');
  });

  test('returns expired when an intermediate had expired at signing', async () => {
    const signer = await inspectUnder(reissue(qualifiedCa, { notAfter: '2026-01-01' }));
    expect(signer).toMatchObject({
      reason: 'certificate_expired',
      checks: { validityChainIndex: 1 },
    });
  });
});

describe('services', () => {
  test('prefers the granted one of two services with one certificate', async () => {
    const signer = await inspectSigner({}, [withdraw(italianRoot), createService(italianRoot)]);
    expect(signer.verdict).toBe('valid');
  });

  test('does not pass a withdrawn authority to reach its granted root', async () => {
    const signer = await inspectSigner({}, [withdraw(qualifiedCa), createService(italianRoot)]);
    expect(signer.reason).toBe('service_not_granted');
  });

  test('does not anchor a signer at a timestamp service', async () => {
    const service = createService(italianRoot, { serviceType: 'timestamp' });
    expect((await inspectSigner({}, [service])).reason).toBe('issuer_not_listed');
  });

  test('accepts a signer whose own certificate is listed', async () => {
    const signer = await inspectSigner({}, [createService(lawyer)]);
    expect(signer.verdict).toBe('valid');
    expect(signer.chain).toHaveLength(1);
  });

  test('rejects another certificate with the name and key of a listed signer', async () => {
    const certificate = reissue(lawyer, { issuer: undefined });
    const signer = await inspectSigner({ certificate }, [createService(lawyer)]);
    expect(signer.reason).toBe('issuer_not_listed');
  });

  test('searches every list of one country', async () => {
    const secondList = createTrustList([createService(unlistedCa)], { sequenceNumber: 7 });
    const { signers } = await inspectEnvelope(
      signCms(SIGNED_TEXT, { certificate: unlistedSigner }),
      { trustLists: [...createTestTrustLists(), secondList] },
    );
    expect(signers[0].checks.trust.service).toMatchObject({ country: 'IT', listSequenceNumber: 7 });
  });
});

describe('search', () => {
  test('prefers a granted anchor to a withdrawn one that it reaches first', async () => {
    const crossCertificate = reissue(qualifiedCa, { issuer: unlistedCa });
    const signer = await inspectSigner({ certificates: [lawyer, crossCertificate, qualifiedCa] }, [
      withdraw(unlistedCa),
      createService(italianRoot),
    ]);
    expect(signer.verdict).toBe('valid');
  });

  test('prefers a renewed intermediate to its expired copy', async () => {
    const expiredCopy = reissue(qualifiedCa, { notAfter: '2026-01-01' });
    const signer = await inspectSigner({ certificates: [lawyer, expiredCopy, qualifiedCa] });
    expect(signer.verdict).toBe('valid');
  });

  test('ends at a loop of authorities that certify each other', async () => {
    const root = issueCertificate({ subject: { commonName: 'A' }, key: 'spare2', isCa: true });
    const second = reissue(root, { subject: { commonName: 'B' }, key: 'spare3', issuer: root });
    const first = reissue(root, { issuer: second });
    const certificate = issueSigner({ issuer: first });
    const signer = await inspectSigner({ certificate, certificates: [certificate, first, second] });
    expect(signer.checks.trust).toEqual({ status: 'issuer_not_listed', cause: 'unknown' });
    expect(getChainNames(signer).slice(1)).toEqual(['A', 'B']);
  });

  test('checks repeated copies of a certificate once', async () => {
    const copies = Array(150).fill(reissue(qualifiedCa, { key: 'spare2' }));
    const signer = await inspectSigner({ certificates: [...copies, ...getChain(lawyer)] });
    expect(signer.verdict).toBe('valid');
  });

  test('stops at a path of 10 certificates', async () => {
    let issuer = italianRoot;
    for (let level = 1; level <= 9; level++) {
      issuer = reissue(italianRoot, { subject: { commonName: `CA ${level}` }, issuer });
    }
    const signer = await inspectUnder(issuer);
    expect(signer.reason).toBe('issuer_not_listed');
    expect(signer.chain).toHaveLength(10);
  });

  test('stops after 100 signature checks', async () => {
    const candidates = Array.from({ length: 100 }, (_, index) =>
      reissue(qualifiedCa, { key: 'spare2', serialNumber: (0x1000 + index).toString(16) }),
    );
    const signer = await inspectSigner({ certificates: [...candidates, ...getChain(lawyer)] });
    expect(signer.checks.trust).toEqual({ status: 'issuer_not_listed', cause: 'search_limit' });
  });
});
