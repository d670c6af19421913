import { X509Certificate } from 'node:crypto';

import fc from 'fast-check';

import { issueSigner, lawyer } from '../../../dev/pki/signers';
import { nodeCrypto } from '../../../scripts/node-crypto';
import { readOrNull } from '../read-or-null';
import { describeCertificate } from './describe-certificate';
import { certificateDetailsSchema } from './details-schema';
import { parseCertificate, parseReadableCertificates, readSubjectKey } from './parse-certificate';

const MALFORMED = expect.objectContaining({ code: 'malformed_input' });

const createSubjectKey = (subject) => parseCertificate(issueSigner({ subject }).der).subjectKey;

test('agrees with OpenSSL on serial number, validity and key', () => {
  const expected = new X509Certificate(lawyer.der);
  expect(parseCertificate(lawyer.der)).toMatchObject({
    serialNumber: expected.serialNumber,
    notBefore: new Date(expected.validFrom),
    notAfter: new Date(expected.validTo),
    publicKey: new Uint8Array(expected.publicKey.export({ type: 'spki', format: 'der' })),
  });
});

test('reads the subject key identifier', () => {
  const expected = Buffer.from(lawyer.keyIdentifier).toString('hex');
  expect(parseCertificate(lawyer.der).keyIdentifier).toBe(expected);
});

test('readSubjectKey of an authority equals the issuerKey of its certificates', () => {
  expect(readSubjectKey(lawyer.issuer.der)).toBe(parseCertificate(lawyer.der).issuerKey);
});

test('gives one key to names that differ in string type, case, spacing and order', () => {
  const variant = { commonName: { text: ' SOCIETÀ  CA', type: 'bmp' }, country: 'it' };
  expect(createSubjectKey(variant)).toBe(
    createSubjectKey({ country: 'IT', commonName: 'Società CA' }),
  );
});

test('gives different keys to one text in different attributes', () => {
  expect(createSubjectKey({ commonName: 'CA' })).not.toBe(createSubjectKey({ organization: 'CA' }));
});

test('rejects a truncated certificate', () => {
  expect(() => parseCertificate(lawyer.der.subarray(0, 500))).toThrow(MALFORMED);
});

test('rejects an oversized certificate', () => {
  const { der } = issueSigner({ subject: { commonName: 'A'.repeat(300_000) } });
  expect(() => parseCertificate(der)).toThrow(MALFORMED);
});

test('rejects a certificate with changed bytes, or else describes it in storable form', () => {
  const change = fc.tuple(fc.nat(lawyer.der.length - 1), fc.nat(255));
  const property = fc.property(fc.array(change, { minLength: 1, maxLength: 3 }), (changes) => {
    const der = lawyer.der.slice();
    for (const [offset, octet] of changes) der[offset] = octet;
    const certificate = readOrNull(() => parseCertificate(der));
    if (!certificate) return true;
    return certificateDetailsSchema.safeParse(describeCertificate(certificate, nodeCrypto)).success;
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('parses equal encodings once for one cache', () => {
  const cache = new Map();
  const [first] = parseReadableCertificates([lawyer.der], cache);
  const [second] = parseReadableCertificates([lawyer.der.slice()], cache);
  expect(second).toBe(first);
});
