import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';

import { createCanvas } from '@napi-rs/canvas';

import { signCms } from '../../dev/fixtures/cms/sign-cms';
import { buildTiff } from '../../dev/fixtures/image/build-tiff';
import { buildInvoice } from '../../dev/fixtures/invoice/build-invoice';
import { DSIG_NAMESPACE } from '../../dev/fixtures/xml/canonical-form';
import { signXml } from '../../dev/fixtures/xml/sign-xml';
import { qualifiedCa } from '../../dev/pki/authorities';
import { getChain, issueCertificate } from '../../dev/pki/issue-certificate';
import { lawyer } from '../../dev/pki/signers';
import { COMPRESSIONS, PHOTOMETRICS } from '../../src/core/image/tiff/read-page';
import {
  MAX_FILE_SIZE,
  MAX_PATH_SIGNATURE_CHECK_COUNT,
  MAX_SIGNER_COUNT,
  MAX_TRUST_LIST_SIZE,
} from '../../src/core/limits';

const MEBIBYTE = 2 ** 20;
const MAX_HEAP_MEBIBYTES = 128;
const MAX_BUFFER_SIZE = 128 * MEBIBYTE;
const LARGE_SIZE = 40 * MEBIBYTE;
const TEXT = Buffer.from('Verbale di assemblea');

