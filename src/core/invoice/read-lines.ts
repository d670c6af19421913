import { mapInSteps, type Steps } from '../steps';
import { findLineTotalMismatch } from './arithmetic';
import type { BlockReader } from './block-reader';
import { createGroup, readGroups } from './detail-groups';
import type { InvoiceLine, PriceAdjustment } from './model';

const LINE_DETAIL_FIELDS = [
  'TipoCessionePrestazione',
  'DataInizioPeriodo',
  'DataFinePeriodo',
  'Ritenuta',
  'RiferimentoAmministrazione',
] as const;
const MANAGEMENT_FIELDS = [
  'TipoDato',
  'RiferimentoTesto',
  'RiferimentoNumero',
  'RiferimentoData',
] as const;

export function* readLines(body: BlockReader, isSimplified: boolean): Steps<InvoiceLine[]> {
  const section = body.withLocation({ section: 'lines' });
  const goodsBlocks = section.getBlocks('DatiBeniServizi');
  const lineBlocks = isSimplified
    ? goodsBlocks
    : goodsBlocks.flatMap((goods) => goods.getBlocks('DettaglioLinee'));
  const lines = yield* mapInSteps(lineBlocks, isSimplified ? readSimplifiedLine : readOrdinaryLine);
  if (lines.length === 0) section.addWarning({ code: 'missing_section' });
  return lines;
}

function readOrdinaryLine(unnumberedBlock: BlockReader, index: number): InvoiceLine {
  const position = index + 1;
  const declaredNumber = unnumberedBlock
    .withLocation({ lineNumber: position })
    .requireField('NumeroLinea');
  const lineNumber = declaredNumber === null ? position : Number(declaredNumber);
  const block = unnumberedBlock.withLocation({ lineNumber });

  const line: InvoiceLine = {
    lineNumber,
    description: block.requireField('Descrizione'),
    hasQuantity: block.hasField('Quantita'),
    quantity: block.readField('Quantita'),
    unit: block.readField('UnitaMisura'),
    unitPrice: block.requireField('PrezzoUnitario'),
    adjustments: readAdjustments(block),
    lineTotal: block.requireField('PrezzoTotale'),
    vatRate: block.requireField('AliquotaIVA'),
    vatNature: block.readField('Natura'),
    expectedTotal: null,
    details: [
      ...createGroup(null, block.readDetails(LINE_DETAIL_FIELDS)),
      ...readGroups(block, 'CodiceArticolo', ['CodiceTipo', 'CodiceValore']),
      ...readGroups(block, 'AltriDatiGestionali', MANAGEMENT_FIELDS),
    ],
  };

  const { unitPrice, adjustments, lineTotal } = line;
  const quantity = line.hasQuantity ? line.quantity : '1';
  if (unitPrice !== null && quantity !== null && lineTotal !== null) {
    const expectedTotal = findLineTotalMismatch({ unitPrice, adjustments, quantity, lineTotal });
    if (expectedTotal) block.addWarning({ code: 'line_total_mismatch', lineTotal, expectedTotal });
    line.expectedTotal = expectedTotal;
  }
  return line;
}

function readSimplifiedLine(unnumberedBlock: BlockReader, index: number): InvoiceLine {
  const lineNumber = index + 1;
  const block = unnumberedBlock.withLocation({ lineNumber });
  const vat = block.getBlock('DatiIVA');
  return {
    lineNumber,
    description: block.requireField('Descrizione'),
    hasQuantity: false,
    quantity: null,
    unit: null,
    unitPrice: null,
    adjustments: [],
    lineTotal: block.requireField('Importo'),
    vatRate: vat.readField('Aliquota'),
    vatNature: block.readField('Natura'),
    expectedTotal: null,
    details: createGroup(null, [
      ...vat.readDetails(['Imposta']),
      ...block.readDetails(['RiferimentoNormativo']),
    ]),
  };
}

/** An adjustment with an unreadable value has no type, so that nothing is calculated from it. */
export function readAdjustments(parent: BlockReader): PriceAdjustment[] {
  return parent.getBlocks('ScontoMaggiorazione').map((block) => {
    const type = readAdjustmentType(block);
    const percentage = block.readField('Percentuale');
    const amount = block.readField('Importo');
    const isUnreadable =
      amount === null &&
      (block.hasField('Importo') || (percentage === null && block.hasField('Percentuale')));
    return { type: isUnreadable ? null : type, percentage, amount };
  });
}

function readAdjustmentType(block: BlockReader): PriceAdjustment['type'] {
  const code = block.requireField('Tipo');
  if (code?.toUpperCase() === 'SC') return 'discount';
  if (code?.toUpperCase() === 'MG') return 'surcharge';
  if (code !== null) block.addWarning({ code: 'invalid_value', field: 'Tipo', value: code });
  return null;
}
