import type { PageTreeNode } from '../structure/page-tree';
import type { Revision } from '../structure/revision';
import type { PdfDictionary, PdfValue } from '../syntax/objects';
import { type Change, createContentChange, METADATA_KEYS } from './change';
import type { ValueComparator } from './value-comparator';

/** Signing tools copy these from the page tree into the page that they change. */
const INHERITABLE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

const TAGGING_KEYS = ['StructParents', 'Tabs'];
const IGNORED_PAGE_KEYS = new Set(['Annots', ...METADATA_KEYS, ...TAGGING_KEYS]);
const IGNORED_BRANCH_KEYS = new Set(['Kids', ...METADATA_KEYS]);

/** Compares two nodes at the same position of the page tree, without their annotations. */
export function comparePageTreeNodes(
  comparator: ValueComparator,
  earlier: PageTreeNode,
  later: PageTreeNode,
): Change[] {
  if (earlier.depth !== later.depth || earlier.isPage !== later.isPage) {
    return [createContentChange('page tree')];
  }
  const ignoredKeys = earlier.isPage ? IGNORED_PAGE_KEYS : IGNORED_BRANCH_KEYS;
  const changedKeys = comparator.listChangedKeys(earlier.dictionary, later.dictionary, ignoredKeys);
  const hasAttributeChanged = (key: string): boolean =>
    !comparator.isEqual(
      key,
      getPageAttribute(comparator.earlier, earlier.dictionary, key),
      getPageAttribute(comparator.later, later.dictionary, key),
    );
  const attributeKeys = INHERITABLE_KEYS.filter(
    (key) => later.hasForeignParent || changedKeys.includes(key),
  );
  return [
    ...changedKeys.filter((key) => !INHERITABLE_KEYS.includes(key)),
    ...attributeKeys.filter(hasAttributeChanged),
  ].map((key) => createContentChange(`page /${key}`));
}

function getPageAttribute(revision: Revision, page: PdfDictionary, key: string): PdfValue {
  const value = revision.getInheritedValue(page, key);
  if (key === 'CropBox') return value ?? revision.getInheritedValue(page, 'MediaBox');
  return key === 'Rotate' ? (value ?? 0) : value;
}