const directory = mkdtempSync(path.join(tmpdir(), 'plico-limits-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** The process dies at its heap cap. That cap leaves out buffers, so they are checked at the end. */
function openUnderMemoryCap(inputType, content) {
  const filePath = path.join(directory, 'input');
  writeFileSync(filePath, content);
  const nodeOptions = [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`, '--import=tsx'];
  const script = path.join(__dirname, 'open-input.ts');
  const output = execFileSync(process.execPath, [...nodeOptions, script, inputType, filePath]);
  const { outcome, bufferSize } = JSON.parse(output);
  expect(bufferSize).toBeLessThan(MAX_BUFFER_SIZE);
  return outcome;
}

const openDocument = (content) => openUnderMemoryCap('document', content);
const repeatToSize = (text, size) => text.repeat(size / text.length);

/** Defines `&e9;`, which expands to 3 GB, before the root element of `xml`. */
function defineEntities(xml) {
  const definitions = Array.from(
    { length: 9 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );
  return xml.replace(/<\w/, `<!DOCTYPE a [<!ENTITY e0 "abc">${definitions.join('')}]>$&`);
}

describe('a document', () => {
  const nestEnvelopes = (count, content) =>
    Array.from({ length: count }).reduce((inner) => signCms(inner, { chunkSize: 4096 }), content);
  const nestSequences = () => {
    const head = signCms(TEXT, { chunkSize: 100 }).subarray(0, 20);
    return Buffer.concat([head, Buffer.alloc(LARGE_SIZE, '3180', 'hex')]);
  };
  const repeatXmlSignatures = () =>
    `<a xmlns="${DSIG_NAMESPACE}">${'<Signature/>'.repeat(2_000_000)}</a>`;
  const signers = Array(MAX_SIGNER_COUNT + 1).fill({ certificate: lawyer });

  test.each([
    ['file size', () => Buffer.alloc(MAX_FILE_SIZE + 1), { errorCode: 'file_too_large' }],
    [
      'envelope count',
      () => nestEnvelopes(6, Buffer.alloc(LARGE_SIZE)),
      { errorCode: 'nesting_too_deep' },
    ],
    ['ASN.1 depth', nestSequences, { exceededLimit: 'structure_depth' }],
    ['XML depth', () => Buffer.alloc(LARGE_SIZE, '<a>'), { exceededLimit: 'structure_depth' }],
    ['XML signer count', repeatXmlSignatures, { exceededLimit: 'signer_count' }],
    ['CMS signer count', () => signCms(TEXT, { signers }), { exceededLimit: 'signer_count' }],
  ])('is refused for its %s', (_, createContent, expected) => {
    expect(openDocument(createContent())).toMatchObject(expected);
  });

  test('names the limit of the path search among many certificates with the name of the issuer', () => {
    const issuers = Array.from({ length: MAX_PATH_SIGNATURE_CHECK_COUNT }, (_, index) =>
      issueCertificate({
        ...qualifiedCa.options,
        key: 'spare2',
        serialNumber: (0x1000 + index).toString(16),
      }),
    );
    const envelope = signCms(TEXT, { certificates: [...issuers, ...getChain(lawyer)] });
    expect(openDocument(envelope).signers).toMatchObject([
      { checks: { trust: { cause: 'search_limit' } } },
    ]);
  });
});

describe('signed XML', () => {
  const xml = signXml('<a>content</a>');
  const getReasons = (content) => openDocument(content).signers.map(({ reason }) => reason);

  test('is unreadable with entity definitions', () => {
    const variant = defineEntities(xml.replace('content', '&e9;'));
    expect(getReasons(variant)).toEqual(['signature_unreadable']);
  });

  test('is unreadable past the node limit', () => {
    const variant = xml.replace('<ds:Object>', `${repeatToSize('<b c="">d</b>', LARGE_SIZE)}$&`);
    expect(getReasons(variant)).toEqual(['signature_unreadable']);
  });

  test.each([
    ['elements', '<b c="">d</b>'],
    ['references', '&lt;'],
    ['carriage returns', '\r'],
  ])('has its digest checked with millions of %s', (_, text) => {
    const variant = xml.replace('content', repeatToSize(text, 10 * MEBIBYTE));
    expect(getReasons(variant)).toEqual(['digest_mismatch']);
  });
});

test('an invoice opens with a warning and its entities unexpanded', () => {
  const xml = defineEntities(buildInvoice().replace('142/2027', '&e9;'));
  expect(openDocument(xml)).toMatchObject({ invoice: { number: '&e9;' }, invoiceWarningCount: 1 });
});

test.each([
  ['< in CDATA', () => `<![CDATA[${'<'.repeat(LARGE_SIZE)}]]>`],
  ['& in CDATA', () => `<![CDATA[${'&'.repeat(LARGE_SIZE)}]]>`],
  ['processing instructions', () => repeatToSize('a<?b?>', LARGE_SIZE)],
  ['empty lines', () => repeatToSize('<DettaglioLinee/>', LARGE_SIZE)],
])('an invoice with millions of %s opens without invoice data', (_, createMarkup) => {
  const xml = buildInvoice().replace('<DatiBeniServizi>', `$&${createMarkup()}`);
  expect(openDocument(xml).invoice).toMatchObject({ invoiceCount: 0 });
});

describe('a trust list', () => {
  const fillList = (text) => `<a>${repeatToSize(text, MAX_TRUST_LIST_SIZE - 100)}</a>`;

  test.each([
    ['size', () => Buffer.alloc(MAX_TRUST_LIST_SIZE + 1, '<a>'), 'too_large', 'List size'],
    ['depth', () => fillList('<b>'), 'malformed', 'XML depth exceeds 64'],
    ['node count', () => fillList('<b>c</b>'), 'malformed', 'Node count exceeds'],
    ['entities', () => defineEntities('<a>&e9;</a>'), 'malformed', 'entity declaration'],
  ])('is refused for its %s', (_, createContent, code, message) => {
    expect(openUnderMemoryCap('trust-list', createContent())).toEqual({
      code,
      message: expect.stringContaining(message),
    });
  });
});

describe('an image of 400 megapixels', () => {
  const SIDE = 20_000;
  const REFUSAL = { code: 'too_large', message: expect.stringContaining('40000000 pixels') };

  test('is refused as a PNG', () => {
    const png = createCanvas(1, 1).toBuffer('image/png');
    const sizeOffset = png.indexOf('IHDR') + 4;
    png.writeUInt32BE(SIDE, sizeOffset);
    png.writeUInt32BE(SIDE, sizeOffset + 4);
    expect(openUnderMemoryCap('image', png)).toEqual(REFUSAL);
  });

  test('is refused as a JPEG', () => {
    const jpeg = createCanvas(1, 1).toBuffer('image/jpeg');
    const sizeOffset = jpeg.indexOf('ffc0', 'hex') + 5;
    jpeg.writeUInt16BE(SIDE, sizeOffset);
    jpeg.writeUInt16BE(SIDE, sizeOffset + 2);
    expect(openUnderMemoryCap('image', jpeg)).toEqual(REFUSAL);
  });

  test('is refused as a TIFF that compresses to under a megabyte', () => {
    const rowsPerStrip = 100;
    const fields = {
      imageWidth: SIDE,
      imageLength: SIDE,
      rowsPerStrip,
      bitsPerSample: 8,
      photometric: PHOTOMETRICS.blackIsZero,
      compression: COMPRESSIONS.deflate,
    };
    const strips = Array(SIDE / rowsPerStrip).fill(deflateSync(Buffer.alloc(SIDE * rowsPerStrip)));
    expect(openUnderMemoryCap('tiff', buildTiff([{ fields, strips }]))).toEqual(REFUSAL);
  });
});
