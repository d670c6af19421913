import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { useColors, type ColorName } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './app-text';
import { SEPARATOR_WIDTH } from './card';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The current setting, shown before `trailing`. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `Card`. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  ...pressableProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  const rowStyle = [styles.row, { borderColor: colors.separator }];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="paragraph"
          color="textSecondary"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!pressableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...pressableProps}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: colors.fill }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
    borderTopWidth: SEPARATOR_WIDTH,
  },
  texts: { flex: 1, gap: 1 },
});
