import type { TaskContext } from '../../context';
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
const IGNORED_PAGE_KEYS_AND_PARENT = new Set([...IGNORED_PAGE_KEYS, 'Parent']);

/** Compares two page trees of the same size, without their annotations, up to the first change. */
export async function comparePageTrees(
  comparator: ValueComparator,
  earlierNodes: PageTreeNode[],
  laterNodes: PageTreeNode[],
  context: TaskContext,
): Promise<Change[]> {
  const { budget } = comparator.later.file;
  for (const [index, earlier] of earlierNodes.entries()) {
    const later = laterNodes[index];
    if (!later || !hasSamePosition(earlier, later)) return [createContentChange('page tree')];
    if (!isUnchangedPage(comparator, earlier, later)) {
      const changes = compareNodes(comparator, earlier, later);
      if (changes.length > 0) return changes;
    }
    if (budget.isYieldDue()) await context.yieldControl?.();
  }
  return [];
}

function hasSamePosition(earlier: PageTreeNode, later: PageTreeNode): boolean {
  return (
    earlier.depth === later.depth &&
    earlier.isPage === later.isPage &&
    earlier.hasAmbiguousLink === later.hasAmbiguousLink
  );
}

/** The `/Parent` of such a page is the node that lists it, which is compared on its own. */
function isUnchangedPage(
  comparator: ValueComparator,
  earlier: PageTreeNode,
  later: PageTreeNode,
): boolean {
  const hasPlainParent =
    !earlier.hasForeignParent && !later.hasForeignParent && !later.hasAmbiguousLink;
  return (
    earlier.isPage &&
    hasPlainParent &&
    comparator.isUnchangedDictionary(
      earlier.dictionary,
      later.dictionary,
      IGNORED_PAGE_KEYS_AND_PARENT,
    )
  );
}

function compareNodes(
  comparator: ValueComparator,
  earlier: PageTreeNode,
  later: PageTreeNode,
): Change[] {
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
