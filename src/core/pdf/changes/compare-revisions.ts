import type { TaskContext } from '../../context';
import { createPdfError } from '../budget';
import { getForm, listInteractiveObjects } from '../structure/form';
import { listPageTreeNodes } from '../structure/page-tree';
import { rebuildRevision } from '../structure/rebuild-revision';
import type { Revision } from '../structure/revision';
import { ANNOTATION_CHANGE, type Change, createContentChange } from './change';
import { checkUpdateIsUnambiguous, hasInconsistentUpdate } from './check-update';
import { usesResourceName } from './form-resources';
import { compareCatalogs, compareTrailers } from './compare-catalogs';
import {
  classifyAddedObject,
  classifyRemovedObject,
  compareInteractiveObjects,
  type SignedFieldNames,
} from './compare-interactive-objects';
import { comparePageTreeNodes } from './compare-pages';
import { isReordered, pairInteractiveObjects, reusesFieldName } from './pair-interactive-objects';
import { ValueComparator } from './value-comparator';

/**
 * Lists what `later` changes beyond the harmless. Viewers disagree on a file with a damaged table,
 * so such a file is compared twice: as its table has it, and as a viewer rebuilds it. Throws
 * `malformed_input` when what a viewer shows cannot be determined.
 */
export async function compareRevisions(
  earlier: Revision,
  later: Revision,
  signedFieldNames: SignedFieldNames,
  context: TaskContext,
): Promise<Change[]> {
  const changes = await compareDocuments(earlier, later, signedFieldNames, context);
  if (changes.some(({ type }) => type === 'content')) return changes;
  checkUpdateIsUnambiguous(later, earlier.length);
  if (later.rebuildStatus) return changes;
  if (!later.hasBrokenEntry && !hasInconsistentUpdate(later, earlier.length)) return changes;

  const { file } = later;
  const rebuiltChanges = await compareDocuments(
    earlier.hasBrokenEntry ? rebuildRevision(file, earlier.length) : earlier,
    rebuildRevision(file, later.length),
    signedFieldNames,
    context,
  );
  return [...changes, ...rebuiltChanges];
}

async function compareDocuments(
  earlier: Revision,
  later: Revision,
  signedFieldNames: SignedFieldNames,
  context: TaskContext,
): Promise<Change[]> {
  if (
    !earlier.getCatalog() ||
    [earlier, later].some(({ rebuildStatus }) => rebuildStatus === 'incomplete')
  ) {
    throw createPdfError(
      `The objects of the PDF revision of ${later.length} bytes cannot all be read`,
    );
  }
  const comparator = new ValueComparator(earlier, later);
  const trailerChanges = compareTrailers(comparator);
  if (trailerChanges.length > 0) return trailerChanges;

  const earlierNodes = await listPageTreeNodes(earlier, context);
  const laterNodes = await listPageTreeNodes(later, context);
  if (earlierNodes.length !== laterNodes.length) return [createContentChange('page count')];
  const nodePairs = earlierNodes.map((node, index) => [node, laterNodes[index] ?? node] as const);

  const { counterparts } = comparator;
  counterparts.set(earlier.getCatalog(), later.getCatalog());
  counterparts.set(getForm(earlier), getForm(later));
  for (const [earlierNode, laterNode] of nodePairs) {
    counterparts.set(earlierNode.dictionary, laterNode.dictionary);
  }
  const earlierObjects = listInteractiveObjects(earlier, earlierNodes);
  const laterObjects = listInteractiveObjects(later, laterNodes);
  const { pairs, removed } = pairInteractiveObjects(comparator, earlierObjects, laterObjects);

  const { budget } = later.file;
  const changes = compareCatalogs(comparator);
  for (const [earlierNode, laterNode] of nodePairs) {
    if (changes.some(({ type }) => type === 'content')) return changes;
    changes.push(...comparePageTreeNodes(comparator, earlierNode, laterNode));
    if (budget.isYieldDue()) await context.yieldControl?.();
  }
  for (const pair of pairs) {
    changes.push(
      ...(pair.earlier
        ? compareInteractiveObjects(comparator, pair.earlier, pair.later, signedFieldNames)
        : classifyAddedObject(comparator, pair.later, signedFieldNames)),
    );
    if (budget.isYieldDue()) await context.yieldControl?.();
  }
  for (const object of removed) changes.push(...classifyRemovedObject(comparator, object));

  if (isReordered(earlierObjects, pairs)) changes.push(ANNOTATION_CHANGE);
  if (reusesFieldName(comparator, pairs)) changes.push(ANNOTATION_CHANGE);
  if (
    await usesResourceName(
      earlier,
      comparator.paintedStreams,
      comparator.addedResourceNames,
      context,
    )
  ) {
    changes.push(createContentChange('resource that the content refers to'));
  }
  if (later.lastAmbiguousOffset >= earlier.length) {
    changes.push(createContentChange(`syntax error at ${later.lastAmbiguousOffset}`));
  }
  return changes;
}
