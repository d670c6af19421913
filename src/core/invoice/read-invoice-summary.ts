import { runSteps } from '../steps';
import {
  createElementRemover,
  extractInvoiceMarkup,
  findBodyOffsets,
  type InvoiceMarkup,
} from './markup';
import { readInvoiceMarkup } from './read-invoice-file';
import { summarizeInvoiceFile } from './summarize-invoice-file';
import type { InvoiceSummary } from './summary-schema';

/** The summary is read in one step. A real invoice leaves a few kilobytes of markup for it. */
const MAX_MARKUP_LENGTH = 2 ** 20;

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
  if (source.markup === null) return summarizeMarkup(source);

  const markup = removeUnusedElements(source.markup);
  const bodyOffsets = findBodyOffsets(markup);
  const length = Math.min(bodyOffsets[1] ?? markup.length, MAX_MARKUP_LENGTH);
  const summary = summarizeMarkup({ ...source, markup: markup.slice(0, length) });
  const invoiceCount = bodyOffsets.length;
  return invoiceCount > 1 ? { ...summary, invoiceCount, total: null } : summary;
}

function summarizeMarkup(source: InvoiceMarkup): InvoiceSummary {
  return summarizeInvoiceFile(runSteps(readInvoiceMarkup(source)));
}
