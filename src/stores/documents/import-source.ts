import { toHex } from '@exodus/bytes/hex.js';

import { computeDigest } from '@/core/crypto/compute-digest';
import { sanitizeText } from '@/core/text/sanitize-text';
import type { TrustList } from '@/core/trust-list/schema';
import type { IncomingFile } from '@/services/file-store';
import type { Services } from '@/services/services';

import { createYieldControl } from '../task-queue';
import { readDocument, verifySource, writeDocument } from './document-files';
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
  const { files, crypto } = services;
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
    const sourceSha256 = toHex(await computeDigest('sha256', [bytes], { crypto, yieldControl }));
    const id =
      entries.find(({ source }) => source.sourceSha256 === sourceSha256)?.source.id ?? newId;
    const importedAt = services.getCurrentTime().toISOString();
    const source = { id, fileName, sourceSize: bytes.length, sourceSha256, importedAt };

    const trustLists = await getTrustLists();
    const verified = await verifySource(services, { source, bytes, trustLists, yieldControl });
    onProgress('saving', fileName);
    await yieldControl();
    await writeDocument(files, verified, await readDocument(files, id));
    storedId = id;
    return verified.document;
  } finally {
    // Should this fail, the next launch removes the directory, since it has no record.
    if (storedId !== newId) await files.remove(getDocumentDirectory(newId)).catch(() => undefined);
  }
}
