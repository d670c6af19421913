import { PDFName, PDFString } from '@cantoo/pdf-lib';

import {
  appendObjects,
  appendRevision,
  createStream,
} from '../../../../dev/fixtures/pdf/append-revision';
import {
  createFormXObject,
  createPageContent,
  createPdf,
  formatAmountField,
  formatCatalog,
  ObjectNumber,
} from '../../../../dev/fixtures/pdf/create-pdf';
import { addValidationData } from '../../../../dev/fixtures/pdf/sign-pdf';
import { addSignatureField, findField } from '../../../../dev/fixtures/pdf/signature-field';
import { listIntegrityStatuses } from '../../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature, addTimestamp } from '../../../../dev/fixtures/pdf/test-signatures';
import { unlistedTimestampAuthority } from '../../../../dev/pki/authorities';

const { AmountField, Catalog, Content, Font, Form, Pages, Resources } = ObjectNumber;
const INTACT = ['intact'];
const MODIFIED = ['modified_after_signing'];
const appearance = { rect: [0, 0, 595, 842], lines: ['Pay 900 euro'] };
const OTHER_FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Symbol >>';

const set = (dictionary, key, value) =>
  dictionary.set(PDFName.of(key), dictionary.context.obj(value));
const getPage = (document) => document.getPage(0).node;
const getForm = (document) => document.catalog.AcroForm();
const replaceDefaultFont = (document) =>
  set(getForm(document), 'DR', { Font: { F1: { BaseFont: 'Symbol' } } });

/** Signs the contract with `signedObjects` in it, then appends `change`: objects or an edit. */
async function verifyChange(change, signedObjects = {}) {
  const signed = await addSignature(createPdf(signedObjects), { fieldName: 'first' });
  const isEdit = typeof change === 'function';
  return listIntegrityStatuses(
    isEdit ? await appendRevision(signed, change) : appendObjects(signed, change),
  );
}

describe('harmless changes', () => {
  test.each(['table', 'stream', 'hybrid'])(
    'accepts a later visible signature with a %s section',
    async (crossReference) => {
      const first = await addSignature(createPdf({}, { crossReference }), { crossReference });
      const pdf = await addSignature(first, { crossReference, appearance });
      expect(await listIntegrityStatuses(pdf)).toEqual(['intact', 'intact']);
    },
  );

  test('accepts a later signature in a field that was empty', async () => {
    const edit = (document) => addSignatureField(document, 'second', appearance);
    const pdf = await addSignature(await addSignature(createPdf(), { edit }), {
      fieldName: 'second',
    });
    expect(await listIntegrityStatuses(pdf)).toEqual(['intact', 'intact']);
  });

  test('accepts validation data', async () => {
    const pdf = await addValidationData(await addSignature(createPdf()), {
      crls: [Uint8Array.of(1)],
    });
    expect(await listIntegrityStatuses(pdf)).toEqual(INTACT);
  });

  test('accepts the appearance of a verified document timestamp', async () => {
    const pdf = await addTimestamp(await addSignature(createPdf()), { appearance });
    expect(await listIntegrityStatuses(pdf)).toEqual(INTACT);
  });

  test.each([
    ['document information', (document) => document.setTitle('Contract')],
    [
      'XMP metadata',
      { [Catalog]: formatCatalog('/Metadata 90 0 R'), 90: createStream('', '<x/>') },
    ],
    ['/Version and /Extensions', { [Catalog]: formatCatalog('/Version /2.0 /Extensions << >>') }],
    [
      'an object that is written again',
      { [Font]: '<</BaseFont/Helv#65tica/Subtype/Type1/Type/Font>>' },
    ],
    ['a stream that is written again', { [Content]: createPageContent('(Pay 100 euro) Tj') }],
    ['an object that nothing refers to', { 90: createPageContent('(Pay 900 euro) Tj') }],
    ['an invisible empty signature field', (document) => addSignatureField(document, 'empty')],
    ['a new /DR', (document) => set(getForm(document), 'DR', { Font: {} })],
    [
      'the version mark of iText',
      ({ catalog }) => set(catalog.Pages(), 'ITXT', PDFString.of('5.1.1')),
    ],
    [
      'an inherited attribute copied to the page',
      (document) => set(getPage(document), 'MediaBox', [0, 0, 595, 842]),
    ],
    ['a field that becomes read-only', (document) => set(findField(document, 'amount'), 'Ff', 1)],
  ])('accepts %s', async (_, change) => {
    expect(await verifyChange(change)).toEqual(INTACT);
  });

  test('accepts new tagging that an outline links to', async () => {
    const signedObjects = {
      [Catalog]: formatCatalog(
        '/StructTreeRoot << /K 20 0 R >> /Outlines << /First << /SE 20 0 R >> >>',
      ),
      20: '<< /S /Document /K [0] >>',
    };
    expect(await verifyChange({ 20: '<< /S /Document /K [0 1] >>' }, signedObjects)).toEqual(
      INTACT,
    );
  });

  test('accepts an unused font in a /DR that the page shares', async () => {
    const change = { [Resources]: `<< /Font << /F1 5 0 R /Helv ${OTHER_FONT} >> >>` };
    expect(await verifyChange(change, { [Form]: '<< /Fields [8 0 R] /DR 6 0 R >>' })).toEqual(
      INTACT,
    );
  });
});

