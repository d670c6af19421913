import { z } from 'zod';

import { certificateDetailsSchema } from '../certificate/details-schema';
import { countrySchema, serviceStatusSchema } from '../trust-list/schema';

const time = z.iso.datetime();

const signerVerdictSchema = z.enum(['valid', 'expired', 'untrusted', 'invalid']);
export type SignerVerdict = z.infer<typeof signerVerdictSchema>;

export const verdictSchema = z.enum([...signerVerdictSchema.options, 'unsigned']);
export type Verdict = z.infer<typeof verdictSchema>;

const integrityStatusSchema = z.enum([
  'intact',
  'digest_mismatch',
  'signature_mismatch',
  'signing_certificate_mismatch',
  'modified_after_signing',
  'signer_certificate_missing',
  'unsupported_algorithm',
  /** A PDF or XML signature is present, but its structure cannot be read. */
  'signature_unreadable',
  /** A PDF byte range or the XML references leave a part of the document unsigned. */
  'incomplete_coverage',
]);
export type IntegrityStatus = z.infer<typeof integrityStatusSchema>;

export const reasonSchema = z.enum([
  ...integrityStatusSchema.exclude(['intact']).options,
  'issuer_not_listed',
  'service_not_granted',
  'key_usage_not_allowed',
  'certificate_revoked',
  'certificate_expired',
  'certificate_not_yet_valid',
  'verified',
]);
export type Reason = z.infer<typeof reasonSchema>;

/** The listed service at which a certificate path ends. */
const listedServiceSchema = z.object({
  country: countrySchema,
  listSequenceNumber: z.int(),
  listIssueDate: time,
  providerName: z.string(),
  serviceName: z.string(),
  /** Newest first; the first entry is the current status. */
  statusHistory: z.array(serviceStatusSchema),
});
export type ListedService = z.infer<typeof listedServiceSchema>;

const trustCheckSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('granted'), service: listedServiceSchema }),
  z.object({
    status: z.literal('service_not_granted'),
    service: listedServiceSchema,
    wasGrantedWhenSigned: z.boolean(),
  }),
  z.object({
    status: z.literal('issuer_not_listed'),
    cause: z.enum([
      'unknown',
      'foreign_country',
      'identity_card',
      'tax_agency',
      'search_limit',
      /** The path names a listed authority, but a signature or a constraint on it fails. */
      'unverified_link',
    ]),
  }),
  z.object({ status: z.literal('not_checked') }),
]);
export type TrustCheck = z.infer<typeof trustCheckSchema>;

const revocationSourceSchema = z.enum(['crl', 'ocsp']);

const revocationCheckSchema = z.discriminatedUnion('status', [
  /** `unusable_data`: data about this certificate is present, but is not authentic or not usable. */
  z.object({ status: z.literal('not_checked'), cause: z.enum(['no_data', 'unusable_data']) }),
  z.object({ status: z.literal('good'), source: revocationSourceSchema, asOf: time }),
  z.object({
    status: z.enum(['revoked', 'revoked_after_signing']),
    source: revocationSourceSchema,
    revokedAt: time,
    /** The index in `Signer.chain` of the revoked certificate. */
    chainIndex: z.int(),
  }),
]);
export type RevocationCheck = z.infer<typeof revocationCheckSchema>;

export const timestampSchema = z.object({
  type: z.enum(['signature', 'document']),
  /**
   * Only `verified` proves a time. `broken`: unreadable, or a check fails. `unlisted`: no check
   * fails, but the authority is on no list or a check cannot be made.
   */
  status: z.enum(['verified', 'unlisted', 'broken']),
  time: time.nullable(),
  authorityName: z.string().nullable(),
});
export type Timestamp = z.infer<typeof timestampSchema>;

const signatureLocationSchema = z.discriminatedUnion('type', [
  /** Level 1 is the outermost envelope. */
  z.object({ type: z.literal('envelope'), level: z.int() }),
  z.object({
    type: z.literal('pdf'),
    /** The position of the signature in signing order, from 1. */
    signatureNumber: z.int(),
    /** The length of the signed prefix of the PDF; null when it is the whole file or unknown. */
    signedVersionLength: z.int().nullable(),
    /** Permitted changes that a later signature covers. */
    laterChanges: z.array(z.enum(['form_values', 'annotations'])),
  }),
  z.object({ type: z.literal('xml') }),
]);
export type SignatureLocation = z.infer<typeof signatureLocationSchema>;

export const signerSchema = z.object({
  /** Unique in a document, and the same in every verification of it. */
  id: z.string(),
  /** The signer whose signature this one countersigns. */
  parentId: z.string().nullable(),
  location: signatureLocationSchema,
  verdict: signerVerdictSchema,
  reason: reasonSchema,
  /** The signer's certificate first, then its verified issuers. Empty when it is missing. */
  chain: z.array(certificateDetailsSchema),
  /** Such as `RSA 2048 · SHA-256`. */
  algorithm: z.string().nullable(),
  isAlgorithmWeak: z.boolean(),
  isQualified: z.boolean(),
  declaredTime: time.nullable(),
  /** The time of the earliest verified timestamp. */
  provenTime: time.nullable(),
  /** `declaredTime`, else `provenTime`, else the time of verification. */
  verificationTime: time,
  timestamps: z.array(timestampSchema),
  checks: z.object({
    integrity: integrityStatusSchema,
    trust: trustCheckSchema,
    isKeyUsageAllowed: z.boolean(),
    validity: z.enum(['valid', 'certificate_expired', 'certificate_not_yet_valid', 'not_checked']),
    /** The index in `chain` of the certificate that fails `validity`, otherwise 0. */
    validityChainIndex: z.int(),
    revocation: revocationCheckSchema,
  }),
});
export type Signer = z.infer<typeof signerSchema>;
