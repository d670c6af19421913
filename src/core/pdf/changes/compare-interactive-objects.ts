import { getFieldName, getForm, type InteractiveObject } from '../structure/form';
import type { Revision } from '../structure/revision';
import { type PdfDictionary, PdfString, type PdfValue, toNumber } from '../syntax/objects';
import { ANNOTATION_CHANGE, type Change, createContentChange } from './change';
import type { ValueComparator } from './value-comparator';

/** Links and tagging. The objects under `Kids` are compared on their own. */
const IGNORED_KEYS = new Set(['Kids', 'P', 'StructParent', 'Type']);
const VALUE_KEYS = new Set(['V', 'RV', 'I', 'AP', 'AS', 'DA', 'MK', 'M']);
/** The bits that a signature sets when it locks a field. */
const LOCK_FLAGS: Record<string, number> = { Ff: 0x01, F: 0x40 | 0x80 };
const HIDDEN_FLAG = 0x02;

/** The names of the signature fields that a later signer or verified timestamp answers for. */
export type SignedFieldNames = ReadonlySet<string>;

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
  if (earlier.getInheritedValue(dictionary, 'FT') === null) return [ANNOTATION_CHANGE];
  const isEmptySignatureField =
    earlier.getInheritedValue(dictionary, 'FT') === 'Sig' &&
    earlier.getInheritedValue(dictionary, 'V') === null;
  return [isEmptySignatureField ? ANNOTATION_CHANGE : createContentChange('removed field')];
}

export function compareInteractiveObjects(
  comparator: ValueComparator,
  earlierObject: InteractiveObject,
  laterObject: InteractiveObject,
  signedFieldNames: SignedFieldNames,
): Change[] {
  const { earlier, later } = comparator;
  const [earlierDictionary, laterDictionary] = [earlierObject.dictionary, laterObject.dictionary];
  const fieldType = earlier.getInheritedValue(earlierDictionary, 'FT');
  const changedKeys = comparator
    .listChangedKeys(earlierDictionary, laterDictionary, IGNORED_KEYS)
    .filter((key) => !isLockingChange(comparator, earlierDictionary, laterDictionary, key));
  const hasMoved = earlierObject.pageIndexes.join() !== laterObject.pageIndexes.join();

  if (fieldType !== later.getInheritedValue(laterDictionary, 'FT')) {
    return [createContentChange('field type')];
  }
  if (fieldType === null) return changedKeys.length > 0 || hasMoved ? [ANNOTATION_CHANGE] : [];
  if (earlierObject.isInFieldTree && !laterObject.isInFieldTree) {
    return [createContentChange('removed field')];
  }

  if (fieldType !== 'Sig') {
    const changes =
      hasMoved || changedKeys.some((key) => !VALUE_KEYS.has(key)) ? [ANNOTATION_CHANGE] : [];
    const hasNewValue =
      changedKeys.some((key) => VALUE_KEYS.has(key)) ||
      !comparator.isEqual(
        'V',
        earlier.getInheritedValue(earlierDictionary, 'V'),
        later.getInheritedValue(laterDictionary, 'V'),
      ) ||
      hasFormDefaultChanged(comparator, earlierDictionary);
    if (!hasNewValue) return changes;
    return [
      ...changes,
      { type: 'form_values', fieldName: getFieldName(earlier, earlierDictionary) },
    ];
  }

  if (changedKeys.length === 0 && !hasMoved) return [];
  const wasSigned = earlier.getInheritedValue(earlierDictionary, 'V') !== null;
  if (wasSigned && changedKeys.includes('V')) return [createContentChange('signature value')];
  const isInvisible =
    isInvisibleWidget(earlier, earlierDictionary) && isInvisibleWidget(later, laterDictionary);
  if (isInvisible) return [];
  if (wasSigned) return [createContentChange(`signed field /${changedKeys.join(' /')}`)];
  const keepsAppearance = !hasMoved && changedKeys.every((key) => key === 'V');
  return keepsAppearance || isSignedWidget(later, laterDictionary, signedFieldNames)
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

/**
 * A viewer draws the value of a field that has no appearance with the defaults of the form. For
 * such a field, a new font in `/DR` changes the text that is shown.
 */
function hasFormDefaultChanged(comparator: ValueComparator, widget: PdfDictionary): boolean {
  const { earlier, later } = comparator;
  const value = earlier.getInheritedValue(widget, 'V');
  const isEmpty = value === null || (value instanceof PdfString && value.end - value.start === 2);
  if (isEmpty || !widget.has('Rect')) return false;
  const listDefaults = (revision: Revision): PdfValue[] => {
    const form = getForm(revision);
    if (widget.has('AP') && revision.getValue(form, 'NeedAppearances') !== true) return [];
    const style = earlier.getInheritedValue(widget, 'DA') ?? revision.getValue(form, 'DA');
    const fontName = /\/(\S+)\s+\S+\s+Tf/.exec(revision.readText(style) ?? '')?.[1] ?? '';
    const fonts = revision.getDictionary(revision.getDictionary(form, 'DR'), 'Font');
    return [style, revision.getValue(form, 'Q'), revision.getValue(fonts, fontName)];
  };
  return !comparator.isEqual('Resources', listDefaults(earlier), listDefaults(later));
}
