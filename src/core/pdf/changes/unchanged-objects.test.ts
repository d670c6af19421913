import { appendObjects, createStream } from '../../../../dev/fixtures/pdf/append-revision';
import { appendText, createPdf, replaceText } from '../../../../dev/fixtures/pdf/create-pdf';
import { nodeCrypto } from '../../../../scripts/node-crypto';
import { openRevision } from '../structure/open-revision';
import { PdfFile } from '../structure/pdf-file';
import { PdfReference } from '../syntax/objects';
import { findUnchangedObjects } from './unchanged-objects';

const UNRELATED_UPDATE = { 90: '(unrelated)' };

function openRevisions(versions) {
  const file = new PdfFile(versions.at(-1), nodeCrypto);
  return versions.map(({ length }) => openRevision(file, length));
}

/** Returns, for each version but the last, whether object 20 is unchanged since. */
function listResults(...versions) {
  const revisions = openRevisions(versions);
  const unchangedObjects = findUnchangedObjects(revisions);
  return revisions
    .slice(0, -1)
    .map((revision) => unchangedObjects.isUnchangedSince(revision, new PdfReference(20, 0)));
}

describe.each(['table', 'stream'])('with %s sections', (crossReference) => {
  const original = createPdf(
    { 20: '<< /A [21 0 R] >>', 21: createStream('/B 22 0 R', 'data'), 22: '1' },
    { crossReference },
  );

  test('accepts an object that no update reaches', () => {
    expect(listResults(original, appendObjects(original, UNRELATED_UPDATE))).toEqual([true]);
  });

  test.each([
    ['replaced', '2'],
    ['freed', null],
  ])('rejects an object that leads to a %s one', (_, body) => {
    expect(listResults(original, appendObjects(original, { 22: body }))).toEqual([false]);
  });

  test('accepts an object from the revision of its last change', () => {
    const changed = appendObjects(original, { 22: '2' }, { crossReference });
    const last = appendObjects(changed, UNRELATED_UPDATE);
    expect(listResults(original, changed, last)).toEqual([false, true]);
  });
});

test('rejects a dangling reference that an update defines', () => {
  const original = createPdf({ 20: '[90 0 R]' });
  expect(listResults(original, appendObjects(original, UNRELATED_UPDATE))).toEqual([false]);
});

test('rejects a stream without references that an update replaces', () => {
  const original = createPdf({ 20: createStream('', 'signed') });
  const updated = appendObjects(original, { 20: createStream('', 'forged') });
  expect(listResults(original, updated)).toEqual([false]);
});

test('rejects a cycle with a changed object behind it', () => {
  const original = createPdf({ 20: '[21 0 R]', 21: '[20 0 R 22 0 R]', 22: '1' });
  expect(listResults(original, appendObjects(original, { 22: '2' }))).toEqual([false]);
});

test('rejects an object whose object stream is replaced without a new entry for it', () => {
  const original = createPdf({ 20: '/Original' }, { crossReference: 'stream' });
  const objectStream = createStream(
    '/Type /ObjStm /N 3 /First 14',
    '1 0 2 20 20 26<< /Pages 2 0 R >>  << >> /Changed',
  );
  expect(listResults(original, appendObjects(original, { 21: objectStream }))).toEqual([false]);
});

test('rejects an entry that an update points at other signed bytes', () => {
  const original = replaceText(createPdf({ 20: '1' }), /startxref/, '20 0 obj 2 endobj\nstartxref');
  const offset = String(Buffer.from(original).lastIndexOf('20 0 obj')).padStart(10, '0');
  const updated = replaceText(
    appendObjects(original, { 20: '3' }),
    /\d{10} 00000 n/,
    `${offset} 00000 n`,
  );
  expect(listResults(original, updated)).toEqual([false]);
});

test('rejects a stream whose /Length ends in appended bytes', () => {
  const LENGTH = 5000;
  const original = createPdf({ 20: `<< /Length ${LENGTH} >>\nstream\ndata\nendstream` });
  const dataEnd = Buffer.from(original).indexOf('data\nendstream') + LENGTH;
  const extended = appendText(original, `${'-'.repeat(dataEnd - original.length)}endstream`);
  expect(listResults(original, appendObjects(extended, UNRELATED_UPDATE))).toEqual([false]);
});

test('returns null when a revision skips the sections of the one before', () => {
  const original = createPdf();
  const second = appendObjects(original, { 20: '1' });
  const [, originalOffset] = /startxref\n(\d+)/.exec(Buffer.from(original).toString('latin1'));
  const last = replaceText(
    appendObjects(second, UNRELATED_UPDATE),
    /\/Prev \d+/,
    `/Prev ${originalOffset}`,
  );
  expect(findUnchangedObjects(openRevisions([second, last]))).toBeNull();
});
