import type { Steps } from '../../steps';
import {
  type PdfDictionary,
  PdfReference,
  PdfString,
  type PdfValue,
  toArray,
  toDictionary,
} from '../syntax/objects';
import { decodeString, decodeText } from '../syntax/strings';
import type { PageTreeNode } from './page-tree';
import type { Revision } from './revision';

/** A field, an annotation, or a widget that is both. */
export interface InteractiveObject {
  dictionary: PdfDictionary;
  /** Null for a direct object. */
  objectNumber: number | null;
  /** The index of each page tree node that lists it in `/Annots`. */
  pageIndexes: number[];
  isInFieldTree: boolean;
  /** How many of the arrays that list it do so in a way that only some viewers accept. */
  ambiguousLinkCount: number;
}

export function getForm(revision: Revision): PdfDictionary | null {
  return revision.getDictionary(revision.getCatalog(), 'AcroForm');
}

/** Lists the annotations of `pages` in painting order, then the rest of the field tree. */
export function* listInteractiveObjects(
  revision: Revision,
  pages: PageTreeNode[],
): Steps<InteractiveObject[]> {
  const { budget } = revision.file;
  const objects = new Map<PdfDictionary, InteractiveObject>();
  const addObjects = (parent: PdfDictionary | null, key: string): InteractiveObject[] =>
    toArray(revision.getValue(parent, key)).flatMap((value) => addObject(value) ?? []);
  const addObject = (value: PdfValue): InteractiveObject | null => {
    budget.countSteps(1);
    const dictionary = toDictionary(revision.resolve(value));
    if (!dictionary) return null;
    const object = objects.get(dictionary) ?? {
      dictionary,
      objectNumber: value instanceof PdfReference ? value.number : null,
      pageIndexes: [],
      isInFieldTree: false,
      ambiguousLinkCount: 0,
    };
    if (revision.isAmbiguousLink(value)) object.ambiguousLinkCount++;
    objects.set(dictionary, object);
    return object;
  };

  for (let index = 0; index < pages.length; index++) {
    const page = pages[index]?.dictionary;
    if (!page?.has('Annots')) continue;
    for (const annotation of addObjects(page, 'Annots')) {
      if (annotation.pageIndexes.at(-1) !== index) annotation.pageIndexes.push(index);
    }
    if (budget.isYieldDue()) yield;
  }
  const pendingFields = addObjects(getForm(revision), 'Fields');
  for (const field of pendingFields) {
    if (field.isInFieldTree) continue;
    field.isInFieldTree = true;
    for (const kid of addObjects(field.dictionary, 'Kids')) pendingFields.push(kid);
    if (budget.isYieldDue()) yield;
  }
  return [...objects.values()];
}

/** Returns the fully qualified name (ISO 32000-2 §12.7.4.2). */
export function getFieldName(revision: Revision, field: PdfDictionary): string {
  return revision
    .listAncestors(field)
    .flatMap((ancestor) => readPartialName(revision, revision.getValue(ancestor, 'T')) ?? [])
    .reverse()
    .join('.');
}

/** Without the password, the ciphertext of a name still identifies its field. */
function readPartialName(revision: Revision, value: PdfValue): string | null {
  if (!(value instanceof PdfString)) return null;
  return revision.requiresPassword() ? decodeText(decodeString(value)) : revision.readText(value);
}
