import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SpreadLine } from '@/components/spread-line';
import { useColors } from '@/theme/colors';
import { CARD_RADIUS, PRESSED_OPACITY } from '@/theme/layout';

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
        <SpreadLine>
          <AppText variant="name" style={styles.name}>
            {name}
          </AppText>
          {priceText}
        </SpreadLine>
        <AppText variant="label" color="textSecondary">
          {description}
        </AppText>
      </View>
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
  name: { maxWidth: '100%' },
  pricePlaceholder: { width: 56, height: 18, borderRadius: 9 },
});
