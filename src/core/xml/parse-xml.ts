import type { TaskContext } from '../context';
import { replaceInSlices } from '../text/replace-in-slices';
import { XmlReader } from './xml-reader';
import { isElement, type XmlDocument, type XmlElement, XmlError, type XmlNode } from './xml-tree';

/** The number of characters parsed between two yields. */
const SLICE_LENGTH = 2 ** 16;
/** Retained nodes, attributes and namespace declarations. Each takes up to 200 bytes. */
export const MAX_NODE_COUNT = 500_000;

const DECLARATION_PATTERN =
  /^[ \t\n]*<\?xml(?:[ \t\n]+\w+[ \t\n]*=[ \t\n]*(["'])[-.:\w]*\1){1,3}[ \t\n]*\?>/;

/** Selects what is retained of a document, whose full tree can be ten times its size. */
export interface TreeFilter {
  shouldKeepChildren(element: XmlElement): boolean;
  /** Receives every node inside and including the root. Returns whether it retains the node. */
  indexNode?(node: XmlNode, parent: XmlElement | null): boolean;
}

const FULL_TREE: TreeFilter = { shouldKeepChildren: () => true };

/** Parses well-formed XML in slices. Throws as `XmlReader` does, and past `MAX_NODE_COUNT`. */
export async function parseXml(
  source: string,
  { yieldControl }: Pick<TaskContext, 'yieldControl'>,
  filter = FULL_TREE,
): Promise<XmlDocument> {
  // XML 1.0 §2.11.
  const text = source.includes('\r') ? replaceInSlices(source, /\r\n?/g, () => '\n') : source;
  const reader = new XmlReader(text, DECLARATION_PATTERN.exec(text)?.[0].length ?? 0, null);
  const builder = new TreeBuilder(filter);

  let sliceEnd = SLICE_LENGTH;
  while (reader.offset < text.length) {
    if (reader.offset >= sliceEnd) {
      await yieldControl?.();
      sliceEnd = reader.offset + SLICE_LENGTH;
    }
    const parent = reader.openElement;
    const node = reader.readNode();
    if (node === null) continue;
    if (parent) builder.addNode(node, parent);
    else builder.addTopLevelNode(node);
  }

  const { root, topLevelNodes } = builder;
  if (!root) throw new XmlError('The document has no root element');
  if (reader.openElement) throw new XmlError(`Element ${reader.openElement.name} is not closed`);
  return { root, children: topLevelNodes, text };
}

class TreeBuilder {
  root: XmlElement | null = null;
  readonly topLevelNodes: XmlNode[] = [];
  private nodeCount = 0;
  private lastRetainedStart = -1;

  constructor(private readonly filter: TreeFilter) {}

  addTopLevelNode(node: XmlNode): void {
    if (typeof node === 'string') return;
    this.topLevelNodes.push(node);
    this.countNodes(1);
    if (!isElement(node)) return;
    if (this.root) throw new XmlError(`Second root element at offset ${node.start}`);
    this.root = node;
    this.addNode(node, null);
  }

  addNode(node: XmlNode, parent: XmlElement | null): void {
    const siblings = parent?.children;
    siblings?.push(node);
    const isRetained = this.filter.indexNode?.(node, parent) || Boolean(siblings);
    if (isElement(node)) {
      if (this.filter.shouldKeepChildren(node)) node.children = [];
      if (isRetained || node.children) this.countElement(node);
    } else if (isRetained) {
      this.countNodes(1);
    }
  }

  /** An element retains its ancestors. Those that start before the last one counted are counted. */
  private countElement(element: XmlElement): void {
    let current: XmlElement | null = element;
    for (; current && current.start > this.lastRetainedStart; current = current.parent) {
      const { attributes, scope, parent } = current;
      this.countNodes(1 + attributes.length + (scope === parent?.scope ? 0 : scope.bindings.size));
    }
    this.lastRetainedStart = element.start;
  }

  private countNodes(count: number): void {
    this.nodeCount += count;
    if (this.nodeCount > MAX_NODE_COUNT) throw new XmlError(`Node count exceeds ${MAX_NODE_COUNT}`);
  }
}
