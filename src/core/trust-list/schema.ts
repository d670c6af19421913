import { z } from 'zod';

export const countrySchema = z.enum(['IT', 'RO']);
export type Country = z.infer<typeof countrySchema>;

export const serviceStatusSchema = z.object({
  /** The last segment of the ETSI status URI in lower case, such as `granted` or `withdrawn`. */
  status: z.string(),
  since: z.iso.datetime(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

/** One certificate of one service. A certificate can appear under several services. */
const trustAnchorSchema = z.object({
  /** Only `qualified_ca` anchors a signer. `identity_card` (CIE, CNS) explains a refusal. */
  serviceType: z.enum(['qualified_ca', 'timestamp', 'identity_card']),
  providerName: z.string(),
  serviceName: z.string(),
  /** Newest first; the first entry is the current status. */
  statusHistory: z.array(serviceStatusSchema).min(1),
  /** `Certificate.subjectKey`, so that an anchor is found without being parsed. */
  subjectKey: z.string(),
  /** Base64. */
  certDer: z.string(),
});
export type TrustAnchor = z.infer<typeof trustAnchorSchema>;

export const trustListSchema = z.object({
  version: z.literal(1),
  country: countrySchema,
  operatorName: z.string(),
  sequenceNumber: z.int(),
  issueDate: z.iso.datetime(),
  nextUpdate: z.iso.datetime(),
  /** Hexadecimal SHA-256 of the signed XML, to recognize an identical download. */
  sourceSha256: z.string(),
  anchors: z.array(trustAnchorSchema),
});
export type TrustList = z.infer<typeof trustListSchema>;
