import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { SampleId } from '../../dev/samples/create-samples';
import { SAMPLES_DIRECTORY } from '../../dev/generated-paths';
import { CONTROL_SETTINGS_KEY, type ControlSettings } from '../../dev/shared/control-settings';

export interface PickedFile {
  name: string;
  buffer: Buffer;
}

/** The file that `npm run dev` generated for this sample. */
export function readSample(id: SampleId): PickedFile {
  const directory = path.join(SAMPLES_DIRECTORY, id);
  const [name = ''] = readdirSync(directory);
  return { name, buffer: readFileSync(path.join(directory, name)) };
}

export async function setControls(page: Page, settings: Partial<ControlSettings>): Promise<void> {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    CONTROL_SETTINGS_KEY,
    JSON.stringify({ isHidden: true, ...settings }),
  ] as const);
}

/** Opens Home, with the development controls hidden. */
export async function launchApp(page: Page): Promise<void> {
  await page.addInitScript((key) => {
    if (!localStorage.getItem(key)) localStorage.setItem(key, '{"isHidden":true}');
  }, CONTROL_SETTINGS_KEY);
  await page.goto('/');
  await expect(page.getByTestId('home-screen')).toBeVisible();
}

/** Delivers files as the preview's stand-in for the share sheet does. */
export async function shareFiles(page: Page, files: (PickedFile | SampleId)[]): Promise<void> {
  const encodedFiles = files
    .map((file) => (typeof file === 'string' ? readSample(file) : file))
    .map(({ name, buffer }) => ({ name, base64: buffer.toString('base64') }));
  await page.evaluate(async (droppedFiles) => {
    const dataTransfer = new DataTransfer();
    for (const { name, base64 } of droppedFiles) {
      const response = await fetch(`data:;base64,${base64}`);
      dataTransfer.items.add(new File([await response.blob()], name));
    }
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, encodedFiles);
}

/** Shares one file and waits for its Document screen. */
export async function openDocument(page: Page, file: PickedFile | SampleId): Promise<void> {
  await shareFiles(page, [file]);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function waitForPdfPage(page: Page): Promise<void> {
  await expect(
    page.locator('canvas[data-rendered]').filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).filter({ visible: true }).first().click();
}

/** Chooses `file` in the picker that the "Open file" button opens. */
export async function pickFile(page: Page, file: PickedFile | SampleId): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Open file');
  const pickedFile = typeof file === 'string' ? readSample(file) : file;
  await (await chooser).setFiles({ ...pickedFile, mimeType: 'application/octet-stream' });
}

export async function swipeRow(page: Page, name: RegExp): Promise<void> {
  const row = page.getByRole('button', { name }).first();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`Row ${name} has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 110, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();
}

/** The paths in the preview's stand-in for the sandbox. */
export function listSandboxPaths(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const request = openRequest.result
            .transaction('keyval')
            .objectStore('keyval')
            .getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
}
