import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';

import { createDocumentsStore, type DocumentsState } from './documents/documents-store';
import { createEntitlementStore, type EntitlementState } from './entitlement/entitlement-store';
import { createImportsStore, type ImportsState } from './imports/imports-store';
import { createSettingsStore, type SettingsState } from './settings/settings-store';
import { createTaskQueue } from './task-queue';
import { createTrustListsStore, type TrustListsState } from './trust-lists/trust-lists-store';

export interface Stores {
  settings: StoreApi<SettingsState>;
  trustLists: StoreApi<TrustListsState>;
  documents: StoreApi<DocumentsState>;
  imports: StoreApi<ImportsState>;
  entitlement: StoreApi<EntitlementState>;
}

export function createStores(services: Services): Stores {
  const documentQueue = createTaskQueue();
  const trustLists = createTrustListsStore(services, documentQueue);
  const documents = createDocumentsStore(services, documentQueue, trustLists.getState().getLists);

  trustLists.subscribe(({ entries }, previous) => {
    const hasNewList = previous.entries.some(({ list }, index) => list !== entries[index]?.list);
    if (hasNewList) void documents.getState().refreshStaleDocuments();
  });

  return {
    settings: createSettingsStore(services.preferences),
    trustLists,
    documents,
    imports: createImportsStore(services, documents.getState().importDocument),
    entitlement: createEntitlementStore(services),
  };
}
