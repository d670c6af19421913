import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { tamperWith } from '../../../dev/fixtures/cms/tamper';
import { wrapInBase64, wrapInPem } from '../../../dev/fixtures/cms/text-wrappers';
import { createTimestampToken } from '../../../dev/fixtures/cms/timestamp';
import { createVerificationContext } from '../../../dev/pki/verification-context';
import { openEnvelopes } from './open-envelopes';

const content = Buffer.alloc(5000, 'Procura alle liti. ');
const open = (bytes) => openEnvelopes(bytes, createVerificationContext());
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const nestEnvelopes = (count, options) =>
  Array.from({ length: count }).reduce((inner) => signCms(inner, options), content);

const MIME_HEADERS =
  'MIME-Version: 1.0\r\nContent-Type: application/x-pkcs7-mime;\r\n\tname="smime.p7m"\r\n\r\n';

const FORMS = [
  ['DER', (inner) => signCms(inner)],
  ['BER in one chunk', (inner) => signCms(inner, { chunkSize: inner.length })],
  ['BER in many chunks', (inner) => signCms(inner, { chunkSize: 100 })],
  ['DER with trailing bytes', (inner) => join(signCms(inner), '\0\r\n')],
  ['DER after a BOM and a line end', (inner) => join('\ufeff\r\n', signCms(inner))],
  ['DER after MIME headers', (inner) => join(MIME_HEADERS, signCms(inner, { chunkSize: 100 }))],
  ['base64 after MIME headers', (inner) => join(MIME_HEADERS, wrapInBase64(signCms(inner)))],
  [
    'PEM with header lines',
    (inner) => join('-----BEGIN PKCS7-----\nVersion: 1.0\n\n', wrapInBase64(signCms(inner))),
  ],
  ['PEM', (inner) => wrapInPem(signCms(inner))],
  ['PEM with another label', (inner) => wrapInPem(signCms(inner), 'PKCS #7 SIGNED DATA', '\r\n')],
  ['PEM on one line', (inner) => wrapInPem(signCms(inner), 'CMS', '')],
  ['base64', (inner) => wrapInBase64(signCms(inner, { chunkSize: 1000 }))],
  ['base64 on one line', (inner) => wrapInBase64(signCms(inner), { lineLength: Infinity })],
  ['base64 after a BOM', (inner) => join('\ufeff\n', wrapInBase64(signCms(inner)))],
  ['base64 with trailing bytes', (inner) => join(wrapInBase64(signCms(inner)), '\0\x1aEOF')],
  [
    'base64 in UTF-16',
    (inner) => Buffer.from(`\ufeff${join(wrapInBase64(signCms(inner)))}`, 'utf16le'),
  ],
  ['base64 of base64', (inner) => wrapInBase64(wrapInBase64(signCms(inner)))],
  ['base64 of PEM', (inner) => wrapInBase64(wrapInPem(signCms(inner)))],
];

test.each(FORMS)('opens %s at the outer and the inner level', async (_, wrap) => {
  const opened = await open(wrap(wrap(content)));
  expect(Buffer.from(opened.content)).toEqual(content);
  expect(opened.signatures).toMatchObject([
    { integrity: 'intact', location: { level: 1 } },
    { integrity: 'intact', location: { level: 2 } },
  ]);
});

test('joins chunks inside the input when it can be overwritten', async () => {
  const bytes = nestEnvelopes(2, { chunkSize: 100 });
  const expected = await open(bytes);
  const opened = await openEnvelopes(bytes, createVerificationContext(), { canOverwrite: true });
  expect(opened.content.buffer).toBe(bytes.buffer);
  expect(opened.content).toEqual(expected.content);
});

test('leaves the input unchanged when it joins chunks inside a DER envelope', async () => {
  const bytes = signCms(nestEnvelopes(2, { chunkSize: 100 }));
  const original = bytes.slice();
  await open(bytes);
  expect(bytes).toEqual(original);
});

test('returns DER content as a view of the input', async () => {
  const bytes = nestEnvelopes(2);
  expect((await open(bytes)).content.buffer).toBe(bytes.buffer);
});

test('opens five envelopes', async () => {
  expect((await open(nestEnvelopes(5, { chunkSize: 1000 }))).envelopeCount).toBe(5);
});

test('refuses a sixth envelope', async () => {
  await expect(open(nestEnvelopes(6))).rejects.toMatchObject({ code: 'nesting_too_deep' });
});

test('refuses BER that lacks only its last end-of-contents marker', async () => {
  const bytes = signCms(content, { chunkSize: 1000 }).subarray(0, -2);
  await expect(open(bytes)).rejects.toMatchObject({ code: 'malformed_input' });
});

test('refuses a detached signature', async () => {
  await expect(open(signCms(content, { isDetached: true }))).rejects.toMatchObject({
    code: 'detached_signature',
  });
});

test('opens an envelope with empty content', async () => {
  expect((await open(signCms(new Uint8Array()))).signatures).toMatchObject([
    { integrity: 'intact' },
  ]);
});

test('keeps enclosed base64 that is no envelope as it is', async () => {
  const text = wrapInBase64(content);
  expect((await open(signCms(text))).content).toEqual(text);
});

test.each([
  ['a mail message', `From: a@example.com\r\n${MIME_HEADERS}`],
  ['a text', 'Si allega la busta:\n'],
])('keeps %s that holds an envelope as it is', async (_, head) => {
  const text = join(head, wrapInPem(signCms(content)));
  expect(Buffer.from((await open(signCms(text))).content)).toEqual(text);
});

test('does not count the authority of an enclosed timestamp token as a signer', async () => {
  expect((await open(signCms(createTimestampToken(content)))).signatures).toHaveLength(1);
});

test('refuses a broken envelope inside an intact one', async () => {
  const bytes = signCms(signCms(content).subarray(0, -1));
  await expect(open(bytes)).rejects.toMatchObject({ code: 'malformed_input' });
});

test('reports the outer digest mismatch when the alteration broke the inner envelope', async () => {
  const contentHeader = Uint8Array.of(0x04, 0x82, content.length >> 8);
  const { signatures } = await open(tamperWith(nestEnvelopes(2), contentHeader));
  expect(signatures).toMatchObject([{ integrity: 'digest_mismatch' }]);
});
