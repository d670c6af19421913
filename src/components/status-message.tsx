import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

interface StatusMessageProps {
  /** An illustration, an `IconTile` or a spinner. */
  graphic: ReactNode;
  title: string;
  description?: string;
}

/** A centred empty, loading or error state. Its children follow the description. */
export function StatusMessage({
  graphic,
  title,
  description,
  children,
}: PropsWithChildren<StatusMessageProps>): ReactElement {
  return (
    <View style={styles.container}>
      {graphic && <View style={styles.graphic}>{graphic}</View>}
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.5}
        isCentered
        style={styles.text}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="paragraph" color="textSecondary" isCentered style={styles.text}>
          {description}
        </AppText>
      )}
      {children && <View style={styles.extras}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 20,
  },
  graphic: { marginBottom: 14 },
  text: { width: '100%', maxWidth: 440 },
  extras: { alignItems: 'center', gap: 12, width: '100%', maxWidth: 440, marginTop: 12 },
});