describe('incremental saving', () => {
  test.each([
    ['replaced page content', { [Content]: createPageContent('(Pay 900 euro) Tj') }],
    ['freed page content', { [Content]: null }],
    ['an added page', (document) => document.addPage()],
    ['a removed page', (document) => document.removePage(0)],
    ['a cropped page', (document) => set(getPage(document), 'CropBox', [0, 0, 100, 100])],
    ['a rotation that the page inherits', ({ catalog }) => set(catalog.Pages(), 'Rotate', 90)],
    ['a new action', { [Catalog]: formatCatalog('/OpenAction << /S /JavaScript /JS (x) >>') }],
    ['an unknown catalog key', { [Catalog]: formatCatalog('/Collection << >>') }],
    ['a new form value', { [AmountField]: formatAmountField('/V (900) /AP << /N 9 0 R >>') }],
    ['a new field appearance', { [ObjectNumber.AmountAppearance]: createFormXObject('900') }],
    [
      'a visible empty signature field',
      (document) => addSignatureField(document, 'cover', appearance),
    ],
    [
      'a resized signature',
      (document) => set(findField(document, 'first'), 'Rect', appearance.rect),
    ],
    [
      'a signature field that takes the name of a text field',
      (document) => addSignatureField(document, 'amount'),
    ],
    [
      'an invisible signature field with an action',
      (document) => set(addSignatureField(document, 'empty'), 'AA', { PO: { S: 'Hide' } }),
    ],
    [
      'an annotation that is written as a stream',
      {
        [Form]: '<< /Fields [8 0 R 11 0 R 90 0 R] >>',
        90: createStream('/Subtype /Widget /FT /Tx /T (cover) /V (900) /Rect [0 0 595 842]', ''),
      },
    ],
    [
      'a page that is listed with a wrong generation',
      { [Pages]: '<< /Type /Pages /Kids [3 1 R] /Count 1 /MediaBox [0 0 595 842] >>' },
    ],
    ['a field that is listed with a wrong generation', { [Form]: '<< /Fields [8 1 R 11 0 R] >>' }],
    [
      'an object with a duplicate key',
      { [Font]: '<< /BaseFont /Symbol /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>' },
    ],
  ])('rejects %s', async (_, change) => {
    expect(await verifyChange(change)).toEqual(MODIFIED);
  });

  test('rejects a second appearance for an existing signature', async () => {
    const addCopy = (document) => {
      const value = findField(document, 'first').get(PDFName.of('V'));
      set(addSignatureField(document, 'copy', appearance), 'V', value);
    };
    expect(await verifyChange(addCopy)).toEqual(MODIFIED);
  });

  test('rejects the appearance of an unlisted document timestamp', async () => {
    const signed = await addSignature(createPdf());
    const pdf = await addTimestamp(
      signed,
      { appearance },
      { authority: unlistedTimestampAuthority },
    );
    expect(await listIntegrityStatuses(pdf)).toEqual(MODIFIED);
  });

  test('rejects page content that a later signer changes, for the earlier signer only', async () => {
    const changed = appendObjects(await addSignature(createPdf()), {
      [Content]: createPageContent(''),
    });
    expect(await listIntegrityStatuses(await addSignature(changed))).toEqual([
      ...MODIFIED,
      ...INTACT,
    ]);
  });

  test('rejects a change after the last signature for every signer', async () => {
    const signed = await addSignature(await addSignature(createPdf()));
    const pdf = appendObjects(signed, { [Content]: createPageContent('') });
    expect(await listIntegrityStatuses(pdf)).toEqual([...MODIFIED, ...MODIFIED]);
  });
});

