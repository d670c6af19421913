import fc from 'fast-check';

import { appendObjects } from '../../../dev/fixtures/pdf/append-revision';
import { createPageContent, createPdf, ObjectNumber } from '../../../dev/fixtures/pdf/create-pdf';
import { addValidationData } from '../../../dev/fixtures/pdf/sign-pdf';
import { listIntegrityStatuses } from '../../../dev/fixtures/pdf/list-integrity-statuses';
import { addSignature } from '../../../dev/fixtures/pdf/test-signatures';

const PARAMETERS = { seed: 20270110, numRuns: 150 };

function changeByte(pdf, offset, mask) {
  const changed = pdf.slice();
  changed[offset] ^= mask;
  return changed;
}

const anyMask = fc.integer({ min: 1, max: 255 });
const anyOffset = (min, end) => fc.noBias(fc.integer({ min, max: end - 1 }));

describe.each(['table', 'stream'])('a PDF with %s sections', (crossReference) => {
  let signed, updated, anySignedOffset;

  beforeAll(async () => {
    signed = await addSignature(createPdf({}, { crossReference }), { crossReference });
    updated = await addValidationData(await addSignature(signed, { crossReference }), {});
    const gapStart = Buffer.from(signed).indexOf('/Contents <') + '/Contents '.length;
    const gapEnd = Buffer.from(signed).indexOf('>', gapStart) + 1;
    anySignedOffset = fc.oneof(anyOffset(0, gapStart), anyOffset(gapEnd, signed.length));
  });

  test('is neither intact nor unsigned after a signed byte changes', async () => {
    const property = fc.asyncProperty(anySignedOffset, anyMask, async (offset, mask) => {
      const statuses = await listIntegrityStatuses(changeByte(signed, offset, mask));
      return statuses.length > 0 && !statuses.includes('intact');
    });
    await fc.assert(property, PARAMETERS);
  });

  test('is never intact when it is truncated inside the signed bytes', async () => {
    const property = fc.asyncProperty(anySignedOffset, async (length) => {
      expect(await listIntegrityStatuses(signed.subarray(0, length))).not.toContain('intact');
    });
    await fc.assert(property, PARAMETERS);
  });

  test('keeps its first signer whatever happens to later revisions', async () => {
    const anyLaterOffset = fc.oneof(
      anyOffset(signed.length, signed.length + 800),
      anyOffset(updated.length - 1200, updated.length),
    );
    const property = fc.asyncProperty(
      anyLaterOffset,
      anyMask,
      anyLaterOffset,
      async (offset, mask, length) => {
        const pdf = changeByte(updated, offset, mask).subarray(0, mask % 2 ? length : undefined);
        expect(await listIntegrityStatuses(pdf)).not.toEqual([]);
      },
    );
    await fc.assert(property, PARAMETERS);
  });

  test('is never intact with replaced content, whatever happens to the table of that update', async () => {
    const content = createPageContent('(Pay 900 euro) Tj');
    const forged = appendObjects(signed, { [ObjectNumber.Content]: content }, { crossReference });
    const tableOffset = Buffer.from(forged).indexOf('endobj', signed.length);
    const property = fc.asyncProperty(
      anyOffset(tableOffset, forged.length),
      anyMask,
      async (offset, mask) => {
        expect(await listIntegrityStatuses(changeByte(forged, offset, mask))).not.toContain(
          'intact',
        );
      },
    );
    await fc.assert(property, PARAMETERS);
  });
});
