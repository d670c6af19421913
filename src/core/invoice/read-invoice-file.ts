import { runSteps, runStepsAsync, type Steps } from '../steps';
import { BlockReader } from './block-reader';
import { getFieldValue } from './detail-groups';
import { WarningLimitError } from './invoice-limits';
import { extractInvoiceMarkup, type InvoiceMarkup } from './markup';
import type { Invoice, InvoiceFile } from './model';
import { OVERSIZED_MARKUP, type ParsedMarkup, parseMarkup } from './parse-markup';
import { readBody } from './read-body';
import { readTransmissionDetails } from './read-document-details';
import { readCustomer, readSupplier } from './read-parties';
import { FILE_LOCATION, type InvoiceWarning } from './warning';

/** Returns null when `text` is not FatturaPA. A faulty invoice gives warnings and never throws. */
export function readInvoiceFile(text: string): InvoiceFile | null {
  const source = extractInvoiceMarkup(text);
  return source && runSteps(readInvoiceMarkup(source));
}

/** `readInvoiceFile` that awaits `yieldControl` between short steps. */
export async function readInvoiceFileAsync(
  text: string,
  yieldControl: () => Promise<void>,
): Promise<InvoiceFile | null> {
  const source = extractInvoiceMarkup(text);
  return source && runStepsAsync(readInvoiceMarkup(source), yieldControl);
}

export function* readInvoiceMarkup(source: InvoiceMarkup): Steps<InvoiceFile> {
  const parsedMarkup = yield* parseMarkup(source.markup);
  try {
    return yield* readRoot(parsedMarkup, source);
  } catch (error) {
    if (!(error instanceof WarningLimitError)) throw error;
    return yield* readRoot(OVERSIZED_MARKUP, source);
  }
}

function* readRoot(
  { root, fault }: ParsedMarkup,
  { isSimplified, hasDoctype }: InvoiceMarkup,
): Steps<InvoiceFile> {
  const warnings: InvoiceWarning[] = [];
  if (fault) warnings.push({ ...fault, ...FILE_LOCATION });
  if (hasDoctype) warnings.push({ code: 'doctype_ignored', ...FILE_LOCATION });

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
  const isTruncated = fault !== null && fault.code !== 'malformed_xml';
  const invoices: Invoice[] = [];
  for (const [invoiceIndex, block] of bodies.entries()) {
    const options = { isSimplified, isComplete: !isTruncated || invoiceIndex < bodies.length - 1 };
    const body = yield* readBody(block.withLocation({ invoiceIndex }), options);
    invoices.push({ ...body, supplier, customer, details: [...body.details, ...transmission] });
    yield;
  }

  return { version, isSimplified, supplier, customer, invoices, warnings };
}
