import { z } from 'zod';

import { inspectionSchema } from '@/core/inspection-schema';
import { invoiceSummarySchema } from '@/core/invoice/summary-schema';
import { verdictSchema } from '@/core/verdict/schema';

/** What is known of a file before it is verified. */
const sourceSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  sourceSize: z.int(),
  /** When the file was last opened from outside the app. */
  importedAt: z.iso.datetime(),
});
export type DocumentSource = z.infer<typeof sourceSchema>;

export const recordSourceSchema = z.object({ version: z.literal(1), source: sourceSchema });

/** `documents/<id>/record.json`. A document exists once this file does. */
export const storedDocumentSchema = recordSourceSchema.extend({
  /** The verifier version and lists of `inspection`; see `createVerificationKey`. */
  verificationKey: z.string(),
  inspection: inspectionSchema,
});
export type StoredDocument = z.infer<typeof storedDocumentSchema>;

/** What Home shows and searches of a document. */
const historyEntrySchema = z.object({
  source: sourceSchema,
  verificationKey: z.string(),
  verdict: verdictSchema,
  verdictExpiresAt: z.iso.datetime().nullable(),
  innerMime: z.string(),
  innerSha256: z.string(),
  signerNames: z.array(z.string()),
  invoice: invoiceSummarySchema.nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** `documents/index.json`, which can always be rebuilt from the records. */
export const historyIndexSchema = z.object({
  version: z.literal(1),
  entries: z.array(historyEntrySchema),
});

export function createHistoryEntry(document: StoredDocument): HistoryEntry {
  const { verdict, verdictExpiresAt, innerMime, innerSha256, invoice, signers } =
    document.inspection;
  const signerNames = signers.flatMap(({ chain }) => chain[0]?.subject.displayName ?? []);
  return {
    source: document.source,
    verificationKey: document.verificationKey,
    verdict,
    verdictExpiresAt,
    innerMime,
    innerSha256,
    signerNames: [...new Set(signerNames)],
    invoice,
  };
}
