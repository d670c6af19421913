import { replaceInSlices } from '../text/replace-in-slices';
import { XmlError } from './xml-tree';

const PREDEFINED_ENTITIES = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&apos;', "'"],
]);

/** Also matches an ampersand that starts no complete reference. */
const REFERENCE_PATTERN = /&[#\w]*;?/g;
const CHARACTER_REFERENCE_PATTERN = /^&#(\d+|x[\da-fA-F]+);$/;
const FORBIDDEN_CHARACTER_PATTERN = /^[\0\ud800-\udfff]$/;
const MAX_CODE_POINT = 0x10ffff;

/** Replaces character references and the five predefined entities. Any other is an error. */
export function unescapeText(source: string): string {
  return source.includes('&')
    ? replaceInSlices(source, REFERENCE_PATTERN, requireReference)
    : source;
}

/** Also accepts a surrogate pair as two references. Any other reference stays as written. */
export function unescapeTextLeniently(source: string): string {
  if (!source.includes('&')) return source;
  return replaceInSlices(source, REFERENCE_PATTERN, (match) => resolveReference(match) ?? match);
}

function requireReference(reference: string): string {
  const character = resolveReference(reference);
  if (character === null || FORBIDDEN_CHARACTER_PATTERN.test(character)) {
    throw new XmlError(
      `Reference ${reference.slice(0, 20)} is not a character or predefined entity`,
    );
  }
  return character;
}

/** XML 1.0 §4.1 and §4.6. */
function resolveReference(reference: string): string | null {
  const entityValue = PREDEFINED_ENTITIES.get(reference);
  if (entityValue) return entityValue;
  const digits = CHARACTER_REFERENCE_PATTERN.exec(reference)?.[1];
  if (digits === undefined) return null;
  const codePoint = Number(`0${digits}`);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : null;
}
