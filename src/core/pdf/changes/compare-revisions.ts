import type { TaskContext } from '../../context';
import { createPdfError } from '../budget';
import { rebuildRevision } from '../structure/rebuild-revision';
import type { Revision } from '../structure/revision';
import type { Change } from './change';
import { checkUpdateIsUnambiguous, hasInconsistentUpdate } from './check-update';
import { compareDocuments } from './compare-documents';
import type { SignedFieldNames } from './compare-interactive-objects';
import type { UnchangedObjects } from './unchanged-objects';
import { ValueComparator } from './value-comparator';

export interface RevisionPair {
  earlier: Revision;
  later: Revision;
  signedFieldNames: SignedFieldNames;
  unchangedObjects: UnchangedObjects | null;
}

/**
 * Lists what `later` changes beyond the harmless. Viewers disagree on a file with a damaged table,
 * so such a file is compared twice: as its table has it, and as a viewer rebuilds it. Throws
 * `malformed_input` when what a viewer shows cannot be determined.
 */
export async function compareRevisions(
  pair: RevisionPair,
  context: TaskContext,
): Promise<Change[]> {
  const { earlier, later, signedFieldNames } = pair;
  const changes = await compareDocuments(createComparator(pair), signedFieldNames, context);
  if (changes.some(({ type }) => type === 'content')) return changes;
  checkUpdateIsUnambiguous(later, earlier.length);
  if (later.rebuildStatus) return changes;
  if (!later.hasBrokenEntry && !hasInconsistentUpdate(later, earlier.length)) return changes;

  const { file } = later;
  const rebuiltComparator = createComparator({
    earlier: earlier.hasBrokenEntry ? rebuildRevision(file, earlier.length) : earlier,
    later: rebuildRevision(file, later.length),
    unchangedObjects: null,
  });
  return [...changes, ...(await compareDocuments(rebuiltComparator, signedFieldNames, context))];
}

function createComparator({
  earlier,
  later,
  unchangedObjects,
}: Omit<RevisionPair, 'signedFieldNames'>): ValueComparator {
  const isIncomplete = [earlier, later].some(({ rebuildStatus }) => rebuildStatus === 'incomplete');
  if (isIncomplete || !earlier.getCatalog()) {
    throw createPdfError(
      `The objects of the PDF revision of ${later.length} bytes cannot all be read`,
    );
  }
  return new ValueComparator(earlier, later, unchangedObjects);
}
