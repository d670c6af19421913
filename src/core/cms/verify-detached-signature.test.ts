import { createHash } from 'node:crypto';

import {
  ATTRIBUTE_OIDS,
  encodeAttribute,
  encodeSigningTime,
} from '../../../dev/fixtures/cms/attributes';
import { createCrl } from '../../../dev/fixtures/cms/crl';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { SIGNING_TIME } from '../../../dev/fixtures/cms/signer-info';
import { createTimestampToken, timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { qualifiedCa } from '../../../dev/pki/authorities';
import { encodeOctetString, encodeSequence } from '../../../dev/pki/der';
import { accountant, issueSigner, lawyer, notary } from '../../../dev/pki/signers';
import { RSA_ENCRYPTION_OID } from '../../../dev/pki/signing';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { verifyDetachedSignature, verifySha1Signature } from './verify-detached-signature';

const content = Buffer.from('Contratto di locazione');
const location = { type: 'envelope', level: 1 };
const context = createVerificationContext();

async function verify(options, parts = [content.subarray(0, 5), content.subarray(5)]) {
  const cms = signCms(content, { isDetached: true, ...options });
  return (await verifyDetachedSignature(cms, parts, location, context))[0];
}

describe('integrity', () => {
  test.each([
    ['a plain signature', {}],
    ['RSA-PSS', { pssSaltLength: 32 }],
    ['SHA-1', { hash: 'sha1' }],
    ['SHA-3', { hash: 'sha3-256' }],
    ['different hashes for content and attributes', { hash: 'sha256', digestHash: 'sha512' }],
    ['rsaEncryption as the algorithm', { signatureAlgorithmOid: RSA_ENCRYPTION_OID }],
    ['an algorithm that names the wrong hash', { signatureAlgorithmOid: '1.2.840.113549.1.1.5' }],
    ['a DigestInfo without NULL', { omitDigestInfoNull: true }],
    ['a key identifier', { identifyBy: 'key_identifier' }],
    ['no signed attributes', { omitSignedAttributes: true }],
    ['no content-type attribute', { contentTypeAttribute: null }],
    ['unsorted attributes signed as transmitted', { unsortedAttributes: 'signed_as_transmitted' }],
    ['unsorted attributes signed in DER order', { unsortedAttributes: 'signed_in_der_order' }],
    ['a version 1 certificate reference', { signingCertificateHash: 'sha1' }],
    ['a SHA-512 certificate reference', { signingCertificateHash: 'sha512' }],
    ['no certificate reference', { signingCertificate: null }],
    ["the signer's certificate last", { certificates: [qualifiedCa, notary, lawyer] }],
    [
      'an unreadable certificate beside the right one',
      { certificates: [{ der: encodeSequence() }, lawyer] },
    ],
  ])('is intact with %s', async (_, options) => {
    expect((await verify(options)).integrity).toBe('intact');
  });

  test.each(['p256', 'p384', 'p521', 'brainpoolP256r1', 'brainpoolP384r1'])(
    'is intact with ECDSA on %s',
    async (key) => {
      expect((await verify({ certificate: issueSigner({ key }) })).integrity).toBe('intact');
    },
  );

  const otherDigest = encodeAttribute(
    ATTRIBUTE_OIDS.messageDigest,
    encodeOctetString(new Uint8Array(32)),
  );
  test.each([
    [
      'digest_mismatch',
      'a second message digest differs',
      { extraSignedAttributes: [otherDigest] },
    ],
    ['signature_mismatch', 'another key signed', { signingKey: 'spare1' }],
    ['signature_mismatch', 'the content types disagree', { contentTypeAttribute: '1.2.3' }],
    [
      'signature_mismatch',
      'no attribute backs a content type other than data',
      { contentType: '1.2.3', omitSignedAttributes: true },
    ],
    [
      'signing_certificate_mismatch',
      'version 2 names another certificate',
      { signingCertificate: notary },
    ],
    [
      'signing_certificate_mismatch',
      'version 1 names another certificate',
      { signingCertificate: notary, signingCertificateHash: 'sha1' },
    ],
    ['signer_certificate_missing', 'the certificate is absent', { certificates: [qualifiedCa] }],
    ['unsupported_algorithm', 'the hash is MD5', { hash: 'md5' }],
  ])('is %s when %s', async (integrity, _, options) => {
    expect((await verify(options)).integrity).toBe(integrity);
  });

  test('is digest_mismatch for other content', async () => {
    expect((await verify({}, [content.subarray(1)])).integrity).toBe('digest_mismatch');
  });

  test('is signature_mismatch for other content without signed attributes', async () => {
    const evidence = await verify({ omitSignedAttributes: true }, [content.subarray(1)]);
    expect(evidence.integrity).toBe('signature_mismatch');
  });

  test('never rests on content that the CMS encloses', async () => {
    const evidence = await verify({ isDetached: false }, [Buffer.from('Altro contratto')]);
    expect(evidence.integrity).toBe('digest_mismatch');
  });
});

describe('declared time', () => {
  test('is null without the attribute', async () => {
    expect((await verify({ signingTime: null })).declaredTime).toBeNull();
  });

  test('comes from the signed attribute, never from an unsigned one', async () => {
    const extraUnsignedAttributes = [encodeSigningTime('2020-01-01T00:00:00Z')];
    expect((await verify({ extraUnsignedAttributes })).declaredTime).toEqual(SIGNING_TIME);
  });
});

describe('countersignatures', () => {
  test('are verified at every depth', async () => {
    const forged = { certificate: accountant, signingKey: 'spare1' };
    const evidence = await verify({
      countersigners: [{ certificate: notary, countersigners: [forged] }],
    });
    expect(evidence.countersignatures).toMatchObject([
      { integrity: 'intact', countersignatures: [{ integrity: 'signature_mismatch' }] },
    ]);
  });
});

describe('validation data', () => {
  const crl = createCrl({ issuer: qualifiedCa });
  const response = encodeSequence(encodeOctetString(content));
  const values = { crls: [crl], ocspResponses: [response] };

  test.each([
    ['the crls field', values],
    ['the revocation-values attribute', { revocationValues: values }],
    ["Adobe's archival attribute", { adobeRevocationValues: values }],
  ])('is collected from %s', async (_, options) => {
    expect((await verify(options)).revocationData).toEqual(values);
  });

  test('includes the certificate-values attribute', async () => {
    const attribute = encodeAttribute(ATTRIBUTE_OIDS.certificateValues, encodeSequence(lawyer.der));
    const evidence = await verify({ certificates: [], extraUnsignedAttributes: [attribute] });
    expect(evidence.integrity).toBe('intact');
  });

  test('includes a timestamp over the signature value', async () => {
    const { timestamps } = await verify({ timestamp: timestampWith() });
    expect(timestamps).toMatchObject([{ type: 'signature', status: 'verified' }]);
  });
});

test('refuses a timestamp token as a signature', async () => {
  const result = verifyDetachedSignature(
    createTimestampToken(content),
    [content],
    location,
    context,
  );
  await expect(result).rejects.toMatchObject({ code: 'malformed_input' });
});

describe('verifySha1Signature', () => {
  const cms = signCms(createHash('sha1').update(content).digest());

  test('is intact when the enclosed digest is that of the content', async () => {
    expect(await verifySha1Signature(cms, [content], location, context)).toMatchObject([
      { integrity: 'intact', digestAlgorithm: 'sha1' },
    ]);
  });

  test('is digest_mismatch for other content', async () => {
    expect(await verifySha1Signature(cms, [content.subarray(1)], location, context)).toMatchObject([
      { integrity: 'digest_mismatch' },
    ]);
  });
});
