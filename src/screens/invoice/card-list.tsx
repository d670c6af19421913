import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { CardSegment } from '@/components/card';
import { SectionTitle } from '@/components/section-title';
import { columnStyle, GUTTER } from '@/theme/layout';

const INITIAL_ROW_COUNT = 16;

export interface Section {
  key: string;
  title?: string;
  /** Its rows are not drawn as a card. */
  isPlain?: boolean;
  rows: ReactElement[];
}

interface ListItem {
  section: Section;
  rowIndex: number;
  isListStart: boolean;
}

interface CardListProps {
  sections: Section[];
  header?: ReactElement | null;
  /** The height of whatever covers the bottom of the list. */
  bottomInset?: number;
}

/** One virtualized list in which the rows of each section look like a card. */
export function CardList({ sections, header, bottomInset = 0 }: CardListProps): ReactElement {
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section, sectionIndex) =>
      section.rows.map((_, rowIndex) => ({ section, rowIndex, isListStart: sectionIndex === 0 })),
    );
  return (
    <FlatList
      // On Android, clipping disables text selection.
      removeClippedSubviews={false}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={header ?? undefined}
      contentContainerStyle={{ paddingBottom: bottomInset + GUTTER }}
    />
  );
}

function getItemKey({ section, rowIndex }: ListItem): string {
  return `${section.key}/${rowIndex}`;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  const { section, rowIndex, isListStart } = item;
  const { title, isPlain, rows } = section;
  const isFirst = rowIndex === 0;
  return (
    <View style={[columnStyle, isFirst && !title && !isListStart && styles.spaced]}>
      {isFirst && title && <SectionTitle title={title} />}
      {isPlain ? (
        rows[rowIndex]
      ) : (
        <CardSegment isFirst={isFirst} isLast={rowIndex === rows.length - 1}>
          {rows[rowIndex]}
        </CardSegment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 12 },
});
