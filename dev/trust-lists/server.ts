import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { OFFICIAL_TRUST_LIST_SOURCES } from '@/core/trust-list/official-sources';

import { getTestListContent, type ListEdition, signList } from './signed-lists';
import { createTestTrustListSources, TRUST_LIST_MODES } from './sources';

export interface TrustListServerOptions {
  /** 0 takes a free port. */
  port: number;
  host?: string;
  /** Holds `it.xml` and `ro.xml`. They cannot be signed again, so they have one sequence number. */
  officialDirectory?: string;
}

export interface TrustListServer {
  baseUrl: string;
  close(): Promise<void>;
}

/** Stands in for the publishers: serves `/<source id>.xml?mode=<TrustListMode>`. */
export async function startTrustListServer({
  port,
  host = '127.0.0.1',
  officialDirectory,
}: TrustListServerOptions): Promise<TrustListServer> {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Cache-Control', 'no-store');
    handleRequest(request, response, officialDirectory).catch((error) => {
      response.writeHead(500).end(String(error));
    });
  });
  await once(server.listen(port, host), 'listening');

  return {
    baseUrl: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  officialDirectory: string | undefined,
): Promise<void> {
  const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
  const mode = TRUST_LIST_MODES.find((name) => name === (searchParams.get('mode') ?? 'current'));
  if (!mode) {
    response.writeHead(400).end(`mode must be one of ${TRUST_LIST_MODES.join(', ')}`);
    return;
  }
  // The request stays open until the client gives up.
  if (mode === 'timeout') return;

  const edition = mode === 'bad_signature' ? 'current' : mode;
  const xml = await loadList(pathname, edition, officialDirectory);
  if (xml === null) {
    response.writeHead(404).end(`No list at ${pathname}`);
    return;
  }
  response.writeHead(200, { 'Content-Type': 'application/xml' });
  response.end(mode === 'bad_signature' ? xml.replace('<TSLSequenceNumber>', '$&9') : xml);
}

async function loadList(
  pathname: string,
  edition: ListEdition,
  officialDirectory: string | undefined,
): Promise<string | null> {
  const testSource = createTestTrustListSources('').find(({ url }) => url === pathname);
  if (testSource) return signList(getTestListContent(testSource.country, edition));

  const isOfficial = OFFICIAL_TRUST_LIST_SOURCES.some(({ id }) => pathname === `/${id}.xml`);
  if (!isOfficial || !officialDirectory) return null;
  return readFile(path.join(officialDirectory, pathname), 'utf8');
}
