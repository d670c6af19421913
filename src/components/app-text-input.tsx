import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/theme/colors';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { MAX_FONT_SCALE, textStyles } from '@/theme/typography';

/** A single line that is taken as typed. It fills the row that draws its frame. */
export function AppTextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: textStyles.paragraph.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
