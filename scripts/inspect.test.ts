import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { signCms } from '../dev/fixtures/cms/sign-cms';
import { wrapInPem } from '../dev/fixtures/cms/text-wrappers';
import { DSIG_NAMESPACE } from '../dev/fixtures/xml/canonical-form';
import { italianRoot } from '../dev/pki/authorities';
import { lawyer } from '../dev/pki/signers';
import { MAX_FILE_SIZE } from '../src/core/limits';

const MAX_HEAP_MEBIBYTES = 128;
const LARGE_SIZE = 40 * 2 ** 20;

const directory = mkdtempSync(path.join(tmpdir(), 'plico-inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName, bytes) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, bytes);
  return filePath;
}

function runInspect(...args) {
  const nodeOptions = [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`, '--import=tsx'];
  const script = path.join(__dirname, 'inspect.ts');
  const { status, stdout } = spawnSync(process.execPath, [...nodeOptions, script, ...args], {
    encoding: 'utf8',
  });
  const lines = stdout.split('\n').filter(Boolean);
  return { status, reports: lines.map((line) => JSON.parse(line)) };
}

const text = Buffer.from('Verbale di assemblea');

test('verifies a file under the certificate of --anchor', () => {
  const anchorPath = writeInput('root.pem', wrapInPem(italianRoot.der, 'CERTIFICATE'));
  const filePath = writeInput('verbale.txt.p7m', signCms(text));
  expect(runInspect('--anchor', anchorPath, filePath)).toMatchObject({
    status: 0,
    reports: [{ filePath, errorCode: null, verdict: 'valid', signers: [{ trustList: 'IT' }] }],
  });
});

test('reports an unreadable path, continues and exits with status 1', () => {
  expect(runInspect(path.join(directory, 'absent'), writeInput('a.xml', '<a/>'))).toMatchObject({
    status: 1,
    reports: [{ errorCode: 'failed', verdict: null }, { verdict: 'unsigned' }],
  });
});

describe(`with a heap of ${MAX_HEAP_MEBIBYTES} MB`, () => {
  const nestEnvelopes = (count, content) =>
    Array.from({ length: count }).reduce((inner) => signCms(inner, { chunkSize: 4096 }), content);
  const nestSequences = () => {
    const head = signCms(text, { chunkSize: 100 }).subarray(0, 20);
    return Buffer.concat([head, Buffer.alloc(LARGE_SIZE, '3180', 'hex')]);
  };
  const repeatXmlSignatures = () =>
    `<a xmlns="${DSIG_NAMESPACE}">${'<Signature/>'.repeat(2_000_000)}</a>`;
  const signers = Array(101).fill({ certificate: lawyer });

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
    ['CMS signer count', () => signCms(text, { signers }), { exceededLimit: 'signer_count' }],
  ])('names the limit of the %s', (_, createBytes, expected) => {
    expect(runInspect(writeInput('limit', createBytes())).reports).toMatchObject([expected]);
  });
});
