import type { TaskContext } from '../context';
import { InspectionError } from '../errors';
import { MAX_STRUCTURE_DEPTH } from '../limits';

const TAGS_PER_YIELD = 2 ** 14;
/** `isClearlyShallow` does not yield. */
const MAX_UNSLICED_LENGTH = 2 ** 24;
const TAG_PATTERN =
  /<(\/?)([^\s/>!?"'<]+)(?=[\s/>])[^"'<>]*(?:(?:"[^"<]*"|'[^'<]*')[^"'<>]*){0,256}>|<!--|<!\[CDATA\[|<\?/y;
const SECTION_CLOSINGS: Record<string, string> = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

/** Throws when the element at `offset`, which has `ancestorCount` ancestors, is too deep. */
export function checkAncestorCount(ancestorCount: number, offset: number): void {
  if (ancestorCount >= MAX_STRUCTURE_DEPTH) {
    const message = `XML depth exceeds ${MAX_STRUCTURE_DEPTH} at offset ${offset}`;
    throw new InspectionError('malformed_input', message, 'structure_depth');
  }
}

/** Several times faster than reading tags. It takes every `<` that starts no end tag for a start tag. */
function isClearlyShallow(text: string): boolean {
  let depth = 0;
  for (let start = text.indexOf('<'); start >= 0; start = text.indexOf('<', start + 1)) {
    const marker = text[start + 1];
    if (marker === '/') depth--;
    else if (marker === '!' || ++depth > MAX_STRUCTURE_DEPTH) return false;
  }
  return true;
}

/**
 * Applies the depth limit without building a tree. It stops at a mismatched end tag, because
 * unclosed elements such as HTML's `<br>` give no depth.
 */
export async function checkXmlDepth(text: string, { yieldControl }: TaskContext): Promise<void> {
  if (text.length <= MAX_UNSLICED_LENGTH && isClearlyShallow(text)) return;
  const openNames: string[] = [];
  let tagCount = 0;
  for (let start = text.indexOf('<'); start >= 0; start = text.indexOf('<', start + 1)) {
    if (++tagCount % TAGS_PER_YIELD === 0) await yieldControl?.();
    TAG_PATTERN.lastIndex = start;
    const match = TAG_PATTERN.exec(text);
    if (!match) continue;
    const { 0: tag, 1: endMarker, 2: name } = match;
    if (name === undefined) {
      start = text.indexOf(SECTION_CLOSINGS[tag] ?? '', start + tag.length);
      if (start < 0) return;
    } else if (endMarker) {
      if (openNames.pop() !== name) return;
    } else {
      checkAncestorCount(openNames.length, start);
      if (!tag.endsWith('/>')) openNames.push(name);
    }
  }
}
