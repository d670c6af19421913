import type { TaskContext } from '../context';
import { checkAncestorCount } from './check-xml-depth';
import { readStartTag } from './read-start-tag';
import { unescapeText } from './unescape-text';
import { type XmlDocument, type XmlElement, XmlError, type XmlNode } from './xml-tree';

/** The number of characters parsed between two yields. */
const SLICE_LENGTH = 2 ** 16;
/** Bounds the memory of the tree. An indented invoice has about 60,000 nodes per megabyte. */
const MAX_NODE_COUNT = 3_000_000;

const DECLARATION_PATTERN =
  /^[ \t\n]*<\?xml(?:[ \t\n]+\w+[ \t\n]*=[ \t\n]*(["'])[-.:\w]*\1){1,3}[ \t\n]*\?>/;
const INSTRUCTION_TARGET_PATTERN = /^([^ \t\n<>"']+)(?:[ \t\n]+|$)/;
const WHITESPACE_PATTERN = /^[ \t\n]*$/;
const COMMENT_OPENING = '<!--';
const CDATA_OPENING = '<![CDATA[';

/**
 * Parses well-formed, namespace-aware XML in slices, keeping everything that canonicalization
 * needs. Throws `XmlError` for anything else, a DOCTYPE included, and `InspectionError` past
 * `MAX_STRUCTURE_DEPTH`. `onElement` receives each element before its children are read.
 */
export async function parseXml(
  source: string,
  { yieldControl }: Pick<TaskContext, 'yieldControl'>,
  onElement?: (element: XmlElement) => void,
): Promise<XmlDocument> {
  const parser = new XmlParser(source, onElement);
  while (parser.parseSlice()) await yieldControl?.();
  return parser.getDocument();
}

class XmlParser {
  private readonly text: string;
  private readonly topLevelNodes: XmlNode[] = [];
  private readonly elements: XmlElement[] = [];
  private openElement: XmlElement | null = null;
  private depth = 0;
  private nodeCount = 0;
  private offset: number;

  constructor(
    source: string,
    private readonly onElement?: (element: XmlElement) => void,
  ) {
    // XML 1.0 §2.11.
    this.text = source.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
    this.offset = DECLARATION_PATTERN.exec(this.text)?.[0].length ?? 0;
  }

  /** Returns whether text remains. */
  parseSlice(): boolean {
    const { text } = this;
    const sliceEnd = Math.min(this.offset + SLICE_LENGTH, text.length);
    while (this.offset < sliceEnd) {
      const marker = text[this.offset + 1];
      if (text[this.offset] !== '<') this.parseCharacters();
      else if (marker === '/') this.parseEndTag();
      else if (marker === '?') this.parseInstruction();
      else if (marker === '!') this.parseCommentOrCdata();
      else this.parseStartTag();
    }
    return this.offset < text.length;
  }

  getDocument(): XmlDocument {
    const [root] = this.elements;
    if (!root) throw new XmlError('The document has no root element');
    if (this.openElement) throw new XmlError(`Element ${this.openElement.name} is not closed`);
    const sourceLength = this.text.length;
    return { root, children: this.topLevelNodes, elements: this.elements, sourceLength };
  }

  private appendNode(node: XmlNode): void {
    if (++this.nodeCount > MAX_NODE_COUNT) {
      throw this.createError(`Node count exceeds ${MAX_NODE_COUNT}`);
    }
    (this.openElement?.children ?? this.topLevelNodes).push(node);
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

  private parseCharacters(): void {
    const markupStart = this.text.indexOf('<', this.offset);
    const end = markupStart < 0 ? this.text.length : markupStart;
    const characters = this.text.slice(this.offset, end);
    if (this.openElement) {
      this.appendNode(unescapeText(characters));
    } else if (!WHITESPACE_PATTERN.test(characters)) {
      throw this.createError('Text outside the root element');
    }
    this.offset = end;
  }

  private parseStartTag(): void {
    if (!this.openElement && this.elements.length > 0) {
      throw this.createError('Second root element');
    }
    checkAncestorCount(this.depth, this.offset);
    const { element, isEmpty, end } = readStartTag(this.text, this.offset, this.openElement);
    this.appendNode(element);
    this.elements.push(element);
    this.onElement?.(element);
    this.offset = end;
    if (!isEmpty) {
      this.openElement = element;
      this.depth++;
    }
  }

  private parseEndTag(): void {
    const element = this.openElement;
    const name = this.readDelimited('</', '>');
    if (!element || (name !== element.name && name.trimEnd() !== element.name)) {
      throw this.createError('Mismatched end tag');
    }
    this.openElement = element.parent;
    this.depth--;
  }

  private parseInstruction(): void {
    const content = this.readDelimited('<?', '?>');
    const [head = '', target] = INSTRUCTION_TARGET_PATTERN.exec(content) ?? [];
    if (!target || target.toLowerCase() === 'xml') {
      throw this.createError('Malformed processing instruction');
    }
    this.appendNode({ type: 'instruction', target, data: content.slice(head.length) });
  }

  private parseCommentOrCdata(): void {
    if (this.text.startsWith(COMMENT_OPENING, this.offset)) {
      const text = this.readDelimited(COMMENT_OPENING, '-->');
      if (text.includes('--')) throw this.createError('Double hyphen in a comment');
      this.appendNode({ type: 'comment', text });
    } else if (this.openElement && this.text.startsWith(CDATA_OPENING, this.offset)) {
      this.appendNode(this.readDelimited(CDATA_OPENING, ']]>'));
    } else {
      throw this.createError('Document type or entity declaration');
    }
  }
}
