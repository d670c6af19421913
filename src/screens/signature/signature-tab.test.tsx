import { type PDFDocument } from '@cantoo/pdf-lib';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { signCms, type CmsOptions } from '../../../dev/fixtures/cms/sign-cms';
import { createTimestampToken } from '../../../dev/fixtures/cms/timestamp';
import { createTechnicalReport } from '../../../dev/fixtures/documents/technical-report';
import { addDocumentTimestamp, signPdf } from '../../../dev/fixtures/pdf/sign-pdf';
import { SIGNED_TEXT } from '../../../dev/fixtures/verdict/inspect-signers';
import { lawyer, weakKeySigner } from '../../../dev/pki/signers';
import type { SampleId } from '../../../dev/samples/create-samples';
import { openInApp, pressButton } from '../../../dev/testing/render-app';
import type { TestFile } from '../../../dev/testing/test-device';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function createEnvelope(options: CmsOptions): TestFile {
  return { fileName: 'dichiarazione.txt.p7m', bytes: signCms(SIGNED_TEXT, options) };
}

async function openSignatureTab(file: TestFile | SampleId) {
  const device = await openInApp(file);
  await fireEvent.press(screen.getByTestId('verdict-banner'));
  return device;
}

function getCard(index = 0) {
  return within(screen.getAllByTestId('signer-card')[index]!);
}

