import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toneColors, useColors, type Tone } from '@/theme/colors';

import { announceMessage } from './announce-message';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  description?: string;
}

/** The outcome of an action. A screen reader announces it when it appears. */
export function Notice({ tone, icon, title, description }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];

  useEffect(() => {
    announceMessage([title, description].filter(Boolean).join('. '));
  }, [title, description]);

  return (
    <View accessible style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" color={foreground}>
          {title}
        </AppText>
        {description !== undefined && <AppText variant="label">{description}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: 14 },
  texts: { flex: 1, gap: 2 },
});
