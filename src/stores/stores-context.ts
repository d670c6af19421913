import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Stores } from './create-stores';
import type { DocumentsState } from './documents/documents-store';
import type { EntitlementState } from './entitlement/entitlement-store';
import type { ImportsState } from './imports/imports-store';
import type { SettingsState } from './settings/settings-store';
import type { TrustListsState } from './trust-lists/trust-lists-store';

export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useTrustListsStore<Value>(selector: (state: TrustListsState) => Value): Value {
  return useStore(useStores().trustLists, selector);
}

export function useDocumentsStore<Value>(selector: (state: DocumentsState) => Value): Value {
  return useStore(useStores().documents, selector);
}

export function useImportsStore<Value>(selector: (state: ImportsState) => Value): Value {
  return useStore(useStores().imports, selector);
}

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlement, selector);
}
