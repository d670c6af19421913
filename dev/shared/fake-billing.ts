import type { Billing, OwnedProduct, Product, ProductId } from '@/services/billing';
import type { KeyValueStore } from '@/services/services';

import { readControlSettings, type ControlSettings } from './control-settings';

export const LEDGER_KEY = 'plico.dev.ledger';

const PRODUCTS: Product[] = [
  { id: 'single', price: 0.99, currency: 'EUR' },
  { id: 'annual', price: 9.99, currency: 'EUR' },
  { id: 'lifetime', price: 24.99, currency: 'EUR' },
];

/** Every purchase made, in order. */
export async function readLedger(storage: KeyValueStore): Promise<OwnedProduct[]> {
  return JSON.parse((await storage.getItem(LEDGER_KEY)) ?? '[]');
}

/** A store that charges nothing. The control settings make it cancel or fail. */
export function createFakeBilling(storage: KeyValueStore, getCurrentTime: () => Date): Billing {
  async function waitForStore(): Promise<ControlSettings['billingMode']> {
    const { billingMode, billingDelayMs } = await readControlSettings(storage);
    if (billingDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, billingDelayMs));
    return billingMode;
  }

  function createOwnedProduct(id: ProductId): OwnedProduct {
    if (id !== 'annual') return { id };
    const expiry = new Date(getCurrentTime());
    expiry.setUTCFullYear(expiry.getUTCFullYear() + 1);
    return { id, expiresAt: expiry.toISOString() };
  }

  return {
    async getProducts() {
      if ((await waitForStore()) === 'unavailable') return { status: 'unavailable' };
      return { status: 'success', products: PRODUCTS };
    },

    async purchase(productId) {
      const mode = await waitForStore();
      if (mode !== 'success') return { status: mode };
      const product = createOwnedProduct(productId);
      await storage.setItem(LEDGER_KEY, JSON.stringify([...(await readLedger(storage)), product]));
      return { status: 'success', product };
    },

    async restore() {
      if ((await waitForStore()) === 'unavailable') return { status: 'unavailable' };
      // A single export is a consumable, which stores do not restore.
      const products = (await readLedger(storage)).filter(({ id }) => id !== 'single');
      return { status: 'success', products };
    },
  };
}
