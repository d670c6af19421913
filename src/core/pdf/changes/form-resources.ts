import { getForm } from '../structure/form';
import type { Revision } from '../structure/revision';
import type { PdfDictionary } from '../syntax/objects';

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
