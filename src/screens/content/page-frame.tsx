import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colors';
import { columnStyle } from '@/theme/layout';

import { ViewerFooter } from './viewer-footer';
import type { ViewerChrome } from './viewer-props';

const PAGE_RADIUS = 8;

interface PageFrameProps extends ViewerChrome {
  pageControls: ReactElement | null;
}

/**
 * Frames a view that pans and zooms by itself. An Android scroll view would take that view's
 * gestures, so `header` does not scroll with it: it leaves at the first drag instead.
 */
export function PageFrame({
  header,
  onExport,
  pageControls,
  children,
}: PropsWithChildren<PageFrameProps>): ReactElement {
  const colors = useColors();
  const [wasDragged, setWasDragged] = useState(false);
  return (
    <View style={styles.flexible}>
      {header && !wasDragged && <ScrollView style={styles.header}>{header}</ScrollView>}
      <View style={[columnStyle, styles.flexible]}>
        <View
          testID="page-frame"
          style={[styles.page, { backgroundColor: colors.fill, borderColor: colors.separator }]}
          onTouchMove={header ? () => setWasDragged(true) : undefined}
        >
          {children}
        </View>
      </View>
      <ViewerFooter pageControls={pageControls} onExport={onExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: { flexGrow: 0, maxHeight: '50%' },
  page: { flex: 1, borderRadius: PAGE_RADIUS, borderWidth: 1, overflow: 'hidden' },
});
