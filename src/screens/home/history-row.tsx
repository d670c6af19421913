import { useRouter } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { getContentIcon } from '@/components/content-icon';
import { FileName } from '@/components/file-name';
import { IconTile } from '@/components/icon-tile';
import { VerdictBadge, type DisplayedVerdict } from '@/components/verdict-badge';
import type { DocumentSource, HistoryEntry } from '@/stores/documents/schema';
import { useColors } from '@/theme/colors';
import { useLayoutTraits } from '@/theme/layout';

import { DeleteAction } from './delete-action';
import type { HistorySection } from './history-items';
import { useRowTexts } from './use-row-texts';

/** Enough for the longest supplier name that FatturaPA allows, with its total. */
const MAX_SUMMARY_LINE_COUNT = 7;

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
  const { hasLargeText } = useLayoutTraits();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const { source } = entry;
  const { summary, openedTime } = useRowTexts(entry, section);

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
        aria-label={[source.fileName, t(`common:verdict.${verdict}`), summary, openedTime].join(
          ', ',
        )}
        accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
        onAccessibilityAction={requestDeletion}
        onPress={openDocument}
        style={({ pressed }) => [
          styles.row,
          { backgroundColor: pressed ? colors.fill : colors.surface },
        ]}
      >
        <IconTile icon={getContentIcon(entry.innerMime, entry.invoice !== null)} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <View style={styles.mainText}>
              {hasLargeText ? (
                <AppText variant="bodyStrong">{source.fileName}</AppText>
              ) : (
                <FileName name={source.fileName} variant="bodyStrong" />
              )}
            </View>
            {!hasLargeText && <OpenedTime text={openedTime} />}
          </View>
          <View style={hasLargeText ? styles.stack : styles.line}>
            <AppText
              variant="label"
              color="textSecondary"
              numberOfLines={MAX_SUMMARY_LINE_COUNT}
              style={!hasLargeText && styles.mainText}
            >
              {summary}
            </AppText>
            <VerdictBadge verdict={verdict} />
            {hasLargeText && <OpenedTime text={openedTime} />}
          </View>
        </View>
      </Pressable>
    </Swipeable>
  );
});

function OpenedTime({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" isTabular>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stack: { alignItems: 'flex-start', gap: 4 },
  mainText: { flex: 1 },
});
