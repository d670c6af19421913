import { createStore, type StoreApi } from 'zustand';

import type { ProductId, PurchaseResult } from '@/services/billing';
import type { Services } from '@/services/services';

import { parseStoredJson } from '../parse-stored-json';
import {
  addProduct,
  EMPTY_ENTITLEMENT,
  entitlementSchema,
  getPlan,
  isExportAllowed,
  type Entitlement,
} from './entitlement';

const STORAGE_KEY = 'plico.entitlement';

type PurchaseStatus = PurchaseResult['status'];

export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'unavailable';

export interface EntitlementState {
  entitlement: Entitlement;
  /** Loads the stored entitlement on the first successful call. */
  load(): Promise<void>;
  /** Whether the document can be exported. It first asks the store whether a lapsed Pro renewed. */
  checkExportAllowed(documentHash: string): Promise<boolean>;
  /** Resolves after the entitlement is stored. A second call joins the purchase that is open. */
  purchase(productId: ProductId, documentHash: string): Promise<PurchaseStatus>;
  restore(): Promise<RestoreOutcome>;
}

export function createEntitlementStore(services: Services): StoreApi<EntitlementState> {
  const { billing, preferences, getCurrentTime } = services;

  return createStore<EntitlementState>((set, get) => {
    let isLoaded = false;
    let isSaved = true;
    let openPurchase: Promise<PurchaseStatus> | null = null;

    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      set({ entitlement });
      // The user has paid, so a failed write must not deny the export. The next export repeats it.
      isSaved = await preferences.setItem(STORAGE_KEY, JSON.stringify(entitlement)).then(
        () => true,
        () => false,
      );
    }

    /** Saving over an entitlement that could not be read would lose single unlocks. */
    async function ensureLoaded(): Promise<boolean> {
      await get()
        .load()
        .catch(() => undefined);
      return isLoaded;
    }

    async function completePurchase(
      productId: ProductId,
      documentHash: string,
    ): Promise<PurchaseStatus> {
      if (!(await ensureLoaded())) return 'unavailable';
      const result = await billing.purchase(productId);
      if (result.status === 'success') {
        await saveEntitlement(addProduct(get().entitlement, result.product, documentHash));
      }
      return result.status;
    }

    return {
      entitlement: EMPTY_ENTITLEMENT,

      async load() {
        if (isLoaded) return;
        const text = await preferences.getItem(STORAGE_KEY);
        set({ entitlement: parseStoredJson(entitlementSchema, text) ?? EMPTY_ENTITLEMENT });
        isLoaded = true;
      },

      async checkExportAllowed(documentHash) {
        await ensureLoaded();
        if (!isSaved) await saveEntitlement(get().entitlement);
        const { type } = getPlan(get().entitlement, documentHash, getCurrentTime());
        if (type === 'lapsed') await get().restore();
        return isExportAllowed(getPlan(get().entitlement, documentHash, getCurrentTime()));
      },

      purchase(productId, documentHash) {
        openPurchase ??= completePurchase(productId, documentHash).finally(() => {
          openPurchase = null;
        });
        return openPurchase;
      },

      async restore() {
        if (!(await ensureLoaded())) return 'unavailable';
        const result = await billing.restore();
        if (result.status === 'unavailable') return 'unavailable';
        const addOwnedProducts = (entitlement: Entitlement): Entitlement =>
          result.products.reduce((sum, product) => addProduct(sum, product, null), entitlement);
        await saveEntitlement(addOwnedProducts(get().entitlement));
        const restoredPlan = getPlan(addOwnedProducts(EMPTY_ENTITLEMENT), null, getCurrentTime());
        return isExportAllowed(restoredPlan) ? 'restored' : 'nothing_to_restore';
      },
    };
  });
}
