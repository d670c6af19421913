import { NULL } from './der';
import { OCSP_SIGNING_OID, TIME_STAMPING_OID } from './extensions';
import { issueCertificate, type TestCertificate } from './issue-certificate';
import type { KeyName } from './keys';
import type { DistinguishedName } from './names';

const ESEMPIO = {
  country: 'IT',
  organization: 'Esempio Trust S.p.A.',
  organizationIdentifier: 'VATIT-01122330440',
};

function issueRoot(key: KeyName, subject: DistinguishedName): TestCertificate {
  return issueCertificate({ subject, key, isCa: true });
}

export const italianRoot = issueRoot('root', { ...ESEMPIO, commonName: 'Esempio Root CA' });

/** Not listed itself: a path through it ends at `italianRoot`. */
export const qualifiedCa = issueCertificate({
  subject: {
    ...ESEMPIO,
    organizationalUnit: 'Prestatore di servizi fiduciari qualificati',
    commonName: 'Esempio Qualified CA',
  },
  issuer: italianRoot,
  key: 'qualifiedCa',
  isCa: true,
  pathLength: 0,
  notBefore: '2019-05-20T10:00:00Z',
  notAfter: '2039-05-20T10:00:00Z',
});

export const romanianCa = issueRoot('romanianCa', {
  country: 'RO',
  organization: 'Exemplu Semnături S.A.',
  organizationIdentifier: 'VATRO-12345674',
  commonName: 'Exemplu CA Calificat G2',
});

export const withdrawnCa = issueRoot('withdrawnCa', {
  country: 'IT',
  organization: 'Vetusta Certificazioni S.p.A.',
  commonName: 'Vetusta Firma Qualificata CA',
});

export const identityCardCa = issueRoot('identityCardCa', {
  country: 'IT',
  organization: 'Regione Esempio',
  commonName: 'Regione Esempio CA Cittadini CNS',
});

export const unlistedCa = issueRoot('unlistedCa', {
  country: 'IT',
  organization: 'Studio Tecnico Verdi',
  commonName: 'Studio Verdi CA interna',
});

export const foreignCa = issueRoot('unlistedCa', {
  country: 'DE',
  organization: 'Beispiel Vertrauensdienste GmbH',
  commonName: 'Beispiel Qualified CA 3',
});

export const taxAgencyCa = issueRoot('unlistedCa', {
  country: 'IT',
  organization: 'Agenzia delle Entrate',
  commonName: 'CA Agenzia delle Entrate (esempio)',
});

export const timestampAuthority = issueCertificate({
  subject: { ...ESEMPIO, commonName: 'Esempio Time Stamping Authority' },
  issuer: italianRoot,
  key: 'timestampAuthority',
  keyUsage: ['digitalSignature'],
  extendedKeyUsage: [TIME_STAMPING_OID],
  notBefore: '2018-01-01',
  notAfter: '2038-01-01',
});

export const unlistedTimestampAuthority = issueCertificate({
  ...timestampAuthority.options,
  subject: { country: 'IT', commonName: 'Studio Verdi TSA interna' },
  issuer: unlistedCa,
  key: 'spare4',
});

/** The delegated responder of `qualifiedCa`. */
export const ocspResponder = issueCertificate({
  subject: { ...ESEMPIO, commonName: 'Esempio OCSP Responder' },
  issuer: qualifiedCa,
  key: 'ocspResponder',
  keyUsage: ['digitalSignature'],
  extendedKeyUsage: [OCSP_SIGNING_OID],
  // RFC 6960 §4.2.2.2.1: id-pkix-ocsp-nocheck.
  extraExtensions: [{ oid: '1.3.6.1.5.5.7.48.1.5', value: NULL }],
  notBefore: '2020-01-01',
  notAfter: '2038-01-01',
});

export const trustListSigner = issueCertificate({
  subject: { country: 'IT', organization: 'Plico Test', commonName: 'Test Trust List Signer' },
  key: 'trustListSigner',
  serialNumber: '01',
  keyUsage: ['digitalSignature', 'nonRepudiation'],
  // ETSI TS 119 612 §5.7.1: id-tsl-kp-tslSigning.
  extendedKeyUsage: ['0.4.0.2231.3.0'],
  notBefore: '2020-01-01',
  notAfter: '2045-01-01',
});
