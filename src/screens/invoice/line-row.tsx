import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { negateDecimal } from '@/core/invoice/arithmetic';
import type { InvoiceLine, PriceAdjustment } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';
import { GUTTER } from '@/theme/layout';

import { Amount, AmountLine } from './amount-line';
import { Caption } from './caption';
import { useDetails } from './details';
import { useInvoiceFormat, type InvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';

interface LineRowProps {
  line: InvoiceLine;
  isSimplified: boolean;
  hasColumns: boolean;
}

export function LineRow({ line, isSimplified, hasColumns }: LineRowProps): ReactElement {
  const format = useInvoiceFormat();
  const { t, formatAmount } = format;
  const { toggle, panel } = useDetails(
    t('lines.line', { lineNumber: line.lineNumber }),
    line.details,
  );
  return (
    <View style={[rowStyles.padded, styles.line]}>
      {hasColumns ? (
        <LineColumns line={line} toggle={toggle} />
      ) : (
        <View style={rowStyles.texts}>
          <AmountLine title={line.description ?? t('missing')} amount={line.lineTotal} />
          <Caption text={describeLine(line, isSimplified, format)} trailing={toggle} />
        </View>
      )}
      {line.expectedTotal !== null && (
        <View style={rowStyles.inline}>
          <Badge
            tone="warning"
            icon="warning"
            label={t('lines.expectedTotal', { amount: formatAmount(line.expectedTotal) })}
          />
        </View>
      )}
      {panel}
    </View>
  );
}

export function LineColumnTitles(): ReactElement {
  const { t } = useInvoiceFormat();
  const titles = [
    ['#', styles.number],
    [t('fields.Descrizione'), rowStyles.flexible],
    [t('fields.Quantita'), styles.quantity],
    [t('fields.PrezzoUnitario'), styles.amount],
    [t('lines.vatColumn'), styles.rate],
    [t('fields.PrezzoTotale'), styles.amount],
  ] as const;
  return (
    <View style={[styles.columns, styles.titles]}>
      {titles.map(([title, style]) => (
        <AppText key={title} variant="label" color="textSecondary" style={style}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

function LineColumns({
  line,
  toggle,
}: {
  line: InvoiceLine;
  toggle: ReactElement | null;
}): ReactElement {
  const format = useInvoiceFormat();
  const { t, formatRate } = format;
  return (
    <View style={styles.columns}>
      <AppText color="textSecondary" isTabular style={styles.number}>
        {line.lineNumber}
      </AppText>
      <View style={[rowStyles.flexible, rowStyles.texts]}>
        <AppText selectable>{line.description ?? t('missing')}</AppText>
        <Caption text={formatNature(line, format) ?? ''} />
        {toggle && <View style={rowStyles.inline}>{toggle}</View>}
      </View>
      <AppText isTabular selectable style={styles.quantity}>
        {formatQuantity(line, format)}
      </AppText>
      <View style={styles.amount}>
        <Amount amount={line.unitPrice} />
        {line.adjustments.map((adjustment, index) => (
          <AppText key={index} variant="label" color="textSecondary" style={styles.adjustment}>
            {formatAdjustment(adjustment, format)}
          </AppText>
        ))}
      </View>
      <AppText isTabular style={styles.rate}>
        {formatRate(line.vatRate)}
      </AppText>
      <View style={styles.amount}>
        <Amount amount={line.lineTotal} variant="bodyStrong" />
      </View>
    </View>
  );
}

/** For example "2 × €1,500.00 · −10% · VAT 22%". */
function describeLine(line: InvoiceLine, isSimplified: boolean, format: InvoiceFormat): string {
  const { t, formatAmount, formatRate } = format;
  const rate = formatRate(line.vatRate);
  const nature = formatNature(line, format);
  if (isSimplified) {
    return nature ?? t(line.vatRate ? 'lines.vatRateIncluded' : 'lines.vatIncluded', { rate });
  }
  const price = line.unitPrice === null ? t('lines.priceMissing') : formatAmount(line.unitPrice);
  const quantity = formatQuantity(line, format);
  return joinParts([
    quantity ? `${quantity} × ${price}` : price,
    ...line.adjustments.map((adjustment) => formatAdjustment(adjustment, format)),
    line.vatRate === null ? t('lines.vatMissing') : t('lines.vat', { rate }),
    nature,
  ]);
}

function formatQuantity(line: InvoiceLine, { formatNumber }: InvoiceFormat): string {
  const quantity = line.hasQuantity && formatNumber(line.quantity);
  return [quantity, line.unit].filter(Boolean).join(' ');
}

function formatNature(line: InvoiceLine, { formatCode }: InvoiceFormat): string | null {
  return line.vatNature && formatCode('Natura', line.vatNature);
}

function formatAdjustment(adjustment: PriceAdjustment, format: InvoiceFormat): string {
  const { type, amount, percentage } = adjustment;
  if (type === null) return format.t('lines.adjustmentMissing');
  const value = amount ?? percentage;
  if (value === null) return '';
  const change = type === 'discount' ? negateDecimal(value) : value;
  const text = amount === null ? format.formatRate(change) : format.formatAmount(change);
  return Number(change) > 0 ? `+${text}` : text;
}

const styles = StyleSheet.create({
  line: { gap: 8 },
  columns: { flexDirection: 'row', gap: 12 },
  titles: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  number: { minWidth: 28 },
  quantity: { minWidth: 84, maxWidth: 140, textAlign: 'right' },
  amount: { minWidth: 112, textAlign: 'right' },
  adjustment: { textAlign: 'right' },
  rate: { minWidth: 48, textAlign: 'right' },
});
