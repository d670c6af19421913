import type { TaskContext } from '../context';
import { CanonicalWriter } from './canonical-writer';
import { type CanonicalizationMethod, writeStartTag } from './write-start-tag';
import { XmlReader } from './xml-reader';
import {
  INITIAL_SCOPE,
  isElement,
  type NamespaceScope,
  type XmlDocument,
  type XmlElement,
  XmlError,
  type XmlNode,
} from './xml-tree';

/** What canonicalization may still read and write for one document, in characters. */
export interface CanonicalizationBudget {
  remainingLength: number;
}

export interface CanonicalizationRequest {
  document: XmlDocument & { readonly budget: CanonicalizationBudget };
  /** Absent for the whole document. */
  apex?: XmlElement;
  /** Left out, with their descendants. */
  excludedElements?: readonly XmlElement[];
  method: CanonicalizationMethod;
}

type Context = Pick<TaskContext, 'yieldControl'>;

/** The work between two yields, in characters. */
const SLICE_LENGTH = 2 ** 17;
/** A `SignedInfo` with 100 references has about 100 KB. */
const MAX_COLLECTED_SIZE = 2 ** 22;

/** Repeated references and namespace declarations can multiply a small file without bound. */
export function createCanonicalizationBudget({ text }: XmlDocument): CanonicalizationBudget {
  return { remainingLength: 2 ** 26 + 16 * text.length };
}

export function consumeBudget(budget: CanonicalizationBudget, length: number): void {
  budget.remainingLength -= length;
  if (budget.remainingLength < 0) throw new XmlError('Referenced content exceeds its size limit');
}

/** Returns the canonical form of a small element. For content, use `streamCanonicalForm`. */
export async function canonicalize(
  request: CanonicalizationRequest,
  context: Context,
): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  let size = 0;
  await streamCanonicalForm(request, context, (part) => {
    size += part.length;
    if (size > MAX_COLLECTED_SIZE) {
      throw new XmlError(`Canonical form exceeds ${MAX_COLLECTED_SIZE} bytes`);
    }
    parts.push(part);
  });
  return parts;
}

/** Hands the canonical UTF-8 form to `onPart`. Throws `XmlError` when the budget is used up. */
export async function streamCanonicalForm(
  request: CanonicalizationRequest,
  context: Context,
  onPart: (part: Uint8Array) => void,
): Promise<void> {
  const { document, apex, method } = request;
  const writer = new CanonicalWriter((part) => {
    consumeBudget(document.budget, part.length);
    onPart(part);
  });
  for (const node of apex ? [apex] : listTopLevelNodes(document, method)) {
    if (isElement(node)) await writeElement(writer, node, request, context);
    else writeLeaf(writer, node, method);
  }
  writer.flush();
}

/** Canonical XML §2.3: a line feed separates the nodes outside the root element. */
function listTopLevelNodes(
  document: CanonicalizationRequest['document'],
  method: CanonicalizationMethod,
): XmlNode[] {
  consumeBudget(document.budget, document.children.length);
  return document.children
    .filter((node) => method.withComments || typeof node === 'string' || node.type !== 'comment')
    .flatMap((node, index) => (index === 0 ? [node] : ['\n', node]));
}

/** Reads `apex` from the source again, since the tree may not hold its descendants. */
async function writeElement(
  writer: CanonicalWriter,
  apex: XmlElement,
  { document, excludedElements = [], method }: CanonicalizationRequest,
  { yieldControl }: Context,
): Promise<void> {
  const { budget } = document;
  const reader = new XmlReader(document.text, apex.start, apex.parent);
  const exclusionEnds = new Map(excludedElements.map(({ start, end }) => [start, end]));
  /** For each open element, the namespace declarations that it and its ancestors have written. */
  const writtenScopes: NamespaceScope[] = [];

  let sliceEnd = budget.remainingLength - SLICE_LENGTH;
  while (reader.offset < apex.end) {
    const { offset, openElement } = reader;
    const exclusionEnd = exclusionEnds.get(offset);
    if (exclusionEnd !== undefined) {
      reader.offset = exclusionEnd;
      continue;
    }
    const node = reader.readNode();
    consumeBudget(budget, reader.offset - offset);

    if (node === null) {
      writer.writeMarkup(`</${openElement?.name}>`);
      writtenScopes.pop();
    } else if (!isElement(node)) {
      writeLeaf(writer, node, method);
    } else {
      const outerScope = writtenScopes[writtenScopes.length - 1] ?? INITIAL_SCOPE;
      const scope = writeStartTag(writer, node, offset === apex.start, outerScope, method);
      if (reader.openElement === node) writtenScopes.push(scope);
      else writer.writeMarkup(`</${node.name}>`);
    }

    if (budget.remainingLength < sliceEnd) {
      await yieldControl?.();
      sliceEnd = budget.remainingLength - SLICE_LENGTH;
    }
  }
}

function writeLeaf(
  writer: CanonicalWriter,
  node: Exclude<XmlNode, XmlElement>,
  method: CanonicalizationMethod,
): void {
  if (typeof node === 'string') {
    writer.writeText(node);
  } else if (node.type === 'instruction') {
    writer.writeMarkup(node.data ? `<?${node.target} ${node.data}?>` : `<?${node.target}?>`);
  } else if (method.withComments) {
    writer.writeMarkup(`<!--${node.text}-->`);
  }
}
