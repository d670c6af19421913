// The twelve acceptance checks of the product specification, by number.
import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { signCms } from '../dev/fixtures/cms/sign-cms';
import { tamperWith } from '../dev/fixtures/cms/tamper';
import {
  launchApp,
  listSandboxPaths,
  openDocument,
  pickFile,
  pressButton,
  readSample,
  shareFiles,
  swipeRow,
  waitForPdfPage,
} from './support/app-page';

const EMPTY_TITLE = 'Open a .p7m, signed PDF or invoice XML';
const PAYWALL_TITLE = 'Export the original document';

const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

function createSignedContract() {
  const content = readSample('unsigned-pdf').buffer;
  return { content, file: { name: 'Contratto.pdf.p7m', buffer: Buffer.from(signCms(content)) } };
}

async function expectInkOnFirstPage(page) {
  await waitForPdfPage(page);
  const canvas = page.locator('canvas[data-rendered]').filter({ visible: true }).first();
  const darkPixelCount = await canvas.evaluate((element) => {
    const { data } = element.getContext('2d').getImageData(0, 0, element.width, element.height);
    return data.filter((value, index) => index % 4 === 0 && value < 128 && data[index + 3]).length;
  });
  expect(darkPixelCount).toBeGreaterThan(200);
}

async function buySingleExport(page) {
  await pressButton(page, 'Export');
  await expect(findText(page, PAYWALL_TITLE)).toBeVisible();
  await page.getByRole('radio', { name: /This document/ }).click();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Unlock for €0.99');
  return download;
}

test.beforeEach(({ page }) => launchApp(page));

test('1. Empty start', async ({ page }) => {
  await expect(findText(page, EMPTY_TITLE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open file' })).toBeVisible();
});

test('2. Share import', async ({ page }) => {
  await shareFiles(page, ['valid']);
  await expect(findText(page, 'Valid signature')).toHaveCSS('color', 'rgb(11, 115, 71)');
  await expectInkOnFirstPage(page);
});

test('3. Expired certificate', async ({ page }) => {
  await pickFile(page, 'expired');
  await pressButton(page, /^Certificate expired/);
  await expect(findText(page, 'The certificate expired on 14 Nov 2026')).toBeVisible();
});

test('4. Untrusted issuer', async ({ page }) => {
  await pickFile(page, 'untrusted');
  await pressButton(page, /^Untrusted/);
  await expect(findText(page, 'Trust list: none')).toBeVisible();
});

test('5. Tampered file', async ({ page }) => {
  const { content, file } = createSignedContract();
  const buffer = Buffer.from(tamperWith(file.buffer, content));
  await pickFile(page, { ...file, buffer });
  await expect(findText(page, 'Invalid signature')).toBeVisible();
});

test('6. Invoice display', async ({ page }) => {
  expect(readSample('invoice').buffer.toString()).toContain('<ImportoTotaleDocumento>4392.00<');
  await pickFile(page, 'invoice');
  await page.getByRole('tab', { name: 'Invoice' }).click();
  await expect(findText(page, 'Alfa Impianti S.r.l.')).toBeVisible();
  await expect(findText(page, 'Climatizzatore 12000 BTU')).toBeVisible();
  await expect(findText(page, /^€4,392\.00$/)).toBeVisible();
});

test('7. Nested envelope', async ({ page }) => {
  await pickFile(page, 'nested');
  await expect(findText(page, 'PDF in 2 P7M envelopes')).toBeVisible();
  await expectInkOnFirstPage(page);
});

test('8. Export without entitlement', async ({ page }) => {
  const { content, file } = createSignedContract();
  await openDocument(page, file);
  const download = await buySingleExport(page);
  const saved = {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
  expect(saved).toEqual({ name: 'Contratto.pdf', buffer: content });

  await launchApp(page);
  await openDocument(page, saved);
  await expectInkOnFirstPage(page);
});

test('9. Re-import keeps unlock', async ({ page }) => {
  await openDocument(page, 'valid');
  await buySingleExport(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await swipeRow(page, /^Contratto/);
  await findText(page, 'Delete').click();
  await pressButton(page, 'Delete');
  await expect(findText(page, EMPTY_TITLE)).toBeVisible();

  await openDocument(page, 'valid');
  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save to Files');
  expect((await download).suggestedFilename()).toBe('Contratto locazione.pdf');
});

test('10. Offline trust list', async ({ page, context }) => {
  await pressButton(page, 'Settings');
  await context.setOffline(true);
  await pressButton(page, 'Update now: Italy');
  await expect(findText(page, 'Offline – using list of 5 Nov 2026')).toBeVisible();
  await expect(findText(page, 'List no. 12')).toBeVisible();
});

test('11. Language switch', async ({ page }) => {
  await openDocument(page, 'expired');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Română' }).click();
  await pressButton(page, 'Înapoi');
  await expect(findText(page, 'Liste de încredere')).toBeVisible();
  await pressButton(page, 'Înapoi');
  await pressButton(page, /^Perizia.*Expirat/);
  await expect(findText(page, 'Certificat expirat')).toBeVisible();
});

test('12. Clear history', async ({ page }) => {
  await openDocument(page, 'valid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Clear history');
  await pressButton(page, 'Delete all documents');
  await pressButton(page, 'Back');
  await expect(findText(page, EMPTY_TITLE)).toBeVisible();
  expect(await listSandboxPaths(page)).toEqual([]);
});
