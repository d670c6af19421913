import { timestampWith } from '../../../../dev/fixtures/cms/timestamp';
import { inspectSigner } from '../../../../dev/fixtures/verdict/inspect-signers';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { inspectSample } from '../../../../dev/testing/inspect-sample';
import { describeBanner } from './describe-banner';

const english = createTranslator();

it.each([
  ['valid', 'Valid signature', 'Signed by Mario Rossi on 8 Jan 2027'],
  ['seal', 'Valid seal', 'Sealed by Alfa Impianti S.r.l. on 8 Jan 2027'],
  ['expired', 'Certificate expired', 'Signed by Anna Bianchi on 7 Jan 2027'],
  ['not-yet-valid', 'Certificate not yet valid', 'Signed by Sara Greco on 8 Jan 2027'],
  ['untrusted', 'Untrusted', 'The issuer is not on a trust list'],
  ['forged-signature', 'Invalid signature', 'The signature does not match the certificate'],
  ['unsupported-algorithm', 'Cannot be verified', 'The signing method is not supported'],
  ['nested', 'Valid signatures', 'Signed by Elena Conti and Mario Rossi'],
  ['six-signers', 'Certificate expired', '1 of 6 signatures needs attention'],
  ['unsigned-pdf', 'Not signed', 'This file has no digital signature'],
] as const)('describes the sample %s as "%s"', async (id, title, subtitle) => {
  expect(describeBanner(await inspectSample(id), english)).toEqual({ title, subtitle });
});

it('counts the other signers when more than two are valid', async () => {
  const inspection = await inspectSample('six-signers');
  const signers = inspection.signers.filter(({ verdict }) => verdict === 'valid');
  expect(describeBanner({ ...inspection, signers }, english).subtitle).toBe(
    'Signed by Mario Rossi and 4 others',
  );
});

it('gives no date for a signature without a time', async () => {
  const signers = [await inspectSigner({ signingTime: null })];
  expect(describeBanner({ signers, documentTimestamps: [] }, english).subtitle).toBe(
    'Signed by Mario Rossi',
  );
});

it('gives the proven date when it contradicts the declared one', async () => {
  const timestamp = timestampWith({ time: '2027-01-05T12:00:00Z' });
  const signers = [await inspectSigner({ timestamp })];
  expect(describeBanner({ signers, documentTimestamps: [] }, english).subtitle).toContain(
    '5 Jan 2027',
  );
});
