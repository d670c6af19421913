import { X509Certificate } from 'node:crypto';

import { qualifiedCa } from '../../../dev/pki/authorities';
import { encodeOid, encodeSequence, NULL } from '../../../dev/pki/der';
import { issueSigner, lawyer } from '../../../dev/pki/signers';
import { nodeCrypto } from '../../../scripts/node-crypto';
import { describeCertificate } from './describe-certificate';
import { parseCertificate } from './parse-certificate';

const getDetails = ({ der }) => describeCertificate(parseCertificate(der), nodeCrypto);
const createDetails = (options) => getDetails(issueSigner(options));

describe('names', () => {
  const createSubject = (subject) => createDetails({ subject }).subject;

  test('reads the holder, the title and the issuer', () => {
    expect(getDetails(lawyer)).toMatchObject({
      subject: {
        displayName: 'Mario Rossi',
        givenName: 'Mario',
        surname: 'Rossi',
        title: 'Avvocato',
        organization: 'Studio Legale Rossi',
        country: 'IT',
      },
      issuer: { displayName: 'Esempio Qualified CA' },
    });
  });

  test.each([
    [
      'the person of a national service card',
      { commonName: 'RSSMRA80A01H501U/6030.Ab/c=', givenName: 'MARIO', surname: 'ROSSI' },
      'MARIO ROSSI',
    ],
    ['an early name with codes', { commonName: 'ROSSI/MARIO/RSSMRA80A01H501U/20' }, 'ROSSI MARIO'],
    ['a name with a slash', { commonName: 'Esempio CA 09/2009' }, 'Esempio CA 09/2009'],
    ['a pseudonym', { pseudonym: 'Perito 12' }, 'Perito 12'],
    ['an organization', { organization: 'Esempio', organizationalUnit: 'CA 2' }, 'Esempio – CA 2'],
    ['a name of other attributes', { country: 'IT', serialNumber: '42' }, 'IT, 42'],
  ])('chooses the display name of %s', (_, subject, expected) => {
    expect(createSubject(subject).displayName).toBe(expected);
  });

  test.each(['non presente', 'NON PRESENTE', 'Non Presente'])(
    'treats the organization "%s" as absent',
    (organization) => {
      expect(createSubject({ organization }).organization).toBeNull();
    },
  );

  test('removes the VAT number from the organization', () => {
    expect(createSubject({ organization: 'ALFA SPA/01234567890' }).organization).toBe('ALFA SPA');
  });

  test('removes hidden characters', () => {
    expect(createSubject({ commonName: 'Mario\u0000\u202e Rossi' }).commonName).toBe('Mario Rossi');
  });

  test('shortens a very long value', () => {
    const { displayName } = createSubject({ commonName: 'A'.repeat(50_000) });
    expect(displayName).toBe(`${'A'.repeat(256)}…`);
  });

  test('omits a country that is no two-letter code', () => {
    expect(createSubject({ country: 'Italia' }).country).toBeNull();
  });
});

describe('identifiers', () => {
  const createIdentifiers = (subject) => createDetails({ subject }).identifiers;

  test.each([
    ['TINIT-RSSMRA80A01H501U', 'fiscal_code', 'RSSMRA80A01H501U'],
    ['IT:RSSMRA80A01H501U', 'fiscal_code', 'RSSMRA80A01H501U'],
    ['IT: rssmra80a01h501u', 'fiscal_code', 'RSSMRA80A01H501U'],
    [' IT:RSSMRA80A01H501U', 'fiscal_code', 'RSSMRA80A01H501U'],
    ['RSSMRA80A01H50MM', 'fiscal_code', 'RSSMRA80A01H50MM'],
    ['PNORO-1800101221144', 'cnp', '1800101221144'],
    ['PASIT-YA1234567', 'passport', 'YA1234567'],
    ['IDCRO-RX123456', 'identity_card', 'RX123456'],
    ['PI1234', 'other', 'PI1234'],
    ['TINDE-12345678901', 'other', 'TINDE-12345678901'],
  ])('reads the serial number "%s" as %s', (serialNumber, type, value) => {
    expect(createIdentifiers({ serialNumber })).toEqual([{ type, value }]);
  });

  test.each([
    ['VATIT-01234567890', 'vat_number', 'IT01234567890'],
    ['VATRO-RO12345674', 'vat_number', 'RO12345674'],
    ['RO12345674', 'vat_number', 'RO12345674'],
    ['NTRRO-J40/123/2020', 'company_register', 'J40/123/2020'],
    ['CF:IT-80012345678', 'fiscal_code', '80012345678'],
  ])('reads the organization identifier "%s" as %s', (organizationIdentifier, type, value) => {
    expect(createIdentifiers({ organizationIdentifier })).toEqual([{ type, value }]);
  });

  test('reads the fiscal code from the common name of a national service card', () => {
    expect(createIdentifiers({ commonName: 'RSSMRA80A01H501U/6030.Abc=' })).toEqual([
      { type: 'fiscal_code', value: 'RSSMRA80A01H501U' },
    ]);
  });

  test('does not give a person the fiscal code of the employer', () => {
    const subject = { surname: 'Rossi', organizationIdentifier: 'CF:IT-80012345678' };
    expect(createIdentifiers(subject)).toEqual([
      { type: 'company_register', value: '80012345678' },
    ]);
  });

  test('lists the fiscal code first and a repeated VAT number once', () => {
    const identifiers = createIdentifiers({
      organization: 'ALFA SPA/01234567890',
      organizationIdentifier: 'VATIT-01234567890',
      serialNumber: 'TINIT-RSSMRA80A01H501U',
    });
    expect(identifiers.map(({ value }) => value)).toEqual(['RSSMRA80A01H501U', 'IT01234567890']);
  });
});

