import type { TaskContext } from '../../context';
import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { createPdfError } from '../budget';
import { type PdfDictionary, type PdfValue, toArray, toDictionary } from '../syntax/objects';
import type { Revision } from './revision';

const STEPS_PER_NODE = 24;

interface PendingNode {
  value: PdfValue;
  parent: PdfDictionary | null;
  depth: number;
}

export interface PageTreeNode {
  dictionary: PdfDictionary;
  depth: number;
  isPage: boolean;
  /** `/Parent`, through which attributes are inherited, is not the node that lists it. */
  hasForeignParent: boolean;
}

/** Lists the page tree in document order. A kid that is not a dictionary is an empty page. */
export async function listPageTreeNodes(
  revision: Revision,
  context: TaskContext,
): Promise<PageTreeNode[]> {
  const { budget } = revision.file;
  const nodes: PageTreeNode[] = [];
  const pending: PendingNode[] = [
    { value: revision.getCatalog()?.get('Pages') ?? null, parent: null, depth: 1 },
  ];
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { depth } = next;
    if (depth > MAX_STRUCTURE_DEPTH) {
      throw createPdfError(`PDF page tree depth exceeds ${MAX_STRUCTURE_DEPTH}`);
    }
    const dictionary = toDictionary(revision.resolve(next.value)) ?? new Map();
    const kids = revision.getValue(dictionary, 'Kids');
    const hasForeignParent = revision.getValue(dictionary, 'Parent') !== next.parent;
    nodes.push({ dictionary, depth, isPage: kids === null, hasForeignParent });
    for (const value of [...toArray(kids)].reverse()) {
      budget.countSteps(STEPS_PER_NODE);
      pending.push({ value, parent: dictionary, depth: depth + 1 });
    }
    if (budget.isYieldDue()) await context.yieldControl?.();
  }
  return nodes;
}
