import { acceptTrustList } from '@/core/trust-list/accept-trust-list';

import { nodeCrypto } from '../../scripts/node-crypto';
import { startTrustListServer } from './server';
import { acceptTestTrustLists, TEST_SEQUENCE_NUMBERS } from './signed-lists';
import { createTestTrustListSources } from './sources';

let server;
beforeAll(async () => {
  server = await startTrustListServer({ port: 0 });
});
afterAll(() => server.close());

async function downloadList(mode) {
  const [source] = createTestTrustListSources(server.baseUrl);
  const response = await fetch(`${source.url}?mode=${mode}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return acceptTrustList(bytes, source, null, { crypto: nodeCrypto });
}

test('serves the bytes that the accepted test list was made from', async () => {
  const [italianList] = await acceptTestTrustLists();
  expect(await downloadList('current')).toEqual(italianList);
});

test.each([
  ['higher_sequence', 1],
  ['lower_sequence', -1],
])('serves %s', async (mode, offset) => {
  expect((await downloadList(mode)).sequenceNumber).toBe(TEST_SEQUENCE_NUMBERS.IT + offset);
});

test('serves a bad signature', async () => {
  await expect(downloadList('bad_signature')).rejects.toMatchObject({ code: 'signature_invalid' });
});

test('sends no response in timeout mode', async () => {
  const request = fetch(`${server.baseUrl}/test-it.xml?mode=timeout`, {
    signal: AbortSignal.timeout(200),
  });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('allows requests from the browser preview', async () => {
  const response = await fetch(`${server.baseUrl}/test-ro.xml`);
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('has no official list without officialDirectory', async () => {
  expect((await fetch(`${server.baseUrl}/it.xml`)).status).toBe(404);
});
