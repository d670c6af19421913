import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chevron } from '@/components/icon';
import { IconTile, ROW_TILE_SIZE } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Screen, ScreenBody, ScreenHeader, ScreenTitle } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { useServices } from '@/services/services-context';
import { useSettingsStore, useTrustListsStore } from '@/stores/stores-context';

import { ClearHistoryRow } from './clear-history-row';
import { LANGUAGE_NAMES } from './language-names';
import { PurchasesCard } from './purchases-card';
import { TrustListRow } from './trust-list-row';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const { appVersion } = useServices();
  const language = useSettingsStore((state) => state.language);
  const trustListEntries = useTrustListsStore((state) => state.entries);

  return (
    <Screen>
      <ScreenHeader navigation="back" />
      <ScreenBody>
        <ScreenTitle title={t('title')} />
        <Card>
          <ListRow
            title={t('language.title')}
            leading={<IconTile icon="language" size={ROW_TILE_SIZE} />}
            value={language === 'system' ? t('language.system') : LANGUAGE_NAMES[language]}
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/language')}
          />
        </Card>

        <SectionTitle title={t('trustLists.title')} />
        <Card>
          {trustListEntries.map((entry) => (
            <TrustListRow key={entry.source.id} entry={entry} />
          ))}
        </Card>

        <SectionTitle title={t('purchases.title')} />
        <PurchasesCard />

        <SectionTitle title={t('privacy.section')} />
        <Card>
          <ListRow
            title={t('privacy.title')}
            leading={<IconTile icon="lock-closed" size={ROW_TILE_SIZE} />}
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ClearHistoryRow />
        </Card>

        <AppText variant="label" color="textSecondary" isCentered selectable style={styles.version}>
          {t('version', { version: appVersion })}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: 20 } });
