import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './app-text';

const EXTENSIONS_PATTERN = /(\.[a-z][a-z0-9]{1,3}){1,3}$/i;

/** A file name on one line. A long name shortens before its extensions, which stay visible. */
export function FileName({ name, ...textProps }: AppTextProps & { name: string }): ReactElement {
  const extensions = EXTENSIONS_PATTERN.exec(name)?.[0] ?? '';
  return (
    <View accessible aria-label={name} style={styles.row}>
      <AppText {...textProps} numberOfLines={1} style={styles.stem}>
        {name.slice(0, name.length - extensions.length)}
      </AppText>
      <AppText {...textProps}>{extensions}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  stem: { flexShrink: 1 },
});
