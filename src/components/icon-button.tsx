import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useColors, type ColorName } from '@/theme/colors';
import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { Icon, type IconName } from './icon';

const DISABLED_OPACITY = 0.3;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the round background, for use inside a card or a field. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isPlain,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        !isPlain && { backgroundColor: colors.surface },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon name={icon} size={isPlain ? 20 : 22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
