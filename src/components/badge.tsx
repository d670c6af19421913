import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneColors, useColors, type Tone } from '@/theme/colors';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'accent' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
