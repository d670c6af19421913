import { getFieldName, type InteractiveObject } from '../structure/form';
import type { ValueComparator } from './value-comparator';

export interface InteractivePairs {
  /** In the order of the later revision. `earlier` is undefined for an added object. */
  pairs: { earlier: InteractiveObject | undefined; later: InteractiveObject }[];
  removed: InteractiveObject[];
}

/** Pairs objects by number, then the remaining ones by value, and records them as counterparts. */
export function pairInteractiveObjects(
  comparator: ValueComparator,
  earlierObjects: InteractiveObject[],
  laterObjects: InteractiveObject[],
): InteractivePairs {
  const unpaired = new Set(earlierObjects);
  const earlierByNumber = new Map(earlierObjects.map((object) => [object.objectNumber, object]));
  earlierByNumber.delete(null);
  const earlierByLater = new Map<InteractiveObject, InteractiveObject>();
  const addPair = (earlier: InteractiveObject | undefined, later: InteractiveObject): void => {
    if (!earlier || !unpaired.delete(earlier)) return;
    earlierByLater.set(later, earlier);
    comparator.counterparts.set(earlier.dictionary, later.dictionary);
  };
  const findEqualObject = (later: InteractiveObject): InteractiveObject | undefined => {
    for (const earlier of unpaired) {
      if (comparator.isEqual('Annots', earlier.dictionary, later.dictionary)) return earlier;
    }
    return undefined;
  };

  for (const later of laterObjects) addPair(earlierByNumber.get(later.objectNumber), later);
  for (const later of laterObjects) {
    if (!earlierByLater.has(later)) addPair(findEqualObject(later), later);
  }
  return {
    pairs: laterObjects.map((later) => ({ earlier: earlierByLater.get(later), later })),
    removed: [...unpaired],
  };
}

/** The order of annotations decides which one is painted on top. */
export function isReordered(
  earlierObjects: InteractiveObject[],
  pairs: InteractivePairs['pairs'],
): boolean {
  return pairs
    .flatMap(({ earlier }) => (earlier?.pageIndexes.length ? earlier : []))
    .some((object, index) => object !== earlierObjects[index]);
}

/** Viewers give fields of the same name one value, so a new field can change an existing one. */
export function listReusedFieldNames(
  { later: revision }: ValueComparator,
  pairs: InteractivePairs['pairs'],
): string[] {
  const addedNames = new Set(
    pairs.flatMap(({ earlier, later }) =>
      earlier ? [] : getFieldName(revision, later.dictionary),
    ),
  );
  if (addedNames.size === 0) return [];
  return pairs
    .filter(
      ({ earlier, later }) =>
        earlier && (revision.getInheritedValue(later.dictionary, 'FT') ?? 'Sig') !== 'Sig',
    )
    .map(({ later }) => getFieldName(revision, later.dictionary))
    .filter((name) => addedNames.has(name));
}
