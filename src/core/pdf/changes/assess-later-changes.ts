import type { TaskContext } from '../../context';
import { readOrNull } from '../../read-or-null';
import { catchUnreadable } from '../budget';
import type { PdfSignature } from '../signatures/pdf-signature';
import { isPermitted, readPermissions } from '../signatures/permissions';
import { getFieldName } from '../structure/form';
import type { Revision } from '../structure/revision';
import { isPadding } from '../syntax/bytes';
import type { Change } from './change';
import { activatesLinearization } from './check-update';
import { compareRevisions } from './compare-revisions';
import { findUnchangedObjects, type UnchangedObjects } from './unchanged-objects';

/** A signature or document timestamp whose byte range covers a whole revision. */
export interface SignedRevision {
  /** `signature.revision` is the revision that it covers. */
  signature: PdfSignature;
  /** The CMS of a signer is intact, or the timestamp is verified. */
  isAuthentic: boolean;
}

export interface LaterChanges {
  status: 'permitted' | 'forbidden' | 'unreadable';
  permittedTypes: ('form_values' | 'annotations')[];
}

const NO_CHANGES: LaterChanges = { status: 'permitted', permittedTypes: [] };

/**
 * Returns, for each signer in `signedRevisions` (oldest first), what happened to the document
 * afterwards. Each revision is compared with the next, and the last one with the whole file.
 */
export async function assessLaterChanges(
  signedRevisions: SignedRevision[],
  lastRevision: Revision | null,
  context: TaskContext,
): Promise<Map<PdfSignature, LaterChanges>> {
  const assessments = new Map<PdfSignature, LaterChanges>();
  const firstSignerIndex = signedRevisions.findIndex(isSigner);
  if (firstSignerIndex < 0) return assessments;
  const unchangedObjects = findUnchangedObjects([
    ...signedRevisions.slice(firstSignerIndex).map(({ signature }) => signature.revision),
    ...(lastRevision ? [lastRevision] : []),
  ]);
  let assessment = NO_CHANGES;
  for (const [index, { signature }] of [...signedRevisions.entries()]
    .slice(firstSignerIndex)
    .reverse()) {
    const earlier = signedRevisions.slice(0, index + 1);
    const later = signedRevisions.slice(index + 1);
    if (assessment.status !== 'forbidden') {
      const next = later[0]?.signature.revision ?? lastRevision;
      const changes = await listChanges(signature.revision, next, later, unchangedObjects, context);
      const added = changes && readOrNull(() => assessChanges(changes, earlier, later));
      assessment = mergeAssessments(assessment, added);
    }
    assessments.set(signature, assessment);
  }
  return assessments;
}

function isSigner({ signature }: SignedRevision): boolean {
  return !signature.isDocumentTimestamp;
}

/** Returns null when the revisions cannot be compared. */
async function listChanges(
  earlier: Revision,
  later: Revision | null,
  laterSignatures: SignedRevision[],
  unchangedObjects: UnchangedObjects | null,
  context: TaskContext,
): Promise<Change[] | null> {
  const { bytes } = earlier.file;
  if (activatesLinearization(earlier)) return null;
  if (isPadding(bytes, earlier.length, later?.length ?? bytes.length)) return [];
  if (!later) return null;
  const signedFieldNames = new Set(
    laterSignatures.flatMap((revision) => getCountedFieldName(revision) ?? []),
  );
  return catchUnreadable(
    compareRevisions({ earlier, later, signedFieldNames, unchangedObjects }, context),
  );
}

/** A signer counts in the verdict whatever its status; a document timestamp must be verified. */
function getCountedFieldName({ signature, isAuthentic }: SignedRevision): string | null {
  const { revision, field, isDocumentTimestamp } = signature;
  if (!field || (isDocumentTimestamp && !isAuthentic)) return null;
  return readOrNull(() => getFieldName(revision, field));
}

function assessChanges(
  changes: Change[],
  earlier: SignedRevision[],
  later: SignedRevision[],
): LaterChanges {
  if (changes.length === 0) return NO_CHANGES;
  const isCovered = later.some((revision) => isSigner(revision) && revision.isAuthentic);
  const areAllPermitted = earlier
    .map(({ signature }) => readPermissions(signature))
    .every((permissions) => changes.every((change) => isPermitted(change, permissions)));
  if (!isCovered || !areAllPermitted) return { status: 'forbidden', permittedTypes: [] };
  const permittedTypes = changes.flatMap(({ type }) => (type === 'content' ? [] : type));
  return { status: 'permitted', permittedTypes };
}

function mergeAssessments(later: LaterChanges, added: LaterChanges | null): LaterChanges {
  if (!added) return { status: 'unreadable', permittedTypes: [] };
  if (added.status === 'forbidden') return added;
  const permittedTypes = [...new Set([...added.permittedTypes, ...later.permittedTypes])];
  return { status: later.status, permittedTypes };
}
