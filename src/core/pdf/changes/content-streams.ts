import type { TaskContext } from '../../context';
import { runStepsAsync } from '../../steps';
import type { Revision } from '../structure/revision';
import { listNames } from '../syntax/names';
import { type PdfDictionary, PdfStream, type PdfValue, toDictionary } from '../syntax/objects';

/**
 * Whether operators that `holders` paint use one of `names`. Signed content can name a missing
 * resource, which then appears when a later revision defines it.
 */
export async function usesResourceName(
  revision: Revision,
  holders: PdfDictionary[],
  names: ReadonlySet<string>,
  { crypto, yieldControl }: TaskContext,
): Promise<boolean> {
  for (const stream of listContentStreams(revision, holders)) {
    const operators = crypto.decodeLatin1(
      await runStepsAsync(revision.decodeStream(stream), yieldControl),
    );
    if (listNames(operators).some((name) => names.has(name))) return true;
    await yieldControl?.();
  }
  return false;
}

/**
 * Lists the streams of operators (ISO 32000-2 §7.8.2) of the given pages and annotations. A stream
 * is selected by where it is used: its own dictionary can claim any type.
 */
function listContentStreams(revision: Revision, holders: PdfDictionary[]): Set<PdfStream> {
  const streams = new Set<PdfStream>();
  const visitedResources = new Set<PdfDictionary | null>();
  // Iteration also visits what is added meanwhile.
  const pendingHolders = new Set(holders);
  for (const holder of pendingHolders) {
    const resources = toDictionary(revision.getInheritedValue(holder, 'Resources'));
    const paintedResources = visitedResources.has(resources)
      ? []
      : listPaintedResources(revision, resources);
    visitedResources.add(resources);
    for (const value of [...listOwnContents(revision, holder), ...paintedResources]) {
      if (value instanceof PdfStream) streams.add(value);
      const dictionary = toDictionary(value);
      if (dictionary) pendingHolders.add(dictionary);
    }
  }
  return streams;
}

/** Page contents, appearances with their states, and the glyph procedures of a Type 3 font. */
function listOwnContents(revision: Revision, holder: PdfDictionary): PdfValue[] {
  const contents = revision.getValue(holder, 'Contents');
  const appearances = listChildren(revision, revision.getValue(holder, 'AP'));
  return [
    ...[contents, ...appearances].flatMap((value) => [value, ...listChildren(revision, value)]),
    ...listChildren(revision, revision.getValue(holder, 'CharProcs')),
  ].filter((value) => value instanceof PdfStream);
}

/** Form XObjects, patterns, soft masks and fonts. */
function listPaintedResources(revision: Revision, resources: PdfDictionary | null): PdfValue[] {
  const listCategory = (key: string): PdfValue[] =>
    listChildren(revision, revision.getValue(resources, key));
  const isImage = (value: PdfValue): boolean =>
    revision.getValue(toDictionary(value), 'Subtype') === 'Image';
  return [
    ...listCategory('XObject').filter((value) => !isImage(value)),
    ...listCategory('Pattern'),
    ...listCategory('Font'),
    ...listCategory('ExtGState')
      .map(toDictionary)
      .flatMap((state) => [
        revision.getValue(revision.getDictionary(state, 'SMask'), 'G'),
        ...revision.getElements(state, 'Font'),
      ]),
  ];
}

/** Returns the resolved elements of an array, or values of a dictionary. */
function listChildren(revision: Revision, parent: PdfValue): PdfValue[] {
  const children = Array.isArray(parent)
    ? parent
    : parent instanceof Map
      ? [...parent.values()]
      : [];
  revision.file.budget.countSteps(children.length);
  return children.map((child) => revision.resolve(child));
}
