import type { Page } from '@playwright/test';

import { LEDGER_KEY } from '../../dev/shared/fake-billing';
import type { OwnedProduct, ProductId } from '../../src/services/billing';
import { openDocument, pressButton, setControls } from '../support/app-page';
import { blockStorage, waitForText, type ScreenState, type Translate } from './screen-state';

const LONG_DELAY_MS = 600_000;
const PRODUCT_IDS: ProductId[] = ['single', 'annual', 'lifetime'];

/** Gives the store account a purchase that this device does not know yet. */
export async function setLedger(page: Page, products: OwnedProduct[]): Promise<void> {
  const entry = [LEDGER_KEY, JSON.stringify(products)] as const;
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
}

async function openPaywall(page: Page, t: Translate): Promise<void> {
  await openDocument(page, 'valid');
  await pressButton(page, t('export'));
  await waitForText(page, t('export:paywall.title'));
}

async function waitForPrices(page: Page): Promise<void> {
  await page.getByText(/24[.,]99/).waitFor();
}

async function pressBuyButton(page: Page, t: Translate, productId: ProductId): Promise<void> {
  await page.getByRole('radio').nth(PRODUCT_IDS.indexOf(productId)).click();
  await pressButton(page, new RegExp(t(`export:paywall.${productId}.buy`, { price: '.+' })));
}

export async function buyProduct(page: Page, t: Translate, productId: ProductId): Promise<void> {
  await openPaywall(page, t);
  await pressBuyButton(page, t, productId);
  await waitForText(page, t('export:saved'));
}

async function restoreOnPaywall(page: Page, t: Translate): Promise<void> {
  await openPaywall(page, t);
  await pressButton(page, t('export:store.restore'));
}

export const PURCHASE_STATES: ScreenState[] = [
  {
    name: 'paywall-loading',
    async enterState(page, t) {
      await setControls(page, { billingDelayMs: LONG_DELAY_MS });
      await openPaywall(page, t);
    },
  },
  {
    name: 'paywall-ready',
    isMain: true,
    async enterState(page, t) {
      await openPaywall(page, t);
      await waitForPrices(page);
    },
  },
  {
    name: 'paywall-purchasing',
    async enterState(page, t) {
      await openPaywall(page, t);
      await waitForPrices(page);
      await setControls(page, { billingDelayMs: LONG_DELAY_MS });
      await pressBuyButton(page, t, 'single');
    },
  },
  {
    name: 'paywall-unavailable',
    async enterState(page, t) {
      await setControls(page, { billingMode: 'unavailable' });
      await openPaywall(page, t);
      await waitForText(page, t('export:store.unavailable'));
    },
  },
  {
    name: 'paywall-nothing-to-restore',
    async enterState(page, t) {
      await restoreOnPaywall(page, t);
      await waitForText(page, t('export:store.nothingToRestore.title'));
    },
  },
  {
    name: 'paywall-restored',
    async enterState(page, t) {
      await setLedger(page, [{ id: 'lifetime' }]);
      await restoreOnPaywall(page, t);
      await waitForText(page, t('export:store.restored'));
    },
  },
  ...PRODUCT_IDS.map((productId): ScreenState => ({
    name: `export-${productId}`,
    isMain: productId === 'annual',
    async enterState(page, t) {
      await buyProduct(page, t, productId);
      await pressButton(page, t('close'));
      await pressButton(page, t('export'));
    },
  })),
  { name: 'export-saved', enterState: (page, t) => buyProduct(page, t, 'single') },
  {
    name: 'export-saving',
    async enterState(page, t) {
      await buyProduct(page, t, 'single');
      await blockStorage(page);
      await pressButton(page, t('export:save'));
    },
  },
  {
    name: 'export-failed',
    async enterState(page, t) {
      await buyProduct(page, t, 'single');
      await page.evaluate(() => Reflect.set(URL, 'createObjectURL', undefined));
      await pressButton(page, t('export:save'));
      await waitForText(page, t('export:failed.title'));
    },
  },
];
