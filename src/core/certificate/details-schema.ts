import { z } from 'zod';

const optionalText = z.string().nullable();

const partyNameSchema = z.object({
  /** The best name to show: the common name without codes, else the person, else the organization. */
  displayName: z.string(),
  commonName: optionalText,
  givenName: optionalText,
  surname: optionalText,
  title: optionalText,
  organization: optionalText,
  organizationalUnit: optionalText,
  locality: optionalText,
  /** ISO 3166 alpha-2, upper case. */
  country: optionalText,
  email: optionalText,
});
export type PartyName = z.infer<typeof partyNameSchema>;

export const holderIdentifierSchema = z.object({
  type: z.enum([
    'fiscal_code',
    'cnp',
    'vat_number',
    'company_register',
    'passport',
    'identity_card',
    'other',
  ]),
  value: z.string(),
});
export type HolderIdentifier = z.infer<typeof holderIdentifierSchema>;

export const keyUsageSchema = z.enum([
  'digitalSignature',
  'nonRepudiation',
  'keyEncipherment',
  'dataEncipherment',
  'keyAgreement',
  'keyCertSign',
  'cRLSign',
  'encipherOnly',
  'decipherOnly',
]);
export type KeyUsage = z.infer<typeof keyUsageSchema>;

/** A certificate as the screens show it. An absent or unreadable field is null or empty. */
export const certificateDetailsSchema = z.object({
  /** Base64. */
  der: z.string(),
  subject: partyNameSchema,
  issuer: partyNameSchema,
  /** Most significant first. */
  identifiers: z.array(holderIdentifierSchema),
  notBefore: z.iso.datetime(),
  notAfter: z.iso.datetime(),
  isCertificateAuthority: z.boolean(),
  keyUsages: z.array(keyUsageSchema),
  /** Object identifiers. */
  extendedKeyUsages: z.array(z.string()),
  /** Object identifiers. */
  policies: z.array(z.string()),
  /** The texts of the policies' user notices. */
  usageLimits: z.array(z.string()),
  /** The certificate's own claim. `Signer.isQualified` says whether a list backs it. */
  claimsQualified: z.boolean(),
  isKeyOnSecureDevice: z.boolean(),
  purpose: z.enum(['signature', 'seal', 'website']).nullable(),
  /** `amount` is a decimal string; `currency` is an ISO 4217 code. */
  valueLimit: z.object({ amount: z.string(), currency: z.string() }).nullable(),
  /** Such as `RSA 2048` or `ECDSA P-256`. */
  keyDescription: optionalText,
  /** Upper-case hexadecimal without separators, as are the fingerprints. */
  serialNumber: z.string(),
  sha256Fingerprint: z.string(),
  sha1Fingerprint: z.string(),
});
export type CertificateDetails = z.infer<typeof certificateDetailsSchema>;
