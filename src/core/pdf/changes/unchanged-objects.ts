import { readOrNull } from '../../asn1/read-or-null';
import type { Revision } from '../structure/revision';
import { type PdfDictionary, PdfReference, PdfStream, type PdfValue } from '../syntax/objects';

/**
 * Finds the values that no update can reach, and that are therefore equal in every revision. Each
 * object is read once, however many revisions are compared. A negative answer proves nothing: the
 * caller then compares the value in full.
 */
export class UnchangedObjects {
  private readonly resultsByNumber = new Map<number, boolean>();
  private readonly resultsByDictionary = new Map<PdfDictionary, boolean>();

  constructor(
    private readonly firstRevision: Revision,
    updatedNumbers: number[],
  ) {
    for (const objectNumber of updatedNumbers) this.resultsByNumber.set(objectNumber, false);
  }

  /** Whether every object that `value` refers to, at any distance, is unchanged. */
  hasValue(value: PdfValue): boolean {
    const objectNumbers: number[] = [];
    this.collectObjectNumbers(value, objectNumbers);
    return this.hasObjects(objectNumbers);
  }

  /** Like `hasValue`. The result is cached, so pass the same `ignoredKeys` for one `dictionary`. */
  hasEntries(dictionary: PdfDictionary, ignoredKeys: ReadonlySet<string>): boolean {
    let result = this.resultsByDictionary.get(dictionary);
    if (result === undefined) {
      const objectNumbers: number[] = [];
      dictionary.forEach((value, key) => {
        if (!ignoredKeys.has(key)) this.collectObjectNumbers(value, objectNumbers);
      });
      result = this.hasObjects(objectNumbers);
      this.resultsByDictionary.set(dictionary, result);
    }
    return result;
  }

  private collectObjectNumbers(value: PdfValue, objectNumbers: number[]): void {
    if (value instanceof PdfReference) objectNumbers.push(value.number);
    else if (value instanceof Map || Array.isArray(value)) {
      this.firstRevision.file.budget.countSteps(value instanceof Map ? value.size : value.length);
      value.forEach((child: PdfValue) => this.collectObjectNumbers(child, objectNumbers));
    }
  }

  /** An object counts as unchanged during the search, which ends cycles, and not after a failure. */
  private hasObjects(pendingNumbers: number[]): boolean {
    const { resultsByNumber } = this;
    const visitedNumbers: number[] = [];
    const isUnchanged = readOrNull(() => {
      for (let next = pendingNumbers.pop(); next !== undefined; next = pendingNumbers.pop()) {
        const result = resultsByNumber.get(next);
        if (result === false) return false;
        if (result) continue;
        resultsByNumber.set(next, true);
        visitedNumbers.push(next);
        if (!this.collectDependencies(next, pendingNumbers)) return false;
      }
      return true;
    });
    if (isUnchanged) return true;
    for (const objectNumber of visitedNumbers) resultsByNumber.set(objectNumber, false);
    return false;
  }

  /**
   * Adds the objects that the value of `objectNumber` depends on. Returns false when appended bytes
   * alone can change it: a missing object can appear, and a stream of wrong length can grow.
   */
  private collectDependencies(objectNumber: number, objectNumbers: number[]): boolean {
    const object = this.firstRevision.getObject(objectNumber);
    if (!object) return false;
    const { value, references, streamNumber } = object;
    for (const reference of references) objectNumbers.push(reference.number);
    if (streamNumber !== null) objectNumbers.push(streamNumber);
    return !(value instanceof PdfStream) || this.firstRevision.hasCorrectLength(value);
  }
}

/**
 * Returns null unless each of `revisions` extends the cross-reference sections of the first. Only
 * then do the added sections list every object that is replaced, freed or new.
 */
export function findUnchangedObjects(revisions: Revision[]): UnchangedObjects | null {
  const [firstRevision] = revisions;
  if (!firstRevision) return null;
  const firstSections = firstRevision.sections;
  // A section determines the chain behind it, so the newest one stands for all.
  const isExtension = ({ sections }: Revision): boolean =>
    sections.at(-firstSections.length) === firstSections[0];
  if (!revisions.every(isExtension)) return null;
  const addedSections = new Set(
    revisions.flatMap(({ sections }) => sections.slice(0, -firstSections.length)),
  );
  const updatedNumbers = [...addedSections].flatMap((section) => section.listObjectNumbers());
  return new UnchangedObjects(firstRevision, updatedNumbers);
}
