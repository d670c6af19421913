import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutTraits } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText, type AppTextProps } from './app-text';

/** The extensions, with the number before them that tells FatturaPA files apart. */
const SUFFIX_PATTERN = /([_-][a-z0-9]{1,5})?(\.[a-z][a-z0-9]{1,3}){1,3}$/i;

interface FileNameProps extends AppTextProps {
  name: string;
  /** Keeps the name on one line with large text too, where it otherwise wraps. */
  isSingleLine?: boolean;
}

/** A long name shortens in the middle, so that its end stays visible. */
export function FileName({ name, isSingleLine, role, ...textProps }: FileNameProps): ReactElement {
  const { hasLargeText } = useLayoutTraits();
  const isWrapping = hasLargeText && !isSingleLine;
  const suffix = SUFFIX_PATTERN.exec(name)?.[0] ?? '';
  return (
    <View
      accessible
      role={role}
      aria-label={name}
      style={[styles.row, isWrapping && styles.wrappingRow]}
    >
      <AppText {...textProps} numberOfLines={isWrapping ? undefined : 1} style={styles.prefix}>
        {name.slice(0, name.length - suffix.length)}
      </AppText>
      <AppText {...textProps} style={styles.suffix}>
        {suffix}
      </AppText>
    </View>
  );
}

/** The title of a `ScreenHeader`. */
export function HeaderFileName({ name }: { name: string }): ReactElement {
  return (
    <FileName
      role="heading"
      isSingleLine
      name={name}
      variant="name"
      maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrappingRow: { flexWrap: 'wrap' },
  prefix: { maxWidth: '100%', flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
