// Writes screenshots/<variant>/<state>-<colour scheme>.png for every state of every screen.
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createI18n } from '../../src/i18n/create-i18n';
import { REPOSITORY_ROOT } from '../../scripts/run-expo';
import { launchApp } from '../support/app-page';
import { PHONE_VIEWPORT } from '../support/preview-config';
import { DOCUMENT_STATES } from './document-states';
import { HOME_STATES } from './home-states';
import { PURCHASE_STATES } from './purchase-states';
import { SETTINGS_STATES } from './settings-states';

const STATES = [...HOME_STATES, ...DOCUMENT_STATES, ...PURCHASE_STATES, ...SETTINGS_STATES];
const MAIN_STATES = STATES.filter(({ isMain }) => isMain);
const ANIMATION_DURATION_MS = 600;
const MAX_WINDOW_HEIGHT = 3200;

const VARIANTS = [
  { name: 'en', language: 'en', viewport: PHONE_VIEWPORT, states: STATES },
  { name: 'it', language: 'it', viewport: PHONE_VIEWPORT, states: STATES },
  { name: 'ro', language: 'ro', viewport: PHONE_VIEWPORT, states: STATES },
  { name: 'narrow', language: 'ro', viewport: { width: 320, height: 568 }, states: MAIN_STATES },
  { name: 'tablet', language: 'it', viewport: { width: 834, height: 1194 }, states: MAIN_STATES },
];

/** The height that the visible scroll views hide. */
function measureOverflow(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/** Repeats, because a virtualized list renders more rows as its window grows. */
async function extendWindow(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const { width, height } = page.viewportSize();
  const extendedHeight = Math.min(height + (await measureOverflow(page)), MAX_WINDOW_HEIGHT);
  if (extendedHeight === height) return;
  await page.setViewportSize({ width, height: extendedHeight });
  await extendWindow(page);
}

for (const { name: variant, language, viewport, states } of VARIANTS) {
  test.describe(variant, () => {
    test.use({ locale: language, viewport });
    const t = createI18n().getFixedT(language);

    for (const { name, isTall, enterState } of states) {
      test(name, async ({ page }) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await launchApp(page);
        await enterState(page, t);
        if (isTall) await extendWindow(page);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_DURATION_MS);
          const fileName = `${name}-${colorScheme}.png`;
          await page.screenshot({
            path: path.join(REPOSITORY_ROOT, 'screenshots', variant, fileName),
          });
        }
        expect(pageErrors).toEqual([]);
      });
    }
  });
}
