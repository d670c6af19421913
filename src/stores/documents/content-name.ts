import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { getFileType } from '@/core/container/content-type';
import { getInnerExtension, removeEnvelopeSuffixes } from '@/core/container/file-name';
import { BINARY_MIME, findMimeByExtension } from '@/core/container/file-types';

const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;
const TRAILING_EXTENSION = /\.[a-z0-9]+(\s?\(\d+\)|[-_]\d+)?$/i;
const GENERIC_MIMES = [BINARY_MIME, 'text/plain', 'application/zip'];
const DEFAULT_STEM = 'document';
// File systems allow 255 bytes in a name, extension included.
const MAX_STEM_SIZE = 240;

function shortenStem(stem: string): string {
  const characters = [...stem].slice(0, MAX_STEM_SIZE);
  while (utf8fromStringLoose(characters.join('')).length > MAX_STEM_SIZE) characters.pop();
  return characters.join('');
}

/** The name of the innermost document: safe as a path segment, with the extension of its type. */
export function getContentName(fileName: string, innerMime: string): string {
  const name = removeEnvelopeSuffixes(fileName).replace(RESERVED_CHARACTERS, '_');
  const namedExtension = getInnerExtension(fileName);
  const namedMime = findMimeByExtension(namedExtension);
  // Content of no specific type keeps an extension that Plico does not know, such as `.dcf`.
  const isGenericContent = GENERIC_MIMES.includes(innerMime);
  const keepsExtension = namedMime
    ? namedMime === innerMime
    : isGenericContent && /^[a-z][a-z0-9]{1,4}$/.test(namedExtension);

  const stem = keepsExtension || namedMime ? name.replace(TRAILING_EXTENSION, '') : name;
  const extension = keepsExtension ? namedExtension : getFileType(innerMime).extension;
  return `${shortenStem(stem.replace(/^[. ]+|[. ]+$/g, '')) || DEFAULT_STEM}.${extension}`;
}
