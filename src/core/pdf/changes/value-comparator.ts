import { areBytesEqual } from '../../bytes';
import type { Revision } from '../structure/revision';
import {
  type PdfDictionary,
  PdfReference,
  PdfStream,
  PdfString,
  type PdfValue,
  toArray,
} from '../syntax/objects';
import { decodeString } from '../syntax/strings';
import { type FormResources, listAddedResourceNames, readFormResources } from './form-resources';
import type { UnchangedObjects } from './unchanged-objects';

/** Everything under these keys is painted. */
const PAINTED_KEYS = new Set(['Resources', 'Contents', 'Group', 'AP', 'MK', 'OC', 'OCProperties']);

/** Outlines and actions link to tagging, which signing tools extend. */
const TAGGING_LINK_KEYS = new Set(['SE', 'SD']);

interface Pair {
  earlier: PdfValue;
  later: PdfValue;
  isPainted: boolean;
}

/** Compares values of two revisions deeply, each resolved through its own revision. */
export class ValueComparator {
  /**
   * The pages, fields and annotations that have rules of their own, with their later versions. A
   * link to one is not followed, unless it is painted: one object can have a second role there.
   */
  readonly counterparts = new Map<PdfValue, PdfValue>();
  /** Names that the painted resources gained because they share a dictionary with the form's `/DR`. */
  readonly addedResourceNames = new Set<string>();
  private readonly equalLinkedValues = new Map<PdfValue, PdfValue>();
  private readonly equalPaintedValues = new Map<PdfValue, PdfValue>();
  /** An optional content group is selected by its object number, not by its value. */
  private readonly layerNumbers: Set<number | null>;
  private readonly formResources: FormResources;

  constructor(
    readonly earlier: Revision,
    readonly later: Revision,
    private readonly unchangedObjects: UnchangedObjects | null,
  ) {
    this.layerNumbers = new Set([earlier, later].flatMap(listLayerNumbers));
    this.formResources = readFormResources(later);
  }

  listChangedKeys(
    earlier: PdfDictionary | null,
    later: PdfDictionary | null,
    ignoredKeys: ReadonlySet<string>,
  ): string[] {
    if (this.isUnchangedDictionary(earlier, later, ignoredKeys)) return [];
    return listKeys(earlier, later).filter(
      (key) => !ignoredKeys.has(key) && !this.isEqual(key, earlier?.get(key), later?.get(key)),
    );
  }

  /** Compares two values of the dictionary key `key`. An absent value equals null. */
  isEqual(key: string, earlier: PdfValue = null, later: PdfValue = null): boolean {
    if (earlier === later && typeof earlier !== 'object') return true;
    // The graph can be cyclic and deeper than the call stack, hence a work list.
    const pending: Pair[] = [{ earlier, later, isPainted: PAINTED_KEYS.has(key) }];
    const assumptions: Pair[] = [];
    for (let pair = pending.pop(); pair; pair = pending.pop()) {
      if (this.comparePair(pair, pending, assumptions)) continue;
      for (const { earlier, isPainted } of assumptions) {
        this.getEqualValues(isPainted).delete(earlier);
      }
      return false;
    }
    return true;
  }

  /** A quick proof that `listChangedKeys` finds nothing. False proves nothing. */
  isUnchangedDictionary(
    earlier: PdfDictionary | null,
    later: PdfDictionary | null,
    ignoredKeys: ReadonlySet<string>,
  ): boolean {
    if (!earlier || earlier !== later || !this.unchangedObjects) return false;
    return this.unchangedObjects.areEntriesUnchangedSince(this.earlier, earlier, ignoredKeys);
  }

  private isUnchangedReference(value: PdfValue): boolean {
    if (!(value instanceof PdfReference) || !this.unchangedObjects) return false;
    return this.unchangedObjects.isUnchangedSince(this.earlier, value);
  }

  private getEqualValues(isPainted: boolean): Map<PdfValue, PdfValue> {
    return isPainted ? this.equalPaintedValues : this.equalLinkedValues;
  }

