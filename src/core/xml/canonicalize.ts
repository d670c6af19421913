import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { TaskContext } from '../context';
import { type CanonicalizationMethod, renderStartTag } from './render-start-tag';
import {
  INITIAL_SCOPE,
  isElement,
  type NamespaceScope,
  type XmlDocument,
  type XmlElement,
  XmlError,
  type XmlNode,
} from './xml-tree';

/** A document or an element, without the subtrees that `isExcluded` selects. */
export interface XmlSubset {
  apex: XmlDocument | XmlElement;
  isExcluded?: (element: XmlElement) => boolean;
}

/** The work that canonicalization may still spend on one document, in characters. */
export interface CanonicalizationBudget {
  remainingLength: number;
}

interface Frame {
  nodes: readonly XmlNode[];
  index: number;
  endTag: string;
  /** The namespace declarations that the output ancestors have rendered. */
  renderedScope: NamespaceScope;
}

/** The number of characters written between two yields. */
const SLICE_LENGTH = 2 ** 17;
/** Charged for each node, since a dropped comment costs time without producing output. */
const NODE_COST = 4;

/** Repeated references and namespace declarations can multiply a small file without bound. */
export function createCanonicalizationBudget(document: XmlDocument): CanonicalizationBudget {
  return { remainingLength: 2 ** 25 + 8 * document.sourceLength };
}

export function consumeBudget(budget: CanonicalizationBudget, length: number): void {
  budget.remainingLength -= length;
  if (budget.remainingLength < 0) throw new XmlError('Referenced content exceeds its size limit');
}

/** Returns the canonical UTF-8 form in parts. Throws `XmlError` when `budget` is used up. */
export async function canonicalize(
  subset: XmlSubset,
  method: CanonicalizationMethod,
  budget: CanonicalizationBudget,
  { yieldControl }: Pick<TaskContext, 'yieldControl'>,
): Promise<Uint8Array[]> {
  consumeBudget(budget, subset.apex.children.length);
  const nodes = 'root' in subset.apex ? listTopLevelNodes(subset.apex, method) : [subset.apex];
  const stack: Frame[] = [{ nodes, index: 0, endTag: '', renderedScope: INITIAL_SCOPE }];
  const parts: Uint8Array[] = [];
  for (;;) {
    const { text, cost } = renderSlice(stack, subset, method);
    consumeBudget(budget, cost);
    parts.push(utf8fromStringLoose(text));
    if (stack.length === 0) return parts;
    await yieldControl?.();
  }
}

/** Canonical XML §2.3: a line feed separates the nodes outside the root element. */
function listTopLevelNodes(document: XmlDocument, method: CanonicalizationMethod): XmlNode[] {
  return document.children
    .filter((node) => method.withComments || typeof node === 'string' || node.type !== 'comment')
    .flatMap((node, index) => (index === 0 ? [node] : ['\n', node]));
}

function renderSlice(
  stack: Frame[],
  { isExcluded }: XmlSubset,
  method: CanonicalizationMethod,
): { text: string; cost: number } {
  const fragments: string[] = [];
  let cost = 0;
  for (let frame; cost < SLICE_LENGTH && (frame = stack[stack.length - 1]);) {
    const node = frame.nodes[frame.index++];
    let fragment = '';
    if (node === undefined) {
      fragment = frame.endTag;
      stack.pop();
    } else if (!isElement(node)) {
      fragment = renderLeaf(node, method);
    } else if (!isExcluded?.(node)) {
      const isApex = stack.length === 1;
      const { text, renderedScope } = renderStartTag(node, isApex, frame.renderedScope, method);
      fragment = text;
      stack.push({ nodes: node.children, index: 0, endTag: `</${node.name}>`, renderedScope });
    }
    fragments.push(fragment);
    cost += fragment.length + NODE_COST;
  }
  return { text: fragments.join(''), cost };
}

const TEXT_ESCAPES = [
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['\r', '&#xD;'],
] as const;

function renderLeaf(node: Exclude<XmlNode, XmlElement>, method: CanonicalizationMethod): string {
  if (typeof node === 'string') return escapeText(node);
  if (node.type === 'comment') return method.withComments ? `<!--${node.text}-->` : '';
  return node.data ? `<?${node.target} ${node.data}?>` : `<?${node.target}?>`;
}

function escapeText(text: string): string {
  // Without a JIT, four native searches are several times faster than one character class.
  if (!(text.includes('&') || text.includes('<') || text.includes('>') || text.includes('\r'))) {
    return text;
  }
  return TEXT_ESCAPES.reduce((result, [from, to]) => result.replaceAll(from, to), text);
}
