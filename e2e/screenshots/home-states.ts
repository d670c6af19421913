import type { Page } from '@playwright/test';

import { signCms } from '../../dev/fixtures/cms/sign-cms';
import { lawyer } from '../../dev/pki/signers';
import type { SampleId } from '../../dev/samples/create-samples';
import { MAX_FILE_SIZE, MAX_SIGNER_COUNT } from '../../src/core/limits';
import type { ImportFailure } from '../../src/stores/imports/imports-store';
import { launchApp, openDocument, shareFiles, swipeRow } from '../support/app-page';
import { blockStorage, failWrites, waitForText, type ScreenState } from './screen-state';

/** Oldest first. */
const HISTORY: [SampleId, importedAt: string][] = [
  ['invoice-plain', '2027-01-02T10:05:00Z'],
  ['pdf-changed-after-signing', '2027-01-04T15:20:00Z'],
  ['untrusted', '2027-01-07T09:47:00Z'],
  ['two-signers', '2027-01-09T16:31:00Z'],
  ['invoice', '2027-01-10T07:12:00Z'],
  ['valid', '2027-01-10T08:38:00Z'],
];

async function fillHistory(page: Page): Promise<void> {
  for (const [sampleId, importedAt] of HISTORY) {
    await page.clock.setSystemTime(importedAt);
    await openDocument(page, sampleId);
    await page.goBack();
  }
  await launchApp(page);
}

async function shareOversizedFile(page: Page): Promise<void> {
  await page.evaluate((size) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([new Uint8Array(size)], 'Fascicolo completo.pdf.p7m'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, MAX_FILE_SIZE + 1);
}

function shareBytes(page: Page, name: string, bytes: Uint8Array | string): Promise<void> {
  return shareFiles(page, [{ name, buffer: Buffer.from(bytes) }]);
}

const REFUSALS: Record<ImportFailure, (page: Page) => Promise<void>> = {
  unsupported_format: (page) => shareFiles(page, ['unsupported']),
  malformed_input: (page) => shareFiles(page, ['damaged']),
  detached_signature: (page) => shareFiles(page, ['detached']),
  nesting_too_deep: (page) => shareFiles(page, ['six-envelopes']),
  file_too_large: shareOversizedFile,
  structure_depth: (page) =>
    shareBytes(
      page,
      'Atto.p7m',
      Buffer.from(`308006092a864886f70d010702a080${'3080'.repeat(99)}`, 'hex'),
    ),
  signer_count(page) {
    const signers = Array.from({ length: MAX_SIGNER_COUNT + 1 }, () => ({ certificate: lawyer }));
    return shareBytes(page, 'Petizione.txt.p7m', signCms(Buffer.from('Petizione'), { signers }));
  },
  async unreadable_source(page) {
    await page.evaluate(() => void (URL.createObjectURL = () => 'blob:revoked'));
    await shareFiles(page, ['valid']);
  },
  async storage_full(page) {
    await failWrites(page, 'source', 'QuotaExceededError');
    await shareFiles(page, ['valid']);
  },
  async unexpected(page) {
    await failWrites(page, 'record.json', 'UnknownError');
    await shareFiles(page, ['valid']);
  },
};

export const HOME_STATES: ScreenState[] = [
  {
    name: 'home-empty',
    isMain: true,
    enterState: (page, t) => waitForText(page, t('home:empty.title')),
  },
  { name: 'home-list', isMain: true, enterState: fillHistory },
  {
    name: 'home-no-match',
    async enterState(page) {
      await openDocument(page, 'valid');
      await launchApp(page);
      await page.getByRole('searchbox').fill('testamento');
    },
  },
  {
    name: 'home-swiped',
    async enterState(page) {
      await fillHistory(page);
      await swipeRow(page, /^IT0/);
    },
  },
  {
    name: 'home-delete',
    async enterState(page, t) {
      await openDocument(page, 'valid');
      await launchApp(page);
      await swipeRow(page, /^Contratto/);
      await page.getByText(t('home:delete.action')).click();
    },
  },
  {
    name: 'import-working',
    isMain: true,
    async enterState(page, t) {
      await blockStorage(page);
      await shareFiles(page, ['valid', 'invoice']);
      await waitForText(page, t('import:title'));
    },
  },
  ...(Object.keys(REFUSALS) as ImportFailure[]).map((failure): ScreenState => ({
    name: `import-${failure.replaceAll('_', '-')}`,
    async enterState(page, t) {
      await REFUSALS[failure](page);
      await waitForText(page, t(`import:failures.${failure}.description`));
    },
  })),
];
