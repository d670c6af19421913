import { replaceInSlices } from '../text/replace-in-slices';
import { exceedsCharacterLimits } from './invoice-limits';

const PREFIX = String.raw`(?:[^ \t\r\n<>:/!?]+:)?`;
/** The rest of a tag after its name. A quoted value can hold `>`. */
export const ATTRIBUTES = String.raw`[^"'<>]*(?:(?:"[^"<]*"|'[^'<]*')[^"'<>]*)*`;
const SIGNATURE_TAG_PATTERN = createTagPattern('Signature');
const BODY_TAG_PATTERN = createTagPattern('FatturaElettronicaBody');
const ATTACHMENT_TAG_PATTERN = createTagPattern('Attachment');
const ROOT_PATTERN = new RegExp(`^<${PREFIX}FatturaElettronica(Semplificata)?(?:[\\s/>]|$)`);
const MAX_ROOT_NAME_LENGTH = 256;

/** A comment, a processing instruction, a declaration up to its `<` or `>`, or an element's start. */
const PROLOG_TOKEN_PATTERN =
  /<!--[^]*?(?:-->|$)|<\?[^]*?(?:\?>|$)|(<!)(?:"[^"]*"|'[^']*'|[^"'<>]+){0,64}|(<)/g;

const SECTION_TERMINATORS = { '<!--': '-->', '<?': '?>', '<![CDATA[': ']]>' } as const;
type SectionOpener = keyof typeof SECTION_TERMINATORS;

export interface InvoiceMarkup {
  /**
   * Only tags and character data outside signature elements, with the line numbers of the source.
   * Null past a limit: a part is not read, since unsigned comments could decide where it ends.
   */
  markup: string | null;
  isSimplified: boolean;
  hasDoctype: boolean;
}

/** Matches the start and end tags of an element, and captures the `/` of an end tag. */
function createTagPattern(localName: string): RegExp {
  return new RegExp(String.raw`<(/?)${PREFIX}${localName}(?=[ \t\r\n/>])${ATTRIBUTES}>`, 'g');
}

/**
 * Returns null unless the root element is FatturaPA, having read only the prolog. The namespace is
 * not checked, because real files misspell or omit it.
 */
export function extractInvoiceMarkup(text: string): InvoiceMarkup | null {
  let hasDoctype = false;
  for (const token of text.matchAll(PROLOG_TOKEN_PATTERN)) {
    if (token[1]) hasDoctype = true;
    if (!token[2]) continue;

    const root = ROOT_PATTERN.exec(text.slice(token.index, token.index + MAX_ROOT_NAME_LENGTH));
    if (!root) return null;
    const traits = { isSimplified: root[1] !== undefined, hasDoctype };
    if (exceedsCharacterLimits(text)) return { ...traits, markup: null };

    const prologLineBreaks = keepLineBreaks(text.slice(0, token.index));
    const markup = prologLineBreaks + removeSignatures(flattenSections(text.slice(token.index)));
    return { ...traits, markup };
  }
  return null;
}

/**
 * Removes comments and processing instructions, and escapes CDATA. fast-xml-parser lets a quote
 * extend a processing instruction past its `?>`, so one inside an unsigned signature element could
 * otherwise hide signed elements or expose forged ones.
 */
function flattenSections(text: string): string {
  if (!text.includes('<!') && !text.includes('<?')) return text;

  const openerPattern = /<!--|<\?|<!\[CDATA\[/g;
  let result = '';
  let offset = 0;
  for (let match = openerPattern.exec(text); match; match = openerPattern.exec(text)) {
    const terminator = SECTION_TERMINATORS[match[0] as SectionOpener];
    const endIndex = text.indexOf(terminator, openerPattern.lastIndex);
    result += text.slice(offset, match.index);
    if (endIndex === -1) return result;

    const content = text.slice(openerPattern.lastIndex, endIndex);
    result += match[0] === '<![CDATA[' ? escapeText(content) : wrapLineBreaks(content);
    offset = openerPattern.lastIndex = endIndex + terminator.length;
  }
  return result + text.slice(offset);
}

/**
 * An enveloped signature leaves its own element unsigned: anyone can change its content or move it
 * into a value. It is cut out before any lenient step can misread it.
 */
function removeSignatures(markup: string): string {
  if (!markup.includes('Signature')) return markup;

  let result = '';
  let offset = 0;
  let depth = 0;
  for (const { 0: tag, 1: endMarker, index } of markup.matchAll(SIGNATURE_TAG_PATTERN)) {
    if (depth === 0) {
      if (endMarker) continue;
      result += markup.slice(offset, index);
      offset = index;
    }
    if (endMarker) depth--;
    else if (!tag.endsWith('/>')) depth++;
    if (depth === 0) {
      result += wrapLineBreaks(markup.slice(offset, index + tag.length));
      offset = index + tag.length;
    }
  }
  return depth === 0 ? result + markup.slice(offset) : result;
}

function keepLineBreaks(text: string): string {
  return replaceInSlices(text, /[^\n]+/g, () => '');
}

/** Line breaks inside a tag keep the line numbers without becoming part of a value. */
function wrapLineBreaks(text: string): string {
  return text.includes('\n') ? `<Removed${keepLineBreaks(text)}/>` : '';
}

function escapeText(text: string): string {
  return replaceInSlices(text, /[&<]/g, (character) => (character === '&' ? '&amp;' : '&lt;'));
}

/** The total length of the text that directly follows an `Attachment` start tag. */
export function measureAttachmentText(markup: string): number {
  let length = 0;
  for (const { 0: tag, 1: endMarker, index } of markup.matchAll(ATTACHMENT_TAG_PATTERN)) {
    if (endMarker || tag.endsWith('/>')) continue;
    const start = index + tag.length;
    const end = markup.indexOf('<', start);
    length += (end === -1 ? markup.length : end) - start;
  }
  return length;
}

/** Where each invoice of the file starts. Empty when their start and end tags do not alternate. */
export function findBodyOffsets(markup: string): number[] {
  const offsets: number[] = [];
  let isBodyOpen = false;
  for (const { 0: tag, 1: endMarker, index } of markup.matchAll(BODY_TAG_PATTERN)) {
    if (Boolean(endMarker) !== isBodyOpen) return [];
    if (!endMarker) offsets.push(index);
    isBodyOpen = !endMarker && !tag.endsWith('/>');
  }
  return offsets;
}

/** Returns a function that cuts the named elements out of markup without scanning their tags. */
export function createElementRemover(localNames: string[]): (markup: string) => string {
  const startTagPattern = new RegExp(`<(${PREFIX}(?:${localNames.join('|')}))>`, 'g');

  return (markup) => {
    let result = '';
    let offset = 0;
    startTagPattern.lastIndex = 0;
    for (let match = startTagPattern.exec(markup); match; match = startTagPattern.exec(markup)) {
      const endTag = `</${match[1]}>`;
      const endIndex = markup.indexOf(endTag, startTagPattern.lastIndex);
      const content = markup.slice(startTagPattern.lastIndex, endIndex);
      // An unclosed or nested element is left to the parser.
      if (endIndex === -1 || content.includes(`<${match[1]}`)) break;

      result += markup.slice(offset, match.index);
      offset = startTagPattern.lastIndex = endIndex + endTag.length;
    }
    return result + markup.slice(offset);
  };
}
