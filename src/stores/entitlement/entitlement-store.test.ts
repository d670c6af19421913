import { updateControlSettings } from '../../../dev/shared/control-settings';
import { readLedger } from '../../../dev/shared/fake-billing';
import { launchTestStores } from '../../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../../dev/testing/test-device';

const HASH = 'a'.repeat(64);
const OTHER_HASH = 'b'.repeat(64);
const PRO_EXPIRY = new Date('2028-01-10T09:00:00Z');

async function launch(device = createTestDevice()) {
  const stores = await launchTestStores(device);
  const setBillingMode = (billingMode) =>
    updateControlSettings(device.services.preferences, { billingMode });
  return { device, stores, setBillingMode, ...stores.entitlement.getState() };
}

test('denies export without a purchase', async () => {
  const { checkExportAllowed } = await launch();
  expect(await checkExportAllowed(HASH)).toBe(false);
});

test('a single export unlocks its document', async () => {
  const { purchase, checkExportAllowed } = await launch();
  await purchase('single', HASH);
  expect(await checkExportAllowed(HASH)).toBe(true);
});

test('a single export unlocks no other document', async () => {
  const { purchase, checkExportAllowed } = await launch();
  await purchase('single', HASH);
  expect(await checkExportAllowed(OTHER_HASH)).toBe(false);
});

test('lifetime unlocks every document at any time', async () => {
  const { device, purchase, checkExportAllowed } = await launch();
  await purchase('lifetime', HASH);
  device.clock.time = new Date('2090-01-01T00:00:00Z');
  expect(await checkExportAllowed(OTHER_HASH)).toBe(true);
});

test('Pro unlocks every document one millisecond before it expires', async () => {
  const { device, purchase, checkExportAllowed } = await launch();
  await purchase('annual', HASH);
  device.clock.time = new Date(PRO_EXPIRY.getTime() - 1);
  expect(await checkExportAllowed(OTHER_HASH)).toBe(true);
});

test('Pro unlocks nothing at the instant of expiry', async () => {
  const { device, purchase, checkExportAllowed } = await launch();
  await purchase('annual', HASH);
  device.clock.time = PRO_EXPIRY;
  expect(await checkExportAllowed(HASH)).toBe(false);
});

test('a lapsed Pro that the store has renewed unlocks export', async () => {
  const { device, purchase, checkExportAllowed } = await launch();
  await purchase('annual', HASH);
  device.clock.time = PRO_EXPIRY;
  await device.services.billing.purchase('annual');
  expect(await checkExportAllowed(HASH)).toBe(true);
});

test.each(['cancelled', 'unavailable'])(
  'a purchase that ends as %s changes nothing',
  async (mode) => {
    const { stores, entitlement, setBillingMode, purchase } = await launch();
    await setBillingMode(mode);
    expect(await purchase('lifetime', HASH)).toBe(mode);
    expect(stores.entitlement.getState().entitlement).toBe(entitlement);
  },
);

test('a double tap buys once', async () => {
  const { device, purchase } = await launch();
  await Promise.all([purchase('single', HASH), purchase('single', HASH)]);
  expect(await readLedger(device.services.preferences)).toHaveLength(1);
});

test('an unlock survives a restart', async () => {
  const { device, purchase } = await launch();
  await purchase('single', HASH);
  expect(await (await launch(device)).checkExportAllowed(HASH)).toBe(true);
});

test('an unlock survives Clear history', async () => {
  const { device, stores, purchase } = await launch();
  await purchase('single', HASH);
  await stores.documents.getState().clearHistory();
  expect(await (await launch(device)).checkExportAllowed(HASH)).toBe(true);
});

test('restore brings back a lifetime purchase', async () => {
  const { device, restore, checkExportAllowed } = await launch();
  await device.services.billing.purchase('lifetime');
  expect(await restore()).toBe('restored');
  expect(await checkExportAllowed(HASH)).toBe(true);
});

test('restore keeps a single unlock', async () => {
  const { purchase, restore, checkExportAllowed } = await launch();
  await purchase('single', HASH);
  await restore();
  expect(await checkExportAllowed(HASH)).toBe(true);
});

test('restore finds nothing in an expired Pro', async () => {
  const { device, purchase, restore } = await launch();
  await purchase('annual', HASH);
  device.clock.time = PRO_EXPIRY;
  expect(await restore()).toBe('nothing_to_restore');
});

test('nothing is bought while the stored entitlement cannot be read', async () => {
  const device = createTestDevice();
  const buyProduct = jest.spyOn(device.services.billing, 'purchase');
  jest.spyOn(device.services.preferences, 'getItem').mockRejectedValue(new Error('EIO'));
  await (await launch(device)).purchase('single', HASH);
  expect(buyProduct).not.toHaveBeenCalled();
});

test('a single unlock whose write failed is stored at the next export', async () => {
  const { device, purchase, checkExportAllowed } = await launch();
  const { preferences } = device.services;
  const { setItem } = preferences;
  preferences.setItem = (key, value) =>
    key === 'plico.entitlement' ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  await purchase('single', HASH);
  preferences.setItem = setItem;
  await checkExportAllowed(HASH);
  expect(await (await launch(device)).checkExportAllowed(HASH)).toBe(true);
});