describe('the verdict', () => {
  it('is expired, with the expiry date, when the certificate expired before signing', async () => {
    await openSignatureTab('expired');
    expect(screen.getByTestId('verdict-banner')).toHaveAccessibleName(/^Certificate expired/);
    expect(getCard().getByText('The certificate expired on 14 Nov 2026')).toBeVisible();
  });

  it('is untrusted, with no trust list, under a self-made authority', async () => {
    await openSignatureTab('untrusted');
    expect(screen.getByTestId('verdict-banner')).toHaveAccessibleName(/^Untrusted/);
    expect(getCard().getByText('Trust list: none')).toBeVisible();
  });

  it('is invalid when one byte of the content was changed', async () => {
    await openSignatureTab('tampered');
    expect(screen.getByTestId('verdict-banner')).toHaveAccessibleName(/^Invalid signature/);
    expect(getCard().getByText('The content is not what was signed')).toBeVisible();
  });

  it('is announced, with a haptic, once for an opening', async () => {
    await openSignatureTab('valid');
    await fireEvent.press(screen.getByRole('tab', { name: 'Content' }));
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([[NotificationFeedbackType.Success]]);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Valid signature. Signed by Mario Rossi on 8\u00A0Jan\u00A02027',
      { queue: true },
    );
  });

  it('plays its haptic again when the document is reopened', async () => {
    await openInApp('valid');
    await pressButton('Back');
    await pressButton(/^Contratto locazione/);
    await screen.findByTestId('verdict-banner');
    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  it('is translated after a language change', async () => {
    await openInApp('expired');
    await act(() => router.push('/settings/language'));
    await fireEvent.press(await screen.findByText('Română'));
    await act(() => router.back());
    await fireEvent.press(await screen.findByTestId('verdict-banner'));
    expect(await screen.findByText('Certificatul a expirat la 14 nov. 2026')).toBeVisible();
  });
});

describe('the signer card', () => {
  it('shows every field in order', async () => {
    await openSignatureTab('valid');
    const texts = [
      'Mario Rossi',
      'Valid',
      'Avvocato',
      'Qualified electronic signature',
      'Not changed since it was signed',
      'Revocation not checked',
      'RSSMRA80A01H501U',
      'Studio Legale Rossi',
      'Timestamped',
      '€50,000',
      'solo per atti connessi',
      'Until 3 Mar 2028',
      'Esempio Qualified CA',
      'RSA 2048 · SHA-256',
      'Esempio Root CA',
      'Italian trust list no. 12',
      'Issued 5 Nov 2026',
      'Last checked 10 Jan 2027',
    ];
    expect(screen.getByTestId('signer-card')).toHaveTextContent(new RegExp(texts.join('.*')));
  });

  it('marks the deciding signer and puts it first', async () => {
    await openSignatureTab('six-signers');
    expect(getCard().getByText('Decides the overall result')).toBeVisible();
    expect(getCard().getByText('Anna Bianchi')).toBeVisible();
  });

  it('shows the details of one signer among several when pressed', async () => {
    await openSignatureTab('six-signers');
    expect(screen.queryByText('FRRGLI71D55L219S')).toBeNull();
    await pressButton(/Giulia Ferraro.*Notaio/);
    expect(screen.getByText('FRRGLI71D55L219S')).toBeVisible();
  });

  it('keeps usage limits in view when collapsed', async () => {
    await openSignatureTab('nested');
    expect(screen.getByText(/solo per atti connessi/)).toBeVisible();
  });

  it('keeps warnings in view when collapsed', async () => {
    await openSignatureTab(
      createEnvelope({ signers: [{ certificate: lawyer }, { certificate: weakKeySigner }] }),
    );
    expect(screen.getByText('Weak algorithm')).toBeVisible();
  });

  it('is not rendered for every one of 100 signers at once', async () => {
    await openSignatureTab(createEnvelope({ signers: Array(100).fill({ certificate: lawyer }) }));
    expect(screen.getByText('100 signatures')).toBeVisible();
    expect(screen.getAllByTestId('signer-card').length).toBeLessThan(100);
  });

  it('mentions annotations that a later signature covers', async () => {
    const sign = (content: Uint8Array) => signCms(content, { isDetached: true });
    function addNote(document: PDFDocument) {
      const note = document.context.obj({ Type: 'Annot', Subtype: 'Text', Rect: [10, 10, 40, 40] });
      document.getPage(0).node.Annots()!.push(document.context.register(note));
    }
    const firstRevision = await signPdf(await createTechnicalReport(), { sign });
    const bytes = await signPdf(firstRevision, { sign, edit: addNote });
    await openSignatureTab({ fileName: 'perizia.pdf', bytes });
    expect(getCard().getByText('Annotations were added later')).toBeVisible();
  });

  it('opens the version that an earlier PDF signature covers', async () => {
    await openSignatureTab('pdf-changed-after-signing');
    await pressButton('View the signed version');
    expect(await screen.findByRole('heading', { name: 'Signed version' })).toBeVisible();
  });
});

describe('an unsigned document', () => {
  it('says that it has no signature', async () => {
    await openSignatureTab('unsigned-pdf');
    expect(screen.getByText('No digital signature')).toBeVisible();
  });

  it('lists its document timestamps', async () => {
    const bytes = await addDocumentTimestamp(await createTechnicalReport(), {
      sign: createTimestampToken,
    });
    await openSignatureTab({ fileName: 'perizia.pdf', bytes });
    expect(screen.getByText('It has a timestamp, but no signature')).toBeVisible();
    expect(screen.getByText(/^Document timestamp of 8 Jan 2027/)).toBeVisible();
  });
});

describe('Re-verify', () => {
  async function reverifyAfterExpiry() {
    const device = await openSignatureTab(createEnvelope({ signingTime: null }));
    device.clock.time = new Date('2029-01-10T12:00:00Z');
    await pressButton('Re-verify');
    await screen.findByText('Verified again: the result changed');
    return device;
  }

  it('shows progress, then that nothing changed', async () => {
    await openSignatureTab('valid');
    await pressButton('Re-verify');
    expect(screen.getByRole('button', { name: 'Verifying…' })).toBeBusy();
    expect(await screen.findByText('Verified again: nothing changed')).toBeVisible();
  });

  it('updates the banner and the Home badge', async () => {
    await reverifyAfterExpiry();
    expect(screen.getByTestId('verdict-banner')).toHaveAccessibleName(/^Certificate expired/);
    await pressButton('Back');
    expect(
      await screen.findByRole('button', { name: /^dichiarazione.txt.p7m, Expired/ }),
    ).toBeVisible();
  });

  it('updates the stored record', async () => {
    const { sandbox, services } = await reverifyAfterExpiry();
    const recordPath = [...sandbox.keys()].find((path) => path.endsWith('record.json'))!;
    const record = JSON.parse((await services.files.readText(recordPath))!);
    expect(record.inspection.verdict).toBe('expired');
  });

  it('reports a failure and keeps the earlier result', async () => {
    const device = await openSignatureTab('valid');
    device.sandbox.clear();
    await pressButton('Re-verify');
    expect(await screen.findByText('The check could not be repeated')).toBeVisible();
    expect(screen.getByTestId('verdict-banner')).toHaveAccessibleName(/^Valid signature/);
  });
});
