import type { Change } from '../changes/change';
import { type PdfDictionary, toNumber } from '../syntax/objects';
import { listReferences, type PdfSignature } from './pdf-signature';

/** The values of `/P` (ISO 32000-2 §12.8.2.2). */
const Level = { FormFilling: 2, Annotating: 3 } as const;

interface FieldLock {
  action: unknown;
  fieldNames: string[];
}

/** What a signature's DocMDP and FieldMDP transforms allow in later revisions. */
export interface Permissions {
  level: number;
  fieldLocks: FieldLock[];
}

export function readPermissions(signature: PdfSignature): Permissions {
  const { revision, field } = signature;
  const permissions: Permissions = { level: Level.Annotating, fieldLocks: [] };
  const restrictLevel = (parameters: PdfDictionary | null, defaultLevel: number): void => {
    const level = toNumber(revision.getValue(parameters, 'P')) ?? defaultLevel;
    permissions.level = Math.min(permissions.level, level);
  };
  const addFieldLock = (lock: PdfDictionary | null): void => {
    restrictLevel(lock, Level.Annotating);
    permissions.fieldLocks.push({
      action: revision.getValue(lock, 'Action'),
      fieldNames: revision
        .getElements(lock, 'Fields')
        .flatMap((name) => revision.readText(name) ?? []),
    });
  };

  for (const reference of listReferences(signature)) {
    const method = revision.getValue(reference, 'TransformMethod');
    const parameters = revision.getDictionary(reference, 'TransformParams');
    if (method === 'DocMDP') restrictLevel(parameters, Level.FormFilling);
    if (method === 'FieldMDP') addFieldLock(parameters);
  }
  addFieldLock(revision.getDictionary(field, 'Lock'));
  return permissions;
}

export function isPermitted(change: Change, { level, fieldLocks }: Permissions): boolean {
  if (change.type === 'content') return false;
  const { type, fieldName } = change;
  if (level < (type === 'annotations' ? Level.Annotating : Level.FormFilling)) return false;
  return fieldName === undefined || !fieldLocks.some((lock) => isLocked(fieldName, lock));
}

function isLocked(fieldName: string, { action, fieldNames }: FieldLock): boolean {
  const isListed = fieldNames.some(
    (name) => fieldName === name || fieldName.startsWith(`${name}.`),
  );
  return action === 'All' || action === (isListed ? 'Include' : 'Exclude');
}
