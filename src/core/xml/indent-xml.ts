import { MAX_STRUCTURE_DEPTH } from '../limits';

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

/** Lays out XML source with one element a line. Malformed markup is kept, as text. */
export function indentXml(text: string): XmlLine[] {
  const lines: XmlLine[] = [];
  const tagCache = new Map<string, Tag>();
  let depth = 0;
  let offset = 0;

  while (offset < text.length) {
    const markupStart = findMarkupStart(text, offset);
    const characters = text.slice(offset, markupStart).trim();
    if (characters) appendSourceLines(lines, depth, 'text', characters);
    if (markupStart === text.length) break;

    const marker = text[markupStart + 1];
    if (marker === '!' || marker === '?') {
      offset = appendSection(lines, depth, text, markupStart);
      continue;
    }

    const nextStart = findMarkupStart(text, markupStart + 1);
    const source = text.slice(markupStart, nextStart);
    const tag = readTag(source, tagCache);
    offset = markupStart + tag.length;

    if (tag.depthChange === 1 && text[nextStart + 1] === '/') {
      const value = source.slice(tag.length).trim();
      const endSource = text.slice(nextStart, findMarkupStart(text, nextStart + 1));
      const endTag = readTag(endSource, tagCache);
      const length = tag.length + value.length + endTag.length;
      if (length <= MAX_LINE_LENGTH && !hasLineBreak(value)) {
        const valueTokens: XmlToken[] = value ? [{ type: 'text', text: value }] : [];
        appendLine(lines, depth, tag.tokens.concat(valueTokens, endTag.tokens), length);
        offset = nextStart + endTag.length;
        continue;
      }
    }

    if (tag.depthChange === -1 && depth > 0) depth--;
    appendLine(lines, depth, tag.tokens, tag.length);
    if (tag.depthChange === 1) depth++;
  }
  return lines;
}

function findMarkupStart(text: string, offset: number): number {
  const index = text.indexOf('<', offset);
  return index < 0 ? text.length : index;
}

function hasLineBreak(text: string): boolean {
  return text.includes('\n') || text.includes('\r');
}

/** Reads the tag at the start of `source`. Most tags repeat, so equal ones share their tokens. */
function readTag(source: string, cache: Map<string, Tag>): Tag {
  const key = source.slice(0, source.indexOf('>') + 1);
  const cachedTag = cache.get(key);
  if (cachedTag) return cachedTag;

  const tag = tokenizeTag(source);
  if (!tag) return { tokens: [{ type: 'text', text: '<' }], length: 1, depthChange: 0 };
  if (tag.length === key.length) cache.set(key, tag);
  return tag;
}

function tokenizeTag(source: string): Tag | null {
  const opening = TAG_NAME_PATTERN.exec(source)?.[0];
  if (!opening) return null;

  const tokens: XmlToken[] = [];
  let offset = opening.length;
  ATTRIBUTE_PATTERN.lastIndex = offset;
  for (let match; (match = ATTRIBUTE_PATTERN.exec(source));) {
    const [, name = '', value = ''] = match;
    tokens.push(
      { type: 'attribute_name', text: ` ${name}=` },
      { type: 'attribute_value', text: value.replace(/[\r\n]+/g, ' ') },
    );
    offset = ATTRIBUTE_PATTERN.lastIndex;
  }

  TAG_END_PATTERN.lastIndex = offset;
  const closing = TAG_END_PATTERN.exec(source)?.[1];
  if (!closing) return null;

  if (tokens.length === 0) {
    tokens.push({ type: 'tag', text: opening + closing });
  } else {
    tokens.unshift({ type: 'tag', text: opening });
    tokens.push({ type: 'tag', text: closing });
  }
  const depthChange = opening.startsWith('</') ? -1 : closing === '>' ? 1 : 0;
  return { tokens, length: TAG_END_PATTERN.lastIndex, depthChange };
}

/** Appends the comment, CDATA section, declaration or instruction at `start`; returns its end. */
function appendSection(lines: XmlLine[], depth: number, text: string, start: number): number {
  const { opening, closing, type } =
    SECTIONS.find((section) => text.startsWith(section.opening, start)) ?? SECTIONS[0];
  const closingStart = text.indexOf(closing, start + opening.length);
  const end = closingStart < 0 ? text.length : closingStart + closing.length;
  appendSourceLines(lines, depth, type, text.slice(start, end));
  return end;
}

function appendSourceLines(
  lines: XmlLine[],
  depth: number,
  type: XmlTokenType,
  source: string,
): void {
  for (const sourceLine of source.replaceAll('\r', '\n').split('\n')) {
    const text = sourceLine.trim();
    if (text) appendLine(lines, depth, [{ type, text }], text.length);
  }
}

/** `maxLength` is an upper bound of the joined length of `tokens`. */
function appendLine(
  lines: XmlLine[],
  unboundedDepth: number,
  tokens: readonly XmlToken[],
  maxLength: number,
): void {
  const depth = Math.min(unboundedDepth, MAX_STRUCTURE_DEPTH);
  if (maxLength <= MAX_LINE_LENGTH) {
    lines.push({ depth, tokens });
    return;
  }

  let lineTokens: XmlToken[] = [];
  let lineLength = 0;
  for (const { type, text } of tokens) {
    for (let start = 0; start < text.length;) {
      const fragment = sliceCodePoints(text, start, start + MAX_LINE_LENGTH);
      if (lineLength + fragment.length > MAX_LINE_LENGTH) {
        lines.push({ depth, tokens: lineTokens });
        lineTokens = [];
        lineLength = 0;
      }
      lineTokens.push({ type, text: fragment });
      lineLength += fragment.length;
      start += fragment.length;
    }
  }
  lines.push({ depth, tokens: lineTokens });
}

/** Like `slice`, but ends early rather than inside a surrogate pair. */
function sliceCodePoints(text: string, start: number, end: number): string {
  const splitsPair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
  return text.slice(start, splitsPair ? end - 1 : end);
}
