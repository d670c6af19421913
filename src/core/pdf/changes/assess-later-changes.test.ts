import { PDFName, PDFString } from '@cantoo/pdf-lib';

import { createPdf } from '../../../../dev/fixtures/pdf/create-pdf';
import { addSignatureField, findField } from '../../../../dev/fixtures/pdf/signature-field';
import { listIntegrityStatuses } from '../../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature, addTimestamp } from '../../../../dev/fixtures/pdf/test-signatures';
import { createVerificationContext } from '../../../../dev/pki/verification-context';
import { verifyPdf } from '../verify-pdf';

const setAmountEntry = (document, key, value) =>
  findField(document, 'amount').set(PDFName.of(key), document.context.obj(value));
const edits = {
  form_values: (document) => setAmountEntry(document, 'V', PDFString.of('900')),
  annotations: (document) => {
    const note = document.context.obj({ Subtype: 'FreeText', Rect: [72, 700, 300, 740] });
    document.getPage(0).node.Annots().push(document.context.register(note));
  },
};

/** Returns the first signer of a PDF whose second signer makes a change. */
async function verifyCoveredChange(type, firstOptions = {}) {
  const pdf = await addSignature(await addSignature(createPdf(), firstOptions), {
    edit: edits[type],
  });
  return (await verifyPdf(pdf, createVerificationContext())).signatures[0];
}

describe.each(['form_values', 'annotations'])('%s', (type) => {
  test('are permitted and reported when a later signer covers them', async () => {
    expect(await verifyCoveredChange(type)).toMatchObject({
      integrity: 'intact',
      location: { laterChanges: [type] },
    });
  });

  test('are not covered by a document timestamp', async () => {
    const pdf = await addTimestamp(await addSignature(createPdf()), { edit: edits[type] });
    expect(await listIntegrityStatuses(pdf)).toEqual(['modified_after_signing']);
  });

  test('are not covered by a forged signature', async () => {
    const signed = await addSignature(createPdf());
    const pdf = await addSignature(signed, { edit: edits[type] }, { signingKey: 'spare1' });
    expect(await listIntegrityStatuses(pdf)).toEqual([
      'modified_after_signing',
      'signature_mismatch',
    ]);
  });
});

test.each([
  [1, 'form_values', 'modified_after_signing'],
  [2, 'form_values', 'intact'],
  [2, 'annotations', 'modified_after_signing'],
  [3, 'annotations', 'intact'],
])('DocMDP level %d with %s gives %s', async (docMdpPermission, type, expected) => {
  expect((await verifyCoveredChange(type, { docMdpPermission })).integrity).toBe(expected);
});

test.each([
  ['All', undefined, 'modified_after_signing'],
  ['Include', ['amount'], 'modified_after_signing'],
  ['Include', ['date'], 'intact'],
  ['Exclude', ['amount'], 'intact'],
  ['Exclude', ['date'], 'modified_after_signing'],
])('FieldMDP %s %j with a new amount gives %s', async (action, fieldNames, expected) => {
  const signer = await verifyCoveredChange('form_values', { fieldLock: { action, fieldNames } });
  expect(signer.integrity).toBe(expected);
});

test.each([
  ['is hidden', (document) => setAmountEntry(document, 'F', 2)],
  ['is moved', (document) => setAmountEntry(document, 'Rect', [0, 0, 1, 1])],
  ['gets a second field of its name', (document) => addSignatureField(document, 'amount')],
])('rejects a locked field that %s', async (_, edit) => {
  const fieldLock = { action: 'Include', fieldNames: ['amount'] };
  const pdf = await addSignature(await addSignature(createPdf(), { fieldLock }), { edit });
  expect(await listIntegrityStatuses(pdf)).toEqual(['modified_after_signing', 'intact']);
});

test('applies the DocMDP level of the first signer after the second', async () => {
  const signed = await addSignature(await addSignature(createPdf(), { docMdpPermission: 2 }));
  const pdf = await addSignature(signed, { edit: edits.annotations });
  expect(await listIntegrityStatuses(pdf)).toEqual([
    'modified_after_signing',
    'modified_after_signing',
    'intact',
  ]);
});
