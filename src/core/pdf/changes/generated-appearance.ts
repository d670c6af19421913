import { getForm } from '../structure/form';
import type { Revision } from '../structure/revision';
import { listNames } from '../syntax/names';
import { type PdfDictionary, PdfString, type PdfValue, toNumber } from '../syntax/objects';
import type { ValueComparator } from './value-comparator';

/** The two delimiters. */
const EMPTY_STRING_SIZE = 2;
/** Besides `/DA`, the inheritable entries that decide how a value is drawn. */
const LAYOUT_KEYS = ['Q', 'Opt', 'MaxLen'];
const READ_ONLY_FLAG = 0x01;

/**
 * A viewer draws a field or free text that has no appearance from what it inherits and from the
 * defaults of the form. For such an annotation, a new font in `/DR` changes the text that is shown.
 */
export function hasGeneratedAppearanceChanged(
  comparator: ValueComparator,
  earlierAnnotation: PdfDictionary,
  laterAnnotation: PdfDictionary,
): boolean {
  const { earlier, later } = comparator;
  if (!earlierAnnotation.has('Rect') || !hasText(earlier, earlierAnnotation)) return false;
  return !comparator.isEqual(
    'Resources',
    listAppearanceInputs(earlier, earlierAnnotation),
    listAppearanceInputs(later, laterAnnotation),
  );
}

/** Empty when the viewer paints the stored appearance. */
function listAppearanceInputs(revision: Revision, annotation: PdfDictionary): PdfValue[] {
  const form = getForm(revision);
  const hasAppearance = revision.getValue(revision.getDictionary(annotation, 'AP'), 'N') !== null;
  if (hasAppearance && revision.getValue(form, 'NeedAppearances') !== true) return [];
  const getAttribute = (key: string): PdfValue =>
    revision.getInheritedValue(annotation, key) ?? revision.getValue(form, key);
  const style = getAttribute('DA');
  const fonts = revision.getDictionary(revision.getDictionary(form, 'DR'), 'Font');
  return [
    style,
    (toNumber(getAttribute('Ff')) ?? 0) | READ_ONLY_FLAG,
    ...LAYOUT_KEYS.map(getAttribute),
    ...listNames(revision.readText(style) ?? '').map((name) => revision.getValue(fonts, name)),
  ];
}

function hasText(revision: Revision, annotation: PdfDictionary): boolean {
  const isFreeText = revision.getValue(annotation, 'Subtype') === 'FreeText';
  const text = revision.getInheritedValue(annotation, isFreeText ? 'Contents' : 'V');
  return text instanceof PdfString ? text.end - text.start > EMPTY_STRING_SIZE : text !== null;
}
