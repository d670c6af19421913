import { checkAncestorCount } from './check-xml-depth';
import { readStartTag } from './read-start-tag';
import { unescapeText } from './unescape-text';
import { type XmlElement, XmlError, type XmlNode } from './xml-tree';

const INSTRUCTION_TARGET_PATTERN = /^([^ \t\n<>"']+)(?:[ \t\n]+|$)/;
const WHITESPACE_PATTERN = /^[ \t\n]*$/;
const COMMENT_OPENING = '<!--';
const CDATA_OPENING = '<![CDATA[';

/**
 * Reads namespace-aware XML with normalized line ends node by node, and retains only the open
 * elements. Throws `XmlError` for malformed markup, a DOCTYPE included, and `InspectionError` past
 * `MAX_STRUCTURE_DEPTH`.
 */
export class XmlReader {
  private depth = 0;

  constructor(
    private readonly text: string,
    public offset: number,
    /** The innermost element whose end tag has not been read. */
    public openElement: XmlElement | null,
  ) {}

  /** Returns an element at its start tag, and null for an end tag. */
  readNode(): XmlNode | null {
    const { text, offset } = this;
    if (text[offset] !== '<') return this.readCharacters();
    const marker = text[offset + 1];
    if (marker === '/') return this.readEndTag();
    if (marker === '?') return this.readInstruction();
    return marker === '!' ? this.readCommentOrCdata() : this.readElement();
  }

  private createError(problem: string): XmlError {
    return new XmlError(`${problem} at offset ${this.offset}`);
  }

  /** Consumes a delimited construct and returns what lies between its delimiters. */
  private readDelimited(opening: string, closing: string): string {
    const start = this.offset + opening.length;
    const end = this.text.indexOf(closing, start);
    if (end < 0) throw this.createError(`Unterminated ${opening}`);
    this.offset = end + closing.length;
    return this.text.slice(start, end);
  }

  private readCharacters(): string {
    const markupStart = this.text.indexOf('<', this.offset);
    const end = markupStart < 0 ? this.text.length : markupStart;
    const characters = this.text.slice(this.offset, end);
    if (!this.openElement && !WHITESPACE_PATTERN.test(characters)) {
      throw this.createError('Text outside the root element');
    }
    this.offset = end;
    return unescapeText(characters);
  }

  private readElement(): XmlElement {
    checkAncestorCount(this.depth, this.offset);
    const element = readStartTag(this.text, this.offset, this.openElement);
    this.offset = element.end;
    if (this.text[element.end - 2] !== '/') {
      this.openElement = element;
      this.depth++;
    }
    return element;
  }

  private readEndTag(): null {
    const element = this.openElement;
    const name = this.readDelimited('</', '>');
    if (!element || (name !== element.name && name.trimEnd() !== element.name)) {
      throw this.createError('Mismatched end tag');
    }
    element.end = this.offset;
    this.openElement = element.parent;
    this.depth--;
    return null;
  }

  private readInstruction(): XmlNode {
    const content = this.readDelimited('<?', '?>');
    const [head = '', target] = INSTRUCTION_TARGET_PATTERN.exec(content) ?? [];
    if (!target || target.toLowerCase() === 'xml') {
      throw this.createError('Malformed processing instruction');
    }
    return { type: 'instruction', target, data: content.slice(head.length) };
  }

  private readCommentOrCdata(): XmlNode {
    if (this.text.startsWith(COMMENT_OPENING, this.offset)) {
      const text = this.readDelimited(COMMENT_OPENING, '-->');
      if (text.includes('--')) throw this.createError('Double hyphen in a comment');
      return { type: 'comment', text };
    }
    if (this.openElement && this.text.startsWith(CDATA_OPENING, this.offset)) {
      return this.readDelimited(CDATA_OPENING, ']]>');
    }
    throw this.createError('Document type or entity declaration');
  }
}
