import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Decimal } from '@/core/invoice/model';
import { useLayoutTraits } from '@/theme/layout';
import type { TextVariant } from '@/theme/typography';

import { useInvoiceFormat } from './invoice-format';

interface AmountProps {
  amount: Decimal | null;
  variant?: TextVariant;
}

export function Amount({ amount, variant }: AmountProps): ReactElement {
  const { formatAmount } = useInvoiceFormat();
  return (
    <AppText
      variant={variant}
      color={amount === null ? 'warning' : 'text'}
      isTabular
      selectable
      style={styles.amount}
    >
      {formatAmount(amount)}
    </AppText>
  );
}

/** A title with its amount at the right. The amount moves to the next line rather than clip. */
export function AmountLine({
  title,
  amount,
  variant,
}: Partial<AmountProps> & { title: string }): ReactElement {
  const { hasLargeText } = useLayoutTraits();
  return (
    <View style={styles.line}>
      <AppText variant={variant} selectable style={hasLargeText ? styles.fullTitle : styles.title}>
        {title}
      </AppText>
      {amount !== undefined && <Amount amount={amount} variant={variant} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 12 },
  title: { flexGrow: 1, flexBasis: '45%' },
  fullTitle: { width: '100%' },
  amount: { textAlign: 'right' },
});
