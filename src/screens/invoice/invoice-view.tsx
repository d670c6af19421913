import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { InvoiceFile } from '@/core/invoice/model';
import { useColors } from '@/theme/colors';
import { columnStyle, useLayoutTraits } from '@/theme/layout';

import { buildSections, type ExpandableSection } from './build-sections';
import { CardList } from './card-list';
import { CurrencyContext, useInvoiceFormat } from './invoice-format';
import { rowStyles } from './row-styles';
import { TotalBar } from './total-bar';

const MIN_COLUMNS_WIDTH = 680;

interface InvoiceViewProps {
  documentId: string;
  file: InvoiceFile;
  header: ReactElement | null;
}

export function InvoiceView({ documentId, file, header }: InvoiceViewProps): ReactElement {
  const router = useRouter();
  const format = useInvoiceFormat();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { hasLargeText } = useLayoutTraits();
  const [invoiceIndex, setInvoiceIndex] = useState(0);
  const [expandedSections, setExpandedSections] = useState(new Set<ExpandableSection>());
  const [barHeight, setBarHeight] = useState(0);
  const invoice = file.invoices[invoiceIndex];

  const sections = buildSections({
    file,
    invoiceIndex,
    format,
    hasColumns: width >= MIN_COLUMNS_WIDTH && !hasLargeText,
    expandedSections,
    toggleSection(section) {
      const nextSections = new Set(expandedSections);
      if (!nextSections.delete(section)) nextSections.add(section);
      setExpandedSections(nextSections);
    },
    selectInvoice: setInvoiceIndex,
    openAttachment: (attachmentIndex) =>
      router.push({
        pathname: '/attachment',
        params: { documentId, invoiceIndex, attachmentIndex },
      }),
  });

  return (
    <CurrencyContext value={invoice?.currency ?? null}>
      <View style={rowStyles.flexible}>
        <CardList sections={sections} header={header} bottomInset={barHeight} />
        {invoice && (
          <View
            style={[columnStyle, styles.bar]}
            onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
          >
            <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
            <TotalBar invoice={invoice} />
          </View>
        )}
      </View>
    </CurrencyContext>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, paddingBottom: 10 },
  // Hides the rows that would show below the bar.
  backdrop: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0 },
});
