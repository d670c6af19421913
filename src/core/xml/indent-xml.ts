import { MAX_STRUCTURE_DEPTH } from '../limits';
import { sliceCodePoints } from '../text/slice-code-points';

export type XmlTokenType =
  'tag' | 'attribute_name' | 'attribute_value' | 'text' | 'comment' | 'instruction';

export interface XmlToken {
  readonly type: XmlTokenType;
  readonly text: string;
}

/** The token texts, joined without a separator, are the line. It holds no line break. */
export interface XmlLine {
  /** The indentation level, from 0 to `MAX_STRUCTURE_DEPTH`. */
  readonly depth: number;
  readonly tokens: readonly XmlToken[];
}

/** A longer line continues on the next ones, so that a list row is always cheap to lay out. */
export const MAX_LINE_LENGTH = 400;

interface Tag {
  tokens: readonly XmlToken[];
  /** The length in the source. */
  length: number;
  depthChange: -1 | 0 | 1;
}

const SECTIONS = [
  { opening: '<!--', closing: '-->', type: 'comment' },
  { opening: '<![CDATA[', closing: ']]>', type: 'text' },
  { opening: '<!', closing: '>', type: 'instruction' },
  { opening: '<?', closing: '?>', type: 'instruction' },
] as const;

const TAG_NAME_PATTERN = /^<\/?[^\s/>]+/;
const ATTRIBUTE_PATTERN = /\s+([^\s=/>]+)\s*=\s*("[^"]*"|'[^']*')/y;
const TAG_END_PATTERN = /\s*(\/?>)/y;
const SOURCE_LINE_PATTERN = /[^\r\n]+/g;
/** A tag is tokenized in one step. With more attributes, it is shown as text. */
const MAX_ATTRIBUTE_COUNT = 1000;
const STRAY_BRACKET: Tag = { tokens: [{ type: 'text', text: '<' }], length: 1, depthChange: 0 };

/**
 * Lays out XML source with one element a line, reading no further than the lines that are taken.
 * Malformed markup is kept, as text.
 */
export function* generateIndentedLines(text: string): Generator<XmlLine> {
  let depth = 0;
  let offset = 0;

  while (offset < text.length) {
    const markupStart = findMarkupStart(text, offset);
    const characters = text.slice(offset, markupStart).trim();
    if (characters) yield* generateSourceLines(depth, 'text', characters);
    if (markupStart === text.length) break;

    const marker = text[markupStart + 1];
    if (marker === '!' || marker === '?') {
      const section = readSection(text, markupStart);
      yield* generateSourceLines(depth, section.type, section.text);
      offset = markupStart + section.text.length;
      continue;
    }

    const { tokens, length, depthChange } = readTagOrLeaf(text, markupStart);
    if (depthChange === -1 && depth > 0) depth--;
    if (length <= MAX_LINE_LENGTH) yield createLine(depth, tokens);
    else yield* wrapTokens(depth, tokens);
    if (depthChange === 1) depth++;
    offset = markupStart + length;
  }
}

function findMarkupStart(text: string, offset: number): number {
  const index = text.indexOf('<', offset);
  return index < 0 ? text.length : index;
}

function hasLineBreak(text: string): boolean {
  return text.includes('\n') || text.includes('\r');
}

/** Reads the tag at `start`, together with the value and end tag after it if all fit on a line. */
function readTagOrLeaf(text: string, start: number): Tag {
  const nextStart = findMarkupStart(text, start + 1);
  const tag = tokenizeTag(text.slice(start, nextStart));
  if (tag.depthChange !== 1 || text[nextStart + 1] !== '/') return tag;

  const value = text.slice(start + tag.length, nextStart).trim();
  const endTag = tokenizeTag(text.slice(nextStart, findMarkupStart(text, nextStart + 1)));
  const leafLength = tag.length + value.length + endTag.length;
  if (leafLength > MAX_LINE_LENGTH || hasLineBreak(value)) return tag;

  const valueTokens: XmlToken[] = value ? [{ type: 'text', text: value }] : [];
  const tokens = tag.tokens.concat(valueTokens, endTag.tokens);
  return { tokens, length: nextStart + endTag.length - start, depthChange: 0 };
}

/** Tokenizes the tag at the start of `source`. */
function tokenizeTag(source: string): Tag {
  const opening = TAG_NAME_PATTERN.exec(source)?.[0];
  if (!opening) return STRAY_BRACKET;

  const tokens: XmlToken[] = [];
  let offset = opening.length;
  ATTRIBUTE_PATTERN.lastIndex = offset;
  for (let match; (match = ATTRIBUTE_PATTERN.exec(source));) {
    if (tokens.length === 2 * MAX_ATTRIBUTE_COUNT) return STRAY_BRACKET;
    const [, name = '', value = ''] = match;
    tokens.push(
      { type: 'attribute_name', text: ` ${name}=` },
      { type: 'attribute_value', text: value.replace(/[\r\n]+/g, ' ') },
    );
    offset = ATTRIBUTE_PATTERN.lastIndex;
  }

  TAG_END_PATTERN.lastIndex = offset;
  const closing = TAG_END_PATTERN.exec(source)?.[1];
  if (!closing) return STRAY_BRACKET;

  if (tokens.length === 0) {
    tokens.push({ type: 'tag', text: opening + closing });
  } else {
    tokens.unshift({ type: 'tag', text: opening });
    tokens.push({ type: 'tag', text: closing });
  }
  const depthChange = opening.startsWith('</') ? -1 : closing === '>' ? 1 : 0;
  return { tokens, length: TAG_END_PATTERN.lastIndex, depthChange };
}

/** Reads the comment, CDATA section, declaration or instruction at `start`. */
function readSection(text: string, start: number): XmlToken {
  const { opening, closing, type } =
    SECTIONS.find((section) => text.startsWith(section.opening, start)) ?? SECTIONS[0];
  const closingStart = text.indexOf(closing, start + opening.length);
  const end = closingStart < 0 ? text.length : closingStart + closing.length;
  return { type, text: text.slice(start, end) };
}

function* generateSourceLines(
  depth: number,
  type: XmlTokenType,
  source: string,
): Generator<XmlLine> {
  for (const [sourceLine] of source.matchAll(SOURCE_LINE_PATTERN)) {
    const text = sourceLine.trim();
    if (text) yield* wrapTokens(depth, [{ type, text }]);
  }
}

/** Distributes `tokens` over lines of at most `MAX_LINE_LENGTH`. */
function* wrapTokens(depth: number, tokens: readonly XmlToken[]): Generator<XmlLine> {
  let lineTokens: XmlToken[] = [];
  let lineLength = 0;
  for (const { type, text } of tokens) {
    for (let start = 0; start < text.length;) {
      const fragment = sliceCodePoints(text, start, start + MAX_LINE_LENGTH);
      if (lineLength + fragment.length > MAX_LINE_LENGTH) {
        yield createLine(depth, lineTokens);
        lineTokens = [];
        lineLength = 0;
      }
      lineTokens.push({ type, text: fragment });
      lineLength += fragment.length;
      start += fragment.length;
    }
  }
  yield createLine(depth, lineTokens);
}

function createLine(depth: number, tokens: readonly XmlToken[]): XmlLine {
  return { depth: Math.min(depth, MAX_STRUCTURE_DEPTH), tokens };
}
