import type { Steps } from '../steps';
import type { BlockReader } from './block-reader';
import { createGroup } from './detail-groups';
import type { Attachment, Invoice, Payment, VatSummaryEntry } from './model';
import { listLinkedInvoices, readDocumentDetails } from './read-document-details';
import { readLines } from './read-lines';
import { readTotals, type TotalOperands } from './read-totals';

const CREDIT_NOTE_TYPES = ['TD04', 'TD08'];
const PAYMENT_DETAIL_FIELDS = [
  'Beneficiario',
  'IstitutoFinanziario',
  'BIC',
  'ABI',
  'CAB',
  'CodicePagamento',
  'DataRiferimentoTerminiPagamento',
  'GiorniTerminiPagamento',
  'ScontoPagamentoAnticipato',
  'DataLimitePagamentoAnticipato',
  'PenalitaPagamentiRitardati',
  'DataDecorrenzaPenale',
  'CodUfficioPostale',
  'TitoloQuietanzante',
  'NomeQuietanzante',
  'CognomeQuietanzante',
  'CFQuietanzante',
] as const;

function isCreditNoteType(docType: string | null): boolean {
  return docType !== null && CREDIT_NOTE_TYPES.includes(docType);
}

/** Reads one `FatturaElettronicaBody`. */
export function* readBody(
  body: BlockReader,
  options: Pick<TotalOperands, 'isSimplified' | 'isComplete'>,
): Steps<Omit<Invoice, 'supplier' | 'customer'>> {
  const document = body
    .getBlock('DatiGenerali')
    .requireSection('DatiGeneraliDocumento', 'document');
  const docType = document.requireField('TipoDocumento');
  const heading = {
    docType,
    isCreditNote: isCreditNoteType(docType),
    number: document.requireField('Numero'),
    date: document.requireField('Data'),
    currency: document.requireField('Divisa')?.toUpperCase() ?? null,
    notes: document.readRepeatedField('Causale').join('\n') || null,
    details: readDocumentDetails(body.withLocation({ section: 'document' })),
  };
  const lines = yield* readLines(body, options.isSimplified);
  const vatSummary = options.isSimplified
    ? []
    : readVatSummary(body.withLocation({ section: 'vatSummary' }));
  const payments = readPayments(body.withLocation({ section: 'payment' }));
  const operands = { ...options, lines, vatSummary, payments };

  return {
    ...heading,
    linkedInvoices: listLinkedInvoices(heading.details),
    lines,
    mismatchedLineNumbers: lines
      .filter((line) => line.expectedTotal !== null)
      .map((line) => line.lineNumber),
    vatSummary,
    payments,
    ...readTotals(document.withLocation({ section: 'total' }), operands),
    attachments: body
      .withLocation({ section: 'attachments' })
      .getBlocks('Allegati')
      .map(readAttachment),
  };
}

function readVatSummary(body: BlockReader): VatSummaryEntry[] {
  const blocks = body
    .getBlocks('DatiBeniServizi')
    .flatMap((goods) => goods.getBlocks('DatiRiepilogo'));
  if (blocks.length === 0) body.addWarning({ code: 'missing_section' });
  return blocks.map((block) => ({
    rate: block.requireField('AliquotaIVA'),
    nature: block.readField('Natura'),
    taxable: block.requireField('ImponibileImporto'),
    tax: block.requireField('Imposta'),
    chargeability: block.readField('EsigibilitaIVA'),
    legalReference: block.readField('RiferimentoNormativo'),
    details: createGroup(null, block.readDetails(['SpeseAccessorie', 'Arrotondamento'])),
  }));
}

function readPayments(body: BlockReader): Payment[] {
  return body.getBlocks('DatiPagamento').flatMap((plan) => {
    const terms = plan.requireField('CondizioniPagamento');
    return plan.getBlocks('DettaglioPagamento').map((block) => ({
      terms,
      method: block.requireField('ModalitaPagamento'),
      amount: block.requireField('ImportoPagamento'),
      hasDueDate: block.hasField('DataScadenzaPagamento'),
      dueDate: block.readField('DataScadenzaPagamento'),
      iban: block.readField('IBAN')?.replaceAll(' ', '').toUpperCase() ?? null,
      details: createGroup(null, block.readDetails(PAYMENT_DETAIL_FIELDS)),
    }));
  });
}

function readAttachment(block: BlockReader): Attachment {
  return {
    name: block.requireField('NomeAttachment'),
    description: block.readField('DescrizioneAttachment'),
    format: block.readField('FormatoAttachment'),
    compression: block.readField('AlgoritmoCompressione'),
    base64: block.readRawText('Attachment').replace(/\s+/g, ''),
  };
}
