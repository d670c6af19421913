import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useColors } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

import { rowStyles } from './row-styles';

interface DisclosureRowProps {
  title: string;
  subtitle?: string;
  isExpanded: boolean;
  onPress(): void;
}

/** A whole row of a card that shows or hides other rows. */
export function DisclosureRow({
  title,
  subtitle,
  isExpanded,
  onPress,
}: DisclosureRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [
        rowStyles.inline,
        styles.row,
        pressed && { backgroundColor: colors.fill },
      ]}
    >
      <View style={rowStyles.flexible}>
        <AppText color="accent">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 11 },
});
