import { PDFName } from '@cantoo/pdf-lib';

import { signCms } from '../../../../dev/fixtures/cms/sign-cms';
import {
  appendObjects,
  appendRevision,
  createStream,
} from '../../../../dev/fixtures/pdf/append-revision';
import {
  appendText,
  createPdf,
  formatCatalog,
  ObjectNumber,
  replaceText,
} from '../../../../dev/fixtures/pdf/create-pdf';
import {
  addSignaturePlaceholder,
  fillSignaturePlaceholder,
} from '../../../../dev/fixtures/pdf/sign-pdf';
import { addSignatureField, findField } from '../../../../dev/fixtures/pdf/signature-field';
import { listIntegrityStatuses } from '../../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature } from '../../../../dev/fixtures/pdf/test-signatures';

const { Catalog, Form } = ObjectNumber;
const UNRELATED_SIGNATURE = '/ByteRange [0 10 20 30] /Contents <00>';

const sign = (content) => signCms(content, { isDetached: true });

let signed;
beforeAll(async () => {
  signed = await addSignature(createPdf(), { fieldName: 'first' });
});

describe('a later revision cannot hide a signature', () => {
  test.each([
    ['removing its field', () => appendObjects(signed, { [Form]: '<< /Fields [8 0 R] >>' })],
    ['removing the form', () => appendObjects(signed, { [Form]: null })],
    [
      'clearing its value',
      () =>
        appendRevision(signed, (document) => findField(document, 'first').delete(PDFName.of('V'))),
    ],
    [
      'declaring it a document timestamp',
      () =>
        appendRevision(signed, (document) =>
          findField(document, 'first')
            .lookup(PDFName.of('V'))
            .set(PDFName.of('SubFilter'), PDFName.of('ETSI.RFC3161')),
        ),
    ],
    [
      'starting a new table',
      () =>
        replaceText(
          appendObjects(signed, { [Catalog]: '<< /Pages 2 0 R >>', 2: '<< /Kids [] >>' }),
          /\/Prev \d+/,
          '',
        ),
    ],
  ])('by %s', async (_, createFile) => {
    expect(await listIntegrityStatuses(await createFile())).toEqual(['modified_after_signing']);
  });
});

describe('a damaged file is not unsigned', () => {
  test.each([
    [
      'a misspelled /AcroForm',
      () => replaceText(signed, /\/AcroForm/, '/AcroFarm'),
      'digest_mismatch',
    ],
    ['a truncated table', () => signed.subarray(0, -200), 'digest_mismatch'],
    ['a truncated /Contents', () => signed.subarray(0, -5000), 'signature_unreadable'],
    [
      'a signature object without a header',
      () => replaceText(signed, /obj(?=\n<<\n\/Type \/Sig)/, 'xxx'),
      'signature_unreadable',
    ],
  ])('with %s', async (_, createFile, expected) => {
    expect(await listIntegrityStatuses(createFile())).toEqual([expected]);
  });
});

describe('no signer', () => {
  test.each([
    [
      'an empty signature field',
      () => appendRevision(createPdf(), (document) => addSignatureField(document, 'empty')),
    ],
    [
      'an attached signed PDF',
      () => createPdf({ 20: createStream('/Type /EmbeddedFile', signed) }),
    ],
    [
      'a dictionary left over from another document',
      () => createPdf({ 20: `<< ${UNRELATED_SIGNATURE} >>` }),
    ],
    [
      'a file that is not a PDF after its header',
      () => appendText(new Uint8Array(), '%PDF-1.7\n<<[('),
    ],
  ])('is found in %s', async (_, createFile) => {
    expect(await listIntegrityStatuses(await createFile())).toEqual([]);
  });

  test('is found in a usage-rights signature', async () => {
    const placeholder = createPdf({
      [Catalog]: formatCatalog('/Perms << /UR3 20 0 R >>'),
      20: '<< /ByteRange [ 0 1111111111 1111111111 1111111111 ] /Contents <0000> >>',
    });
    const pdf = await fillSignaturePlaceholder(placeholder, { sign: () => new Uint8Array() });
    expect(await listIntegrityStatuses(pdf)).toEqual([]);
  });
});

test('finds a signature whose widget is listed only on its page', async () => {
  const placeholder = await appendRevision(signed, (document) => {
    addSignaturePlaceholder(document, { sign });
    document.catalog.AcroForm().lookup(PDFName.of('Fields')).remove(2);
  });
  const pdf = await fillSignaturePlaceholder(placeholder, { sign });
  expect(await listIntegrityStatuses(pdf)).toEqual(['intact', 'intact']);
});

test('refuses more than 100 signers', async () => {
  const fields = Array.from(
    { length: 101 },
    (_, index) => `<< /FT /Sig /V << /ByteRange [0 ${index} 0 0] >> >>`,
  );
  const pdf = createPdf({ [Form]: `<< /Fields [${fields.join(' ')}] >>` });
  await expect(listIntegrityStatuses(pdf)).rejects.toMatchObject({ exceededLimit: 'signer_count' });
});
