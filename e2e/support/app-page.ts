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
