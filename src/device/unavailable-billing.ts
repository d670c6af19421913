import type { Billing } from '@/services/billing';

/** The billing of a build that is not connected to a store. See docs/releasing.md. */
export const unavailableBilling: Billing = {
  getProducts: async () => ({ status: 'unavailable' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
