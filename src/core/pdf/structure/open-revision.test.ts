import { zlibSync } from 'fflate';

import { appendObjects, createStream } from '../../../../dev/fixtures/pdf/append-revision';
import { createPdf, ObjectNumber, replaceText } from '../../../../dev/fixtures/pdf/create-pdf';
import { nodeCrypto } from '../../../../scripts/node-crypto';
import { runSteps } from '../../steps';
import { openRevision } from './open-revision';
import { listPageTreeNodes } from './page-tree';
import { PdfFile } from './pdf-file';

const open = (pdf, length = pdf.length) => openRevision(new PdfFile(pdf, nodeCrypto), length);
const readValue = (pdf, length) => open(pdf, length).getObject(20)?.value;
const prependText = (pdf, text) => new Uint8Array(Buffer.concat([Buffer.from(text), pdf]));
const original = createPdf({ 20: '/Original' });
const withUnlistedObject = replaceText(
  original,
  /startxref/,
  '20 0 obj /Unlisted endobj\nstartxref',
);

describe.each(['table', 'stream', 'hybrid'])('an update with a %s section', (crossReference) => {
  const updated = appendObjects(original, { 20: '/Updated' }, { crossReference });

  test('replaces an object', () => {
    expect(readValue(updated)).toBe('Updated');
  });

  test('leaves the earlier revision readable', () => {
    expect(readValue(updated, original.length)).toBe('Original');
  });

  test('frees an object', () => {
    expect(readValue(appendObjects(original, { 20: null }, { crossReference }))).toBeUndefined();
  });

  test('is rebuilt when startxref is wrong', () => {
    expect(readValue(replaceText(updated, /startxref\n\d+/, 'startxref\n3'))).toBe('Updated');
  });
});

test('follows the table rather than the last definition', () => {
  expect(readValue(withUnlistedObject)).toBe('Original');
});

test('counts offsets from the header when junk precedes it', () => {
  expect(readValue(prependText(withUnlistedObject, 'Content-Type: application/pdf\r\n\r\n'))).toBe(
    'Original',
  );
});

test('reads table entries that are shorter than 20 bytes', () => {
  const body = '%PDF-1.7\n1 0 obj << /Pages << >> >> endobj\n';
  const table = 'xref\n0 2\n0000000000 65535 f\n0000000009 00000 n\ntrailer << /Root 1 0 R >>';
  const pdf = Buffer.from(`${body}${table}\nstartxref\n${body.length}\n%%EOF`);
  expect(open(pdf).rebuildStatus).toBeNull();
});

test('follows /Prev to a later offset, as in a linearized file', () => {
  const firstPageSection = 'xref\n0 0\ntrailer << /Root 1 0 R /Prev 0000000000 >>\n';
  const body = appendObjects(Buffer.from(`%PDF-1.7\n${firstPageSection}`), {
    1: '<< /Pages << >> >>',
    20: '/Main',
  });
  const mainOffset = String(Buffer.from(body).lastIndexOf('xref\n0 1')).padStart(10, '0');
  const pdf = replaceText(
    replaceText(body, /Prev 0{10}/, `Prev ${mainOffset}`),
    /startxref\n\d+/,
    'startxref\n9',
  );
  expect(open(pdf).sections).toHaveLength(2);
});

test('rebuilds a table whose /Prev is a cycle', () => {
  const [, offset] = /startxref\n(\d+)/.exec(Buffer.from(original).toString('latin1'));
  expect(open(replaceText(original, /\/Size/, `/Prev ${offset} /Size`)).rebuildStatus).toBe(
    'complete',
  );
});

test('reads a stream up to endstream when /Length is wrong', () => {
  const revision = open(createPdf({ 20: '<< /Length 2 >>\nstream\nabcdefendstream' }));
  expect(revision.getStoredData(revision.getObject(20).value)).toHaveLength(6);
});

describe('limits', () => {
  test('resolves a cycle of references to null', () => {
    const revision = open(createPdf({ 20: '21 0 R', 21: '20 0 R' }));
    expect(revision.resolve(revision.getObject(20).value)).toBeNull();
  });

  test('refuses objects nested deeper than 64', () => {
    expect(() => readValue(createPdf({ 20: '['.repeat(100_000) }))).toThrow('depth exceeds 64');
  });

  test('refuses a string longer than 2 MB', () => {
    expect(() => readValue(createPdf({ 20: `(${'a'.repeat(2 ** 21)})` }))).toThrow('exceeds');
  });

  test('refuses a page tree that contains itself', async () => {
    const revision = open(createPdf({ [ObjectNumber.Pages]: '<< /Kids [2 0 R 2 0 R] >>' }));
    await expect(listPageTreeNodes(revision, { crypto: nodeCrypto })).rejects.toThrow(
      'depth exceeds 64',
    );
  });

  test('refuses a page tree that doubles at each level', async () => {
    const levels = Array.from({ length: 50 }, (_, index) => [
      20 + index,
      `<< /Kids [${21 + index} 0 R ${21 + index} 0 R] >>`,
    ]);
    const revision = open(
      createPdf({ [ObjectNumber.Pages]: '<< /Kids [20 0 R] >>', ...Object.fromEntries(levels) }),
    );
    await expect(listPageTreeNodes(revision, { crypto: nodeCrypto })).rejects.toThrow('steps');
  });

  test('refuses a stream that inflates past 64 MB', () => {
    const data = zlibSync(zlibSync(new Uint8Array(65 * 2 ** 20), { level: 1 }));
    const revision = open(
      createPdf({ 20: createStream('/Filter [/FlateDecode /FlateDecode]', data) }),
    );
    const steps = revision.decodeStream(revision.getObject(20).value);
    expect(() => runSteps(steps)).toThrow('exceed');
  });
});
