import nodeCryptoModule, { createHash } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';

import { ATTRIBUTE_OIDS, encodeAttribute } from '../../dev/fixtures/cms/attributes';
import { signCms } from '../../dev/fixtures/cms/sign-cms';
import { createTimestampToken } from '../../dev/fixtures/cms/timestamp';
import { buildOrdinaryInvoice } from '../../dev/fixtures/invoice/sample-invoices';
import { signPdf } from '../../dev/fixtures/pdf/sign-pdf';
import { signXml } from '../../dev/fixtures/xml/sign-xml';
import {
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeTagged,
  NULL,
} from '../../dev/pki/der';
import { hashBytes } from '../../dev/pki/signing';
import { lawyer, notary, unlistedSigner } from '../../dev/pki/signers';
import { createVerificationContext } from '../../dev/pki/verification-context';
import { nodeCrypto } from '../../scripts/node-crypto';
import { createCryptoProvider } from './crypto/create-crypto-provider';
import { inspectDocument } from './inspect-document';
import { inspectionSchema } from './inspection-schema';
import { MAX_FILE_SIZE } from './limits';

const text = Buffer.from('Verbale di assemblea');
const invoice = Buffer.from(buildOrdinaryInvoice());

async function inspect(bytes, overrides) {
  const file = { bytes, fileName: 'atto.pdf.p7m' };
  return (await inspectDocument(file, createVerificationContext(overrides))).inspection;
}

async function createPdf() {
  const document = await PDFDocument.create();
  document.addPage();
  return document.save();
}

const encodeContentInfo = (type, content) =>
  encodeSequence(encodeOid(type), encodeTagged(0, encodeOctetString(content)));

describe('result', () => {
  test('describes a signed invoice', async () => {
    expect(await inspect(signCms(invoice))).toMatchObject({
      envelopeType: 'cades',
      nestingDepth: 1,
      innerMime: 'application/xml',
      innerSize: invoice.length,
      innerSha256: createHash('sha256').update(invoice).digest('hex'),
      verdict: 'valid',
      invoice: { invoiceCount: 1 },
    });
  });

  test('conforms to the stored schema', async () => {
    const inspection = await inspect(signCms(invoice));
    expect(inspectionSchema.parse(inspection)).toEqual(inspection);
  });

  test('has the SHA-256 of content that was signed with another hash', async () => {
    const { innerSha256 } = await inspect(signCms(text, { hash: 'sha512' }));
    expect(innerSha256).toBe(createHash('sha256').update(text).digest('hex'));
  });

  test('is unsigned for plain XML', async () => {
    expect(await inspect(invoice)).toMatchObject({
      envelopeType: 'xml_plain',
      verdict: 'unsigned',
    });
  });

  test('is unsigned for a plain PDF', async () => {
    expect(await inspect(await createPdf())).toMatchObject({
      envelopeType: 'pades',
      verdict: 'unsigned',
    });
  });

  test('is unsigned for an envelope without signers', async () => {
    expect((await inspect(signCms(text, { signers: [] }))).verdict).toBe('unsigned');
  });

  test('counts the signer of an inner envelope', async () => {
    const bytes = signCms(signCms(text, { certificate: unlistedSigner }));
    expect((await inspect(bytes)).verdict).toBe('untrusted');
  });

  test('counts the signer of a PDF inside an envelope', async () => {
    const pdf = await signPdf(await createPdf(), {
      sign: (bytes) => signCms(bytes, { isDetached: true, certificate: unlistedSigner }),
    });
    expect((await inspect(signCms(pdf))).signers).toMatchObject([
      { location: { type: 'envelope' }, verdict: 'valid' },
      { location: { type: 'pdf' }, verdict: 'untrusted' },
    ]);
  });

  test.each([
    ['PDF', '%PDF-1.7\n1 0 obj <<'],
    ['XML', '<?xml version="1.0" encoding="unknown"?><a><b></a>'],
  ])("keeps the envelope's verdict around a malformed %s", async (_, content) => {
    expect((await inspect(signCms(Buffer.from(content)))).verdict).toBe('valid');
  });
});

describe('a signature without signed attributes', () => {
  test('is invalid over the signed attributes of another signature', async () => {
    const attributes = encodeSet(
      encodeAttribute(ATTRIBUTE_OIDS.contentType, encodeOid('1.2.840.113549.1.7.1')),
      encodeAttribute(ATTRIBUTE_OIDS.messageDigest, encodeOctetString(hashBytes(text))),
    );
    const { signers } = await inspect(signCms(attributes, { omitSignedAttributes: true }));
    expect(signers).toMatchObject([{ verdict: 'invalid', reason: 'signature_mismatch' }]);
  });

  test('is verified from the one pass that hashes the content', async () => {
    const content = Buffer.alloc(2 ** 20, 'ffd8ff', 'hex');
    let hashedSize = 0;
    const countBytes = (hash) => ({
      update(bytes) {
        hashedSize += bytes.length;
        hash.update(bytes);
      },
      copy: () => countBytes(hash.copy()),
      digest: () => hash.digest(),
    });
    const cryptoModule = {
      ...nodeCryptoModule,
      createHash: (name) => countBytes(createHash(name)),
    };
    const crypto = createCryptoProvider(cryptoModule, nodeCrypto);
    const bytes = signCms(content, { omitSignedAttributes: true });
    expect((await inspect(bytes, { crypto })).verdict).toBe('valid');
    expect(hashedSize).toBeLessThan(1.1 * content.length);
  });
});

