import { getForm } from '../structure/form';
import type { Revision } from '../structure/revision';
import { listNames } from '../syntax/names';
import { type PdfDictionary, PdfString, type PdfValue } from '../syntax/objects';
import type { ValueComparator } from './value-comparator';

/** The two delimiters. */
const EMPTY_STRING_SIZE = 2;

/**
 * A viewer draws a field or free text that has no appearance with the defaults of the form. For
 * such an annotation, a new font in `/DR` changes the text that is shown.
 */
export function hasFormDefaultChanged(
  comparator: ValueComparator,
  annotation: PdfDictionary,
): boolean {
  const { earlier, later } = comparator;
  if (!annotation.has('Rect') || !hasText(earlier, annotation)) return false;
  const hasAppearance = earlier.getValue(earlier.getDictionary(annotation, 'AP'), 'N') !== null;
  const listDefaults = (revision: Revision): PdfValue[] => {
    const form = getForm(revision);
    if (hasAppearance && revision.getValue(form, 'NeedAppearances') !== true) return [];
    const style = earlier.getInheritedValue(annotation, 'DA') ?? revision.getValue(form, 'DA');
    const fonts = revision.getDictionary(revision.getDictionary(form, 'DR'), 'Font');
    const fontNames = listNames(revision.readText(style) ?? '');
    return [
      style,
      revision.getValue(form, 'Q'),
      ...fontNames.map((name) => revision.getValue(fonts, name)),
    ];
  };
  return !comparator.isEqual('Resources', listDefaults(earlier), listDefaults(later));
}

function hasText(revision: Revision, annotation: PdfDictionary): boolean {
  const isFreeText = revision.getValue(annotation, 'Subtype') === 'FreeText';
  const text = revision.getInheritedValue(annotation, isFreeText ? 'Contents' : 'V');
  return text instanceof PdfString ? text.end - text.start > EMPTY_STRING_SIZE : text !== null;
}
