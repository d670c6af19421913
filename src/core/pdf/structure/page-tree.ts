import type { TaskContext } from '../../context';
import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { createPdfError } from '../budget';
import { type PdfDictionary, type PdfValue, toDictionary } from '../syntax/objects';
import type { Revision } from './revision';

const STEPS_PER_NODE = 24;

export interface PageTreeNode {
  dictionary: PdfDictionary;
  depth: number;
  isPage: boolean;
  /** `/Parent`, through which attributes are inherited, is not the node that lists it. */
  hasForeignParent: boolean;
  /** Only some viewers follow the link to it, or its `/Parent`. */
  hasAmbiguousLink: boolean;
}

interface PendingNode {
  value: PdfValue;
  parent: PdfDictionary | null;
  depth: number;
}

/** Each revision is compared with the one before it and the one after it. */
const nodesByRevision = new WeakMap<Revision, PageTreeNode[]>();

/** Lists the page tree in document order. A kid that is not a dictionary is an empty page. */
export async function listPageTreeNodes(
  revision: Revision,
  context: TaskContext,
): Promise<PageTreeNode[]> {
  const nodes = nodesByRevision.get(revision) ?? (await readPageTree(revision, context));
  nodesByRevision.set(revision, nodes);
  return nodes;
}

async function readPageTree(revision: Revision, context: TaskContext): Promise<PageTreeNode[]> {
  const { budget } = revision.file;
  const nodes: PageTreeNode[] = [];
  const pending: PendingNode[] = [
    { value: revision.getCatalog()?.get('Pages') ?? null, parent: null, depth: 1 },
  ];
  for (let next = pending.pop(); next; next = pending.pop()) {
    const { value, parent, depth } = next;
    if (depth > MAX_STRUCTURE_DEPTH) {
      throw createPdfError(`PDF page tree depth exceeds ${MAX_STRUCTURE_DEPTH}`);
    }
    const dictionary = toDictionary(revision.resolve(value)) ?? new Map();
    const kids = revision.getValue(dictionary, 'Kids');
    const parentLink = dictionary.get('Parent') ?? null;
    nodes.push({
      dictionary,
      depth,
      isPage: kids === null,
      hasForeignParent: revision.resolve(parentLink) !== parent,
      hasAmbiguousLink: revision.isAmbiguousLink(value) || revision.hasWrongGeneration(parentLink),
    });
    if (Array.isArray(kids)) {
      budget.countSteps(kids.length * STEPS_PER_NODE);
      for (const kid of [...kids].reverse()) {
        pending.push({ value: kid, parent: dictionary, depth: depth + 1 });
      }
    }
    if (budget.isYieldDue()) await context.yieldControl?.();
  }
  return nodes;
}
