import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useColors } from '@/theme/colors';
import { PRESSED_OPACITY } from '@/theme/layout';

interface DeleteActionProps {
  /** 0 when the row is closed, 1 when it is swiped open. */
  progress: SharedValue<number>;
  onPress(): void;
}

/** Hidden from screen readers, which have the row's own delete action. */
export function DeleteAction({ progress, onPress }: DeleteActionProps): ReactElement {
  const { t } = useTranslation('home');
  const colors = useColors();
  // Behind a closed row, its colour would show at the card's rounded corners.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 4) }));
  return (
    <Animated.View aria-hidden style={[{ backgroundColor: colors.danger }, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={({ pressed }) => [styles.action, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <Icon name="trash" color="onAccent" />
        <AppText variant="badge" color="onAccent">
          {t('delete.action')}
        </AppText>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minWidth: 88,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
