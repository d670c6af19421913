import { createElementRemover, extractInvoiceMarkup } from './markup';
import { readInvoiceMarkup } from './read-invoice-file';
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
  return summarizeInvoiceFile(readInvoiceMarkup({ ...source, markup }));
}