describe('a page that no update writes again', () => {
  const secondPage = {
    [Pages]: '<< /Type /Pages /Kids [3 0 R 20 0 R] /Count 2 /MediaBox [0 0 595 842] >>',
    20: '<< /Type /Page /Parent 2 0 R /Contents 21 0 R /Resources << /XObject << /X1 90 0 R >> >> >>',
    21: createStream('', '/X1 Do'),
  };

  test.each([
    ['its content is replaced', { 21: createPageContent('(Pay 900 euro) Tj') }],
    ['its missing XObject is defined', { 90: createFormXObject('900') }],
  ])('is modified for the earlier signers only when %s', async (_, change) => {
    const signed = await addSignature(await addSignature(createPdf(secondPage)));
    const pdf = await addSignature(await addSignature(appendObjects(signed, change)));
    expect(await listIntegrityStatuses(pdf)).toEqual([
      ...MODIFIED,
      ...MODIFIED,
      ...INTACT,
      ...INTACT,
    ]);
  });
});

describe('shadow documents', () => {
  const drawsXObject = { [Content]: createStream('', '/X1 Do') };
  const layers = (hiddenLayers) =>
    formatCatalog(`/OCProperties << /OCGs [20 0 R 21 0 R] /D << /OFF [${hiddenLayers}] >> >>`);

  test.each([
    [
      'an overlay that is hidden',
      {
        ...drawsXObject,
        [Resources]: '<< /XObject << /X1 20 0 R >> >>',
        20: createFormXObject('Gift'),
      },
      { 20: null },
    ],
    [
      'a stream length that is freed',
      { [Content]: '<< /Length 20 0 R >>\nstream\nq Qendstream', 20: '3' },
      { 20: null },
    ],
    ['a font that is replaced', {}, { [Font]: OTHER_FONT }],
    [
      'a signed but unused page tree that is switched in',
      { 20: '<< /Type /Pages /Kids [21 0 R] /Count 1 >>', 21: '<< /Type /Page /Parent 20 0 R >>' },
      { [Catalog]: '<< /Type /Catalog /Pages 20 0 R /AcroForm 7 0 R >>' },
    ],
    [
      'a missing object that is defined later',
      { ...drawsXObject, [Resources]: '<< /XObject << /X1 90 0 R >> >>' },
      { 90: createFormXObject('900') },
    ],
    [
      'metadata that the page also paints',
      {
        ...drawsXObject,
        [Catalog]: formatCatalog('/Metadata 20 0 R'),
        [Resources]: '<< /XObject << /X1 20 0 R >> >>',
        20: createFormXObject('100'),
      },
      { 20: createFormXObject('900') },
    ],
    [
      'a catalog that is also a resource dictionary',
      { [Content]: createStream('', '/Metadata Do'), [Resources]: '<< /XObject 1 0 R >>' },
      { [Catalog]: formatCatalog('/Metadata 90 0 R'), 90: createFormXObject('900') },
    ],
    [
      'a page that inherits from an invisible signature field',
      {
        [Form]: '<< /Fields [8 0 R 20 0 R] >>',
        2: '<< /Type /Pages /Kids [3 0 R] /Count 1 /Parent 20 0 R >>',
        20: '<< /FT /Sig /T (empty) >>',
      },
      { 20: '<< /FT /Sig /T (empty) /CropBox [0 0 9 9] >>' },
    ],
    [
      'a layer that is swapped for an equal one',
      {
        [Catalog]: layers('20 0 R'),
        20: '<< /Type /OCG /Name (a) >>',
        21: '<< /Type /OCG /Name (a) >>',
      },
      { [Catalog]: layers('21 0 R') },
    ],
    [
      'a missing font that is defined in a shared /DR',
      {
        [Form]: '<< /Fields [8 0 R] /DR 6 0 R >>',
        [Content]: createPageContent('/F#32 9 Tf (100) Tj'),
      },
      { [Resources]: `<< /Font << /F1 5 0 R /F2 ${OTHER_FONT} >> >>` },
    ],
    [
      'a new /DR font for a field without an appearance',
      { [AmountField]: formatAmountField('/V (100)') },
      replaceDefaultFont,
    ],
    [
      'a missing font that page content marked as an image names',
      {
        [Form]: '<< /Fields [8 0 R] /DR 6 0 R >>',
        [Content]: createStream('/Subtype /Image', 'BT /F2 9 Tf (100) Tj ET'),
      },
      { [Resources]: `<< /Font << /F1 5 0 R /F2 ${OTHER_FONT} >> >>` },
    ],
    [
      'a missing font that a nested form XObject names',
      {
        ...drawsXObject,
        [Form]: '<< /Fields [8 0 R] /DR << /Font 21 0 R >> >>',
        [Resources]: '<< /XObject << /X1 20 0 R >> >>',
        20: createStream('/Subtype /Form /Resources << /Font 21 0 R >>', 'BT /F2 9 Tf (1) Tj ET'),
        21: '<< >>',
      },
      { 21: `<< /F2 ${OTHER_FONT} >>` },
    ],
    [
      'a new /DR font for a field whose /AP is empty',
      { [AmountField]: formatAmountField('/V (100) /AP << >>') },
      replaceDefaultFont,
    ],
    [
      'a new /DR font that /DA selects last, with an escape',
      { [AmountField]: formatAmountField('/V (100) /DA (/F2 1 Tf /F#31 12 Tf)') },
      replaceDefaultFont,
    ],
    [
      'a new /DR font for free text without an appearance',
      {
        [Form]: '<< /Fields [] /DR << /Font << /F1 5 0 R >> >> >>',
        [AmountField]: '<< /Subtype /FreeText /Rect [0 0 99 99] /Contents (100) /DA (/F1 9 Tf) >>',
      },
      replaceDefaultFont,
    ],
    [
      'replaced content of a page that is written as a stream',
      {
        [Pages]: '<< /Type /Pages /Kids [3 0 R 20 0 R] /Count 2 /MediaBox [0 0 595 842] >>',
        20: createStream('/Type /Page /Parent 2 0 R /Contents 21 0 R', ''),
        21: createPageContent('(Pay 100 euro) Tj'),
      },
      { 21: createPageContent('(Pay 900 euro) Tj') },
    ],
    [
      'a style that a field inherits from an invisible signature field',
      {
        [AmountField]: formatAmountField('/V (100) /Parent 20 0 R'),
        [Form]: '<< /Fields [20 0 R] >>',
        20: '<< /FT /Sig /T (empty) /Kids [8 0 R] /DA (/F1 12 Tf) >>',
      },
      { 20: '<< /FT /Sig /T (empty) /Kids [8 0 R] /DA (/F1 12 Tf 1 g) >>' },
    ],
    [
      'a hidden value that /NeedAppearances reveals',
      { [AmountField]: formatAmountField('/V (900) /AP << /N 9 0 R >>') },
      (document) => set(getForm(document), 'NeedAppearances', true),
    ],
  ])('rejects %s', async (_, signedObjects, change) => {
    expect(await verifyChange(change, signedObjects)).toEqual(MODIFIED);
  });
});
