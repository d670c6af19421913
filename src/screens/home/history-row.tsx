import { useRouter } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getContentIcon } from '@/components/content-icon';
import { IconTile } from '@/components/icon-tile';
import type { DisplayedVerdict } from '@/components/verdict-badge';
import type { DocumentSource, HistoryEntry } from '@/stores/documents/schema';
import { useColors } from '@/theme/colors';

import { DeleteAction } from './delete-action';
import type { HistorySection } from './history-items';
import { HistoryRowContent } from './history-row-content';
import { useRowTexts } from './use-row-texts';

interface HistoryRowProps {
  entry: HistoryEntry;
  section: HistorySection;
  verdict: DisplayedVerdict;
  onDelete(source: DocumentSource): void;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  section,
  verdict,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const router = useRouter();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const { source } = entry;
  const texts = useRowTexts(entry, section);
  const labelParts = [
    source.fileName,
    t(`common:verdict.${verdict}`),
    texts.party,
    texts.invoiceDetail,
    texts.openedTime,
  ];

  function openDocument(): void {
    // The release that ends a swipe, or the tap that closes the row, does not open it.
    if (isSwiped.current) return;
    router.navigate({ pathname: '/document/[id]', params: { id: source.id } });
  }

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete(source);
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={40}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={(progress) => (
        <DeleteAction progress={progress} onPress={requestDeletion} />
      )}
    >
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
        onAccessibilityAction={requestDeletion}
        onPress={openDocument}
        style={({ pressed }) => [
          styles.row,
          { backgroundColor: pressed ? colors.fill : colors.surface },
        ]}
      >
        <IconTile icon={getContentIcon(entry.innerMime, entry.invoice !== null)} />
        <HistoryRowContent fileName={source.fileName} verdict={verdict} {...texts} />
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
});
