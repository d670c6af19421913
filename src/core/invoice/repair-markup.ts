import { MAX_STRUCTURE_DEPTH } from '../limits';
import { ATTRIBUTES } from './markup';

const TAG_PATTERN = new RegExp(String.raw`<(/?)([A-Za-z_][\w.:-]*)(\s${ATTRIBUTES}|/)?>`, 'g');

export interface RepairedMarkup {
  markup: string;
  /** Why the end of the markup is absent, if it is. */
  interruption: 'truncated_xml' | 'nesting_too_deep' | null;
}

/**
 * Balances the tags of malformed markup. fast-xml-parser does not compare end tags with start tags,
 * so a single missing one would misplace every later element.
 */
export function repairMarkup(markup: string): RepairedMarkup {
  const openNames: string[] = [];
  let result = '';
  let offset = 0;

  const closeElements = (remainingCount: number): void => {
    while (openNames.length > remainingCount) result += `</${openNames.pop()}>`;
  };

  let isValueOpen = false;
  for (const tag of markup.matchAll(TAG_PATTERN)) {
    const [source, endMarker, name = '', attributes] = tag;
    const text = markup.slice(offset, tag.index);
    result += text.replaceAll('<', '&lt;');
    offset = tag.index + source.length;

    if (endMarker) {
      const openIndex = openNames.lastIndexOf(name);
      if (openIndex === 0) return closeRoot(null);
      if (openIndex !== -1) closeElements(openIndex);
      isValueOpen &&= openIndex === -1;
    } else if (!attributes?.endsWith('/')) {
      // FatturaPA has no mixed content, so a start tag after text ends the value.
      if (isValueOpen && text.trim() !== '') closeElements(openNames.length - 1);
      if (openNames.length === MAX_STRUCTURE_DEPTH) return closeRoot('nesting_too_deep');
      isValueOpen = openNames.push(name) > 1;
      result += `<${name}>`;
    }
  }
  // The text after the last tag is dropped: it can be the first digits of an amount.
  return closeRoot('truncated_xml');

  function closeRoot(interruption: RepairedMarkup['interruption']): RepairedMarkup {
    closeElements(0);
    return { markup: result, interruption };
  }
}
