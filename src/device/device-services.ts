import type { Services } from '@/services/services';

import { bundledTrustListSources } from './bundled-trust-lists';
import { createPlatformServices } from './platform-services';
import { unavailableBilling } from './unavailable-billing';

export function createDeviceServices(): Services {
  return {
    ...createPlatformServices(),
    billing: unavailableBilling,
    trustListSources: bundledTrustListSources,
  };
}
