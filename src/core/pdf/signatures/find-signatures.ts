import { readOrNull } from '../../asn1/read-or-null';
import type { TaskContext } from '../../context';
import { checkSignerCount } from '../../signer-limit';
import { catchUnreadable } from '../budget';
import { listInteractiveObjects } from '../structure/form';
import { openIndexedRevision, openRevision } from '../structure/open-revision';
import { listPageTreeNodes, type PageTreeNode } from '../structure/page-tree';
import type { PdfFile } from '../structure/pdf-file';
import { Revision } from '../structure/revision';
import { PdfReference, type PdfValue, toDictionary } from '../syntax/objects';

import {
  getSignedLength,
  isUsageRightsSignature,
  type PdfSignature,
  readSignature,
} from './pdf-signature';
import { findByteRangeOffsets, readSignatureNear } from './scan-signatures';

export interface FoundSignatures {
  /** In signing order. */
  signatures: PdfSignature[];
  /** Null when the file has no signature or cannot be opened. */
  lastRevision: Revision | null;
}

/**
 * Finds the signatures of every revision, since a later one can remove a field. When the form
 * shows none or is damaged, the bytes of the file are searched too.
 */
export async function findSignatures(
  file: PdfFile,
  context: TaskContext,
): Promise<FoundSignatures> {
  const signatures = new Map<string, PdfSignature>();
  const knownDictionaries = new Set<PdfSignature['dictionary']>();
  const addSignature = (signature: PdfSignature): void => {
    if (knownDictionaries.has(signature.dictionary)) return;
    knownDictionaries.add(signature.dictionary);
    // A later revision can hold a copy of a signature dictionary. The original comes first.
    const key = getIdentity(signature);
    if (!signatures.has(key)) signatures.set(key, signature);
    // Each signer can have a document timestamp.
    checkSignerCount(signatures.size / 2);
  };
  const addSignedFields = async (revision: Revision, pages: PageTreeNode[]): Promise<boolean> => {
    const signedFields = readOrNull(() => listSignedFields(revision, pages));
    signedFields?.forEach(addSignature);
    if (file.budget.isYieldDue()) await context.yieldControl?.();
    return signedFields !== null;
  };

  const { length } = file.bytes;
  let lastRevision = openIndexedRevision(file, length);
  let isFormReadable = false;
  if (lastRevision) {
    const { sections } = lastRevision;
    for (let index = sections.length - 1; index > 0; index--) {
      await addSignedFields(new Revision(file, length, sections.slice(index)), []);
    }
    // Some tools list a signature widget only on its page.
    const hasHistory = signatures.size > 0 || sections.length > 1;
    const pages = hasHistory ? await catchUnreadable(listPageTreeNodes(lastRevision, context)) : [];
    isFormReadable =
      (await addSignedFields(lastRevision, pages ?? [])) && !lastRevision.hasBrokenEntry;
  }

  if (!isFormReadable || signatures.size === 0) {
    const offsets = await findByteRangeOffsets(file.bytes, context);
    if (offsets.length > 0 && !lastRevision) {
      lastRevision = readOrNull(() => openRevision(file, length));
      if (lastRevision?.getCatalog()) isFormReadable = await addSignedFields(lastRevision, []);
    }
    for (const offset of offsets) {
      const signature = readSignatureNear(file, lastRevision, offset);
      if (!signature || readOrNull(() => isUsageRightsSignature(signature))) continue;
      // In a readable file, a dictionary that signs no prefix belongs to an attachment or is left
      // over from a document whose pages were copied.
      const isOrphan =
        getSignedLength(signature) === null && (isFormReadable || signatures.size > 0);
      if (!isOrphan) addSignature(signature);
    }
  }
  return { signatures: [...signatures.values()].sort(compareSigningOrder), lastRevision };
}

function listSignedFields(revision: Revision, pages: PageTreeNode[]): PdfSignature[] {
  return listInteractiveObjects(revision, pages).flatMap(({ dictionary: field }) => {
    const value = field.get('V');
    if (!(value instanceof PdfReference || value instanceof Map)) return [];
    const isSignatureField = revision.getInheritedValue(field, 'FT') === 'Sig';
    if (isUnreadable(revision, value))
      return isSignatureField ? readSignature(revision, null, field) : [];
    const dictionary = toDictionary(revision.resolve(value));
    const isSigned =
      dictionary?.has('ByteRange') || (isSignatureField && dictionary?.has('Contents'));
    return isSigned ? readSignature(revision, dictionary, field) : [];
  });
}

/** Whether `value` refers to an object that is in use but cannot be parsed. */
function isUnreadable(revision: Revision, value: PdfValue): boolean {
  if (!(value instanceof PdfReference)) return false;
  const isInUse = (revision.getEntry(value.number)?.type ?? 'free') !== 'free';
  return isInUse && readOrNull(() => revision.getObject(value.number)) === null;
}

function getIdentity({ byteRange, contents, revision }: PdfSignature): string {
  const { crypto } = revision.file;
  const stored = contents?.source.subarray(contents.start, contents.end) ?? new Uint8Array();
  return `${byteRange.join()} ${crypto.decodeLatin1(stored).toLowerCase()}`;
}

function compareSigningOrder(first: PdfSignature, second: PdfSignature): number {
  return (first.contents?.start ?? 0) - (second.contents?.start ?? 0);
}
