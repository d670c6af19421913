import { createStore, type StoreApi } from 'zustand';

import type { TrustList } from '@/core/trust-list/schema';
import type { Signer } from '@/core/verdict/schema';
import type { Services } from '@/services/services';

import type { TaskQueue } from '../task-queue';
import { yieldToEventLoop } from '../yield-control';
import { readCurrentDocument, readDocument, reverifySource, writeRecord } from './document-files';
import { loadHistory, saveHistory, sortNewestFirst } from './history-index';
import { importSource, type ImportRequest } from './import-source';
import { DOCUMENTS_DIRECTORY, getDocumentDirectory, getRecordPath } from './paths';
import { createHistoryEntry, type HistoryEntry, type StoredDocument } from './schema';
import { createStalenessTest } from './verdict-staleness';

/** Stale documents are refreshed in batches, so that Home and the index change once a batch. */
const REFRESH_BATCH_SIZE = 25;

export interface DocumentsState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  entries: HistoryEntry[];
  /** The document that was last imported or opened. Null if its verdict cannot be renewed. */
  openedDocument: StoredDocument | null;
  load(): Promise<void>;
  /** Resolves with the document's id. */
  importDocument(request: ImportRequest): Promise<string>;
  /** Sets `openedDocument`, after verifying it again if its verdict is out of date. */
  openDocument(id: string): Promise<void>;
  reverifyDocument(id: string): Promise<{ hasChanged: boolean }>;
  /** Verifies every document whose verdict is out of date, starting with `openedDocument`. */
  refreshStaleDocuments(): Promise<void>;
  deleteDocument(id: string): Promise<void>;
  clearHistory(): Promise<void>;
}

function serializeOutcomes(signers: readonly Signer[]): string {
  return JSON.stringify(signers.map(({ id, reason, provenTime }) => [id, reason, provenTime]));
}

export function createDocumentsStore(
  services: Services,
  queue: TaskQueue,
  getTrustLists: () => Promise<TrustList[]>,
): StoreApi<DocumentsState> {
  const { files, exporter } = services;

  async function removeTransferCopies(): Promise<void> {
    await exporter.removeSharedCopies();
    await files.removeIncomingCopies();
  }

  return createStore<DocumentsState>((set, get) => {
    function findEntry(id: string): HistoryEntry | undefined {
      return get().entries.find(({ source }) => source.id === id);
    }

    function getEntry(id: string): HistoryEntry {
      const entry = findEntry(id);
      if (!entry) throw new Error(`No document has id ${id}`);
      return entry;
    }

    async function getStalenessTest(): Promise<(entry: HistoryEntry) => boolean> {
      return createStalenessTest(await getTrustLists(), services.getCurrentTime());
    }

    async function setEntries(entries: HistoryEntry[]): Promise<void> {
      set({ entries });
      await saveHistory(files, entries);
    }

    /** Puts `documents` in the history, in place of their earlier versions. */
    async function publishDocuments(documents: StoredDocument[]): Promise<void> {
      if (documents.length === 0) return;
      const documentsById = new Map(documents.map((document) => [document.source.id, document]));
      const { entries, openedDocument } = get();
      const reopenedDocument = openedDocument && documentsById.get(openedDocument.source.id);
      if (reopenedDocument) set({ openedDocument: reopenedDocument });
      const otherEntries = entries.filter(({ source }) => !documentsById.has(source.id));
      await setEntries(sortNewestFirst([...documents.map(createHistoryEntry), ...otherEntries]));
    }

    async function loadOpenedDocument(id: string): Promise<void> {
      const entry = getEntry(id);
      const isStale = await getStalenessTest();
      const isOpened = get().openedDocument?.source.id === id;
      if (isOpened && !isStale(entry)) return;
      try {
        const document = await readCurrentDocument(services, entry.source, await getTrustLists());
        set({ openedDocument: document });
        if (isStale(entry) || entry.verdict !== document.inspection.verdict) {
          await publishDocuments([document]);
        }
      } catch (error) {
        if (isOpened) set({ openedDocument: null });
        throw error;
      }
    }

    async function refreshOpenedDocument(): Promise<void> {
      const { openedDocument } = get();
      if (openedDocument) await loadOpenedDocument(openedDocument.source.id);
    }

    async function refreshBatch(ids: string[]): Promise<void> {
      const documentsByEntry = new Map<HistoryEntry, StoredDocument>();
      async function refreshDocument(id: string): Promise<void> {
        const entry = getEntry(id);
        const document = await readCurrentDocument(services, entry.source, await getTrustLists());
        documentsByEntry.set(entry, document);
      }

      for (const id of ids) {
        await yieldToEventLoop();
        // A document that fails keeps its "To verify" badge, and reports the error when opened.
        await queue.run(() => refreshDocument(id)).catch(() => undefined);
      }
      await queue.run(async () => {
        // Between two tasks, an entry can be deleted or replaced, and a newer list can arrive.
        const isStale = await getStalenessTest();
        const documents = get().entries.flatMap((entry) => documentsByEntry.get(entry) ?? []);
        await publishDocuments(
          documents.filter((document) => !isStale(createHistoryEntry(document))),
        );
      });
    }

    async function ensureLoaded(): Promise<void> {
      if (get().status !== 'ready') set({ entries: await loadHistory(files), status: 'ready' });
    }

    /** Runs `task` in the queue, and never on a history that was not loaded. */
    function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
      return queue.run(() => ensureLoaded().then(task));
    }

    return {
      status: 'loading',
      entries: [],
      openedDocument: null,

      load: () => queue.run(ensureLoaded).catch(() => set({ status: 'failed' })),

      importDocument: (request) =>
        runTask(async () => {
          const document = await importSource(services, request, get().entries, getTrustLists);
          set({ openedDocument: document });
          await publishDocuments([document]);
          return document.source.id;
        }),

      openDocument: (id) => runTask(() => loadOpenedDocument(id)),

      reverifyDocument: (id) =>
        runTask(async () => {
          await yieldToEventLoop();
          const previous = await readDocument(files, id);
          const { source } = getEntry(id);
          const document = await reverifySource(services, source, await getTrustLists(), previous);
          await writeRecord(files, document);
          await publishDocuments([document]);
          const previousOutcomes = serializeOutcomes(previous?.inspection.signers ?? []);
          return {
            hasChanged: previousOutcomes !== serializeOutcomes(document.inspection.signers),
          };
        }),

      async refreshStaleDocuments() {
        await queue.run(refreshOpenedDocument).catch(() => undefined);
        const isStale = await getStalenessTest();
        const staleIds = get()
          .entries.filter(isStale)
          .map(({ source }) => source.id);
        for (let index = 0; index < staleIds.length; index += REFRESH_BATCH_SIZE) {
          await refreshBatch(staleIds.slice(index, index + REFRESH_BATCH_SIZE));
        }
      },

      deleteDocument: (id) =>
        runTask(async () => {
          // Without its record and its index entry, the next launch removes whatever remains.
          await files.remove(getRecordPath(id));
          if (get().openedDocument?.source.id === id) set({ openedDocument: null });
          await setEntries(get().entries.filter(({ source }) => source.id !== id));
          await files.remove(getDocumentDirectory(id));
          await removeTransferCopies();
        }),

      clearHistory: () =>
        queue.run(async () => {
          await files.remove(DOCUMENTS_DIRECTORY);
          set({ entries: [], openedDocument: null, status: 'ready' });
          await removeTransferCopies();
        }),
    };
  });
}
