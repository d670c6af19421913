import { execFileSync } from 'node:child_process';

import type { CertificateDetails, PartyName } from '../../src/core/certificate/details-schema';
import { findMismatches } from './match-expected';

const NAME_OPTIONS = ['-nameopt', 'utf8,sep_multiline,lname'];
const NAME_FIELDS = {
  commonName: 'commonName',
  givenName: 'givenName',
  surname: 'surname',
  title: 'title',
  organization: 'organizationName',
} as const;

function runX509(certificate: CertificateDetails, options: string[]): string {
  const input = Buffer.from(certificate.der, 'base64');
  const output = execFileSync('openssl', ['x509', '-inform', 'DER', '-noout', ...options], {
    input,
  });
  // The app removes control characters from certificate text.
  return output.toString().replace(/[\x80-\x9f]/g, '');
}

function readField(output: string, name: string): string | null {
  return new RegExp(`^\\s*${name}=(.*)$`, 'im').exec(output)?.[1] ?? null;
}

function readName(output: string): Partial<PartyName> {
  const entries = Object.entries(NAME_FIELDS).map(([key, name]) => [key, readField(output, name)]);
  const name: Partial<PartyName> = Object.fromEntries(entries);
  // The app shows no placeholder, and shows a VAT number apart from the organization's name.
  const organization = name.organization?.replace(/^non presente$|[/:] ?\d{11}$/i, '') || null;
  return { ...name, organization };
}

function readFingerprint(certificate: CertificateDetails, algorithm: string): string | undefined {
  const output = runX509(certificate, ['-fingerprint', `-${algorithm}`]);
  return readField(output, `${algorithm} Fingerprint`)?.replaceAll(':', '');
}

/** Describes each name, serial number, date and fingerprint on which `openssl x509` disagrees. */
export function compareWithOpenssl(certificate: CertificateDetails): string[] {
  const output = runX509(certificate, [
    '-serial',
    '-dates',
    '-subject',
    '-issuer',
    ...NAME_OPTIONS,
  ]);
  const [subjectOutput = '', issuerOutput = ''] = output.split(/^issuer=/m);
  const expected = {
    subject: readName(subjectOutput),
    issuer: readName(issuerOutput),
    serialNumber: readField(output, 'serial'),
    notBefore: new Date(readField(output, 'notBefore') ?? '').toJSON(),
    notAfter: new Date(readField(output, 'notAfter') ?? '').toJSON(),
    sha256Fingerprint: readFingerprint(certificate, 'sha256'),
    sha1Fingerprint: readFingerprint(certificate, 'sha1'),
  };
  return findMismatches(expected, certificate, 'openssl x509');
}
