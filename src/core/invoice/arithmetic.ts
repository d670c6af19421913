import Big from 'big.js';

import type { Decimal, PriceAdjustment } from './model';

const TOLERANCE = new Big('0.01');
const ONE_PERCENT = new Big('0.01');
const CENT_DIGIT_COUNT = 2;

// Cascading percentages multiply the digit count. These bounds are far beyond any real invoice.
const MAX_ADJUSTMENT_COUNT = 100;
const MAX_SIGNIFICANT_DIGIT_COUNT = 60;

/** Returns null when there is nothing to add or an operand is unknown. */
export function sumDecimals(operands: (Decimal | null)[]): Decimal | null {
  if (operands.length === 0) return null;
  let sum = new Big(0);
  for (const operand of operands) {
    if (operand === null) return null;
    sum = sum.plus(operand);
  }
  return formatAmount(sum);
}

export function subtractDecimals(minuend: Decimal, subtrahend: Decimal): Decimal {
  return formatAmount(new Big(minuend).minus(subtrahend));
}

export function negateDecimal(value: Decimal): Decimal {
  return subtractDecimals('0', value);
}

export function haveEqualMagnitude(first: Decimal, second: Decimal): boolean {
  return new Big(first).abs().eq(new Big(second).abs());
}

export interface LineAmounts {
  unitPrice: Decimal;
  adjustments: PriceAdjustment[];
  quantity: Decimal;
  lineTotal: Decimal;
}

/**
 * Check 00423 of the exchange system. Returns the expected total when `lineTotal` is more than 0.01
 * away from it, and null when the line is right or an adjustment is unreadable.
 */
export function findLineTotalMismatch(line: LineAmounts): Decimal | null {
  if (line.adjustments.length > MAX_ADJUSTMENT_COUNT) return null;

  let netPrice = new Big(line.unitPrice);
  for (const { type, amount, percentage } of line.adjustments) {
    if (type === null) return null;
    const change = amount ?? netPrice.times(percentage ?? 0).times(ONE_PERCENT);
    netPrice = type === 'discount' ? netPrice.minus(change) : netPrice.plus(change);
    netPrice = netPrice.prec(MAX_SIGNIFICANT_DIGIT_COUNT);
  }
  const expectedTotal = netPrice.times(line.quantity);
  if (expectedTotal.minus(line.lineTotal).abs().lte(TOLERANCE)) return null;
  return expectedTotal.toFixed(CENT_DIGIT_COUNT);
}

/** At least two fraction digits, and no rounding. */
function formatAmount(value: Big): Decimal {
  return value.round(CENT_DIGIT_COUNT).eq(value)
    ? value.toFixed(CENT_DIGIT_COUNT)
    : value.toFixed();
}
