import { negateDecimal } from '@/core/invoice/arithmetic';
import type { Decimal, DetailGroup, Invoice, Levy, PriceAdjustment } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';

import { type InvoiceFormat } from './invoice-format';

export interface TotalEntry {
  title: string;
  caption?: string;
  /** Undefined when the entry has no amount, null when its amount is missing. */
  amount?: Decimal | null;
  details?: DetailGroup[];
  isEmphasized?: boolean;
}

/**
 * The entries of the Total section in up to three groups: what the amounts already account for,
 * the total, and the way from the total to the amount payable.
 */
export function listTotalEntries(invoice: Invoice, format: InvoiceFormat): TotalEntry[][] {
  const groups = [listCharges, listTotal, listDeductions].map((list) => list(invoice, format));
  return groups.filter((entries) => entries.length > 0);
}

function listCharges(invoice: Invoice, format: InvoiceFormat): TotalEntry[] {
  const { t } = format;
  const entries: TotalEntry[] = [
    ...invoice.adjustments.map((adjustment) => createAdjustmentEntry(adjustment, format)),
    ...invoice.pensionFunds.map((fund) => ({
      title: t('total.pensionFund'),
      caption: describeLevy(fund, 'TipoCassa', format),
      amount: fund.amount,
      details: fund.details,
    })),
  ];
  if (invoice.stampDuty) {
    const amount = invoice.stampDuty.amount ?? undefined;
    entries.push({ title: t('total.stampDuty'), caption: t('total.stampDutyPaid'), amount });
  }
  return entries;
}

function listTotal(invoice: Invoice, { t }: InvoiceFormat): TotalEntry[] {
  const entries: TotalEntry[] = [];
  if (invoice.vatSummary.length > 0) {
    entries.push(
      { title: t('fields.ImponibileImporto'), amount: invoice.taxableTotal },
      { title: t('fields.Imposta'), amount: invoice.taxTotal },
    );
  }
  if (invoice.rounding !== null) {
    entries.push({ title: t('fields.Arrotondamento'), amount: invoice.rounding });
  }
  entries.push({
    title: t('fields.ImportoTotaleDocumento'),
    caption: hasCalculatedTotal(invoice) ? t('total.calculatedNote') : undefined,
    amount: invoice.total,
    isEmphasized: true,
  });
  return entries;
}

export function hasCalculatedTotal(invoice: Invoice): boolean {
  return invoice.isTotalCalculated && invoice.total !== null;
}

function listDeductions(invoice: Invoice, format: InvoiceFormat): TotalEntry[] {
  const { t } = format;
  const { withholdings, splitPaymentTax, payable } = invoice;
  const entries: TotalEntry[] = withholdings.map((withholding) => ({
    title: t('total.withholding'),
    caption: describeLevy(withholding, 'TipoRitenuta', format),
    amount: withholding.amount && getSignedDeduction(withholding.amount, invoice),
    details: withholding.details,
  }));
  if (splitPaymentTax !== null) {
    entries.push({
      title: t('total.splitPayment'),
      caption: t('total.splitPaymentNote'),
      amount: negateDecimal(splitPaymentTax),
    });
  }
  if (payable) {
    entries.push({
      title: t('total.payable'),
      caption: t(payable.isCalculated ? 'total.payableCalculated' : 'total.payableStated'),
      amount: payable.amount,
      isEmphasized: true,
    });
  }
  return entries;
}

/** Issuers state a withholding with either sign. It is shown with the sign opposite to the total's. */
function getSignedDeduction(amount: Decimal, { total }: Invoice): Decimal {
  const magnitude = amount.replace('-', '');
  return total?.startsWith('-') ? magnitude : negateDecimal(magnitude);
}

function describeLevy(
  levy: Levy,
  table: 'TipoCassa' | 'TipoRitenuta',
  format: InvoiceFormat,
): string {
  return joinParts([
    levy.rate && format.formatRate(levy.rate),
    format.formatCode(table, levy.type),
  ]);
}

function createAdjustmentEntry(
  { type, amount, percentage }: PriceAdjustment,
  { t, formatRate }: InvoiceFormat,
): TotalEntry {
  if (type === null) return { title: t('total.adjustment'), amount: null };
  const title = joinParts([t(`total.${type}`), percentage && formatRate(percentage)]);
  if (amount === null) return { title };
  return { title, amount: type === 'discount' ? negateDecimal(amount) : amount };
}
