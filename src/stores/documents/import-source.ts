import { computeSha256Hex } from '@/core/crypto/compute-digest';
import { sanitizeText } from '@/core/text/sanitize-text';
import type { TrustList } from '@/core/trust-list/schema';
import type { IncomingFile } from '@/services/file-store';
import type { Services } from '@/services/services';

import { createYieldControl } from '../yield-control';
import { readDocument, verifySource, writeContent, writeRecord } from './document-files';
import { getDocumentDirectory, getSourcePath } from './paths';
import type { HistoryEntry, StoredDocument } from './schema';

export type ImportStage = 'copying' | 'verifying' | 'saving';

export interface ImportRequest {
  file: IncomingFile;
  signal: AbortSignal;
  onProgress(stage: ImportStage, fileName: string): void;
}

/**
 * Copies, verifies and stores a file. A file that `entries` already has keeps its id. A failure
 * or a cancellation leaves nothing in the sandbox.
 */
export async function importSource(
  services: Services,
  { file, signal, onProgress }: ImportRequest,
  entries: readonly HistoryEntry[],
  getTrustLists: () => Promise<TrustList[]>,
): Promise<StoredDocument> {
  const { files } = services;
  const yieldTimeSlice = createYieldControl();
  async function yieldControl(): Promise<void> {
    await yieldTimeSlice();
    if (signal.aborted) throw new Error('The import was cancelled');
  }

  const newId = services.createId();
  let storedId: string | null = null;
  try {
    await yieldControl();
    const fileName = sanitizeText(await files.copyIncomingFile(file, getSourcePath(newId)));
    onProgress('verifying', fileName);
    const bytes = await files.readBytes(getSourcePath(newId));
    const importedAt = services.getCurrentTime().toISOString();
    const source = { id: newId, fileName, sourceSize: bytes.length, importedAt };
    const trustLists = await getTrustLists();
    const verified = await verifySource(services, { source, bytes, trustLists, yieldControl });

    onProgress('saving', fileName);
    const id = (await findDuplicateId(services, verified.document, entries)) ?? newId;
    const document = { ...verified.document, source: { ...source, id } };
    await yieldControl();
    await writeContent(files, { ...verified, document }, await readDocument(files, id));
    await writeRecord(files, document);
    storedId = id;
    return document;
  } finally {
    // Should this fail, the next launch removes the directory, since it has no record.
    if (storedId !== newId) await files.remove(getDocumentDirectory(newId)).catch(() => undefined);
  }
}

/** Only a file with the same size and content can be the same file, so no other is hashed. */
async function findDuplicateId(
  { files, crypto }: Services,
  { source: newSource, inspection }: StoredDocument,
  entries: readonly HistoryEntry[],
): Promise<string | null> {
  const candidates = entries.filter(
    ({ source, innerSha256 }) =>
      source.sourceSize === newSource.sourceSize && innerSha256 === inspection.innerSha256,
  );
  if (candidates.length === 0) return null;

  const context = { crypto, yieldControl: createYieldControl() };
  async function hashSource(id: string): Promise<string> {
    return computeSha256Hex(await files.readBytes(getSourcePath(id)), context);
  }

  const newHash = await hashSource(newSource.id);
  for (const { source } of candidates) {
    // A stored copy that cannot be read is no duplicate: the new file replaces nothing.
    if ((await hashSource(source.id).catch(() => null)) === newHash) return source.id;
  }
  return null;
}
