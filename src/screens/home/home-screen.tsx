import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { EnvelopeIllustration } from '@/components/envelope-illustration';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader, ScreenTitle } from '@/components/screen';
import { StatusMessage } from '@/components/status-message';
import { useDocumentsStore, useImportsStore } from '@/stores/stores-context';

import { HistoryList } from './history-list';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const router = useRouter();
  const hasEntries = useDocumentsStore((state) => state.entries.length > 0);
  const importPickedFile = useImportsStore((state) => state.importPickedFile);

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => router.navigate('/settings')}
          />
        }
      />
      <View testID="home-screen" style={styles.content}>
        {hasEntries ? (
          <HistoryList />
        ) : (
          <ScreenBody>
            <ScreenTitle title={t('title')} />
            <EmptyHistory />
          </ScreenBody>
        )}
      </View>
      <ScreenFooter>
        <Button label={t('openFile')} icon="folder-open" onPress={importPickedFile} />
      </ScreenFooter>
    </Screen>
  );
}

function EmptyHistory(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const status = useDocumentsStore((state) => state.status);
  const load = useDocumentsStore((state) => state.load);

  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <StatusMessage
        graphic={<IconTile icon="file-tray" size={72} />}
        title={t('loadFailed.title')}
        description={t('loadFailed.description')}
      >
        <Button label={t('common:retry')} variant="secondary" isSmall onPress={load} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      graphic={<EnvelopeIllustration />}
      title={t('empty.title')}
      description={t('empty.description')}
    >
      <Badge label={t('empty.privacy')} icon="lock-closed" tone="neutral" />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
