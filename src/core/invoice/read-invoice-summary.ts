import { createElementRemover, extractInvoiceMarkup, findBodyOffsets } from './markup';
import { readInvoiceMarkup } from './read-invoice-file';
import { runSteps } from './steps';
import { summarizeInvoiceFile } from './summarize-invoice-file';
import type { InvoiceSummary } from './summary-schema';

const removeUnusedElements = createElementRemover([
  'DettaglioLinee',
  'Allegati',
  'DatiTrasmissione',
  'IdFiscaleIVA',
  'Sede',
  'IscrizioneREA',
  'Contatti',
  'CessionarioCommittente',
  'TerzoIntermediarioOSoggettoEmittente',
  'Causale',
  'DatiOrdineAcquisto',
  'DatiContratto',
  'DatiDDT',
  'DatiTrasporto',
  'DatiPagamento',
]);

/** `summarizeInvoiceFile(readInvoiceFile(text))`, without parsing what the summary does not use. */
export function readInvoiceSummary(text: string): InvoiceSummary | null {
  const source = extractInvoiceMarkup(text);
  if (!source) return null;
  const markup = removeUnusedElements(source.markup);
  const bodyOffsets = findBodyOffsets(markup);
  const firstInvoiceSource = { ...source, markup: markup.slice(0, bodyOffsets[1]) };
  const summary = summarizeInvoiceFile(runSteps(readInvoiceMarkup(firstInvoiceSource)));
  const invoiceCount = bodyOffsets.length;
  return invoiceCount > 1 ? { ...summary, invoiceCount, total: null } : summary;
}
