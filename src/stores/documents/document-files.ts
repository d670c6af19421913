import { inspectDocument } from '@/core/inspect-document';
import type { TrustList } from '@/core/trust-list/schema';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

import { parseStoredJson } from '../parse-stored-json';
import { getContentPath, getRecordPath, getSourcePath } from './paths';
import { storedDocumentSchema, type DocumentSource, type StoredDocument } from './schema';
import { createVerificationKey } from './verdict-staleness';

export interface VerifiedDocument {
  document: StoredDocument;
  content: Uint8Array;
}

interface VerificationInput {
  source: DocumentSource;
  bytes: Uint8Array;
  trustLists: readonly TrustList[];
  yieldControl(): Promise<void>;
}

export async function verifySource(
  services: Services,
  { source, bytes, trustLists, yieldControl }: VerificationInput,
): Promise<VerifiedDocument> {
  const { inspection, content } = await inspectDocument(
    { bytes, fileName: source.fileName },
    { crypto: services.crypto, currentTime: services.getCurrentTime(), trustLists, yieldControl },
  );
  const verificationKey = createVerificationKey(trustLists);
  return { document: { version: 1, source, verificationKey, inspection }, content };
}

export async function readDocument(files: FileStore, id: string): Promise<StoredDocument | null> {
  return parseStoredJson(storedDocumentSchema, await files.readText(getRecordPath(id)));
}

/** Writes the record last, so that a record never refers to content that is not there. */
export async function writeDocument(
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
  await files.writeFile(getRecordPath(document.source.id), JSON.stringify(document));
}
