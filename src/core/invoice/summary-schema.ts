import { z } from 'zod';

/** What Home and the document header show of an invoice file, without reading it again. */
export const invoiceSummarySchema = z.object({
  invoiceCount: z.int(),
  supplierName: z.string().nullable(),
  /** `docType` and `number` are those of the first invoice. */
  docType: z.string().nullable(),
  number: z.string().nullable(),
  /** A decimal string. Null when unreadable, or when the file holds several invoices. */
  total: z.string().nullable(),
  currency: z.string().nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
