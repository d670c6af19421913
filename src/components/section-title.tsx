import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="labelStrong" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 20, paddingBottom: 8, paddingHorizontal: 4 },
});
