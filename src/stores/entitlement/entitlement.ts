import { z } from 'zod';

import type { OwnedProduct } from '@/services/billing';

export const entitlementSchema = z.object({
  version: z.literal(1),
  lifetime: z.boolean(),
  /** Null when Pro was never bought. */
  proExpiresAt: z.iso.datetime().nullable(),
  /** SHA-256 of inner documents. */
  unlockedDocumentHashes: z.array(z.string()),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const EMPTY_ENTITLEMENT: Entitlement = {
  version: 1,
  lifetime: false,
  proExpiresAt: null,
  unlockedDocumentHashes: [],
};

export type Plan =
  { type: 'lifetime' | 'single' | 'none' } | { type: 'pro' | 'lapsed'; expiresAt: string };

/** The plan that applies to the document with `documentHash`, or to every document when null. */
export function getPlan(
  entitlement: Entitlement,
  documentHash: string | null,
  currentTime: Date,
): Plan {
  const { lifetime, proExpiresAt, unlockedDocumentHashes } = entitlement;
  if (lifetime) return { type: 'lifetime' };
  if (proExpiresAt && new Date(proExpiresAt) > currentTime) {
    return { type: 'pro', expiresAt: proExpiresAt };
  }
  if (documentHash && unlockedDocumentHashes.includes(documentHash)) return { type: 'single' };
  return proExpiresAt ? { type: 'lapsed', expiresAt: proExpiresAt } : { type: 'none' };
}

export function isExportAllowed({ type }: Plan): boolean {
  return type === 'lifetime' || type === 'pro' || type === 'single';
}

/** Adds `product` and removes nothing. A single export unlocks `documentHash`, if there is one. */
export function addProduct(
  entitlement: Entitlement,
  product: OwnedProduct,
  documentHash: string | null,
): Entitlement {
  switch (product.id) {
    case 'lifetime':
      return { ...entitlement, lifetime: true };
    case 'annual': {
      const knownExpiry = Date.parse(entitlement.proExpiresAt ?? product.expiresAt);
      const latestExpiry = new Date(Math.max(knownExpiry, Date.parse(product.expiresAt)));
      return { ...entitlement, proExpiresAt: latestExpiry.toISOString() };
    }
    case 'single': {
      if (documentHash === null) return entitlement;
      const hashes = new Set([...entitlement.unlockedDocumentHashes, documentHash]);
      return { ...entitlement, unlockedDocumentHashes: [...hashes] };
    }
  }
}
