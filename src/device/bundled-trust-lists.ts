/* eslint-disable @typescript-eslint/no-require-imports --
   The snapshot is a build product. Metro fails without it, while the type checker ignores it. */
import { OFFICIAL_TRUST_LIST_SOURCES } from '@/core/trust-list/official-sources';
import type { Country, TrustList } from '@/core/trust-list/schema';
import type { BundledTrustListSource } from '@/services/services';

const SNAPSHOT_LOADERS: Record<Country, () => Promise<TrustList>> = {
  IT: async () => require('../../assets/trust-lists/it.json'),
  RO: async () => require('../../assets/trust-lists/ro.json'),
};

export const bundledTrustListSources: readonly BundledTrustListSource[] =
  OFFICIAL_TRUST_LIST_SOURCES.map((source) => ({
    ...source,
    loadSnapshot: SNAPSHOT_LOADERS[source.country],
  }));
