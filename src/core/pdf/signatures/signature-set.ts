import type { TaskContext } from '../../context';
import { readOrNull } from '../../read-or-null';
import { checkSignerCount } from '../../signer-limit';
import { runStepsAsync, type Steps } from '../../steps';
import { catchUnreadable } from '../budget';
import { listInteractiveObjects } from '../structure/form';
import type { PageTreeNode } from '../structure/page-tree';
import type { Revision } from '../structure/revision';
import { PdfReference, type PdfString, type PdfValue, toDictionary } from '../syntax/objects';
import { type PdfSignature, readSignature } from './pdf-signature';

/** Holds each signature once, however many fields and revisions have it or a copy of it. */
export class SignatureSet {
  private readonly signatures = new Map<string, PdfSignature>();
  private readonly dictionaries = new Set<PdfSignature['dictionary']>();
  private readonly indexesByString = new Map<PdfString, number>();
  private readonly indexesByText = new Map<string, number>();

  get isEmpty(): boolean {
    return this.signatures.size === 0;
  }

  add(signature: PdfSignature): void {
    if (this.dictionaries.has(signature.dictionary)) return;
    this.dictionaries.add(signature.dictionary);
    const identity = `${this.getContentsIndex(signature)} ${signature.byteRange.join()}`;
    if (!this.signatures.has(identity)) this.signatures.set(identity, signature);
    // Each signer can have a document timestamp.
    checkSignerCount(this.signatures.size / 2);
  }

  /** Returns whether the form of `revision` could be read. */
  async addSignedFields(
    revision: Revision,
    pages: PageTreeNode[],
    { yieldControl }: TaskContext,
  ): Promise<boolean> {
    const signatures = await catchUnreadable(
      runStepsAsync(listSignedFields(revision, pages), yieldControl),
    );
    for (const signature of signatures ?? []) this.add(signature);
    return signatures !== null && !revision.hasBrokenEntry;
  }

  listInSigningOrder(): PdfSignature[] {
    const getOffset = ({ contents }: PdfSignature): number => contents?.start ?? 0;
    return [...this.signatures.values()].sort(
      (first, second) => getOffset(first) - getOffset(second),
    );
  }

  /** Equal `/Contents` strings have the same index. Many dictionaries can share a large one. */
  private getContentsIndex({ contents, revision }: PdfSignature): number {
    if (!contents) return -1;
    let index = this.indexesByString.get(contents);
    if (index === undefined) {
      const stored = contents.source.subarray(contents.start, contents.end);
      const text = revision.file.crypto.decodeLatin1(stored).toLowerCase();
      index = this.indexesByText.get(text) ?? this.indexesByText.size;
      this.indexesByText.set(text, index);
      this.indexesByString.set(contents, index);
    }
    return index;
  }
}

/** Returns null when `revision` has no catalog. */
function* listSignedFields(
  revision: Revision,
  pages: PageTreeNode[],
): Steps<PdfSignature[] | null> {
  if (!revision.getCatalog()) return null;
  const objects = yield* listInteractiveObjects(revision, pages);
  return objects.flatMap(({ dictionary: field }) => {
    const value = field.get('V');
    if (!(value instanceof PdfReference || value instanceof Map)) return [];
    const isSignatureField = revision.getInheritedValue(field, 'FT') === 'Sig';
    const dictionary = toDictionary(readOrNull(() => revision.resolve(value)));
    const isSigned =
      dictionary?.has('ByteRange') || (isSignatureField && dictionary?.has('Contents'));
    if (isSigned) return readSignature(revision, dictionary, field);
    return isSignatureField && isDamaged(revision, value)
      ? readSignature(revision, null, field)
      : [];
  });
}

/** Whether `value` refers to an object that is in use, but is not a well-formed dictionary or null. */
function isDamaged(revision: Revision, value: PdfValue): boolean {
  if (!(value instanceof PdfReference)) return false;
  if ((revision.getEntry(value.number)?.type ?? 'free') === 'free') return false;
  const object = readOrNull(() => revision.getObject(value.number));
  return !object || object.isAmbiguous || !(object.value === null || object.value instanceof Map);
}
