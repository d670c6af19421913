import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { XmlLine, XmlToken, XmlTokenType } from '@/core/xml/indent-xml';
import { useServices } from '@/services/services-context';
import { readXmlLines } from '@/stores/documents/read-content';
import { useAsync } from '@/stores/use-async';
import { useColors, type ColorName } from '@/theme/colors';
import { CARD_RADIUS, columnStyle, GUTTER, useLayoutTraits } from '@/theme/layout';

import { ViewerFooter } from './viewer-footer';
import type { ViewerProps } from './viewer-props';
import { ReadStatus } from './viewer-status';

const INITIAL_LINE_COUNT = 50;
/** Lines are laid out this many at a time, as the list approaches its end. */
const PAGE_LINE_COUNT = 500;
const WINDOW_SCREEN_COUNT = 7;
const INDENT_WIDTH = 12;
const COMPACT_INDENT_WIDTH = 8;
/** Deeper lines are indented no further, so that their text keeps most of the width. */
const MAX_INDENT_DEPTH = 10;

const tokenColors: Record<XmlTokenType, ColorName> = {
  tag: 'accent',
  attribute_name: 'textSecondary',
  attribute_value: 'text',
  text: 'text',
  comment: 'textSecondary',
  instruction: 'textSecondary',
};

/** Returns a function that gives the first `count` lines, and takes each from `source` only once. */
function createLineCache(source: Iterable<XmlLine>): (count: number) => XmlLine[] {
  const iterator = source[Symbol.iterator]();
  const lines: XmlLine[] = [];
  return (count) => {
    while (lines.length < count) {
      const { done, value } = iterator.next();
      if (done) break;
      lines.push(value);
    }
    return lines.slice(0, count);
  };
}

export function XmlViewer({ path, header, onExport }: ViewerProps): ReactElement {
  const { files } = useServices();
  const state = useAsync(
    useCallback(() => readXmlLines(files, path).then(createLineCache), [files, path]),
  );
  const [lineCount, setLineCount] = useState(PAGE_LINE_COUNT);
  const lines = useMemo(
    () => (state.status === 'ready' ? state.value(lineCount) : []),
    [state, lineCount],
  );
  if (state.status !== 'ready') {
    return <ReadStatus state={state} header={header} onExport={onExport} />;
  }

  return (
    <View style={styles.container}>
      <FlatList
        data={lines}
        renderItem={({ item, index }) => (
          <XmlRow line={item} isFirst={index === 0} isLast={index === lines.length - 1} />
        )}
        ListHeaderComponent={header ?? undefined}
        onEndReached={() => setLineCount(lines.length + PAGE_LINE_COUNT)}
        initialNumToRender={INITIAL_LINE_COUNT}
        maxToRenderPerBatch={INITIAL_LINE_COUNT}
        windowSize={WINDOW_SCREEN_COUNT}
        // On Android, clipping a row stops its text from being selected.
        removeClippedSubviews={false}
      />
      <ViewerFooter onExport={onExport} />
    </View>
  );
}

/** Text has no break opportunity before an end tag, and would otherwise wrap inside its name. */
function splitBeforeEndTag(tokens: readonly XmlToken[]): (readonly XmlToken[])[] {
  const hasEndTag = tokens.length > 1 && tokens.at(-1)?.text.startsWith('</');
  return hasEndTag ? [tokens.slice(0, -1), tokens.slice(-1)] : [tokens];
}

interface XmlRowProps {
  line: XmlLine;
  isFirst: boolean;
  isLast: boolean;
}

const XmlRow = memo(function XmlRow({ line, isFirst, isLast }: XmlRowProps): ReactElement {
  const colors = useColors();
  const indentWidth = useLayoutTraits().isCompact ? COMPACT_INDENT_WIDTH : INDENT_WIDTH;
  const paddingLeft = GUTTER + Math.min(line.depth, MAX_INDENT_DEPTH) * indentWidth;
  return (
    <View style={columnStyle}>
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: colors.surface, paddingLeft },
        ]}
      >
        {splitBeforeEndTag(line.tokens).map((tokens, partIndex) => (
          <AppText key={partIndex} variant="codeSmall" selectable style={styles.text}>
            {tokens.map(({ type, text }, index) => (
              <Text key={index} style={{ color: colors[tokenColors[type]] }}>
                {text}
              </Text>
            ))}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingRight: 12 },
  firstRow: {
    paddingTop: GUTTER,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastRow: {
    paddingBottom: GUTTER,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  text: { maxWidth: '100%' },
});
