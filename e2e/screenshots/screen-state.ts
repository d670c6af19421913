import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export type Translate = TFunction<
  ['common', 'document', 'export', 'home', 'import', 'invoice', 'settings', 'signature']
>;

export interface ScreenState {
  name: string;
  /** Also captured at 320 wide and on a tablet. */
  isMain?: boolean;
  /** Captured in a window that is extended to the height of its scrolling content. */
  isTall?: boolean;
  /** Leads from a fresh Home to the state. */
  enterState(page: Page, t: Translate): Promise<void>;
}

export async function waitForText(page: Page, text: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Makes every later file operation wait forever, which keeps a progress state on screen. */
export async function blockStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => ({}) as IDBRequest;
  });
}

/** Makes every write to a path that ends with `pathSuffix` fail with a DOMException of this name. */
export async function failWrites(page: Page, pathSuffix: string, errorName: string): Promise<void> {
  await page.evaluate(
    ([suffix, name]) => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (String(key).endsWith(suffix)) throw new DOMException('Simulated failure', name);
        return put.call(this, value, key);
      };
    },
    [pathSuffix, errorName] as const,
  );
}
