import type { FileStore } from '@/services/file-store';

import { parseStoredJson } from '../parse-stored-json';
import { DOCUMENTS_DIRECTORY, getDocumentDirectory, getRecordPath, INDEX_PATH } from './paths';
import {
  createHistoryEntry,
  historyIndexSchema,
  recordSourceSchema,
  storedDocumentSchema,
  type HistoryEntry,
} from './schema';

export function sortNewestFirst(entries: readonly HistoryEntry[]): HistoryEntry[] {
  // ISO 8601 UTC times order as text; localeCompare is far slower on Hermes.
  return [...entries].sort(
    ({ source: left }, { source: right }) =>
      Number(left.importedAt < right.importedAt) - Number(left.importedAt > right.importedAt),
  );
}

/** A failure is ignored: the records hold the same data, and `loadHistory` recovers it from them. */
export async function saveHistory(files: FileStore, entries: HistoryEntry[]): Promise<void> {
  await files.writeFile(INDEX_PATH, JSON.stringify({ version: 1, entries })).catch(() => undefined);
}

/** Reads the index, and reconciles it with the document directories. */
export async function loadHistory(files: FileStore): Promise<HistoryEntry[]> {
  const indexText = await files.readText(INDEX_PATH).catch(() => null);
  const index = parseStoredJson(historyIndexSchema, indexText);
  const indexedEntries = new Map(index?.entries.map((entry) => [entry.source.id, entry]));

  const entries: HistoryEntry[] = [];
  for (const id of await files.listDirectories(DOCUMENTS_DIRECTORY)) {
    const entry = indexedEntries.get(id) ?? (await recoverEntry(files, id));
    if (entry) entries.push(entry);
  }

  const isIndexCurrent =
    entries.length === indexedEntries.size &&
    entries.every(({ source }) => indexedEntries.has(source.id));
  if (!isIndexCurrent) await saveHistory(files, entries);
  return sortNewestFirst(entries);
}

async function recoverEntry(files: FileStore, id: string): Promise<HistoryEntry | null> {
  const recordText = await files.readText(getRecordPath(id));
  if (recordText === null) {
    // An import or a deletion was interrupted. After a failure, the next launch tries again.
    await files.remove(getDocumentDirectory(id)).catch(() => undefined);
    return null;
  }
  const document = parseStoredJson(storedDocumentSchema, recordText);
  if (document) return createHistoryEntry(document);

  // The result has another shape. No verification key is empty, so the file is verified again.
  const record = parseStoredJson(recordSourceSchema, recordText);
  return (
    record && {
      source: record.source,
      verificationKey: '',
      verdict: 'unsigned',
      verdictExpiresAt: null,
      innerMime: '',
      innerSha256: '',
      signerNames: [],
      invoice: null,
    }
  );
}
