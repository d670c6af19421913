import { haveEqualMagnitude, subtractDecimals, sumDecimals } from './arithmetic';
import type { BlockReader } from './block-reader';
import { createGroup } from './detail-groups';
import type { Decimal, InvoiceLine, InvoiceTotals, Levy, Payment, VatSummaryEntry } from './model';
import { readAdjustments } from './read-lines';

const SPLIT_PAYMENT_CODE = 'S';
const PENSION_FUND_FIELDS = [
  'ImponibileCassa',
  'AliquotaIVA',
  'Natura',
  'Ritenuta',
  'RiferimentoAmministrazione',
] as const;

export interface TotalOperands {
  isSimplified: boolean;
  /** False when the end of the body is lost, and with it perhaps some operands. */
  isComplete: boolean;
  lines: InvoiceLine[];
  vatSummary: VatSummaryEntry[];
  payments: Payment[];
}

/** `document` is the `DatiGeneraliDocumento` block. */
export function readTotals(document: BlockReader, operands: TotalOperands): InvoiceTotals {
  const { vatSummary, payments, isComplete } = operands;
  const rounding = document.readField('Arrotondamento');
  const isRoundingReadable = rounding !== null || !document.hasField('Arrotondamento');
  const calculatedTotal =
    isComplete && isRoundingReadable ? calculateTotal(operands, rounding) : null;
  const isTotalCalculated = !document.hasField('ImportoTotaleDocumento');
  const splitEntries = vatSummary.filter((entry) => entry.chargeability === SPLIT_PAYMENT_CODE);

  const totals: InvoiceTotals = {
    total: isTotalCalculated ? calculatedTotal : document.readField('ImportoTotaleDocumento'),
    isTotalCalculated,
    taxableTotal: sumDecimals(vatSummary.map((entry) => entry.taxable)),
    taxTotal: sumDecimals(vatSummary.map((entry) => entry.tax)),
    splitPaymentTax: sumDecimals(splitEntries.map((entry) => entry.tax)),
    pensionFunds: document.getBlocks('DatiCassaPrevidenziale').map(readPensionFund),
    withholdings: document.getBlocks('DatiRitenuta').map(readWithholding),
    stampDuty: readStampDuty(document),
    adjustments: readAdjustments(document),
    rounding,
    payable: null,
  };
  return isComplete
    ? { ...totals, payable: findPayable(totals, payments, calculatedTotal) }
    : totals;
}

function calculateTotal(operands: TotalOperands, rounding: Decimal | null): Decimal | null {
  if (operands.isSimplified) return sumDecimals(operands.lines.map((line) => line.lineTotal));
  const amounts = operands.vatSummary.flatMap((entry) => [entry.taxable, entry.tax]);
  return amounts.length > 0 ? sumDecimals([...amounts, rounding ?? '0']) : null;
}

function findPayable(
  totals: InvoiceTotals,
  payments: Payment[],
  grossTotal: Decimal | null,
): InvoiceTotals['payable'] {
  const { total } = totals;
  const isCalculated = payments.length === 0;
  const amount = isCalculated
    ? calculatePayable(totals, grossTotal)
    : sumDecimals(payments.map((payment) => payment.amount));
  // Credit notes state their total and their payments with either sign.
  if (amount === null || (total !== null && haveEqualMagnitude(amount, total))) return null;
  return { amount, isCalculated };
}

/** Some issuers declare a total that is already net, so deductions apply only to a gross one. */
function calculatePayable(totals: InvoiceTotals, grossTotal: Decimal | null): Decimal | null {
  const { total, withholdings, splitPaymentTax } = totals;
  if (total === null || grossTotal === null || total.startsWith('-')) return null;
  if (!haveEqualMagnitude(total, grossTotal)) return null;
  // Withholdings are deducted whichever sign the issuer gave them.
  const withheldAmounts = withholdings.map(({ amount }) => amount?.replace('-', '') ?? null);
  const deductions = sumDecimals([...withheldAmounts, splitPaymentTax ?? '0']);
  return deductions === null ? null : subtractDecimals(total, deductions);
}

function readPensionFund(block: BlockReader): Levy {
  return {
    type: block.requireField('TipoCassa'),
    rate: block.readField('AlCassa'),
    amount: block.requireField('ImportoContributoCassa'),
    details: createGroup(null, block.readDetails(PENSION_FUND_FIELDS)),
  };
}

function readWithholding(block: BlockReader): Levy {
  return {
    type: block.requireField('TipoRitenuta'),
    rate: block.readField('AliquotaRitenuta'),
    amount: block.requireField('ImportoRitenuta'),
    details: createGroup(null, block.readDetails(['CausalePagamento'])),
  };
}

function readStampDuty(document: BlockReader): InvoiceTotals['stampDuty'] {
  const [block] = document.getBlocks('DatiBollo');
  if (block) return { amount: block.readField('ImportoBollo') };
  return document.hasField('BolloVirtuale') ? { amount: null } : null;
}
