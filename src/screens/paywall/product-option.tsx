import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useColors } from '@/theme/colors';
import { CARD_RADIUS, PRESSED_OPACITY, useLayoutTraits } from '@/theme/layout';

interface ProductOptionProps {
  name: string;
  description: string;
  /** Null while the store has given none. */
  price: string | null;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function ProductOption({
  name,
  description,
  price,
  isLoading,
  isSelected,
  isDisabled,
  onSelect,
}: ProductOptionProps): ReactElement {
  const colors = useColors();
  const { hasLargeText } = useLayoutTraits();
  const priceText = isLoading ? (
    <View style={[styles.pricePlaceholder, { backgroundColor: colors.fill }]} />
  ) : (
    <AppText variant="name" isTabular>
      {price}
    </AppText>
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
        },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <AppText variant="name">{name}</AppText>
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
        {hasLargeText && priceText}
      </View>
      {!hasLargeText && priceText}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
  texts: { flex: 1, gap: 1 },
  pricePlaceholder: { width: 56, height: 18, borderRadius: 9 },
});
