import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { useColors, type ColorName } from '@/theme/colors';
import { BUTTON_HEIGHT, PRESSED_OPACITY, TOUCH_TARGET_SIZE, useLayoutTraits } from '@/theme/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSurface' },
  plain: { foreground: 'accent' },
  destructive: { foreground: 'onAccent', background: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress?(): void;
  variant?: ButtonVariant;
  /** Left out with large text, whose label needs the width. */
  icon?: IconName;
  isSmall?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { hasLargeText } = useLayoutTraits();
  const { foreground, background } = variantColors[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSmall && styles.smallButton,
        background && { backgroundColor: colors[background] },
        (pressed || isDisabled) && { opacity: PRESSED_OPACITY },
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {!isBusy && !hasLargeText && icon && (
        <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />
      )}
      <AppText
        variant={isSmall ? 'labelStrong' : 'name'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  smallButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, gap: 6 },
  label: { flexShrink: 1 },
});
