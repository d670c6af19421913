import { latin1toString } from '@exodus/bytes/single-byte.js';

import { findStatedEnd } from './streams';

const MAX_HEAD_SIZE = 256;
/** Entries other than `/Length`, each with a name or an integer. */
const ENTRIES = String.raw`(?:[ \n\r]*/(?!Length\b)\w+(?: ?/\w+| \d+))*[ \n\r]*`;
const HEAD_PATTERN = new RegExp(
  String.raw`^(\d+) 0 obj[ \n\r]*<<${ENTRIES}/Length (\d+)${ENTRIES}>>[ \n\r]*stream\r?\n`,
);

/**
 * Returns the offset after `endstream` when the object at `offset` is a stream whose dictionary has
 * only names and integers, and so no reference. Most page contents and images are, and one match
 * takes a fraction of the time of parsing them. Null proves nothing.
 */
export function findPlainStreamEnd(
  bytes: Uint8Array,
  offset: number,
  objectNumber: number,
): number | null {
  const match = HEAD_PATTERN.exec(latin1toString(bytes.subarray(offset, offset + MAX_HEAD_SIZE)));
  if (!match || Number(match[1]) !== objectNumber) return null;
  return findStatedEnd(bytes, offset + match[0].length, Number(match[2]));
}
