import fc from 'fast-check';

import { createCrl } from '../../dev/fixtures/cms/crl';
import { signCms } from '../../dev/fixtures/cms/sign-cms';
import { wrapInPem } from '../../dev/fixtures/cms/text-wrappers';
import { timestampWith } from '../../dev/fixtures/cms/timestamp';
import { qualifiedCa } from '../../dev/pki/authorities';
import { engineer } from '../../dev/pki/signers';
import { createVerificationContext } from '../../dev/pki/verification-context';
import { InspectionError } from './errors';
import { inspectDocument } from './inspect-document';
import { inspectionSchema } from './inspection-schema';

const RUN_OPTIONS = { seed: 5652, numRuns: 150 };
const content = Buffer.alloc(600, 'Scrittura privata. ');
const context = createVerificationContext();

const ENVELOPES = [
  ['DER', signCms(content)],
  ['chunked BER', signCms(content, { chunkSize: 50 })],
  ['PEM', wrapInPem(signCms(content))],
  ['an envelope without signed attributes', signCms(content, { omitSignedAttributes: true })],
  ['nested envelopes', signCms(signCms(content, { chunkSize: 50 }), { chunkSize: 1000 })],
  [
    'an envelope with validation data',
    signCms(content, {
      timestamp: timestampWith(),
      countersigners: [{ certificate: engineer }],
      crls: [createCrl({ issuer: qualifiedCa })],
    }),
  ],
];

/** A refusal is the only error allowed, and a valid verdict needs the content that was signed. */
async function expectSafeOutcome(bytes) {
  const result = await inspectDocument({ bytes, fileName: 'atto.p7m' }, context).catch((error) => {
    if (error instanceof InspectionError) return null;
    throw error;
  });
  if (!result) return;
  inspectionSchema.parse(result.inspection);
  if (result.inspection.verdict === 'valid') expect(Buffer.from(result.content)).toEqual(content);
}

describe.each(ENVELOPES)('%s', (_, envelope) => {
  const index = fc.noBias(fc.nat(envelope.length - 1));

  test('has a safe outcome when truncated', async () => {
    const property = fc.asyncProperty(index, (length) =>
      expectSafeOutcome(envelope.subarray(0, length)),
    );
    await fc.assert(property, RUN_OPTIONS);
  });

  test('has a safe outcome when bytes change', async () => {
    const changes = fc.array(fc.tuple(index, fc.nat(255)), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(changes, (entries) => {
      const bytes = envelope.slice();
      for (const [offset, value] of entries) bytes[offset] = value;
      return expectSafeOutcome(bytes);
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});

test('any change to the content is invalid', async () => {
  const envelope = signCms(content);
  const contentStart = Buffer.from(envelope).indexOf(content);
  const property = fc.asyncProperty(
    fc.nat(content.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const bytes = envelope.slice();
      bytes[contentStart + offset] ^= mask;
      const { inspection } = await inspectDocument({ bytes, fileName: 'atto.p7m' }, context);
      expect(inspection.verdict).toBe('invalid');
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});
