import { readOrNull } from '../../read-or-null';
import { runSteps } from '../../steps';
import { listInteractiveObjects } from '../structure/form';
import { openRevision } from '../structure/open-revision';
import type { Revision } from '../structure/revision';
import { getSignedLength, type PdfSignature, readSignature } from './pdf-signature';

/**
 * Reads `signature` again from the bytes that it signs, since a later revision can redefine the
 * objects that it refers to. Returns null when its byte range does not cover a whole revision.
 */
export function readFromSignedRevision(
  signature: PdfSignature,
  lastRevision: Revision | null,
): PdfSignature | null {
  const { dictionary, contents, revision } = signature;
  const signedLength = getSignedLength(signature);
  if (signedLength === null || !contents) return null;
  const { file } = revision;
  const signedRevision =
    signedLength === lastRevision?.length
      ? lastRevision
      : readOrNull(() => openRevision(file, signedLength));
  if (!signedRevision) return null;

  const field = readOrNull(
    () =>
      runSteps(listInteractiveObjects(signedRevision, [])).find(
        (object) => signedRevision.getValue(object.dictionary, 'V') === dictionary,
      )?.dictionary ?? signature.field,
  );
  const isInRevision =
    signedLength === file.bytes.length ||
    readOrNull(() => {
      const owner = contents.owner && signedRevision.getObject(contents.owner.number);
      return owner && owner.start < contents.start && owner.end >= contents.end;
    });
  return isInRevision ? readSignature(signedRevision, dictionary, field) : null;
}
