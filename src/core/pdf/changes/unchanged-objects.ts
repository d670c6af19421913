import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { readOrNull } from '../../read-or-null';
import { Revision } from '../structure/revision';
import { type PdfDictionary, PdfReference, PdfStream, type PdfValue } from '../syntax/objects';
import { findPlainStreamEnd } from '../syntax/plain-stream';

/** The required length of a value that is missing, unreadable, cyclic or too deep. */
const UNKNOWN = Infinity;

/**
 * Finds the values that no update after a given revision can reach, which are therefore equal in
 * that revision and in every later one. Each object is read once, however many revisions there are.
 *
 * The required length of a value is the length of the file from which it is as in the last revision.
 * It covers the bytes of every object that the value leads to, and the last update that lists each.
 */
export class UnchangedObjects {
  private readonly lengthsByNumber = new Map<number, number>();
  private readonly lengthsByIgnoredKeys = new Map<
    ReadonlySet<string>,
    Map<PdfDictionary, number>
  >();

  constructor(
    private readonly lastRevision: Revision,
    /** By object number, the length of the last revision that adds a cross-reference entry for it. */
    private readonly updateLengths: ReadonlyMap<number, number>,
  ) {}

  /** False proves nothing: the caller then compares the value in full. */
  isUnchangedSince({ length }: Revision, reference: PdfReference): boolean {
    return this.getObjectLength(reference.number, 0) <= length;
  }

  /** Like `isUnchangedSince`, for every reference in the entries of `dictionary`. */
  areEntriesUnchangedSince(
    { length }: Revision,
    dictionary: PdfDictionary,
    ignoredKeys: ReadonlySet<string>,
  ): boolean {
    let lengths = this.lengthsByIgnoredKeys.get(ignoredKeys);
    if (!lengths) this.lengthsByIgnoredKeys.set(ignoredKeys, (lengths = new Map()));
    const requiredLength = lengths.get(dictionary) ?? this.measureEntries(dictionary, ignoredKeys);
    lengths.set(dictionary, requiredLength);
    return requiredLength <= length;
  }

  private measureEntries(dictionary: PdfDictionary, ignoredKeys: ReadonlySet<string>): number {
    const references: PdfReference[] = [];
    dictionary.forEach((value, key) => {
      if (typeof value === 'object' && !ignoredKeys.has(key)) collectReferences(value, references);
    });
    return this.measureReferences(references, 0);
  }

  private measureReferences(references: PdfReference[], depth: number): number {
    this.lastRevision.file.budget.countSteps(references.length);
    let requiredLength = 0;
    for (const { number } of references) {
      requiredLength = Math.max(requiredLength, this.getObjectLength(number, depth));
      if (requiredLength === UNKNOWN) break;
    }
    return requiredLength;
  }

  private getObjectLength(objectNumber: number, depth: number): number {
    let requiredLength = this.lengthsByNumber.get(objectNumber);
    if (requiredLength === undefined) {
      if (depth > MAX_STRUCTURE_DEPTH) return UNKNOWN;
      this.lengthsByNumber.set(objectNumber, UNKNOWN);
      const contentLength = readOrNull(
        () => this.measurePlainStream(objectNumber) ?? this.measureObject(objectNumber, depth + 1),
      );
      const updateLength = this.updateLengths.get(objectNumber) ?? 0;
      requiredLength = Math.max(contentLength ?? UNKNOWN, updateLength);
      this.lengthsByNumber.set(objectNumber, requiredLength);
    }
    return requiredLength;
  }

  private measurePlainStream(objectNumber: number): number | null {
    const entry = this.lastRevision.getEntry(objectNumber);
    if (entry?.type !== 'direct') return null;
    return findPlainStreamEnd(this.lastRevision.bytes, entry.offset, objectNumber);
  }

  private measureObject(objectNumber: number, depth: number): number {
    const object = this.lastRevision.getObject(objectNumber);
    if (!object) return UNKNOWN;
    const { value, references, streamNumber } = object;
    // A stream whose /Length is wrong ends at the next keyword, which an update can supply.
    const end = value instanceof PdfStream ? this.lastRevision.getStatedEnd(value) : object.end;
    return Math.max(
      end ?? UNKNOWN,
      streamNumber === null ? 0 : this.getObjectLength(streamNumber, depth),
      references.length === 0 ? 0 : this.measureReferences(references, depth),
    );
  }
}

/**
 * Takes `revisions` in order of length. Returns null unless each extends the cross-reference sections
 * of the one before: only then do the added sections list every replaced, freed or new object.
 */
export function findUnchangedObjects(revisions: Revision[]): UnchangedObjects | null {
  const updateLengths = new Map<number, number>();
  let [previous] = revisions;
  if (!previous) return null;
  for (const revision of revisions) {
    const addedCount = revision.sections.length - previous.sections.length;
    // A section determines the chain behind it, so the newest one stands for all.
    if (revision.sections[addedCount] !== previous.sections[0]) return null;
    for (const section of revision.sections.slice(0, addedCount)) {
      for (const number of section.listObjectNumbers()) updateLengths.set(number, revision.length);
    }
    previous = revision;
  }
  // A copy, since a revision records the damage in what is read, and this reads more than is shown.
  const lastRevision = new Revision(previous.file, previous.length, previous.sections);
  return new UnchangedObjects(lastRevision, updateLengths);
}

function collectReferences(value: PdfValue, references: PdfReference[]): void {
  if (value instanceof PdfReference) references.push(value);
  else if (value instanceof Map || Array.isArray(value)) {
    value.forEach((child: PdfValue) => collectReferences(child, references));
  }
}
