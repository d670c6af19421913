import { type BerElement, checkElementCount, readChildren, requireTag, Tag } from '../asn1/ber';
import { readObjectIdentifier } from '../asn1/values';

/** Bounds every list of a SignedData that takes work for each entry. Genuine files have tens. */
const MAX_LIST_LENGTH = 1000;

export interface Attribute {
  type: string;
  values: BerElement[];
}

/** The entries of an optional SET OF or SEQUENCE OF. */
export function readList(list: BerElement | undefined): BerElement[] {
  const entries = list ? readChildren(list) : [];
  checkElementCount(entries.length, MAX_LIST_LENGTH);
  return entries;
}

export function readAttributes(list: BerElement | undefined): Attribute[] {
  return readList(list).map((attribute) => {
    const [type, values] = readList(requireTag(attribute, Tag.Sequence));
    return { type: readObjectIdentifier(type), values: readList(requireTag(values, Tag.Set)) };
  });
}

/** The values of every attribute of `type`, since files both repeat attributes and list values. */
export function getAttributeValues(attributes: readonly Attribute[], type: string): BerElement[] {
  return attributes.filter((attribute) => attribute.type === type).flatMap(({ values }) => values);
}
