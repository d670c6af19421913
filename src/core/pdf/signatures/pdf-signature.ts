import { readOrNull } from '../../read-or-null';
import type { Revision } from '../structure/revision';
import { type PdfDictionary, PdfString, toDictionary } from '../syntax/objects';
import { decodeString, parseDate } from '../syntax/strings';

/** A signature dictionary (ISO 32000-2 §12.8.1) of a signer or of a document timestamp. */
export interface PdfSignature {
  /** Null when the field's value cannot be parsed. */
  dictionary: PdfDictionary | null;
  /** Null when no field refers to the dictionary. */
  field: PdfDictionary | null;
  /** The earliest revision in which the dictionary was found. */
  revision: Revision;
  contents: PdfString | null;
  byteRange: number[];
  subFilter: string | null;
  isDocumentTimestamp: boolean;
}

export function readSignature(
  revision: Revision,
  dictionary: PdfDictionary | null,
  field: PdfDictionary | null,
): PdfSignature {
  const contents = readOrNull(() => revision.getValue(dictionary, 'Contents'));
  const byteRange = readOrNull(() => revision.getElements(dictionary, 'ByteRange')) ?? [];
  const subFilter = readOrNull(() => revision.getValue(dictionary, 'SubFilter'));
  return {
    dictionary,
    field,
    revision,
    contents: contents instanceof PdfString ? contents : null,
    byteRange: byteRange.map((value) => (typeof value === 'number' ? value : NaN)),
    subFilter: typeof subFilter === 'string' ? subFilter : null,
    isDocumentTimestamp: subFilter === 'ETSI.RFC3161',
  };
}

/** Returns the CMS with its padding. `/Contents` is never encrypted (§7.6.2). */
export function decodeContents({ contents, revision }: PdfSignature): Uint8Array | null {
  if (!contents) return null;
  return readOrNull(() => {
    revision.file.budget.countScannedBytes(contents.end - contents.start);
    return decodeString(contents);
  });
}

/** Returns views of the two signed parts of the file; none when the byte range is not valid. */
export function listSignedParts({ byteRange, revision }: PdfSignature): Uint8Array[] {
  const [firstStart = 0, firstSize = 0, secondStart = 0, secondSize = 0] = byteRange;
  const isValid = byteRange.every((value) => Number.isInteger(value) && value >= 0);
  if (byteRange.length !== 4 || !isValid) return [];
  const { bytes } = revision.file;
  return [
    bytes.subarray(firstStart, firstStart + firstSize),
    bytes.subarray(secondStart, secondStart + secondSize),
  ];
}

/**
 * Returns the length of the signed prefix of the file, or null unless the byte range starts at 0
 * and leaves out exactly the `/Contents` string.
 */
export function getSignedLength(signature: PdfSignature): number | null {
  const { contents, byteRange, revision } = signature;
  const [firstStart, gapStart, gapEnd = 0, secondSize = 0] = byteRange;
  const { bytes } = revision.file;
  const isGapExact =
    contents?.source === bytes &&
    contents.isHexadecimal &&
    contents.start === gapStart &&
    contents.end === gapEnd;
  const isValid = listSignedParts(signature).length > 0 && gapEnd + secondSize <= bytes.length;
  return isValid && firstStart === 0 && isGapExact ? gapEnd + secondSize : null;
}

export function readDeclaredTime({ revision, dictionary }: PdfSignature): Date | null {
  return parseDate(readOrNull(() => revision.readText(revision.getValue(dictionary, 'M'))) ?? '');
}

/** Returns the signature reference dictionaries (§12.8.1, table 256). */
export function listReferences({ revision, dictionary }: PdfSignature): PdfDictionary[] {
  return revision
    .getElements(dictionary, 'Reference')
    .flatMap((value) => toDictionary(value) ?? []);
}

/** Such a signature only enables features of Adobe Reader. */
export function isUsageRightsSignature(signature: PdfSignature): boolean {
  const { revision, dictionary } = signature;
  const permissions = revision.getDictionary(revision.getCatalog(), 'Perms');
  return ['UR', 'UR3'].some(
    (method) =>
      (dictionary !== null && revision.getValue(permissions, method) === dictionary) ||
      listReferences(signature).some((reference) => reference.get('TransformMethod') === method),
  );
}
