import { replaceInSlices } from '../text/replace-in-slices';
import { unescapeText } from './unescape-text';
import {
  INITIAL_SCOPE,
  type NamespaceScope,
  resolvePrefix,
  XML_NAMESPACE,
  type XmlAttribute,
  type XmlElement,
  XmlError,
} from './xml-tree';

const NC_NAME = '[A-Za-z_\\u00c0-\\ufffd][-.\\w\\u00b7\\u00c0-\\ufffd]*';
const QUALIFIED_NAME = `${NC_NAME}(?::${NC_NAME})?`;
const NAME_PATTERN = new RegExp(QUALIFIED_NAME, 'y');
const ATTRIBUTE_PATTERN = new RegExp(
  `[ \\t\\n]+(${QUALIFIED_NAME})[ \\t\\n]*=[ \\t\\n]*(?:"([^"<]*)"|'([^'<]*)')`,
  'y',
);
const TAG_END_PATTERN = /[ \t\n]*\/?>/y;
const DECLARATION_PREFIX = 'xmlns:';
/** Canonicalization rereads the attributes of all ancestors for each referenced element. */
const MAX_ATTRIBUTE_COUNT = 256;
const NO_ATTRIBUTES: readonly XmlAttribute[] = [];

/** Reads the start tag whose `<` is at `start`, in text with normalized line ends. */
export function readStartTag(text: string, start: number, parent: XmlElement | null): XmlElement {
  NAME_PATTERN.lastIndex = start + 1;
  const name = NAME_PATTERN.exec(text)?.[0];
  if (!name) throw new XmlError(`Expected an element name at offset ${start + 1}`);

  let offset = start + 1 + name.length;
  let scope = parent?.scope ?? INITIAL_SCOPE;
  let attributes = NO_ATTRIBUTES;
  if (text[offset] !== '>' && text[offset] !== '/') {
    const { values, end } = readAttributeValues(text, offset);
    scope = extendScope(scope, values);
    attributes = resolveAttributes(scope, values);
    offset = end;
  }

  const prefix = getPrefix(name);
  return {
    type: 'element',
    name,
    prefix,
    localName: prefix ? name.slice(prefix.length + 1) : name,
    namespaceUri: requireNamespace(scope, prefix),
    attributes,
    scope,
    parent,
    start,
    end: text[offset] === '>' ? offset + 1 : findTagEnd(text, offset),
    children: null,
  };
}

function findTagEnd(text: string, offset: number): number {
  TAG_END_PATTERN.lastIndex = offset;
  if (!TAG_END_PATTERN.test(text)) throw new XmlError(`Malformed start tag at offset ${offset}`);
  return TAG_END_PATTERN.lastIndex;
}

function readAttributeValues(
  text: string,
  start: number,
): { values: Map<string, string>; end: number } {
  const values = new Map<string, string>();
  let end = start;
  ATTRIBUTE_PATTERN.lastIndex = start;
  for (let match; (match = ATTRIBUTE_PATTERN.exec(text));) {
    const name = match[1] ?? '';
    if (values.has(name)) throw new XmlError(`Duplicate attribute ${name} at offset ${end}`);
    if (values.size === MAX_ATTRIBUTE_COUNT) {
      throw new XmlError(`Attribute count exceeds ${MAX_ATTRIBUTE_COUNT} at offset ${end}`);
    }
    // XML 1.0 §3.3.3: literal whitespace becomes a space; a character reference does not.
    const value = replaceInSlices(match[2] ?? match[3] ?? '', /[\t\n]/g, () => ' ');
    values.set(name, unescapeText(value));
    end = ATTRIBUTE_PATTERN.lastIndex;
  }
  return { values, end };
}

function isDeclaration(name: string): boolean {
  return name === 'xmlns' || name.startsWith(DECLARATION_PREFIX);
}

function extendScope(parent: NamespaceScope, values: Map<string, string>): NamespaceScope {
  const bindings = new Map<string, string>();
  for (const [name, namespaceUri] of values) {
    if (!isDeclaration(name)) continue;
    const prefix = name.slice(DECLARATION_PREFIX.length);
    // Namespaces in XML 1.0 §3: no prefix is undeclared, and `xml` keeps its namespace.
    if ((prefix && !namespaceUri) || (prefix === 'xml') !== (namespaceUri === XML_NAMESPACE)) {
      throw new XmlError(`Namespace declaration ${name} is not allowed`);
    }
    bindings.set(prefix, namespaceUri);
  }
  return bindings.size > 0 ? { bindings, parent } : parent;
}

function resolveAttributes(scope: NamespaceScope, values: Map<string, string>): XmlAttribute[] {
  const attributes: XmlAttribute[] = [];
  for (const [name, value] of values) {
    if (isDeclaration(name)) continue;
    const prefix = getPrefix(name);
    const localName = prefix ? name.slice(prefix.length + 1) : name;
    const namespaceUri = prefix ? requireNamespace(scope, prefix) : '';
    attributes.push({ name, prefix, localName, namespaceUri, value });
  }
  return attributes;
}

function getPrefix(name: string): string {
  const colonIndex = name.indexOf(':');
  return colonIndex < 0 ? '' : name.slice(0, colonIndex);
}

function requireNamespace(scope: NamespaceScope, prefix: string): string {
  const namespaceUri = resolvePrefix(scope, prefix);
  if (namespaceUri === undefined) throw new XmlError(`Namespace prefix ${prefix} is not declared`);
  return namespaceUri;
}
