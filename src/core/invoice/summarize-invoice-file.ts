import type { InvoiceFile } from './model';
import type { InvoiceSummary } from './summary-schema';

export function summarizeInvoiceFile({ supplier, invoices }: InvoiceFile): InvoiceSummary {
  const [firstInvoice] = invoices;
  return {
    invoiceCount: invoices.length,
    supplierName: supplier.name,
    docType: firstInvoice?.docType ?? null,
    number: firstInvoice?.number ?? null,
    total: invoices.length === 1 ? (firstInvoice?.total ?? null) : null,
    currency: firstInvoice?.currency ?? null,
  };
}
