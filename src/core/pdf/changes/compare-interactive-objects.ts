import { getFieldName, type InteractiveObject } from '../structure/form';
import type { Revision } from '../structure/revision';
import { type PdfDictionary, type PdfValue, toNumber } from '../syntax/objects';
import { ANNOTATION_CHANGE, type Change, createContentChange } from './change';
import { hasGeneratedAppearanceChanged } from './generated-appearance';
import type { ValueComparator } from './value-comparator';

/** Links and tagging. The objects under `Kids` are compared on their own. */
const IGNORED_KEYS = new Set(['Kids', 'P', 'StructParent', 'Type']);
const VALUE_KEYS = new Set(['V', 'RV', 'I', 'AP', 'AS', 'DA', 'MK', 'M']);
/** The bits that a signature sets when it locks a field. */
const LOCK_FLAGS: Record<string, number> = { Ff: 0x01, F: 0x40 | 0x80 };
const HIDDEN_FLAG = 0x02;

/** The names of the signature fields that a later signer or verified timestamp answers for. */
export type SignedFieldNames = ReadonlySet<string>;

/** How the two versions of one field or annotation differ. */
interface Difference {
  earlier: PdfDictionary;
  later: PdfDictionary;
  changedKeys: string[];
  /** It is listed by other pages. */
  hasMoved: boolean;
}

export function classifyAddedObject(
  { later }: ValueComparator,
  object: InteractiveObject,
  signedFieldNames: SignedFieldNames,
): Change[] {
  const { dictionary } = object;
  const isContainer = object.pageIndexes.length === 0 && !dictionary.has('Rect');
  const fieldType = later.getInheritedValue(dictionary, 'FT');
  if (isContainer && fieldType === null && !dictionary.has('V')) return [];
  if (fieldType !== 'Sig') return [ANNOTATION_CHANGE];
  const isHarmless =
    isContainer ||
    isInvisibleWidget(later, dictionary) ||
    isSignedWidget(later, dictionary, signedFieldNames);
  return isHarmless ? [] : [ANNOTATION_CHANGE];
}

export function classifyRemovedObject(
  { earlier }: ValueComparator,
  { dictionary }: InteractiveObject,
): Change[] {
  const fieldType = earlier.getInheritedValue(dictionary, 'FT');
  if (fieldType === null) return [ANNOTATION_CHANGE];
  const isEmptySignatureField =
    fieldType === 'Sig' && earlier.getInheritedValue(dictionary, 'V') === null;
  return [isEmptySignatureField ? ANNOTATION_CHANGE : createContentChange('removed field')];
}

export function compareInteractiveObjects(
  comparator: ValueComparator,
  earlierObject: InteractiveObject,
  laterObject: InteractiveObject,
  signedFieldNames: SignedFieldNames,
): Change[] {
  const [earlier, later] = [earlierObject.dictionary, laterObject.dictionary];
  const fieldType = comparator.earlier.getInheritedValue(earlier, 'FT');
  if (fieldType !== comparator.later.getInheritedValue(later, 'FT')) {
    return [createContentChange('field type')];
  }
  if (earlierObject.ambiguousLinkCount !== laterObject.ambiguousLinkCount) {
    return [createContentChange('link to a field or annotation')];
  }
  const difference: Difference = {
    earlier,
    later,
    changedKeys: comparator
      .listChangedKeys(earlier, later, IGNORED_KEYS)
      .filter((key) => !isLockingChange(comparator, earlier, later, key)),
    hasMoved: earlierObject.pageIndexes.join() !== laterObject.pageIndexes.join(),
  };

  if (fieldType === null) {
    return classifyAnnotationDifference(comparator, difference, earlierObject.isInFieldTree);
  }
  if (earlierObject.isInFieldTree && !laterObject.isInFieldTree) {
    return [createContentChange('removed field')];
  }
  return fieldType === 'Sig'
    ? classifySignatureDifference(comparator, difference, signedFieldNames)
    : classifyFieldDifference(comparator, difference);
}

