import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { verdictAppearances } from '@/components/verdict-badge';
import type { StoredDocument } from '@/stores/documents/schema';
import { toneColors, useColors } from '@/theme/colors';
import { CARD_RADIUS, PRESSED_OPACITY } from '@/theme/layout';

import { useVerdictFeedback } from './use-verdict-feedback';
import { describeBanner } from './wording/describe-banner';
import { useTranslator } from './wording/translator';

interface VerdictBannerProps {
  document: StoredDocument;
  onPress(): void;
}

export function VerdictBanner({ document, onPress }: VerdictBannerProps): ReactElement {
  const translator = useTranslator();
  const colors = useColors();
  const { verdict } = document.inspection;
  const { title, subtitle } = describeBanner(document.inspection, translator);
  const { tone, icon } = verdictAppearances[verdict];
  const { foreground, background } = toneColors[tone];
  const label = `${title}. ${subtitle}`;
  useVerdictFeedback(document.source.id, verdict, label);

  return (
    <Pressable
      testID="verdict-banner"
      role="button"
      aria-label={label}
      accessibilityHint={translator.t('banner.hint')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: colors[background] },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <Icon name={verdict === 'valid' ? 'shield-checkmark' : icon} size={32} color={foreground} />
      <View style={styles.texts}>
        <AppText variant="name" color={foreground}>
          {title}
        </AppText>
        <AppText variant="label">{subtitle}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={foreground} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: CARD_RADIUS,
  },
  texts: { flex: 1, gap: 1 },
});
