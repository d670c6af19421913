import type { Services } from '@/services/services';

import type { Stores } from './create-stores';
import { yieldToEventLoop } from './yield-control';

/** Home needs the lists to tell which stored verdicts are out of date. */
async function loadListsAndHistory({ trustLists, documents }: Stores): Promise<void> {
  await Promise.allSettled([trustLists.getState().getLists()]);
  await documents.getState().load();
}

/** Loads what the first screen needs, then does the work that must not delay it. */
export async function launchStores(stores: Stores, services: Services): Promise<void> {
  await Promise.all([stores.settings.getState().load(), loadListsAndHistory(stores)]);
  await yieldToEventLoop();
  // Each of these is attempted again when it is next needed, so a failure here is not reported.
  await Promise.allSettled([
    stores.entitlement.getState().load(),
    services.exporter.removeSharedCopies(),
    services.files.removeIncomingCopies(),
    stores.documents.getState().refreshStaleDocuments(),
    stores.trustLists.getState().updateOverdueLists(),
  ]);
}
