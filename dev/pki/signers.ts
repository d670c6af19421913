import {
  foreignCa,
  identityCardCa,
  qualifiedCa,
  romanianCa,
  taxAgencyCa,
  unlistedCa,
  withdrawnCa,
} from './authorities';
import {
  issueCertificate,
  type CertificateOptions,
  type TestCertificate,
} from './issue-certificate';
import type { DistinguishedName } from './names';

// ETSI EN 319 411-2 §5.3: qualified policies with the key on a secure device.
const NATURAL_PERSON_POLICY = '0.4.0.194112.1.2';
const LEGAL_PERSON_POLICY = '0.4.0.194112.1.3';
const QUALIFIED = { isQualified: true, isKeyOnSecureDevice: true, purpose: 'signature' } as const;

function createPersonName(
  givenName: string,
  surname: string,
  fiscalCode: string,
  attributes: DistinguishedName = {},
): DistinguishedName {
  const commonName = `${givenName} ${surname}`;
  const serialNumber = `TINIT-${fiscalCode}`;
  return { country: 'IT', givenName, surname, serialNumber, commonName, ...attributes };
}

/** Issues a qualified signature certificate under `qualifiedCa`, with `options` taking precedence. */
export function issueSigner(options: Partial<CertificateOptions> = {}): TestCertificate {
  return issueCertificate({
    subject: createPersonName('Paolo', 'Neri', 'NREPLA75C12F205K'),
    issuer: qualifiedCa,
    qcStatements: QUALIFIED,
    policies: [{ oid: NATURAL_PERSON_POLICY }],
    ...options,
  });
}

export const lawyer = issueSigner({
  subject: createPersonName('Mario', 'Rossi', 'RSSMRA80A01H501U', {
    title: 'Avvocato',
    organization: 'Studio Legale Rossi',
  }),
  serialNumber: '5A1F0C937E22B408',
  qcStatements: { ...QUALIFIED, valueLimit: { currency: 'EUR', amount: 5, exponent: 4 } },
  policies: [
    {
      oid: NATURAL_PERSON_POLICY,
      userNotice: 'Il certificato è valido solo per atti connessi all’attività professionale.',
    },
  ],
});

export const notary = issueSigner({
  subject: createPersonName('Giulia', 'Ferraro', 'FRRGLI71D55L219S', {
    title: 'Notaio',
    organization: 'Distretto Notarile di Valdoria',
  }),
  key: 'spare1',
  notBefore: '2026-02-09T09:00:00Z',
  notAfter: '2029-02-09T09:00:00Z',
});

export const accountant = issueSigner({
  subject: createPersonName('Elena', 'Conti', 'CNTLNE84H52A944B', {
    title: 'Dottore Commercialista',
    organization: 'Conti & Associati',
  }),
  key: 'spare2',
  notBefore: '2024-09-16T09:00:00Z',
  notAfter: '2027-09-16T09:00:00Z',
});

/** Signs with ECDSA on P-256. */
export const engineer = issueSigner({
  subject: createPersonName('Niccolò', 'De Santis', 'DSNNCL78P09D612T', {
    title: 'Ingegnere',
    organization: 'non presente',
  }),
  key: 'p256',
});

export const companySeal = issueSigner({
  subject: {
    country: 'IT',
    locality: 'Bologna',
    organization: 'Alfa Impianti S.r.l.',
    organizationIdentifier: 'VATIT-01234567890',
    commonName: 'Alfa Impianti S.r.l.',
  },
  key: 'spare3',
  qcStatements: { ...QUALIFIED, purpose: 'seal' },
  policies: [{ oid: LEGAL_PERSON_POLICY }],
});

export const romanianSigner = issueSigner({
  subject: {
    country: 'RO',
    locality: 'Brașov',
    organization: 'Cabinet de Avocat Ion Popescu',
    title: 'Avocat',
    givenName: 'Ion',
    surname: 'Popescu',
    serialNumber: 'PNORO-1800101080010',
    commonName: 'Ion Popescu',
  },
  issuer: romanianCa,
});

export const expiredSigner = issueSigner({
  subject: createPersonName('Anna', 'Bianchi', 'BNCNNA82E45F205Z', {
    title: 'Architetto',
    organization: 'Bianchi Architettura',
  }),
  notBefore: '2023-11-14T09:00:00Z',
  notAfter: '2026-11-14T09:00:00Z',
});

export const notYetValidSigner = issueSigner({
  subject: createPersonName('Sara', 'Greco', 'GRCSRA90T61F839M'),
  notBefore: '2027-02-01T09:00:00Z',
  notAfter: '2030-02-01T09:00:00Z',
});

export const unlistedSigner = issueCertificate({
  subject: createPersonName('Luca', 'Verdi', 'VRDLCU85M20G224Q', {
    title: 'Geometra',
    organization: 'Studio Tecnico Verdi',
  }),
  issuer: unlistedCa,
});

export const withdrawnSigner = issueSigner({
  subject: createPersonName('Franco', 'Marini', 'MRNFNC62B17D969W'),
  issuer: withdrawnCa,
});

export const identityCardSigner = issueCertificate({
  subject: {
    country: 'IT',
    givenName: 'Chiara',
    surname: 'Lombardi',
    commonName: 'LMBCHR88L47L781N/6030123456789012.q1nO4Zp8kT2vXw7yBc5dEf9gHi0=',
  },
  issuer: identityCardCa,
  keyUsage: ['digitalSignature'],
});

export const foreignSigner = issueSigner({
  subject: { country: 'DE', givenName: 'Jürgen', surname: 'Weiß', commonName: 'Jürgen Weiß' },
  issuer: foreignCa,
});

export const taxAgencySeal = issueCertificate({
  subject: { country: 'IT', organization: 'Agenzia delle Entrate', commonName: 'Sigillo fatture' },
  issuer: taxAgencyCa,
});

/** Its key usage allows neither nonRepudiation nor digitalSignature. */
export const encryptionOnlySigner = issueCertificate({
  subject: createPersonName('Davide', 'Riva', 'RVIDVD79S03B157H'),
  issuer: qualifiedCa,
  keyUsage: ['keyEncipherment'],
});

/** Signs with RSA 1024. */
export const weakKeySigner = issueSigner({
  subject: createPersonName('Carlo', 'Fontana', 'FNTCRL58R22E625D'),
  key: 'rsa1024',
  notBefore: '2019-06-03T09:00:00Z',
});

export const longNameSigner = issueSigner({
  subject: createPersonName(
    'Maria Vittoria Addolorata Immacolata',
    'Castelbarco Della Rovere di Montefiorito',
    'CSTMVT69A41H501X',
    {
      title: 'Dirigente dell’Area Pianificazione Territoriale, Edilizia Privata e Lavori Pubblici',
      organization: 'Unione Montana dei Comuni dell’Alta Valle del Torrente Esempio e Valli Minori',
    },
  ),
});
