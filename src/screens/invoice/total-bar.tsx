import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Invoice } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';
import { useColors } from '@/theme/colors';
import { CARD_RADIUS, GUTTER, useLayoutTraits } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { useInvoiceFormat, type InvoiceFormat } from './invoice-format';
import { hasCalculatedTotal } from './total-entries';

/** The bar does not scroll, so its text grows less. The Total section repeats it at full size. */
export function TotalBar({ invoice }: { invoice: Invoice }): ReactElement {
  const format = useInvoiceFormat();
  const colors = useColors();
  const { isCompact } = useLayoutTraits();
  const { isCreditNote, total } = invoice;
  const title = format.t(isCreditNote ? 'total.credited' : 'sections.total');
  const caption = describeTotal(invoice, format);
  const amount = format.formatAmount(total);
  const color = isCreditNote ? 'accent' : 'text';
  const captionText = caption !== '' && (
    <AppText
      variant="label"
      color="textSecondary"
      style={styles.caption}
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
    >
      {caption}
    </AppText>
  );
  return (
    <View
      accessible
      role="summary"
      aria-label={joinParts([title, amount, caption])}
      style={[
        styles.bar,
        {
          backgroundColor: colors[isCreditNote ? 'accentSurface' : 'surface'],
          borderColor: colors.raisedSurface,
        },
      ]}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {!isCompact && captionText}
      </View>
      <AppText
        variant="heading"
        color={total === null ? 'warning' : color}
        isTabular
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {amount}
      </AppText>
      {isCompact && captionText}
    </View>
  );
}

function describeTotal(invoice: Invoice, { t, formatAmount, formatDate }: InvoiceFormat): string {
  const dueDates = invoice.payments.flatMap(({ dueDate }) => dueDate ?? []).sort();
  const [firstDueDate] = dueDates;
  const dueText =
    firstDueDate &&
    t(dueDates.length > 1 ? 'total.firstDue' : 'total.due', { date: formatDate(firstDueDate) });
  const payableText =
    invoice.payable && t('total.payableAmount', { amount: formatAmount(invoice.payable.amount) });
  return joinParts([hasCalculatedTotal(invoice) && t('total.calculated'), payableText ?? dueText]);
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    alignContent: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    boxShadow: '0 4px 20px rgba(11, 13, 20, 0.16)',
  },
  texts: { flexGrow: 1, flexBasis: 80 },
  caption: { width: '100%' },
});
