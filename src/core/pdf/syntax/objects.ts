/** An object of ISO 32000-2 §7.3. A JavaScript string is a PDF name, without its solidus. */
export type PdfValue =
  | null
  | boolean
  | number
  | string
  | PdfString
  | PdfValue[]
  | PdfDictionary
  | PdfStream
  | PdfReference;

export type PdfDictionary = Map<string, PdfValue>;

export class PdfReference {
  constructor(
    readonly number: number,
    readonly generation: number,
  ) {}
}

/** The position of a string in `source`, delimiters included. It is decoded only on demand. */
export class PdfString {
  constructor(
    readonly source: Uint8Array,
    readonly start: number,
    readonly end: number,
    readonly isHexadecimal: boolean,
    /** The object whose key encrypts the string. Null in a trailer or an object stream. */
    readonly owner: PdfReference | null,
  ) {}
}

/** The end of the data is not stored: `/Length` can resolve differently in each revision. */
export class PdfStream {
  constructor(
    readonly dictionary: PdfDictionary,
    readonly dataStart: number,
    readonly owner: PdfReference,
  ) {}
}

export interface IndirectObject {
  reference: PdfReference;
  value: PdfValue;
  /** The references in `value`, at any depth. */
  references: PdfReference[];
  /** Offsets in the file; for a compressed object, those of its object stream. */
  start: number;
  end: number;
  /** The number of the object stream that holds it; null when it is not compressed. */
  streamNumber: number | null;
  /** It has a syntax error, which viewers can repair in different ways. */
  isAmbiguous: boolean;
}

/** Where a dictionary is expected, some viewers accept that of a stream. */
export function toDictionary(value: PdfValue | undefined): PdfDictionary | null {
  if (value instanceof Map) return value;
  return value instanceof PdfStream ? value.dictionary : null;
}

export function toArray(value: PdfValue | undefined): PdfValue[] {
  return Array.isArray(value) ? value : [];
}

export function toNumber(value: PdfValue | undefined): number | null {
  return typeof value === 'number' ? value : null;
}
