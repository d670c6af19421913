import { createHash, randomBytes } from 'node:crypto';

import { zlibSync } from 'fflate';

import { createCrl } from '../../../dev/fixtures/cms/crl';
import { createOcspResponse } from '../../../dev/fixtures/cms/ocsp';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { SIGNING_TIME } from '../../../dev/fixtures/cms/signer-info';
import { TIMESTAMP_TIME, timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { appendObjects, createStream } from '../../../dev/fixtures/pdf/append-revision';
import {
  appendText,
  createPdf,
  formatCatalog,
  ObjectNumber,
  replaceText,
} from '../../../dev/fixtures/pdf/create-pdf';
import { addValidationData } from '../../../dev/fixtures/pdf/sign-pdf';
import { listIntegrityStatuses } from '../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature, addTimestamp } from '../../../dev/fixtures/pdf/test-signatures';
import {
  qualifiedCa,
  timestampAuthority,
  unlistedTimestampAuthority,
} from '../../../dev/pki/authorities';
import { lawyer, notary } from '../../../dev/pki/signers';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { verifyPdf } from './verify-pdf';

const verify = (pdf) => verifyPdf(pdf, createVerificationContext());
const verifyFirstSigner = async (pdf) => (await verify(pdf)).signatures[0];
const signSha1Digest = (content, options) =>
  signCms(createHash('sha1').update(content).digest(), options);

describe('signers', () => {
  test('finds nothing in an unsigned PDF', async () => {
    expect(await verify(createPdf())).toEqual({ signatures: [], documentTimestamps: [] });
  });

  test.each(['ETSI.CAdES.detached', 'adbe.pkcs7.detached'])('verifies %s', async (subFilter) => {
    expect(await listIntegrityStatuses(await addSignature(createPdf(), { subFilter }))).toEqual([
      'intact',
    ]);
  });

  test('verifies adbe.pkcs7.sha1', async () => {
    const pdf = await addSignature(createPdf(), {
      subFilter: 'adbe.pkcs7.sha1',
      sign: signSha1Digest,
    });
    expect(await listIntegrityStatuses(pdf)).toEqual(['intact']);
  });

  test('verifies a CMS that ends in zero bytes', async () => {
    expect(
      await listIntegrityStatuses(await addSignature(createPdf(), {}, { chunkSize: 1000 })),
    ).toEqual(['intact']);
  });

  test('returns unsupported_algorithm for adbe.x509.rsa_sha1', async () => {
    const options = { subFilter: 'adbe.x509.rsa_sha1', sign: () => Uint8Array.of(4, 1, 7) };
    expect(await listIntegrityStatuses(await addSignature(createPdf(), options))).toEqual([
      'unsupported_algorithm',
    ]);
  });

  test('returns digest_mismatch when a signed byte is changed', async () => {
    const pdf = replaceText(await addSignature(createPdf()), /Pay 100/, 'Pay 900');
    expect(await listIntegrityStatuses(pdf)).toEqual(['digest_mismatch']);
  });

  test.each([
    ['is empty', new Uint8Array()],
    ['is not a CMS', Uint8Array.of(0x30, 0x03, 0x02, 0x01, 0x01)],
  ])('returns signature_unreadable when /Contents %s', async (_, contents) => {
    const pdf = await addSignature(createPdf(), { sign: () => contents });
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test.each([
    ['does not start as a dictionary', /<<\n\/Type \/Sig/, '< \n/Type /Sig'],
    ['has lost its keys to a comment', /\/ByteRange/, '/%yteRange'],
  ])('returns signature_unreadable when the signature %s', async (_, pattern, replacement) => {
    const pdf = replaceText(await addSignature(createPdf()), pattern, replacement);
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test('numbers signers in signing order and gives the length of an earlier version', async () => {
    const first = await addSignature(createPdf());
    const { signatures } = await verify(await addSignature(await addTimestamp(first)));
    expect(signatures.map(({ location }) => location)).toEqual([
      { type: 'pdf', signatureNumber: 1, signedVersionLength: first.length, laterChanges: [] },
      { type: 'pdf', signatureNumber: 2, signedVersionLength: null, laterChanges: [] },
    ]);
  });

  test('gives no earlier version when only whitespace follows the signed bytes', async () => {
    const pdf = appendText(await addSignature(createPdf()), '\r\n\0');
    expect((await verifyFirstSigner(pdf)).location.signedVersionLength).toBeNull();
  });

  test('passes on the rejection of yieldControl', async () => {
    const reason = new Error('cancelled');
    const context = createVerificationContext({ yieldControl: () => Promise.reject(reason) });
    await expect(verifyPdf(await addSignature(createPdf()), context)).rejects.toBe(reason);
  });
});

describe('byte range', () => {
  test.each([
    ['does not start at 0', ([, gapStart, gapEnd, size]) => [9, gapStart - 9, gapEnd, size]],
    [
      'leaves out bytes before /Contents',
      ([, gapStart, gapEnd, size]) => [0, gapStart - 5, gapEnd, size],
    ],
    [
      'leaves out bytes after /Contents',
      ([, gapStart, gapEnd, size]) => [0, gapStart, gapEnd + 5, size - 5],
    ],
    ['ends inside the signature dictionary', ([, gapStart, gapEnd]) => [0, gapStart, gapEnd, 1]],
    ['ends past the file', ([, gapStart, gapEnd, size]) => [0, gapStart, gapEnd, size + 1]],
    ['is empty', () => [0, 0, 0, 0]],
  ])('returns incomplete_coverage when it %s', async (_, changeByteRange) => {
    const pdf = await addSignature(createPdf(), { changeByteRange });
    expect(await listIntegrityStatuses(pdf)).toEqual(['incomplete_coverage']);
  });

  test('returns incomplete_coverage for a signature that is wrapped in a new dictionary', async () => {
    const signed = await addSignature(createPdf());
    const [byteRange, contents] = [/\/ByteRange \[.*?\]/, /\/Contents <\w+/].map(
      (pattern) => pattern.exec(Buffer.from(signed).toString('latin1'))[0],
    );
    const wrapped = appendObjects(signed, {
      [ObjectNumber.Form]: '<< /Fields [8 0 R 90 0 R] >>',
      90: `<< /FT /Sig /T (copy) /V << ${byteRange} ${contents}00> >> >>`,
    });
    expect(await listIntegrityStatuses(wrapped)).toEqual([
      'modified_after_signing',
      'incomplete_coverage',
    ]);
  });

  test('returns signature_unreadable when objects are hidden in the padding of /Contents', async () => {
    const pdf = replaceText(await addSignature(createPdf()), /0{20}>/, ' 4 0 obj null endobj>');
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });
});

describe('times', () => {
  const signingTime = new Date('2026-12-01T10:00:00Z');

  test('takes the declared time from /M when the CMS has none', async () => {
    const pdf = await addSignature(createPdf(), { signingTime }, { signingTime: null });
    expect((await verifyFirstSigner(pdf)).declaredTime).toEqual(signingTime);
  });

  test('prefers the signing time of the CMS to /M', async () => {
    const pdf = await addSignature(createPdf(), { signingTime });
    expect((await verifyFirstSigner(pdf)).declaredTime).toEqual(SIGNING_TIME);
  });

  test('reports a document timestamp without a signer', async () => {
    expect(await verify(await addTimestamp(createPdf()))).toMatchObject({
      signatures: [],
      documentTimestamps: [
        { type: 'document', status: 'verified', time: TIMESTAMP_TIME.toISOString() },
      ],
    });
  });

  test('gives a document timestamp only to the signers that it covers', async () => {
    const pdf = await addSignature(await addTimestamp(await addSignature(createPdf())));
    const { signatures } = await verify(pdf);
    expect(signatures.map(({ timestamps }) => timestamps.length)).toEqual([1, 0]);
  });

  test.each([
    ['is forged', 'broken', {}, { signingKey: 'spare1' }],
    ['covers a part of the file', 'broken', { changeByteRange: () => [0, 9, 9, 0] }, {}],
    ['has an unlisted authority', 'unlisted', {}, { authority: unlistedTimestampAuthority }],
  ])('marks a document timestamp that %s as %s', async (_, status, options, timestampOptions) => {
    const pdf = await addTimestamp(await addSignature(createPdf()), options, timestampOptions);
    expect((await verifyFirstSigner(pdf)).timestamps).toMatchObject([{ status }]);
  });
});

describe('document security store', () => {
  const crl = createCrl({ issuer: qualifiedCa });

  test('offers its certificates for the path', async () => {
    const signed = await addSignature(createPdf(), {}, { certificates: [lawyer] });
    const pdf = await addValidationData(signed, {
      certificates: [qualifiedCa.der, Uint8Array.of(1)],
    });
    const { embeddedCertificates } = await verifyFirstSigner(pdf);
    expect(embeddedCertificates.map(({ der }) => der)).toEqual([lawyer.der, qualifiedCa.der]);
  });

  test.each([
    ['ETSI.CAdES.detached', (content) => signCms(content, { isDetached: true, certificates: [] })],
    ['adbe.pkcs7.sha1', (content) => signSha1Digest(content, { certificates: [] })],
  ])('supplies the certificate that an %s signer omits', async (subFilter, sign) => {
    const signed = await addSignature(createPdf(), { subFilter, sign });
    const pdf = await addValidationData(signed, { certificates: [notary.der, lawyer.der] });
    expect(await verifyFirstSigner(pdf)).toMatchObject({
      integrity: 'intact',
      signerCertificate: { der: lawyer.der },
    });
  });

  test('supplies the certificate that a signature timestamp omits', async () => {
    const timestamp = timestampWith({ certificates: [] });
    const signed = await addSignature(createPdf(), {}, { timestamp });
    const pdf = await addValidationData(signed, { certificates: [timestampAuthority.der] });
    expect((await verifyFirstSigner(pdf)).timestamps).toMatchObject([{ status: 'verified' }]);
  });

  test('adds its CRLs and OCSP responses to the revocation data', async () => {
    const data = { crls: [crl], ocspResponses: [createOcspResponse({ certificate: lawyer })] };
    const pdf = await addValidationData(await addSignature(createPdf()), data);
    expect((await verifyFirstSigner(pdf)).revocationData).toEqual(data);
  });

  test('yields while it inflates one large CRL', async () => {
    const crls = [randomBytes(2 ** 19)];
    const pdf = await addValidationData(await addSignature(createPdf()), { crls });
    const yieldControl = jest.fn(async () => {});
    await verifyPdf(pdf, createVerificationContext({ yieldControl }));
    expect(yieldControl.mock.calls.length).toBeGreaterThan(30);
  });

  test('returns signature_unreadable when unsigned data exhausts the limit before a signed CRL', async () => {
    const signed = await addSignature(await addValidationData(createPdf(), { crls: [crl] }));
    const data = zlibSync(zlibSync(new Uint8Array(65 * 2 ** 20), { level: 1 }));
    const pdf = appendObjects(signed, {
      [ObjectNumber.Catalog]: formatCatalog('/DSS << /Certs [90 0 R] >>'),
      90: createStream('/Filter [/FlateDecode /FlateDecode]', data),
    });
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test('keeps signed revocation data that a later revision removes', async () => {
    const signed = await addSignature(await addValidationData(createPdf(), { crls: [crl] }));
    const pdf = await addValidationData(signed, {});
    expect((await verifyFirstSigner(pdf)).revocationData.crls).toEqual([crl]);
  });
});
