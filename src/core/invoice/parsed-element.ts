import { unescapeTextLeniently } from '../xml/unescape-text';

/** Children by local name, with the element's own text under `#text`. */
export type ParsedParent = { [localName: string]: ParsedElement | ParsedElement[] };
/** A leaf is its text. */
export type ParsedElement = string | ParsedParent;

export function getChildElements(element: ParsedElement, localName: string): ParsedElement[] {
  const children = typeof element === 'string' ? undefined : element[localName];
  if (children === undefined) return [];
  return Array.isArray(children) ? children : [children];
}

/** The element's own text, without that of its descendants. */
export function getElementText(element: ParsedElement): string {
  const text = typeof element === 'string' ? element : element['#text'];
  return typeof text === 'string' ? unescapeTextLeniently(text) : '';
}

/**
 * Moves the content of `continuation` to the end of `element`. `continuedNames` is the path of
 * local names along which its first descendants continue the last ones of `element`.
 */
export function mergeElements(
  element: ParsedElement,
  continuation: ParsedElement,
  continuedNames: readonly string[],
): ParsedParent {
  const merged = convertToParent(element);
  for (const [name, value] of Object.entries(convertToParent(continuation))) {
    if (name === '#text') {
      merged[name] = `${merged[name] ?? ''}${value}`;
      continue;
    }
    const children = getChildElements(merged, name);
    const laterChildren = getChildElements(continuation, name);
    if (name === continuedNames[0]) {
      const lastChild = children.pop() ?? '';
      children.push(mergeElements(lastChild, laterChildren.shift() ?? '', continuedNames.slice(1)));
    }
    for (const child of laterChildren) children.push(child);
    merged[name] = children;
  }
  return merged;
}

function convertToParent(element: ParsedElement): ParsedParent {
  return typeof element === 'string' ? { '#text': element } : element;
}
