import {
  inspectEnvelope,
  inspectSigner,
  SIGNED_TEXT,
} from '../../../../dev/fixtures/verdict/inspect-signers';
import { signCms } from '../../../../dev/fixtures/cms/sign-cms';
import { italianRoot, romanianCa } from '../../../../dev/pki/authorities';
import { issueCertificate } from '../../../../dev/pki/issue-certificate';
import { createService, GRANTED, WITHDRAWN } from '../../../../dev/pki/listed-services';
import { expiredSigner, issueSigner, notary, withdrawnSigner } from '../../../../dev/pki/signers';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { inspectSampleSigner } from '../../../../dev/testing/inspect-sample';
import { describeReason } from './describe-reason';

const english = createTranslator();

const FAILURE_TITLES = [
  ['tampered', 'The content is not what was signed'],
  ['forged-signature', 'The signature does not match the certificate'],
  ['substituted-certificate', 'The signature names another certificate'],
  ['pdf-changed-after-signing', 'The PDF was changed after signing'],
  ['pdf-incomplete-coverage', 'The signature leaves out part of the document'],
  ['certificate-missing', 'The signer’s certificate is missing'],
  ['unsupported-algorithm', 'The signing method is not supported'],
  ['pdf-unreadable-signature', 'The signature cannot be read'],
  ['untrusted', 'The issuer is not on a trust list'],
  ['foreign-issuer', 'The issuer is from another country'],
  ['identity-card', 'Signed with an identity card certificate'],
  ['invoice-tax-agency-seal', 'The issuer presents itself as the Italian tax agency'],
  ['withdrawn-service', 'The issuer’s qualified status was withdrawn on 30 Jun 2026'],
  ['key-usage-not-allowed', 'The certificate is not meant for signing'],
  ['revoked', 'The certificate was revoked on 15 Dec 2026'],
  ['expired', 'The certificate expired on 14 Nov 2026'],
  ['not-yet-valid', 'The certificate is valid only from 1 Feb 2027'],
] as const;

it.each(FAILURE_TITLES)('explains the sample %s as "%s"', async (id, title) => {
  expect(describeReason(await inspectSampleSigner(id), english).title).toBe(title);
});

describe.each(['en', 'it', 'ro'] as const)('in the language %s', (language) => {
  const translator = createTranslator(language);

  it.each(FAILURE_TITLES)('gives a complete cause and next step for %s', async (id) => {
    const { description, action } = describeReason(await inspectSampleSigner(id), translator);
    const sentence = /^[^{}_]+ [^{}_]+\.$/;
    expect([description, action]).toEqual([
      expect.stringMatching(sentence),
      expect.stringMatching(sentence),
    ]);
  });
});

it.each(['certificate-missing', 'unsupported-algorithm', 'pdf-unreadable-signature'] as const)(
  'does not call the unverifiable sample %s altered',
  async (id) => {
    const explanation = describeReason(await inspectSampleSigner(id), english);
    expect(Object.values(explanation).join(' ')).not.toMatch(/altered|changed|damaged|invalid/i);
  },
);

it('counts the days between expiry and signing', async () => {
  const { description } = describeReason(await inspectSampleSigner('expired'), english);
  expect(description).toBe('That is 54 days before this signature.');
});

it('uses the Romanian plural with "de" from 20 days', async () => {
  const signer = await inspectSampleSigner('expired');
  expect(describeReason(signer, createTranslator('ro')).description).toContain('54 de zile');
});

it('does not report zero days for a signature made just after expiry', async () => {
  const signer = await inspectSigner({
    certificate: expiredSigner,
    signingTime: '2026-11-14T10:00:00Z',
  });
  expect(describeReason(signer, english).description).toContain('less than a day');
});

it('names the date of the check when an expired signature has no time', async () => {
  const signer = await inspectSigner({ certificate: expiredSigner, signingTime: null });
  expect(describeReason(signer, english).description).toContain('checked as of 10 Jan 2027');
});

it('names the intermediate authority when its certificate is the expired one', async () => {
  const issuer = issueCertificate({
    subject: { commonName: 'Vecchia CA' },
    issuer: italianRoot,
    key: 'spare1',
    isCa: true,
    notAfter: '2026-05-20T12:00:00Z',
  });
  const signer = await inspectSigner({ certificate: issueSigner({ issuer }) });
  expect(describeReason(signer, english).title).toBe(
    'The certificate of Vecchia CA expired on 20 May 2026',
  );
});

it('warns of an imitation when the named listed authority did not sign the certificate', async () => {
  const signer = await inspectSigner({
    certificate: issueSigner({ issuer: romanianCa, signingKey: 'spare1' }),
  });
  expect(describeReason(signer, english).description).toMatch(/Exemplu CA Calificat G2.*imitation/);
});

it('names the country of a foreign issuer', async () => {
  const signer = await inspectSampleSigner('foreign-issuer');
  expect(describeReason(signer, english).description).toContain('(Germany)');
});

it.each([
  ['2026-03-18T12:00:00Z', 'It was still granted at the time of this signature, 18 Mar 2026'],
  ['2026-08-18T12:00:00Z', 'It was not granted at the time of this signature, 18 Aug 2026'],
  [null, 'The signature has no time'],
])('says whether a withdrawn service was granted at signingTime %s', async (signingTime, text) => {
  const signer = await inspectSigner({ certificate: withdrawnSigner, signingTime });
  expect(describeReason(signer, english).description).toContain(text);
});

it('names the first date of a withdrawal that the list repeats', async () => {
  const statusHistory = [{ ...WITHDRAWN, since: '2026-10-01T12:00:00.000Z' }, WITHDRAWN, GRANTED];
  const signer = await inspectSigner({}, [createService(italianRoot, { statusHistory })]);
  expect(describeReason(signer, english).title).toContain('30 Jun 2026');
});

it('does not blame the document for the digest mismatch of a countersignature', async () => {
  const envelope = signCms(SIGNED_TEXT, { countersigners: [{ certificate: notary }] });
  const countersigner = (await inspectEnvelope(envelope)).signers[1]!;
  countersigner.checks.integrity = 'digest_mismatch';
  expect(describeReason(countersigner, english).title).toBe('The countersignature does not match');
});
