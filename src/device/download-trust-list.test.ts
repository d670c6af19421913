import { once } from 'node:events';
import { createServer } from 'node:http';

import { MAX_TRUST_LIST_SIZE } from '@/core/limits';

import { downloadTrustList } from './download-trust-list';

// expo/fetch implements the same standard as Node's fetch.
const mockFetch = jest.fn((url, init) => fetch(url, init));
jest.mock('expo/fetch', () => ({ fetch: (url, init) => mockFetch(url, init) }));

let server;

async function download(handleRequest, signal = new AbortController().signal) {
  server = createServer((_, response) => handleRequest(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return downloadTrustList(`http://127.0.0.1:${server.address().port}/it.xml`, signal);
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('joins the chunks of the body', async () => {
  const body = Buffer.alloc(300_000, 'trust list');
  const bytes = await download((response) => response.end(body));
  expect(body.equals(bytes)).toBe(true);
});

test('sends no cookies', async () => {
  await download((response) => response.end('list'));
  expect(mockFetch.mock.lastCall[1].credentials).toBe('omit');
});

test('accepts no cached list', async () => {
  const bytes = await download((response) => response.end(response.req.headers['cache-control']));
  expect(Buffer.from(bytes).toString()).toBe('no-cache');
});

test('rejects an error status', async () => {
  await expect(download((response) => response.writeHead(503).end())).rejects.toThrow('503');
});

test('rejects an oversized body before it ends', async () => {
  const body = Buffer.alloc(MAX_TRUST_LIST_SIZE + 1);
  await expect(download((response) => response.write(body))).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('rejects when the signal aborts before the body ends', async () => {
  const controller = new AbortController();
  const writePart = (response) => response.write('<', () => controller.abort());
  await expect(download(writePart, controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