  /** Compares the top level of `pair` and adds its children to `pending`. */
  private comparePair(pair: Pair, pending: Pair[], assumptions: Pair[]): boolean {
    const { isPainted } = pair;
    if (pair.earlier === pair.later && this.isUnchangedReference(pair.earlier)) return true;
    const earlier = this.earlier.resolve(pair.earlier);
    const later = this.later.resolve(pair.later);
    if (earlier !== pair.earlier || later !== pair.later) {
      if (!this.areReferencesCompatible(pair)) return false;
    }
    if (typeof earlier !== 'object' || earlier === null) return earlier === later;
    if (earlier instanceof PdfString) {
      return later instanceof PdfString && this.areStringsEqual(earlier, later);
    }

    const equalValues = this.getEqualValues(isPainted);
    if (equalValues.get(earlier) === later) return true;
    if (!isPainted && this.counterparts.get(earlier) === later) return true;
    equalValues.set(earlier, later);
    assumptions.push({ earlier, later, isPainted });

    const addPair = (earlier: PdfValue = null, later: PdfValue = null, key = ''): void => {
      if (earlier === later && typeof earlier !== 'object') return;
      if (!isPainted && TAGGING_LINK_KEYS.has(key)) return;
      pending.push({ earlier, later, isPainted: isPainted || PAINTED_KEYS.has(key) });
    };
    const { budget } = this.later.file;
    if (Array.isArray(earlier)) {
      if (!Array.isArray(later) || earlier.length !== later.length) return false;
      budget.countSteps(1 + earlier.length);
      earlier.forEach((element, index) => addPair(element, later[index]));
    } else if (earlier instanceof Map) {
      if (!(later instanceof Map)) return false;
      budget.countSteps(1 + earlier.size + later.size);
      for (const key of listKeys(earlier, later)) {
        const addedNames = earlier.has(key)
          ? null
          : listAddedResourceNames(this.formResources, later, key);
        if (addedNames) addedNames.forEach((name) => this.addedResourceNames.add(name));
        else addPair(earlier.get(key), later.get(key), key);
      }
    } else if (earlier instanceof PdfStream) {
      if (!(later instanceof PdfStream) || !this.isDataEqual(earlier, later)) return false;
      budget.countSteps(1 + earlier.dictionary.size + later.dictionary.size);
      for (const key of listKeys(earlier.dictionary, later.dictionary)) {
        // A stream that is written again can correct its length; an update must not break it.
        if (key === 'Length' && earlier !== later) continue;
        addPair(earlier.dictionary.get(key), later.dictionary.get(key), key);
      }
    }
    return true;
  }

  private areReferencesCompatible({ earlier, later }: Pair): boolean {
    const earlierNumber = earlier instanceof PdfReference ? earlier.number : null;
    const laterNumber = later instanceof PdfReference ? later.number : null;
    const isLayer = this.layerNumbers.has(earlierNumber) || this.layerNumbers.has(laterNumber);
    if (isLayer && earlierNumber !== laterNumber) return false;
    return this.earlier.hasWrongGeneration(earlier) === this.later.hasWrongGeneration(later);
  }

  private areStringsEqual(earlier: PdfString, later: PdfString): boolean {
    if (earlier === later) return true;
    this.later.file.budget.countScannedBytes(earlier.end - earlier.start + later.end - later.start);
    const hasSameKey = earlier.owner?.number === later.owner?.number;
    return (
      (hasSameKey && areBytesEqual(decodeString(earlier), decodeString(later))) ||
      areBytesEqual(this.earlier.decryptString(earlier), this.later.decryptString(later))
    );
  }

  private isDataEqual(earlier: PdfStream, later: PdfStream): boolean {
    const earlierSize = this.earlier.getStoredSize(earlier);
    if (earlierSize !== this.later.getStoredSize(later)) return false;
    if (earlier === later) return true;
    this.later.file.budget.countScannedBytes(earlierSize);
    return areBytesEqual(this.earlier.decryptStream(earlier), this.later.decryptStream(later));
  }
}

function listKeys(earlier: PdfDictionary | null, later: PdfDictionary | null): string[] {
  const keys = [...(earlier?.keys() ?? [])];
  if (later === earlier) return keys;
  for (const key of later?.keys() ?? []) if (!earlier?.has(key)) keys.push(key);
  return keys;
}

function listLayerNumbers(revision: Revision): number[] {
  const properties = revision.getDictionary(revision.getCatalog(), 'OCProperties');
  return toArray(revision.getValue(properties, 'OCGs')).flatMap((layer) =>
    layer instanceof PdfReference ? layer.number : [],
  );
}
