import type { CanonicalWriter } from './canonical-writer';
import {
  type NamespaceScope,
  resolvePrefix,
  XML_NAMESPACE,
  type XmlAttribute,
  type XmlElement,
} from './xml-tree';

export interface CanonicalizationMethod {
  variant: 'inclusive-1.0' | 'inclusive-1.1' | 'exclusive';
  withComments: boolean;
  /** The `InclusiveNamespaces` prefixes of the exclusive variant; `''` is the default namespace. */
  inclusivePrefixes?: ReadonlySet<string>;
}

/** Canonical XML 1.1 §2.4. Nested relative `xml:base` values are not joined. */
const INHERITED_NAMES_1_1 = ['xml:lang', 'xml:space', 'xml:base'];

/**
 * Writes a canonical start tag. `isApex` says that the parent is not in the output. `outerScope`
 * holds the declarations that the output ancestors have written; the result adds this element's.
 */
export function writeStartTag(
  writer: CanonicalWriter,
  element: XmlElement,
  isApex: boolean,
  outerScope: NamespaceScope,
  method: CanonicalizationMethod,
): NamespaceScope {
  const { name, attributes, scope, parent } = element;
  // Most elements have nothing but a name, in a namespace that their parent has already written.
  if (
    !isApex &&
    attributes.length === 0 &&
    scope === parent?.scope &&
    element.prefix === parent.prefix
  ) {
    writer.writeMarkup(`<${name}>`);
    return outerScope;
  }

  writer.writeMarkup(`<${name}`);
  const bindings = new Map<string, string>();
  for (const prefix of listCandidatePrefixes(element, isApex, method)) {
    const namespaceUri = resolvePrefix(scope, prefix) ?? '';
    if (bindings.has(prefix) || resolvePrefix(outerScope, prefix) === namespaceUri) continue;
    bindings.set(prefix, namespaceUri);
    writer.writeAttribute(prefix ? `xmlns:${prefix}` : 'xmlns', namespaceUri);
  }
  const inheritedAttributes = isApex ? listInheritedAttributes(element, method) : [];
  for (const attribute of attributes.concat(inheritedAttributes).sort(compareAttributes)) {
    writer.writeAttribute(attribute.name, attribute.value);
  }
  writer.writeMarkup('>');
  return bindings.size > 0 ? { bindings, parent: outerScope } : outerScope;
}

/** The prefixes that `element` declares unless an output ancestor already has, in canonical order. */
function listCandidatePrefixes(
  element: XmlElement,
  isApex: boolean,
  { variant, inclusivePrefixes }: CanonicalizationMethod,
): string[] {
  const isExclusive = variant === 'exclusive';
  const prefixes: string[] = [];

  const parentScope = isApex ? null : element.parent?.scope;
  let scope: NamespaceScope | null = element.scope;
  for (; scope && scope !== parentScope; scope = scope.parent) {
    for (const prefix of scope.bindings.keys()) {
      if (!isExclusive || inclusivePrefixes?.has(prefix)) prefixes.push(prefix);
    }
  }

  if (isExclusive) {
    // Exclusive XML Canonicalization §3: the prefixes that the element visibly utilizes.
    prefixes.push(element.prefix);
    for (const { prefix } of element.attributes) {
      if (prefix) prefixes.push(prefix);
    }
  }
  return prefixes.length > 1 ? prefixes.sort() : prefixes;
}

/** The `xml:` attributes that the apex takes from its omitted ancestors (Canonical XML §2.4). */
function listInheritedAttributes(
  apex: XmlElement,
  { variant }: CanonicalizationMethod,
): XmlAttribute[] {
  if (variant === 'exclusive') return [];
  const names = new Set(apex.attributes.map(({ name }) => name));
  const inheritedAttributes: XmlAttribute[] = [];
  for (let ancestor = apex.parent; ancestor; ancestor = ancestor.parent) {
    for (const attribute of ancestor.attributes) {
      if (attribute.namespaceUri !== XML_NAMESPACE || names.has(attribute.name)) continue;
      if (variant === 'inclusive-1.1' && !INHERITED_NAMES_1_1.includes(attribute.name)) continue;
      names.add(attribute.name);
      inheritedAttributes.push(attribute);
    }
  }
  return inheritedAttributes;
}

function compareAttributes(left: XmlAttribute, right: XmlAttribute): number {
  if (left.namespaceUri !== right.namespaceUri) {
    return left.namespaceUri < right.namespaceUri ? -1 : 1;
  }
  return left.localName < right.localName ? -1 : 1;
}
