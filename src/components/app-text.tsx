import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors, type ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular figures, for amounts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
