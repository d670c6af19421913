import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card, CardRow } from '@/components/card';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { Screen, ScreenBody, ScreenHeader } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';

const TOPICS = [
  { key: 'device', icon: 'phone-portrait' },
  { key: 'tracking', icon: 'eye-off' },
  { key: 'network', icon: 'globe' },
  { key: 'backups', icon: 'cloud-offline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader navigation="back" title={t('privacy.title')} />
      <ScreenBody>
        <View>
          <StatusMessage
            graphic={<IconTile icon="lock-closed" size={72} />}
            title={t('privacy.headline')}
          />
        </View>
        <Card>
          {TOPICS.map(({ key, icon }) => (
            <CardRow key={key} style={styles.topic}>
              <IconTile icon={icon} size={ROW_TILE_SIZE} />
              <View style={styles.texts}>
                <AppText role="heading" variant="bodyStrong">
                  {t(`privacy.${key}.title`)}
                </AppText>
                <AppText variant="paragraph" color="textSecondary">
                  {t(`privacy.${key}.description`)}
                </AppText>
              </View>
            </CardRow>
          ))}
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
});
