import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Mounts its children when first selected, and keeps them and their scroll position afterwards.
 * It hides by opacity, because `display: 'none'` would destroy the native PDF view.
 */
export function TabPanel({
  isSelected,
  testID,
  children,
}: PropsWithChildren<{ isSelected: boolean; testID?: string }>): ReactElement | null {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  if (!wasSelected) return null;
  return (
    <View
      testID={testID}
      role="tabpanel"
      aria-hidden={!isSelected}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isSelected ? styles.selected : styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
