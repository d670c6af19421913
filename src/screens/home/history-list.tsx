import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/card';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconTile } from '@/components/icon-tile';
import { Notice } from '@/components/notice';
import { ScreenTitle } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { StatusMessage } from '@/components/status-message';
import { useServices } from '@/services/services-context';
import type { DocumentSource } from '@/stores/documents/schema';
import { searchHistory } from '@/stores/documents/search-history';
import { createVerificationKey, isVerdictCurrent } from '@/stores/documents/verdict-staleness';
import { useDocumentsStore, useTrustListsStore } from '@/stores/stores-context';
import { columnStyle } from '@/theme/layout';

import { createHistoryItems, type HistoryItem } from './history-items';
import { HistoryRow } from './history-row';
import { SearchField } from './search-field';

export function HistoryList(): ReactElement {
  const { t } = useTranslation('home');
  const { getCurrentTime } = useServices();
  const entries = useDocumentsStore((state) => state.entries);
  const deleteDocument = useDocumentsStore((state) => state.deleteDocument);
  const verificationKey = useTrustListsStore((state) =>
    state.entries.length > 0 ? createVerificationKey(state.entries.map(({ list }) => list)) : null,
  );
  const [query, setQuery] = useState('');
  const [sourceToDelete, setSourceToDelete] = useState<DocumentSource | null>(null);
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => createHistoryItems(searchHistory(entries, deferredQuery), getCurrentTime()),
    [entries, deferredQuery, getCurrentTime],
  );

  function confirmDeletion({ id }: DocumentSource): void {
    setSourceToDelete(null);
    setHasDeletionFailed(false);
    void notificationAsync(NotificationFeedbackType.Success);
    deleteDocument(id).catch(() => setHasDeletionFailed(true));
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    const { entry } = item;
    const isCurrent =
      verificationKey !== null && isVerdictCurrent(entry, verificationKey, getCurrentTime());
    return (
      <>
        {item.isFirstInSection && <SectionTitle title={t(`sections.${item.section}`)} />}
        <CardSegment isFirst={item.isFirstInSection} isLast={item.isLastInSection}>
          <HistoryRow
            entry={entry}
            section={item.section}
            verdict={isCurrent ? entry.verdict : 'pending'}
            onDelete={setSourceToDelete}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({ entry }) => entry.source.id}
        renderItem={renderItem}
        contentContainerStyle={[columnStyle, styles.list]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        windowSize={7}
        ListHeaderComponent={
          <View>
            <ScreenTitle title={t('title')} />
            <SearchField query={query} onChangeQuery={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <StatusMessage
              graphic={<IconTile icon="search" size={72} isRound />}
              title={t('search.noMatchTitle')}
              description={t('search.noMatchDescription', { query: deferredQuery.trim() })}
            />
          </View>
        }
      />
      {hasDeletionFailed && (
        <View style={columnStyle}>
          <Notice tone="danger" icon="alert-circle" title={t('delete.failed')} />
        </View>
      )}
      {sourceToDelete && (
        <ConfirmDialog
          title={t('delete.title')}
          description={t('delete.description', { fileName: sourceToDelete.fileName })}
          confirmLabel={t('delete.action')}
          onConfirm={() => confirmDeletion(sourceToDelete)}
          onCancel={() => setSourceToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 8 },
  // Near the top, so that the keyboard does not cover it.
  noMatch: { paddingTop: 32 },
});
