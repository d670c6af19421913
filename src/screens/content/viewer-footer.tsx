import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ScreenFooter } from '@/components/screen';
import { columnStyle, useLayoutTraits } from '@/theme/layout';

interface ViewerFooterProps {
  pageControls?: ReactElement | null;
  onExport?(): void;
}

export function ViewerFooter({ pageControls, onExport }: ViewerFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact, isShort } = useLayoutTraits();

  // A short window has no height to spare, and the screen's header has an Export button too.
  if (isShort) {
    return pageControls ? (
      <View style={[columnStyle, styles.floating]}>
        <View style={styles.inset}>{pageControls}</View>
      </View>
    ) : null;
  }
  if (!pageControls && !onExport) return null;
  return (
    <ScreenFooter>
      <View style={styles.row}>
        {pageControls}
        {onExport && (
          <View style={styles.button}>
            <Button
              label={t('export')}
              icon={isCompact && pageControls ? undefined : 'download-outline'}
              onPress={onExport}
            />
          </View>
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 10 },
  inset: { alignSelf: 'flex-start', margin: 8 },
  button: { flexGrow: 1 },
  floating: {
    position: 'absolute',
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
