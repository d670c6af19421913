import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { useColors, type ColorName } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

import { AppText } from './app-text';
import { SEPARATOR_WIDTH } from './card';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `Card`. It is a button when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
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
      {trailing}
    </>
  );
  if (!pressableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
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
