import { createStore, type StoreApi } from 'zustand';

import { acceptTrustList } from '@/core/trust-list/accept-trust-list';
import { TrustListError, type TrustListErrorCode } from '@/core/trust-list/errors';
import { trustListSchema, type TrustList } from '@/core/trust-list/schema';
import type { BundledTrustListSource, Services } from '@/services/services';

import { parseStoredJson } from '../parse-stored-json';
import type { TaskQueue } from '../task-queue';
import { createYieldControl } from '../yield-control';

export const DOWNLOAD_TIMEOUT_MS = 10_000;

export type TrustListUpdate =
  | { status: 'idle' | 'updating' | 'updated' | 'unchanged' }
  /** `cause` is null when the publisher could not be reached. */
  | { status: 'failed'; cause: TrustListErrorCode | 'not_saved' | null };

export interface TrustListEntry {
  source: BundledTrustListSource;
  list: TrustList;
  update: TrustListUpdate;
}

export interface TrustListsState {
  /** Empty until the first `getLists` resolves. */
  entries: TrustListEntry[];
  /** Loads the lists on the first call. */
  getLists(): Promise<TrustList[]>;
  updateList(sourceId: string): Promise<void>;
  updateOverdueLists(): Promise<void>;
}

function getListPath(source: BundledTrustListSource): string {
  return `trust-lists/${source.id}.json`;
}

export function createTrustListsStore(
  services: Services,
  documentQueue: TaskQueue,
): StoreApi<TrustListsState> {
  const { files, crypto } = services;

  async function loadEntry(source: BundledTrustListSource): Promise<TrustListEntry> {
    const bundledList = await source.loadSnapshot();
    const storedList = parseStoredJson(trustListSchema, await files.readText(getListPath(source)));
    const isStoredListCurrent =
      storedList && storedList.sequenceNumber >= bundledList.sequenceNumber;
    return {
      source,
      list: isStoredListCurrent ? storedList : bundledList,
      update: { status: 'idle' },
    };
  }

  async function downloadList(url: string): Promise<Uint8Array> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    try {
      return await services.downloadTrustList(url, controller.signal);
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchAcceptedList({ source, list }: TrustListEntry): Promise<TrustList> {
    const bytes = await downloadList(source.url);
    const yieldTimeSlice = createYieldControl();
    async function yieldControl(): Promise<void> {
      await yieldTimeSlice();
      await documentQueue.waitUntilIdle();
    }
    await yieldControl();
    return acceptTrustList(bytes, source, list, { crypto, yieldControl });
  }

  async function getUpdatedEntry(entry: TrustListEntry): Promise<TrustListEntry> {
    let list: TrustList;
    try {
      list = await fetchAcceptedList(entry);
    } catch (error) {
      const cause = error instanceof TrustListError ? error.code : null;
      return { ...entry, update: { status: 'failed', cause } };
    }
    if (list === entry.list) return { ...entry, update: { status: 'unchanged' } };
    try {
      await files.writeFile(getListPath(entry.source), JSON.stringify(list));
      return { ...entry, list, update: { status: 'updated' } };
    } catch {
      return { ...entry, update: { status: 'failed', cause: 'not_saved' } };
    }
  }

  return createStore<TrustListsState>((set, get) => {
    let loading: Promise<void> | null = null;

    async function loadEntries(): Promise<void> {
      try {
        set({ entries: await Promise.all(services.trustListSources.map(loadEntry)) });
      } catch (error) {
        loading = null;
        throw error;
      }
    }

    function replaceEntry(entry: TrustListEntry): void {
      set({
        entries: get().entries.map((other) => (other.source === entry.source ? entry : other)),
      });
    }

    return {
      entries: [],

      async getLists() {
        await (loading ??= loadEntries());
        return get().entries.map(({ list }) => list);
      },

      async updateList(sourceId) {
        const entry = get().entries.find(({ source }) => source.id === sourceId);
        if (!entry || entry.update.status === 'updating') return;
        replaceEntry({ ...entry, update: { status: 'updating' } });
        replaceEntry(await getUpdatedEntry(entry));
      },

      async updateOverdueLists() {
        await get().getLists();
        const overdueEntries = get().entries.filter(
          ({ list }) => new Date(list.nextUpdate) < services.getCurrentTime(),
        );
        for (const { source } of overdueEntries) await get().updateList(source.id);
      },
    };
  });
}
