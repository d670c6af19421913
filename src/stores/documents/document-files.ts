import { inspectDocument } from '@/core/inspect-document';
import type { TrustList } from '@/core/trust-list/schema';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

import { parseStoredJson } from '../parse-stored-json';
import { createYieldControl } from '../yield-control';
import { getContentPath, getRecordPath, getSourcePath } from './paths';
import {
  createHistoryEntry,
  storedDocumentSchema,
  type DocumentSource,
  type StoredDocument,
} from './schema';
import { createStalenessTest, createVerificationKey } from './verdict-staleness';

interface VerifiedDocument {
  document: StoredDocument;
  content: Uint8Array;
}

interface VerificationInput {
  source: DocumentSource;
  /** Verification overwrites them. */
  bytes: Uint8Array;
  trustLists: readonly TrustList[];
  yieldControl(): Promise<void>;
}

export async function verifySource(
  services: Services,
  { source, bytes, trustLists, yieldControl }: VerificationInput,
): Promise<VerifiedDocument> {
  const { inspection, content } = await inspectDocument(
    { bytes, fileName: source.fileName, canOverwrite: true },
    { crypto: services.crypto, currentTime: services.getCurrentTime(), trustLists, yieldControl },
  );
  const verificationKey = createVerificationKey(trustLists);
  return { document: { version: 1, source, verificationKey, inspection }, content };
}

export async function readDocument(files: FileStore, id: string): Promise<StoredDocument | null> {
  return parseStoredJson(storedDocumentSchema, await files.readText(getRecordPath(id)));
}

/** Call it before `writeRecord`, so that a record never refers to content that is not there. */
export async function writeContent(
  files: FileStore,
  { document, content }: VerifiedDocument,
  previousDocument: StoredDocument | null,
): Promise<void> {
  const contentPath = getContentPath(document);
  const isContentStored =
    contentPath === getSourcePath(document.source.id) ||
    (previousDocument?.inspection.innerSha256 === document.inspection.innerSha256 &&
      getContentPath(previousDocument) === contentPath);
  if (!isContentStored) await files.writeFile(contentPath, content);
}

export function writeRecord(files: FileStore, document: StoredDocument): Promise<void> {
  return files.writeFile(getRecordPath(document.source.id), JSON.stringify(document));
}

/** Verifies a stored source again, and stores its content. The caller writes the record. */
export async function reverifySource(
  services: Services,
  source: DocumentSource,
  trustLists: readonly TrustList[],
  previousDocument: StoredDocument | null,
): Promise<StoredDocument> {
  const bytes = await services.files.readBytes(getSourcePath(source.id));
  const yieldControl = createYieldControl();
  const verified = await verifySource(services, { source, bytes, trustLists, yieldControl });
  await writeContent(services.files, verified, previousDocument);
  return verified.document;
}

/** The stored document, verified again when its verdict is out of date. */
export async function readCurrentDocument(
  services: Services,
  source: DocumentSource,
  trustLists: readonly TrustList[],
): Promise<StoredDocument> {
  const storedDocument = await readDocument(services.files, source.id);
  const isStale = createStalenessTest(trustLists, services.getCurrentTime());
  if (storedDocument && !isStale(createHistoryEntry(storedDocument))) return storedDocument;

  const document = await reverifySource(services, source, trustLists, storedDocument);
  // A full disk must not keep the document closed. The old record stays out of date.
  await writeRecord(services.files, document).catch(() => undefined);
  return document;
}