describe('extensions', () => {
  test('reads the qualified statements', () => {
    expect(getDetails(lawyer)).toMatchObject({
      claimsQualified: true,
      isKeyOnSecureDevice: true,
      purpose: 'signature',
      valueLimit: { amount: '50000', currency: 'EUR' },
    });
  });

  test('recognizes a seal', () => {
    expect(createDetails({ qcStatements: { purpose: 'seal' } }).purpose).toBe('seal');
  });

  test.each([
    [
      { currency: 946, amount: 12_345, exponent: -2 },
      { amount: '123.45', currency: 'RON' },
    ],
    [{ currency: 'EURO', amount: 1 }, null],
    [{ currency: 'EUR', amount: 1, exponent: 1_000_000_000 }, null],
  ])('reads the value limit %j as %j', (valueLimit, expected) => {
    expect(createDetails({ qcStatements: { valueLimit } }).valueLimit).toEqual(expected);
  });

  test('keeps each usage limit in full', () => {
    const notices = ['Valido solo per attività d’ufficio.', 'Limite. '.repeat(200).trim()];
    const policies = notices.map((userNotice, index) => ({
      oid: `1.2.3.${index}`,
      userNotice,
      userNoticeType: 'bmp',
    }));
    expect(createDetails({ policies })).toMatchObject({
      policies: ['1.2.3.0', '1.2.3.1'],
      usageLimits: notices,
    });
  });

  test('reads the usages of an authority', () => {
    expect(getDetails(qualifiedCa)).toMatchObject({
      isCertificateAuthority: true,
      keyUsages: ['keyCertSign', 'cRLSign'],
    });
  });

  test('keeps the other fields when one extension is unreadable', () => {
    const extraExtensions = [{ oid: '2.5.29.32', value: Uint8Array.of(0x30, 0x7f) }];
    expect(createDetails({ policies: undefined, extraExtensions })).toMatchObject({
      policies: [],
      claimsQualified: true,
      keyUsages: ['nonRepudiation'],
    });
  });

  test('keeps the other statements when one is unreadable', () => {
    const value = encodeSequence(
      encodeSequence(encodeOid('0.4.0.1862.1.2'), NULL),
      encodeSequence(encodeOid('0.4.0.1862.1.1')),
    );
    const extraExtensions = [{ oid: '1.3.6.1.5.5.7.1.3', value }];
    expect(createDetails({ qcStatements: undefined, extraExtensions })).toMatchObject({
      valueLimit: null,
      claimsQualified: true,
    });
  });
});

describe('technical details', () => {
  test.each([
    ['signer', 'RSA 2048'],
    ['rsa1024', 'RSA 1024'],
    ['p521', 'ECDSA P-521'],
    ['brainpoolP256r1', 'ECDSA brainpoolP256r1'],
  ])('describes the key %s as %s', (key, expected) => {
    expect(createDetails({ key }).keyDescription).toBe(expected);
  });

  test('agrees with OpenSSL on the fingerprints', () => {
    const expected = new X509Certificate(lawyer.der);
    expect(getDetails(lawyer)).toMatchObject({
      sha1Fingerprint: expected.fingerprint.replaceAll(':', ''),
      sha256Fingerprint: expected.fingerprint256.replaceAll(':', ''),
    });
  });
});
