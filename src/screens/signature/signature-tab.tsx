import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Card, CardRow } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { SectionTitle } from '@/components/section-title';
import { StatusMessage } from '@/components/status-message';
import type { Timestamp } from '@/core/verdict/schema';
import type { StoredDocument } from '@/stores/documents/schema';
import { useColors } from '@/theme/colors';
import { columnStyle, GUTTER } from '@/theme/layout';

import { FindingLine } from './finding-line';
import { ReverifyPanel } from './reverify-panel';
import { SignerCard } from './signer-card';
import { createSignerItems, type SignerItem } from './signer-items';
import { describeTimestamp } from './wording/describe-time';
import { useTranslator } from './wording/translator';

const CARD_GAP = 10;
/** Deeper countersigners are not indented further, so that their cards stay readable. */
const MAX_INDENT_DEPTH = 2;

interface SignatureTabProps {
  document: StoredDocument;
  /** Scrolls with the cards. */
  header: ReactElement | null;
}

export function SignatureTab({ document, header }: SignatureTabProps): ReactElement {
  const { t } = useTranslator();
  const { signers, documentTimestamps } = document.inspection;
  const items = useMemo(() => createSignerItems(signers), [signers]);
  // Kept here, because the list unmounts cards that are far out of view.
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const list = useRef<FlatList<SignerItem>>(null);
  const isCollapsible = signers.length > 1;
  const hasTimestamps = documentTimestamps.length > 0;

  function toggleSigner(id: string): void {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function scrollToEnd(): void {
    // The list's own method can use a footer height that is out of date.
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function renderItem({ item, index }: { item: SignerItem; index: number }): ReactElement {
    const { signer, depth, section, isDeciding } = item;
    return (
      <View style={[columnStyle, section && index === 0 && styles.firstSection]}>
        {section && <SectionTitle title={t(`sections.${section}`, { count: signers.length })} />}
        <View style={styles.item}>
          <IndentGuides depth={depth} />
          <View style={[styles.card, isCollapsible && !section && styles.laterCard]}>
            <SignerCard
              document={document}
              signer={signer}
              isDeciding={isDeciding}
              isExpanded={!isCollapsible || expandedIds.includes(signer.id)}
              onToggle={isCollapsible ? () => toggleSigner(signer.id) : null}
            />
          </View>
        </View>
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      // On Android, clipping disables text selection.
      removeClippedSubviews={false}
      testID="signature-tab"
      data={items}
      keyExtractor={({ signer }) => signer.id}
      renderItem={renderItem}
      contentContainerStyle={styles.list}
      windowSize={7}
      ListHeaderComponent={header ?? undefined}
      ListEmptyComponent={
        <View style={[columnStyle, !hasTimestamps && styles.centeredMessage]}>
          <StatusMessage
            graphic={<IconTile icon="shield-outline" tone="neutral" size={72} isRound />}
            title={t('unsigned.title')}
            description={t(hasTimestamps ? 'unsigned.timestampOnly' : 'unsigned.description')}
          />
        </View>
      }
      ListFooterComponent={
        <View style={columnStyle}>
          {hasTimestamps && <DocumentTimestamps timestamps={documentTimestamps} />}
          {(signers.length > 0 || hasTimestamps) && (
            <ReverifyPanel document={document} onOutcomeLayout={scrollToEnd} />
          )}
        </View>
      }
    />
  );
}

function IndentGuides({ depth }: { depth: number }): ReactElement[] {
  const colors = useColors();
  return Array.from({ length: Math.min(depth, MAX_INDENT_DEPTH) }, (_, index) => (
    <View key={index} style={[styles.guide, { backgroundColor: colors.separator }]} />
  ));
}

function DocumentTimestamps({ timestamps }: { timestamps: readonly Timestamp[] }): ReactElement {
  const translator = useTranslator();
  return (
    <>
      <SectionTitle title={translator.t('sections.documentTimestamps')} />
      <Card>
        {timestamps.map((timestamp, index) => (
          <CardRow key={index}>
            <FindingLine {...describeTimestamp(timestamp, translator)} />
          </CardRow>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: GUTTER },
  // The tab bar already leaves a gap above the first title.
  firstSection: { marginTop: -12 },
  item: { flexDirection: 'row' },
  card: { flex: 1 },
  laterCard: { marginTop: CARD_GAP },
  guide: { width: 2, marginLeft: 6, marginRight: 6 },
  centeredMessage: { flexGrow: 1 },
});
