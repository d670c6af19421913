import { useCallback, useEffect, useState } from 'react';

import type { Product, ProductId } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useEntitlementStore } from '@/stores/stores-context';

export type UnlockCause = 'purchased' | 'restored';

type PaywallStatus =
  'loading' | 'ready' | 'purchasing' | 'restoring' | 'unavailable' | 'nothing_to_restore';

interface PaywallControl {
  status: PaywallStatus;
  /** Empty until the store has answered. */
  products: Product[];
  reloadProducts(): void;
  buyProduct(productId: ProductId): void;
  restorePurchases(): void;
}

export function usePaywall(
  documentHash: string,
  onUnlock: (cause: UnlockCause) => void,
): PaywallControl {
  const { billing } = useServices();
  const purchase = useEntitlementStore((state) => state.purchase);
  const restore = useEntitlementStore((state) => state.restore);
  const [status, setStatus] = useState<PaywallStatus>('loading');
  const [products, setProducts] = useState<Product[]>([]);

  const loadProducts = useCallback(() => {
    void billing.getProducts().then((result) => {
      const offeredProducts = result.status === 'success' ? result.products : [];
      setProducts(offeredProducts);
      setStatus(offeredProducts.length > 0 ? 'ready' : 'unavailable');
    });
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  return {
    status,
    products,

    reloadProducts() {
      setStatus('loading');
      loadProducts();
    },

    async buyProduct(productId) {
      setStatus('purchasing');
      const outcome = await purchase(productId, documentHash);
      if (outcome === 'success') onUnlock('purchased');
      else setStatus(outcome === 'cancelled' ? 'ready' : outcome);
    },

    async restorePurchases() {
      setStatus('restoring');
      const outcome = await restore();
      if (outcome === 'restored') onUnlock(outcome);
      else setStatus(outcome);
    },
  };
}
