import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Puts two children at the ends of a line, or one under the other when they do not fit. */
export function SpreadLine({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
});
