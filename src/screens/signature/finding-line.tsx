import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, textStyles } from '@/theme/typography';

import type { Finding, FindingStatus } from './wording/finding';

const statusAppearances: Record<FindingStatus, { icon: IconName; color: ColorName }> = {
  passed: { icon: 'checkmark-circle', color: 'success' },
  failed: { icon: 'close-circle', color: 'danger' },
  expired: { icon: 'time', color: 'warning' },
  warning: { icon: 'warning', color: 'warning' },
  info: { icon: 'information-circle-outline', color: 'textSecondary' },
};

export function FindingLine({ status, title, description }: Finding): ReactElement {
  const { t } = useTranslation('signature');
  const label = [`${t(`findingStatus.${status}`)}: ${title}`, description].filter(Boolean);
  return (
    <View accessible aria-label={label.join('. ')}>
      <IconLine {...statusAppearances[status]}>
        <AppText>{title}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        )}
      </IconLine>
    </View>
  );
}

/** Stacks its children beside an icon that is centred on their first line. */
export function IconLine({
  icon,
  color,
  children,
}: PropsWithChildren<{ icon: IconName; color: ColorName }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight = textStyles.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10 },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
});