describe('a detached XML signature', () => {
  const [signature] = /<ds:Signature .*<\/ds:Signature>/s.exec(signXml('<a>1</a>'));

  test.each(['URI="factura.xml"', 'URI=""', ''])('is refused with reference %j', async (uri) => {
    const bytes = Buffer.from(signature.replace('URI=""', uri));
    await expect(inspect(bytes)).rejects.toMatchObject({ code: 'detached_signature' });
  });

  test('is the content of an envelope around it', async () => {
    expect((await inspect(signCms(Buffer.from(signature)))).verdict).toBe('valid');
  });
});

describe('unsupported_format', () => {
  const pdfHeader = Buffer.from('%PDF-1.7\n1 0 obj');

  test.each([
    ['an empty file', new Uint8Array()],
    ['text that is named like an envelope', text],
    ['an image', Buffer.from('ffd8ffe0', 'hex')],
    ['encrypted CMS', encodeContentInfo('1.2.840.113549.1.7.3', text)],
    ['a timestamp token', createTimestampToken(text)],
    ['timestamped data around a PDF', encodeContentInfo('1.2.840.113549.1.9.16.1.31', pdfHeader)],
    ['a MIME container around a PDF', Buffer.from(`Mime-Version: 1.0\r\n\r\n${pdfHeader}`)],
    ['an envelope around a PDF whose content type is damaged', signCms(pdfHeader).fill(0, 8, 10)],
    ['an envelope around a PDF whose first byte is damaged', signCms(pdfHeader).fill(0x43, 0, 1)],
  ])('refuses %s', async (_, bytes) => {
    await expect(inspect(bytes)).rejects.toMatchObject({ code: 'unsupported_format' });
  });
});

describe('limits', () => {
  const createSigners = (count) => Array(count).fill({ certificate: lawyer });
  const signerCountError = { code: 'malformed_input', exceededLimit: 'signer_count' };

  test('refuses a file of one byte more than 50 MB', async () => {
    await expect(inspect(new Uint8Array(MAX_FILE_SIZE + 1))).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });

  test('opens a file of exactly 50 MB', async () => {
    const bytes = new Uint8Array(MAX_FILE_SIZE);
    bytes.set(signCms(text));
    expect((await inspect(bytes)).verdict).toBe('valid');
  });

  test('verifies 100 signers', async () => {
    expect((await inspect(signCms(text, { signers: createSigners(100) }))).signers).toHaveLength(
      100,
    );
  });

  test('refuses 101 signers of which 100 are countersigners', async () => {
    const bytes = signCms(text, { certificate: notary, countersigners: createSigners(100) });
    await expect(inspect(bytes)).rejects.toMatchObject(signerCountError);
  });

  test('refuses 101 signers spread over two envelopes', async () => {
    const bytes = signCms(signCms(text, { signers: createSigners(100) }));
    await expect(inspect(bytes)).rejects.toMatchObject(signerCountError);
  });

  test('refuses countersignatures nested beyond the ASN.1 depth', async () => {
    const signer = createSigners(20).reduce((inner, outer) => ({
      ...outer,
      countersigners: [inner],
    }));
    await expect(inspect(signCms(text, signer))).rejects.toMatchObject({
      exceededLimit: 'structure_depth',
    });
  });

  const nestElements = (depth) => `${'<a>'.repeat(depth)}${'</a>'.repeat(depth)}`;
  const deepInvoice = buildOrdinaryInvoice().replace('</p:', `${nestElements(64)}$&`);

  test.each([
    ['unsigned XML', Buffer.from(nestElements(65))],
    ['an invoice', Buffer.from(deepInvoice)],
    ['a signed invoice', Buffer.from(signXml(deepInvoice))],
    ['an invoice in an envelope', signCms(Buffer.from(deepInvoice))],
  ])('refuses %s with a depth of 65', async (_, bytes) => {
    await expect(inspect(bytes)).rejects.toMatchObject({ exceededLimit: 'structure_depth' });
  });

  test('reads 20 timestamps of a signer', async () => {
    const timestamps = encodeAttribute(ATTRIBUTE_OIDS.signatureTimestamp, ...Array(21).fill(NULL));
    const { signers } = await inspect(signCms(text, { extraUnsignedAttributes: [timestamps] }));
    expect(signers[0].timestamps).toHaveLength(20);
  });
});

test('stops when yieldControl rejects', async () => {
  const cancellation = new Error('Cancelled');
  const yieldControl = () => Promise.reject(cancellation);
  await expect(inspect(signCms(text), { yieldControl })).rejects.toBe(cancellation);
});
