import { fromBase64 } from '@exodus/bytes/base64.js';

import { OFFICIAL_TRUST_LIST_SOURCES } from '@/core/trust-list/official-sources';
import type { BundledTrustListSource } from '@/services/services';

import { createTestTrustListSources } from '../trust-lists/sources';
import { LIST_SERVER_PORT } from './list-server-port';

export interface SampleInfo {
  id: string;
  fileName: string;
  description: string;
}

// Written by dev/generate-assets.ts. A context, unlike an import, allows a module to be absent.
const modules = require.context('../generated/modules', false, /\.json$/);

function hasModule(name: string): boolean {
  return modules.keys().includes(`./${name}.json`);
}

export function listSamples(): SampleInfo[] {
  return modules('./samples.json');
}

export function readSample(id: string): Uint8Array {
  return fromBase64(modules(`./sample-${id}.json`));
}

export function hasOfficialLists(): boolean {
  return OFFICIAL_TRUST_LIST_SOURCES.every(({ id }) => hasModule(id));
}

/** The test lists, then the official ones if present. All are updated from the stand-in server. */
export function createTrustListSources(serverHost: string): BundledTrustListSource[] {
  const baseUrl = `http://${serverHost}:${LIST_SERVER_PORT}`;
  const officialSources = hasOfficialLists() ? OFFICIAL_TRUST_LIST_SOURCES : [];
  return [...createTestTrustListSources(baseUrl), ...officialSources].map((source) => ({
    ...source,
    url: `${baseUrl}/${source.id}.xml`,
    loadSnapshot: async () => modules(`./${source.id}.json`),
  }));
}
