import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { useColors } from '@/theme/colors';
import { BUTTON_HEIGHT, useLayoutTraits } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

interface PageControlsProps {
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
  /** Adds the buttons for the previous and the next page. */
  onSelectPage?(pageNumber: number): void;
}

export function PageControls({
  pageNumber,
  pageCount,
  onSelectPage,
}: PageControlsProps): ReactElement {
  const { t } = useTranslation('document');
  const colors = useColors();
  const isFloating = useLayoutTraits().isShort;
  return (
    <View
      style={[
        styles.pill,
        onSelectPage && styles.pillWithButtons,
        { backgroundColor: colors.fill },
        isFloating && { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.scrim}` },
      ]}
    >
      {onSelectPage && (
        <IconButton
          icon="chevron-back"
          label={t('pages.previous')}
          isDisabled={pageNumber === 1}
          onPress={() => onSelectPage(pageNumber - 1)}
          isPlain
        />
      )}
      <AppText
        aria-label={t('pages.position', { pageNumber, pageCount })}
        aria-live="polite"
        variant="bodyStrong"
        color="textSecondary"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        isTabular
      >
        {`${pageNumber} / ${pageCount}`}
      </AppText>
      {onSelectPage && (
        <IconButton
          icon="chevron-forward"
          label={t('pages.next')}
          isDisabled={pageNumber === pageCount}
          onPress={() => onSelectPage(pageNumber + 1)}
          isPlain
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  pillWithButtons: { paddingHorizontal: 2 },
});
