import { readOrNull } from '../../asn1/read-or-null';
import type { TaskContext } from '../../context';
import { checkSignerCount } from '../../signer-limit';
import { catchUnreadable } from '../budget';
import { listInteractiveObjects } from '../structure/form';
import { openIndexedRevision } from '../structure/open-revision';
import { listPageTreeNodes, type PageTreeNode } from '../structure/page-tree';
import type { PdfFile } from '../structure/pdf-file';
import { rebuildRevision } from '../structure/rebuild-revision';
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

/** Holds each signature once, however many fields and revisions have it or a copy of it. */
class SignatureSet {
  private readonly signatures = new Map<string, PdfSignature>();
  private readonly dictionaries = new Set<PdfSignature['dictionary']>();

  get isEmpty(): boolean {
    return this.signatures.size === 0;
  }

  add(signature: PdfSignature): void {
    if (this.dictionaries.has(signature.dictionary)) return;
    this.dictionaries.add(signature.dictionary);
    const identity = getIdentity(signature);
    if (!this.signatures.has(identity)) this.signatures.set(identity, signature);
    // Each signer can have a document timestamp.
    checkSignerCount(this.signatures.size / 2);
  }

  /** Returns whether the form of `revision` could be read. */
  addSignedFields(revision: Revision, pages: PageTreeNode[] = []): boolean {
    const signatures = readOrNull(() => revision.getCatalog() && listSignedFields(revision, pages));
    for (const signature of signatures ?? []) this.add(signature);
    return signatures !== null && !revision.hasBrokenEntry;
  }

  listInSigningOrder(): PdfSignature[] {
    const getOffset = ({ contents }: PdfSignature): number => contents?.start ?? 0;
    return [...this.signatures.values()].sort(
      (first, second) => getOffset(first) - getOffset(second),
    );
  }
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
    isFormReadable = lastRevision !== null && found.addSignedFields(lastRevision);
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
    found.addSignedFields(new Revision(file, length, sections.slice(index)));
    if (file.budget.isYieldDue()) await context.yieldControl?.();
  }
  // Some tools list a signature widget only on its page. The byte search finds a first signature.
  const pages = found.isEmpty
    ? []
    : await catchUnreadable(listPageTreeNodes(lastRevision, context));
  return found.addSignedFields(lastRevision, pages ?? []);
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
