import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FileName } from '@/components/file-name';
import { SpreadLine } from '@/components/spread-line';
import { VerdictBadge, type DisplayedVerdict } from '@/components/verdict-badge';
import { useLayoutTraits } from '@/theme/layout';

import type { RowTexts } from './use-row-texts';

/** Enough for the longest supplier name that FatturaPA allows. */
const MAX_PARTY_LINE_COUNT = 6;

interface HistoryRowContentProps extends RowTexts {
  fileName: string;
  verdict: DisplayedVerdict;
}

/** Two lines, or a stack where the layout is compact. */
export function HistoryRowContent({
  fileName,
  verdict,
  party,
  invoiceDetail,
  openedTime,
}: HistoryRowContentProps): ReactElement {
  const { isCompact } = useLayoutTraits();
  const name = <FileName name={fileName} variant="bodyStrong" />;
  const summary = (
    <View style={styles.summary}>
      <AppText
        variant="label"
        color="textSecondary"
        numberOfLines={MAX_PARTY_LINE_COUNT}
        style={styles.summaryText}
      >
        {party}
      </AppText>
      {invoiceDetail !== null && (
        <AppText variant="labelStrong" style={styles.summaryText}>
          {invoiceDetail}
        </AppText>
      )}
    </View>
  );
  const time = (
    <AppText variant="label" color="textSecondary" isTabular>
      {openedTime}
    </AppText>
  );

  if (isCompact) {
    return (
      <View style={styles.content}>
        {name}
        {summary}
        <SpreadLine style={styles.footer}>
          <VerdictBadge verdict={verdict} />
          {time}
        </SpreadLine>
      </View>
    );
  }
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <View style={styles.flexible}>{name}</View>
        {time}
      </View>
      <View style={styles.line}>
        <View style={styles.flexible}>{summary}</View>
        <VerdictBadge verdict={verdict} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  summaryText: { maxWidth: '100%' },
  footer: { marginTop: 4 },
});
