import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { signCms } from '../dev/fixtures/cms/sign-cms';
import { wrapInPem } from '../dev/fixtures/cms/text-wrappers';
import { italianRoot } from '../dev/pki/authorities';

const directory = mkdtempSync(path.join(tmpdir(), 'plico-inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(fileName, bytes) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, bytes);
  return filePath;
}

function runInspect(...args) {
  const script = path.join(__dirname, 'inspect.ts');
  const { status, stdout } = spawnSync(process.execPath, ['--import=tsx', script, ...args], {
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

test('names the limit that a refused file exceeds', () => {
  expect(runInspect(writeInput('deep.xml', '<a>'.repeat(100)))).toMatchObject({
    status: 0,
    reports: [{ errorCode: 'malformed_input', exceededLimit: 'structure_depth' }],
  });
});
