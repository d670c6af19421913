import type { Steps } from '../steps';
import { ATTRIBUTES } from './markup';

/** About 20 ms of parsing without a JIT. */
const SLICE_LENGTH = 32_768;
const TAG_PATTERN = new RegExp(String.raw`<(/?)([^\s/<>!]+)(?=[\s/>])${ATTRIBUTES}>`, 'g');

export interface MarkupSlice {
  /** A part of the source, between the start and end tags that make it a document. */
  markup: string;
  /** Where the part starts in the source. */
  offset: number;
  /** The elements that began in an earlier slice, from the root down. */
  continuedNames: string[];
}

/**
 * Cuts markup into small documents, because fast-xml-parser cannot pause. All of them are
 * well-formed exactly when `source` is.
 */
export function* sliceMarkup(source: string): Steps<MarkupSlice[]> {
  if (source.length <= SLICE_LENGTH) return [{ markup: source, offset: 0, continuedNames: [] }];

  const slices: MarkupSlice[] = [];
  const openNames: string[] = [];
  let continuedNames: string[] = [];
  let startTags = '';
  let offset = 0;
  for (const { 0: tag, 1: endMarker, 2: name = '', index } of source.matchAll(TAG_PATTERN)) {
    if (endMarker) {
      openNames.pop();
      continue;
    }
    // A slice is longer than the tags that it repeats, so that the total length stays linear.
    if (index - offset > SLICE_LENGTH + startTags.length && openNames.length > 0) {
      const endTags = openNames.map((openName) => `</${openName}>`).reverse();
      const markup = startTags + source.slice(offset, index) + endTags.join('');
      slices.push({ markup, offset, continuedNames });
      continuedNames = [...openNames];
      startTags = openNames.map((openName) => `<${openName}>`).join('');
      offset = index;
      yield;
    }
    if (!tag.endsWith('/>')) openNames.push(name);
  }
  return [...slices, { markup: startTags + source.slice(offset), offset, continuedNames }];
}
