import { timestampWith } from '../../../../dev/fixtures/cms/timestamp';
import { inspectSigner } from '../../../../dev/fixtures/verdict/inspect-signers';
import { unlistedTimestampAuthority } from '../../../../dev/pki/authorities';
import { createTranslator } from '../../../../dev/testing/create-translator';
import { describeSigningTime } from './describe-time';

const english = createTranslator();
const signingTime = '2027-01-08T12:00:00Z';

it.each([
  ['none', null, null],
  ['declared', signingTime, null],
  ['proven', null, signingTime],
  ['proven', signingTime, '2027-01-08T12:05:00Z'],
  ['proven', signingTime, '2027-01-08T11:55:00Z'],
  ['proven_later', signingTime, '2027-01-08T12:05:01Z'],
  ['contradicted', signingTime, '2027-01-08T11:54:59Z'],
])('reports %s for signingTime %s and a timestamp at %s', async (expected, declared, time) => {
  const timestamp = time ? timestampWith({ time }) : undefined;
  const signer = await inspectSigner({ signingTime: declared, timestamp });
  expect(describeSigningTime(signer, english).evidence).toBe(expected);
});

it('says what a later timestamp proves', async () => {
  const timestamp = timestampWith({ time: '2027-01-09T12:00:00Z' });
  const { caption } = describeSigningTime(await inspectSigner({ signingTime, timestamp }), english);
  expect(caption).toContain('proves only that the signature existed by 9\u00A0Jan\u00A02027');
});

it('warns when the timestamp precedes the declared time', async () => {
  const timestamp = timestampWith({ time: '2027-01-05T12:00:00Z' });
  const { findings } = describeSigningTime(
    await inspectSigner({ signingTime, timestamp }),
    english,
  );
  expect(findings[0]).toMatchObject({
    status: 'warning',
    description: expect.stringContaining('already existed on 5\u00A0Jan\u00A02027'),
  });
});

it.each([
  ['Broken timestamp', timestampWith({ signingKey: 'spare1' })],
  ['Unrecognized timestamp', timestampWith({ authority: unlistedTimestampAuthority })],
])('keeps the time declared and warns "%s"', async (title, timestamp) => {
  expect(describeSigningTime(await inspectSigner({ timestamp }), english)).toMatchObject({
    evidence: 'declared',
    findings: [{ status: 'warning', title }],
  });
});
