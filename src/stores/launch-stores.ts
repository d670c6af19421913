import type { Services } from '@/services/services';

import type { Stores } from './create-stores';
import { yieldToEventLoop } from './task-queue';

/** Loads what the first screen needs, then does the work that must not delay it. */
export async function launchStores(stores: Stores, services: Services): Promise<void> {
  await Promise.all([stores.settings.getState().load(), stores.documents.getState().load()]);
  await yieldToEventLoop();
  // Each of these is attempted again when it is next needed, so a failure here is not reported.
  await Promise.allSettled([
    stores.entitlement.getState().load(),
    services.exporter.removeSharedCopies(),
    stores.documents.getState().refreshStaleDocuments(),
    stores.trustLists.getState().updateOverdueLists(),
  ]);
}
