import type { Page } from '@playwright/test';

import type { TrustListMode } from '../../dev/trust-lists/sources';
import type { OwnedProduct } from '../../src/services/billing';
import { launchApp, pressButton, setControls } from '../support/app-page';
import { buyProduct, setLedger } from './purchase-states';
import { waitForText, type ScreenState, type Translate } from './screen-state';

function openSettings(page: Page, t: Translate): Promise<void> {
  return pressButton(page, t('home:settings'));
}

function createUpdateState(name: string, listMode: TrustListMode): ScreenState {
  return {
    name: `settings-list-${name}`,
    async enterState(page, t) {
      await setControls(page, { listMode });
      await openSettings(page, t);
      await pressButton(
        page,
        t('settings:trustLists.updateLabel', { country: t('settings:trustLists.RO') }),
      );
    },
  };
}

function createPlanState(name: string, product: OwnedProduct): ScreenState {
  return {
    name: `settings-${name}`,
    async enterState(page, t) {
      await setLedger(page, [product]);
      await openSettings(page, t);
      await pressButton(page, t('export:store.restore'));
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    },
  };
}

function createRowState(name: string, getRowTitle: (t: Translate) => string): ScreenState {
  return {
    name: `settings-${name}`,
    async enterState(page, t) {
      await openSettings(page, t);
      await pressButton(page, new RegExp(`^${getRowTitle(t)}`));
    },
  };
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', isMain: true, enterState: openSettings },
  createUpdateState('current', 'current'),
  createUpdateState('updating', 'timeout'),
  createUpdateState('updated', 'higher_sequence'),
  createUpdateState('refused', 'bad_signature'),
  {
    name: 'settings-list-offline',
    async enterState(page, t) {
      await page.route('**/test-ro.xml*', (route) => route.abort());
      await createUpdateState('offline', 'current').enterState(page, t);
    },
  },
  createPlanState('lifetime', { id: 'lifetime' }),
  createPlanState('pro', { id: 'annual', expiresAt: '2099-01-10T09:00:00Z' }),
  createPlanState('pro-lapsed', { id: 'annual', expiresAt: '2026-12-01T09:00:00Z' }),
  {
    name: 'settings-single',
    async enterState(page, t) {
      await buyProduct(page, t, 'single');
      await launchApp(page);
      await openSettings(page, t);
      await waitForText(page, t('export:entitlement.unlockedCount', { count: 1 }));
    },
  },
  createRowState('language', (t) => t('settings:language.title')),
  createRowState('privacy', (t) => t('settings:privacy.title')),
  createRowState('clear-history', (t) => t('settings:clearHistory.action')),
];
