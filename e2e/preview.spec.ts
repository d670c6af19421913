import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { CORPUS_DIRECTORY } from '../scripts/shared-data';
import {
  launchApp,
  openDocument,
  pickFile,
  pressButton,
  setControls,
  waitForPdfPage,
} from './support/app-page';

test('a sample from the development controls verifies', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, /^Samples and controls/);
  await pressButton(page, /^Contratto locazione\.pdf\.p7m/);
  await expect(page.getByText('Valid signature')).toBeVisible();
});

test('the history survives a reload', async ({ page }) => {
  await launchApp(page);
  await openDocument(page, 'valid');
  await launchApp(page);
  await expect(page.getByRole('button', { name: /^Contratto locazione.*Valid/ })).toBeVisible();
});

test('"Update now" takes a newer list from the stand-in server', async ({ page }) => {
  await launchApp(page);
  await setControls(page, { listMode: 'higher_sequence' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Update now: Italy');
  await expect(page.getByText('Updated to list no. 13')).toBeVisible();
});

test('import and verification request nothing but the files of the app itself', async ({
  page,
  baseURL,
}) => {
  await launchApp(page);
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await openDocument(page, 'valid-with-revocation-data');
  await waitForPdfPage(page);
  expect(urls.filter((url) => url.startsWith('http') && !url.startsWith(baseURL))).toEqual([]);
});

test('a long XML file scrolls to its last line', async ({ page }) => {
  const xml = `<elenco>${'<voce>1</voce>'.repeat(1200)}<ultima>fine</ultima></elenco>`;
  await launchApp(page);
  await pickFile(page, { name: 'elenco.xml', buffer: Buffer.from(xml) });
  await page.getByText('<elenco>').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('fine', { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

for (const name of ['it-ceva-nested.pdf.p7m', 'ro-buzau-2026-ecdsa.pdf']) {
  test(`the real file ${name} shows its content under a green banner`, async ({ page }) => {
    test.skip(!process.env.TRUST_LIST_DIRECTORY, 'Needs TRUST_LIST_DIRECTORY and the corpus');
    await launchApp(page);
    await pickFile(page, {
      name,
      buffer: readFileSync(path.join(CORPUS_DIRECTORY, 'signed', name)),
    });
    await expect(page.getByRole('button', { name: /^Valid signatures/ })).toBeVisible();
    await waitForPdfPage(page);
  });
}