/** In the field tree, an object without a type is a parent from which fields inherit. */
function classifyAnnotationDifference(
  comparator: ValueComparator,
  { earlier, later, changedKeys, hasMoved }: Difference,
  isInFieldTree: boolean,
): Change[] {
  if (
    changedKeys.length === 0 &&
    !hasMoved &&
    !hasGeneratedAppearanceChanged(comparator, earlier, later)
  ) {
    return [];
  }
  if (!isInFieldTree) return [ANNOTATION_CHANGE];
  return [{ type: 'annotations', fieldName: getFieldName(comparator.earlier, earlier) }];
}

function classifyFieldDifference(
  comparator: ValueComparator,
  { earlier, later, changedKeys, hasMoved }: Difference,
): Change[] {
  const types: ('annotations' | 'form_values')[] = [];
  if (hasMoved || changedKeys.some((key) => !VALUE_KEYS.has(key))) types.push('annotations');
  const hasNewValue =
    changedKeys.some((key) => VALUE_KEYS.has(key)) ||
    !comparator.isEqual(
      'V',
      comparator.earlier.getInheritedValue(earlier, 'V'),
      comparator.later.getInheritedValue(later, 'V'),
    ) ||
    hasGeneratedAppearanceChanged(comparator, earlier, later);
  if (hasNewValue) types.push('form_values');
  return types.map((type) => ({ type, fieldName: getFieldName(comparator.earlier, earlier) }));
}

function classifySignatureDifference(
  comparator: ValueComparator,
  { earlier, later, changedKeys, hasMoved }: Difference,
  signedFieldNames: SignedFieldNames,
): Change[] {
  if (changedKeys.length === 0 && !hasMoved) return [];
  const wasSigned = comparator.earlier.getInheritedValue(earlier, 'V') !== null;
  if (wasSigned && changedKeys.includes('V')) return [createContentChange('signature value')];
  const isInvisible =
    isInvisibleWidget(comparator.earlier, earlier) && isInvisibleWidget(comparator.later, later);
  if (isInvisible) return [];
  if (wasSigned) return [createContentChange(`signed field /${changedKeys.join(' /')}`)];
  const keepsAppearance = !hasMoved && changedKeys.every((key) => key === 'V');
  return keepsAppearance || isSignedWidget(comparator.later, later, signedFieldNames)
    ? []
    : [ANNOTATION_CHANGE];
}

function isSignedWidget(
  revision: Revision,
  widget: PdfDictionary,
  signedFieldNames: SignedFieldNames,
): boolean {
  const isWidget = (revision.getValue(widget, 'Subtype') ?? 'Widget') === 'Widget';
  return isWidget && signedFieldNames.has(getFieldName(revision, widget));
}

function isInvisibleWidget(revision: Revision, widget: PdfDictionary): boolean {
  // An action runs when the page opens, and can hide or show other fields.
  if (widget.has('AA')) return false;
  if (toFlags(revision.getValue(widget, 'F')) & HIDDEN_FLAG) return true;
  // Other subtypes, and a border colour, are painted outside the rectangle.
  const isWidget = (revision.getValue(widget, 'Subtype') ?? 'Widget') === 'Widget';
  const hasBorder = revision.getElements(revision.getDictionary(widget, 'MK'), 'BC').length > 0;
  const [left, bottom, right, top] = revision.getElements(widget, 'Rect');
  return isWidget && !hasBorder && (left === right || bottom === top);
}

function toFlags(value: PdfValue): number {
  const flags = toNumber(value) ?? 0;
  // Viewers read a number that is not a 32-bit integer as 0.
  return flags === (flags | 0) ? flags : 0;
}

function isLockingChange(
  { earlier, later }: ValueComparator,
  earlierDictionary: PdfDictionary,
  laterDictionary: PdfDictionary,
  key: string,
): boolean {
  const lockFlags = LOCK_FLAGS[key];
  if (typeof lockFlags !== 'number') return false;
  const readLockedFlags = (revision: Revision, dictionary: PdfDictionary): number =>
    toFlags(revision.getInheritedValue(dictionary, key)) | lockFlags;
  return readLockedFlags(earlier, earlierDictionary) === readLockedFlags(later, laterDictionary);
}
