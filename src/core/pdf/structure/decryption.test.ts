import { PDFDocument } from '@cantoo/pdf-lib';

import { appendObjects } from '../../../../dev/fixtures/pdf/append-revision';
import { appendText, createPdf, ObjectNumber } from '../../../../dev/fixtures/pdf/create-pdf';
import { listIntegrityStatuses } from '../../../../dev/fixtures/pdf/list-integrity-statuses';
import { createEncryptedSignedPdf } from '../../../../dev/fixtures/pdf/encrypted-pdf';
import { createVerificationContext } from '../../../../dev/pki/verification-context';
import { nodeCrypto } from '../../../../scripts/node-crypto';
import { verifyPdf } from '../verify-pdf';
import { openRevision } from './open-revision';
import { PdfFile } from './pdf-file';

const signingTime = new Date('2026-12-01T10:00:00Z');
const verifyFirstSigner = async (pdf) =>
  (await verifyPdf(pdf, createVerificationContext())).signatures[0];

async function encryptWithObjectStreams(security) {
  const document = await PDFDocument.load(createPdf());
  document.encrypt(security);
  return document.save({ useObjectStreams: true });
}

describe.each(['RC4-40', 'RC4-128', 'AES-128', 'AES-256'])('%s', (algorithm) => {
  const security = { algorithm, ownerPassword: 'owner', allowWeakCryptography: true };

  test('decrypts the signing time with the empty password', async () => {
    const pdf = await createEncryptedSignedPdf(security, { signingTime });
    expect(await verifyFirstSigner(pdf)).toMatchObject({
      integrity: 'intact',
      declaredTime: signingTime,
    });
  });

  describe.each(['table', 'stream'])('with three signatures in %s sections', (crossReference) => {
    let pdf;
    beforeAll(async () => {
      const options = { signingTime, signatureCount: 3, crossReference };
      pdf = await createEncryptedSignedPdf(security, options);
    });

    test('accepts every signer', async () => {
      expect(await listIntegrityStatuses(pdf)).toEqual(Array(3).fill('intact'));
    });

    test('accepts every signer when trailing text makes a viewer rebuild the table', async () => {
      const extended = appendText(pdf, '-'.repeat(5000));
      expect(await listIntegrityStatuses(extended)).toEqual(Array(3).fill('intact'));
    });

    test('rejects a replaced font for every signer', async () => {
      const changed = appendObjects(pdf, { [ObjectNumber.Font]: '<< /BaseFont /Symbol >>' });
      expect(await listIntegrityStatuses(changed)).toEqual(Array(3).fill('modified_after_signing'));
    });
  });

  test('decrypts object streams with the empty password', async () => {
    const pdf = await encryptWithObjectStreams(security);
    const revision = openRevision(new PdfFile(pdf, nodeCrypto), pdf.length);
    expect(revision.getValue(revision.getObject(ObjectNumber.Font).value, 'BaseFont')).toBe(
      'Helvetica',
    );
  });

  test('verifies the signature, without its time, when a password is needed', async () => {
    const pdf = await createEncryptedSignedPdf(
      { ...security, userPassword: 'user' },
      { signingTime },
    );
    expect(await verifyFirstSigner(pdf)).toMatchObject({ integrity: 'intact', declaredTime: null });
  });
});

describe('when a password is needed', () => {
  const security = { userPassword: 'user' };

  test('accepts a harmless update', async () => {
    const pdf = appendObjects(await createEncryptedSignedPdf(security, { signingTime }), {
      90: '<< >>',
    });
    expect(await listIntegrityStatuses(pdf)).toEqual(['intact']);
  });

  test('rejects a replaced font', async () => {
    const signed = await createEncryptedSignedPdf(security, { signingTime });
    const pdf = appendObjects(signed, { [ObjectNumber.Font]: '<< /BaseFont /Symbol >>' });
    expect(await listIntegrityStatuses(pdf)).toEqual(['modified_after_signing']);
  });

  test('returns signature_unreadable for an update in an object stream', async () => {
    const signed = await createEncryptedSignedPdf(security, { signingTime });
    const pdf = appendObjects(
      signed,
      { [ObjectNumber.Font]: '<< >>' },
      { crossReference: 'stream' },
    );
    expect(await listIntegrityStatuses(pdf)).toEqual(['signature_unreadable']);
  });

  test('finds no signer in an unsigned PDF', async () => {
    expect(await listIntegrityStatuses(await encryptWithObjectStreams(security))).toEqual([]);
  });
});
