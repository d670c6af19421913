import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/colors';
import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { REDUCED_MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './app-text';

const INSET = 3;

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.fill }]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [styles.segment, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selectedThumb, { backgroundColor: colors.raisedSurface }],
              ]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: TOUCH_TARGET_SIZE / 2 },
  segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: TOUCH_TARGET_SIZE / 2 - INSET,
  },
  selectedThumb: { boxShadow: '0 1px 3px rgba(18, 22, 43, 0.14)' },
});
