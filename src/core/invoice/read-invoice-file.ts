import { BlockReader } from './block-reader';
import { getFieldValue } from './detail-groups';
import { extractInvoiceMarkup, type InvoiceMarkup } from './markup';
import type { InvoiceFile } from './model';
import { parseMarkup } from './parse-markup';
import { readBody } from './read-body';
import { readTransmissionDetails } from './read-document-details';
import { readCustomer, readSupplier } from './read-parties';
import { FILE_LOCATION, type InvoiceWarning } from './warning';

/** Returns null when `text` is not FatturaPA. A faulty invoice gives warnings and never throws. */
export function readInvoiceFile(text: string): InvoiceFile | null {
  const source = extractInvoiceMarkup(text);
  return source && readInvoiceMarkup(source);
}

export function readInvoiceMarkup(source: InvoiceMarkup): InvoiceFile {
  const { isSimplified } = source;
  const { root, fault } = parseMarkup(source.markup);
  const warnings: InvoiceWarning[] = [];
  if (fault) warnings.push({ ...fault, ...FILE_LOCATION });
  if (source.hasDoctype) warnings.push({ code: 'doctype_ignored', ...FILE_LOCATION });

  const file = new BlockReader(root, FILE_LOCATION, warnings);
  const header = file.getBlock('FatturaElettronicaHeader');
  const supplier = readSupplier(header);
  const customer = readCustomer(header, isSimplified);
  const transmission = readTransmissionDetails(header.withLocation({ section: 'document' }));
  const version = getFieldValue(transmission[0]?.fields ?? [], 'FormatoTrasmissione');

  const bodies = file.getBlocks('FatturaElettronicaBody');
  if (bodies.length === 0) {
    file.withLocation({ section: 'document' }).addWarning({ code: 'missing_section' });
  }
  const isEndLost = fault !== null && fault.code !== 'malformed_xml';
  const invoices = bodies.map((block, invoiceIndex) => {
    const isComplete = !isEndLost || invoiceIndex < bodies.length - 1;
    const body = readBody(block.withLocation({ invoiceIndex }), { isSimplified, isComplete });
    return { ...body, supplier, customer, details: [...body.details, ...transmission] };
  });

  return { version, isSimplified, supplier, customer, invoices, warnings };
}
