import type { ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { Invoice, InvoiceFile } from '@/core/invoice/model';
import { joinParts } from '@/i18n/join-parts';
import { useColors } from '@/theme/colors';
import { GUTTER, PRESSED_OPACITY } from '@/theme/layout';

import { CurrencyContext, useInvoiceFormat } from './invoice-format';

interface InvoiceSelectorProps {
  file: InvoiceFile;
  selectedIndex: number;
  onSelect(index: number): void;
}

export function InvoiceSelector({
  file,
  selectedIndex,
  onSelect,
}: InvoiceSelectorProps): ReactElement {
  const { t } = useInvoiceFormat();
  const title = t('selector.title', { count: file.invoices.length });
  const warnedIndexes = new Set(file.warnings.map(({ invoiceIndex }) => invoiceIndex));
  return (
    <View style={styles.selector}>
      <AppText variant="labelStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={title}
        data={file.invoices}
        extraData={selectedIndex}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.options}
        renderItem={({ item, index }) => (
          <CurrencyContext value={item.currency}>
            <InvoiceOption
              invoice={item}
              position={index + 1}
              hasWarnings={warnedIndexes.has(index)}
              isSelected={index === selectedIndex}
              onPress={() => onSelect(index)}
            />
          </CurrencyContext>
        )}
      />
    </View>
  );
}

interface InvoiceOptionProps {
  invoice: Invoice;
  position: number;
  hasWarnings: boolean;
  isSelected: boolean;
  onPress(): void;
}

function InvoiceOption({
  invoice,
  position,
  hasWarnings,
  isSelected,
  onPress,
}: InvoiceOptionProps): ReactElement {
  const { t, describeCode, formatAmount } = useInvoiceFormat();
  const colors = useColors();
  const title = invoice.number ?? t('selector.position', { position });
  const total = formatAmount(invoice.total);
  const type = describeCode('TipoDocumento', invoice.docType);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts([type, title, total, hasWarnings && t('selector.hasWarnings')])}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        { backgroundColor: colors.surface, borderColor: colors[isSelected ? 'accent' : 'surface'] },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <View style={styles.optionTitle}>
        {invoice.isCreditNote && <Icon name="arrow-undo" size={15} color="accent" />}
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {hasWarnings && <Icon name="warning" size={15} color="warning" />}
      </View>
      <AppText variant="label" color="textSecondary" isTabular>
        {total}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 8 },
  title: { paddingHorizontal: 4 },
  // The options scroll to the edge of the screen.
  list: { marginHorizontal: -GUTTER },
  options: { paddingHorizontal: GUTTER, gap: 8 },
  option: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 16, borderWidth: 2 },
  optionTitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
