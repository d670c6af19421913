import type { TaskContext } from '../../context';
import { getForm } from '../structure/form';
import type { Revision } from '../structure/revision';
import type { PdfDictionary, PdfStream } from '../syntax/objects';
import { decodeNameEscapes } from '../syntax/parser';

/**
 * The form's default resources. LibreOffice shares this dictionary with the pages, so a signing
 * tool that adds its font to `/DR` adds it to every page.
 */
export interface FormResources {
  dictionary: PdfDictionary | null;
  categories: Map<string, PdfDictionary | null>;
}

/** A resource of these categories has no effect until a content stream names it. */
const CATEGORY_KEYS = ['Font', 'XObject', 'Encoding'];
const NAME_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;

export function readFormResources(revision: Revision): FormResources {
  const dictionary = revision.getDictionary(getForm(revision), 'DR');
  const categories = new Map(
    CATEGORY_KEYS.map((key) => [key, revision.getDictionary(dictionary, key)]),
  );
  return { dictionary, categories };
}

/** Returns the resource names that a new `key` of `parent` defines; null when it is not in `/DR`. */
export function listAddedResourceNames(
  { dictionary, categories }: FormResources,
  parent: PdfDictionary,
  key: string,
): string[] | null {
  if (parent === categories.get('Font') || parent === categories.get('XObject')) return [key];
  const category = parent === dictionary ? categories.get(key) : null;
  return category ? [...category.keys()] : null;
}

/** Signed content can name a missing resource, which then appears when it is defined. */
export async function usesResourceName(
  revision: Revision,
  streams: ReadonlySet<PdfStream>,
  names: ReadonlySet<string>,
  { crypto, yieldControl }: TaskContext,
): Promise<boolean> {
  if (names.size === 0) return false;
  for (const stream of streams) {
    if (stream.dictionary.get('Subtype') === 'Image') continue;
    const text = crypto.decodeLatin1(revision.decodeStream(stream));
    for (const [, name = ''] of text.matchAll(NAME_PATTERN)) {
      if (names.has(decodeNameEscapes(name))) return true;
    }
    await yieldControl?.();
  }
  return false;
}
