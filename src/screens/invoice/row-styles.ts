import { StyleSheet } from 'react-native';

import { GUTTER } from '@/theme/layout';

export const rowStyles = StyleSheet.create({
  /** The content of a `CardSegment`. */
  padded: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 12 },
  texts: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});
