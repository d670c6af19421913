import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '@/theme/colors';
import { CARD_RADIUS, GUTTER } from '@/theme/layout';

import { AppText } from './app-text';

/** A rounded surface for `CardRow` and `ListRow` children, with a separator between rows. */
export function Card({ style, children, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

export function CardRow({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.row, { borderColor: colors.separator }, style]} />;
}

/** A remark under a card. */
export function CardNote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualized list whose consecutive items look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<CardSegmentProps>): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.separator },
        isFirst ? styles.firstSegment : styles.laterSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

export const SEPARATOR_WIDTH = 1;

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  // Every row has a top border. The offset clips that of the first row, whichever row it is.
  rows: { marginTop: -SEPARATOR_WIDTH },
  row: { borderTopWidth: SEPARATOR_WIDTH, paddingHorizontal: GUTTER, paddingVertical: 14, gap: 12 },
  note: { paddingTop: 10, paddingHorizontal: 4 },
  segment: { overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  laterSegment: { borderTopWidth: SEPARATOR_WIDTH },
  lastSegment: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
