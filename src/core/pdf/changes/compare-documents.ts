import type { TaskContext } from '../../context';
import { runStepsAsync } from '../../steps';
import { getForm, listInteractiveObjects } from '../structure/form';
import { listPageTreeNodes } from '../structure/page-tree';
import { ANNOTATION_CHANGE, type Change, createContentChange } from './change';
import { compareCatalogs, compareTrailers } from './compare-catalogs';
import {
  classifyAddedObject,
  classifyRemovedObject,
  compareInteractiveObjects,
  type SignedFieldNames,
} from './compare-interactive-objects';
import { comparePageTrees } from './compare-pages';
import { usesResourceName } from './content-streams';
import {
  type InteractivePairs,
  isReordered,
  listReusedFieldNames,
  pairInteractiveObjects,
} from './pair-interactive-objects';
import type { ValueComparator } from './value-comparator';

/** Compares everything that a viewer reaches from the trailers of two revisions. */
export async function compareDocuments(
  comparator: ValueComparator,
  signedFieldNames: SignedFieldNames,
  context: TaskContext,
): Promise<Change[]> {
  const { earlier, later, counterparts, addedResourceNames } = comparator;
  const trailerChanges = compareTrailers(comparator);
  if (trailerChanges.length > 0) return trailerChanges;

  const earlierNodes = await listPageTreeNodes(earlier, context);
  const laterNodes = await listPageTreeNodes(later, context);
  if (earlierNodes.length !== laterNodes.length) return [createContentChange('page count')];

  counterparts.set(earlier.getCatalog(), later.getCatalog());
  counterparts.set(getForm(earlier), getForm(later));
  earlierNodes.forEach(({ dictionary }, index) =>
    counterparts.set(dictionary, laterNodes[index]?.dictionary ?? null),
  );
  const earlierObjects = await runStepsAsync(
    listInteractiveObjects(earlier, earlierNodes),
    context.yieldControl,
  );
  const laterObjects = await runStepsAsync(
    listInteractiveObjects(later, laterNodes),
    context.yieldControl,
  );
  const interactivePairs = pairInteractiveObjects(comparator, earlierObjects, laterObjects);

  const changes = [
    ...compareCatalogs(comparator),
    ...(await comparePageTrees(comparator, earlierNodes, laterNodes, context)),
  ];
  if (changes.some(({ type }) => type === 'content')) return changes;
  const interactiveChanges = await compareInteractivePairs(
    comparator,
    interactivePairs,
    signedFieldNames,
    context,
  );
  if (isReordered(earlierObjects, interactivePairs.pairs)) changes.push(ANNOTATION_CHANGE);

  if (addedResourceNames.size > 0) {
    const holders = [...earlierNodes, ...earlierObjects].map(({ dictionary }) => dictionary);
    if (await usesResourceName(earlier, holders, addedResourceNames, context)) {
      changes.push(createContentChange('resource that the content refers to'));
    }
  }
  if (later.lastAmbiguousOffset >= earlier.length) {
    changes.push(createContentChange(`syntax error at ${later.lastAmbiguousOffset}`));
  }
  return [...changes, ...interactiveChanges];
}

async function compareInteractivePairs(
  comparator: ValueComparator,
  { pairs, removed }: InteractivePairs,
  signedFieldNames: SignedFieldNames,
  context: TaskContext,
): Promise<Change[]> {
  const changes = removed.flatMap((object) => classifyRemovedObject(comparator, object));
  for (const { earlier, later } of pairs) {
    changes.push(
      ...(earlier
        ? compareInteractiveObjects(comparator, earlier, later, signedFieldNames)
        : classifyAddedObject(comparator, later, signedFieldNames)),
    );
    if (comparator.later.file.budget.isYieldDue()) await context.yieldControl?.();
  }
  for (const fieldName of listReusedFieldNames(comparator, pairs)) {
    changes.push({ type: 'annotations', fieldName });
  }
  return changes;
}
