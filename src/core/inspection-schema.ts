import { z } from 'zod';

import { invoiceSummarySchema } from './invoice/summary-schema';
import { signerSchema, timestampSchema, verdictSchema } from './verdict/schema';

/** Increase this with every change that can alter a result: stored documents are then verified again. */
export const VERIFIER_VERSION = 2;

const envelopeTypeSchema = z.enum(['cades', 'pades', 'xml_plain']);
export type EnvelopeType = z.infer<typeof envelopeTypeSchema>;

/** The result of `inspectDocument`, without the content. It holds codes and values, no display text. */
export const inspectionSchema = z.object({
  envelopeType: envelopeTypeSchema,
  nestingDepth: z.int(),
  innerMime: z.string(),
  innerSize: z.int(),
  /** Lower-case hexadecimal. */
  innerSha256: z.string(),
  verdict: verdictSchema,
  /** Outermost envelope first; a countersigner follows the signer that it countersigns. */
  signers: z.array(signerSchema),
  /** The document timestamps of a PDF, which can be present without any signer. */
  documentTimestamps: z.array(timestampSchema),
  /** Null unless the content is FatturaPA. */
  invoice: invoiceSummarySchema.nullable(),
  verifiedAt: z.iso.datetime(),
  /** When a verdict that rests on the current time stops holding. */
  verdictExpiresAt: z.iso.datetime().nullable(),
});
export type Inspection = z.infer<typeof inspectionSchema>;
