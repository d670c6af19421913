import { appendObjects } from '../../../../dev/fixtures/pdf/append-revision';
import {
  appendText,
  createPageContent,
  createPdf,
  formatCatalog,
  ObjectNumber,
  replaceText,
} from '../../../../dev/fixtures/pdf/create-pdf';
import { listIntegrityStatuses } from '../../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature } from '../../../../dev/fixtures/pdf/test-signatures';

const formatContentObject = (amount) =>
  `\n4 0 obj\n${Buffer.from(createPageContent(`(Pay ${amount} euro) Tj`))}\nendobj\n`;
const FORGED_CONTENT = { [ObjectNumber.Content]: createPageContent('(Pay 900 euro) Tj') };
const UNUSED_OBJECT = { 90: '(unused)' };
const breakStartOffset = (pdf) => replaceText(pdf, /startxref\n\d+/, 'startxref\n3');

let signed;
beforeAll(async () => {
  signed = await addSignature(createPdf());
});

test.each([
  ['text after %%EOF', () => appendText(signed, '<html>Download complete</html>')],
  ['padding that hides startxref from a viewer', () => appendText(signed, '-'.repeat(5000))],
  [
    'a harmless update with a wrong startxref',
    () => breakStartOffset(appendObjects(signed, UNUSED_OBJECT)),
  ],
])('accepts %s', async (_, createFile) => {
  expect(await listIntegrityStatuses(createFile())).toEqual(['intact']);
});

test.each([
  ['an object without a table', () => appendText(signed, formatContentObject(900))],
  [
    'an object that the new table omits',
    () => appendObjects(appendText(signed, formatContentObject(900)), UNUSED_OBJECT),
  ],
  [
    'a change with a wrong startxref',
    () => breakStartOffset(appendObjects(signed, FORGED_CONTENT)),
  ],
  [
    'a change followed by an unlisted copy of the original',
    () => appendText(appendObjects(signed, FORGED_CONTENT), formatContentObject(100)),
  ],
  [
    'an entry that points at no object',
    () =>
      replaceText(appendObjects(signed, FORGED_CONTENT), /\d{10} 00000 n/, '0000000003 00000 n'),
  ],
  [
    'a /Size that drops signed objects',
    () => replaceText(appendObjects(signed, UNUSED_OBJECT), /\/Size \d+/, '/Size 4'),
  ],
])('returns modified_after_signing for %s', async (_, createFile) => {
  expect(await listIntegrityStatuses(createFile())).toEqual(['modified_after_signing']);
});

test('returns modified_after_signing when a rebuild selects a signed but unlisted object', async () => {
  const shadow = replaceText(createPdf(), /startxref/, `${formatContentObject(900)}startxref`);
  const first = await addSignature(shadow);
  const pdf = appendText(first, ' '.repeat(5000));
  expect(await listIntegrityStatuses(pdf)).toEqual(['modified_after_signing']);
});

test('returns signature_unreadable when padding completes the length of a linearized file', async () => {
  const FINAL_LENGTH = 30_000;
  const linearized = createPdf({
    [ObjectNumber.Catalog]: formatCatalog(`/Linearized 1 /L ${FINAL_LENGTH}`),
  });
  const updated = appendObjects(await addSignature(linearized), UNUSED_OBJECT);
  const padding = `%${'-'.repeat(FINAL_LENGTH - updated.length - 2)}\n`;
  const pdf = replaceText(updated, /startxref/, `${padding}startxref`);
  expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
});

describe('with a change that only some viewers follow', () => {
  const appendOriginal = (pdf) =>
    replaceText(pdf, /startxref/, `${formatContentObject(100)}startxref`);

  test('returns signature_unreadable when its table has an unsupported filter', async () => {
    const changed = appendObjects(signed, FORGED_CONTENT, { crossReference: 'stream' });
    const pdf = appendOriginal(replaceText(changed, /\/FlateDecode/, '/LZWDecode  '));
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test('returns signature_unreadable when its table lists an object twice', async () => {
    const pdf = replaceText(
      appendObjects(signed, UNUSED_OBJECT),
      /90 1\n.*\n/,
      '90 1\n0000000000 00001 f \n$&',
    );
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test('returns signature_unreadable when a comment holds another startxref', async () => {
    const [signedStart] = /startxref\n\d+(?=\n%%EOF\n$)/.exec(
      Buffer.from(signed).toString('latin1'),
    );
    const pdf = appendText(
      appendOriginal(appendObjects(signed, FORGED_CONTENT)),
      `%${signedStart}`,
    );
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });
});
