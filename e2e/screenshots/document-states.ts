import type { Page } from '@playwright/test';

import { REASON_SAMPLES } from '../../dev/samples/reason-samples';
import type { SampleId } from '../../dev/samples/create-samples';
import { INVOICE_SAMPLES } from '../../dev/samples/invoice-samples';
import { PDF_SAMPLES } from '../../dev/samples/pdf-samples';
import { SIGNER_SAMPLES } from '../../dev/samples/signer-samples';
import { openDocument, pressButton, waitForPdfPage } from '../support/app-page';
import { blockStorage, waitForText, type ScreenState, type Translate } from './screen-state';

const MAIN_SAMPLE_IDS: SampleId[] = ['valid', 'six-signers', 'invoice'];
const CONTENT_SAMPLE_IDS: SampleId[] = [
  'png',
  'tiff',
  'xml',
  'docx',
  'password-pdf',
  'unreadable-pdf',
];
const SIGNATURE_SAMPLE_IDS = Object.keys({
  ...SIGNER_SAMPLES,
  ...REASON_SAMPLES,
  ...PDF_SAMPLES,
}) as SampleId[];
const INVOICE_SAMPLE_IDS = Object.keys(INVOICE_SAMPLES) as SampleId[];

async function openSignatureTab(page: Page, t: Translate, sampleId: SampleId): Promise<void> {
  await openDocument(page, sampleId);
  await page.getByRole('tab', { name: t('document:tabs.signature') }).click();
}

/** A chain entry's accessible name is the certificate's name and its role in the chain. */
async function openCertificate(page: Page, t: Translate, chainIndex: number): Promise<void> {
  await openSignatureTab(page, t, 'valid');
  const name = new RegExp(t('signature:chain.open', { name: '.+', role: '.+' }));
  await page.getByRole('button', { name }).nth(chainIndex).click();
}

export const DOCUMENT_STATES: ScreenState[] = [
  {
    name: 'content-pdf',
    isMain: true,
    async enterState(page) {
      await openDocument(page, 'valid');
      await waitForPdfPage(page);
    },
  },
  {
    name: 'content-pdf-loading',
    async enterState(page) {
      await page.route('**/pdf.min.mjs', () => undefined);
      await openDocument(page, 'valid');
    },
  },
  ...CONTENT_SAMPLE_IDS.map((sampleId): ScreenState => ({
    name: `content-${sampleId}`,
    async enterState(page) {
      await openDocument(page, sampleId);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    },
  })),
  {
    name: 'content-wrong-password',
    async enterState(page, t) {
      await openDocument(page, 'password-pdf');
      await pressButton(page, t('document:pdf.locked.action'));
      await page.getByLabel(t('document:pdf.password.label')).fill('wrong');
      await pressButton(page, t('document:pdf.password.submit'));
      await waitForText(page, t('document:pdf.password.wrong'));
    },
  },
  {
    name: 'content-signed-version',
    async enterState(page, t) {
      await openSignatureTab(page, t, 'pdf-changed-after-signing');
      await pressButton(page, t('signature:revision.view'));
      await waitForPdfPage(page);
    },
  },
  { name: 'signature', isMain: true, enterState: (page, t) => openSignatureTab(page, t, 'valid') },
  ...SIGNATURE_SAMPLE_IDS.map((sampleId): ScreenState => ({
    name: `signature-${sampleId}`,
    isMain: MAIN_SAMPLE_IDS.includes(sampleId),
    isTall: true,
    enterState: (page, t) => openSignatureTab(page, t, sampleId),
  })),
  {
    name: 'signature-reverifying',
    async enterState(page, t) {
      await openSignatureTab(page, t, 'valid');
      await blockStorage(page);
      await pressButton(page, t('signature:reverify.action'));
    },
  },
  {
    name: 'signature-reverified',
    async enterState(page, t) {
      await openSignatureTab(page, t, 'valid');
      await pressButton(page, t('signature:reverify.action'));
      await waitForText(page, t('signature:reverify.unchanged'));
    },
  },
  {
    name: 'certificate-signer',
    isMain: true,
    isTall: true,
    enterState: (page, t) => openCertificate(page, t, 0),
  },
  {
    name: 'certificate-anchor',
    isTall: true,
    enterState: (page, t) => openCertificate(page, t, -1),
  },
  { name: 'invoice', isMain: true, enterState: (page) => openDocument(page, 'invoice') },
  {
    name: 'invoice-details',
    isTall: true,
    async enterState(page, t) {
      await openDocument(page, 'invoice');
      await pressButton(page, t('invoice:detailsOf', { subject: t('invoice:sections.supplier') }));
      await pressButton(page, new RegExp(t('invoice:document.references')));
    },
  },
  ...INVOICE_SAMPLE_IDS.map((sampleId): ScreenState => ({
    name: `${sampleId}-full`,
    isMain: MAIN_SAMPLE_IDS.includes(sampleId),
    isTall: true,
    enterState: (page) => openDocument(page, sampleId),
  })),
];
