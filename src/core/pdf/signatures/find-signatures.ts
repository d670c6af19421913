import type { TaskContext } from '../../context';
import { readOrNull } from '../../read-or-null';
import { catchUnreadable } from '../budget';
import { openIndexedRevision } from '../structure/open-revision';
import { listPageTreeNodes } from '../structure/page-tree';
import type { PdfFile } from '../structure/pdf-file';
import { rebuildRevision } from '../structure/rebuild-revision';
import { Revision } from '../structure/revision';
import { getSignedLength, isUsageRightsSignature, type PdfSignature } from './pdf-signature';
import { findByteRangeOffsets, readSignatureNear } from './scan-signatures';
import { SignatureSet } from './signature-set';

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
  const found = new SignatureSet();
  let lastRevision = openIndexedRevision(file, file.bytes.length);
  let isFormReadable =
    lastRevision !== null && (await addRevisionHistory(found, lastRevision, context));

  const offsets =
    isFormReadable && !found.isEmpty ? [] : await findByteRangeOffsets(file.bytes, context);
  const indexedEnd = Math.max(...(lastRevision?.sections.map(({ end }) => end) ?? [Infinity]));
  if (offsets.length > 0 && !lastRevision) {
    lastRevision = readOrNull(() => rebuildRevision(file, file.bytes.length));
    isFormReadable =
      lastRevision !== null && (await found.addSignedFields(lastRevision, [], context));
  }
  for (const offset of offsets) {
    const signature = readSignatureNear(file, lastRevision, offset);
    if (!signature || readOrNull(() => isUsageRightsSignature(signature))) continue;
    // Where the form is known, a dictionary that signs no prefix of the file belongs to an
    // attachment, or is left over from a document whose pages were copied.
    const isFormKnown = (isFormReadable && offset < indexedEnd) || !found.isEmpty;
    if (!isFormKnown || getSignedLength(signature) !== null) found.add(signature);
  }
  return { signatures: found.listInSigningOrder(), lastRevision };
}

/** Adds the oldest revision first, so that an original signature precedes its copies. */
async function addRevisionHistory(
  found: SignatureSet,
  lastRevision: Revision,
  context: TaskContext,
): Promise<boolean> {
  const { file, length, sections } = lastRevision;
  for (let index = sections.length - 1; index > 0; index--) {
    await found.addSignedFields(new Revision(file, length, sections.slice(index)), [], context);
    if (file.budget.isYieldDue()) await context.yieldControl?.();
  }
  // Some tools list a signature widget only on its page. The byte search finds a first signature.
  const pages = found.isEmpty
    ? []
    : await catchUnreadable(listPageTreeNodes(lastRevision, context));
  return found.addSignedFields(lastRevision, pages ?? [], context);
}
