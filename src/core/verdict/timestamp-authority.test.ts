import { timestampWith } from '../../../dev/fixtures/cms/timestamp';
import { inspectSigner } from '../../../dev/fixtures/verdict/inspect-signers';
import { italianRoot, timestampAuthority } from '../../../dev/pki/authorities';
import { issueCertificate } from '../../../dev/pki/issue-certificate';
import { createService, GRANTED } from '../../../dev/pki/listed-services';

const reissueAuthority = (options) =>
  issueCertificate({ ...timestampAuthority.options, ...options });

const createTimestampService = (certificate, status = 'granted') =>
  createService(certificate, { serviceType: 'timestamp', statusHistory: [{ ...GRANTED, status }] });

async function inspectStatus(authority, service) {
  const { timestamps } = await inspectSigner({ timestamp: timestampWith({ authority }) }, [
    service,
  ]);
  return timestamps[0].status;
}

test.each([
  ['granted', 'verified'],
  ['recognisedatnationallevel', 'verified'],
  ['withdrawn', 'unlisted'],
  ['deprecatedatnationallevel', 'unlisted'],
])('an authority that is listed as %s is %s', async (status, expected) => {
  const service = createTimestampService(timestampAuthority, status);
  expect(await inspectStatus(timestampAuthority, service)).toBe(expected);
});

test('accepts an authority whose issuer is a listed timestamp service', async () => {
  const service = createTimestampService(italianRoot);
  expect(await inspectStatus(timestampAuthority, service)).toBe('verified');
});

test('rejects an authority whose issuer is listed only for signatures', async () => {
  expect(await inspectStatus(timestampAuthority, createService(italianRoot))).toBe('unlisted');
});

test('rejects an authority that only shares the name of a listed one', async () => {
  const authority = reissueAuthority({ key: 'spare2', issuer: undefined });
  const service = createTimestampService(timestampAuthority);
  expect(await inspectStatus(authority, service)).toBe('unlisted');
});

test.each([
  ['lacks the timestamping usage', { extendedKeyUsage: undefined }],
  ['had expired at the stated time', { notAfter: '2026-01-01' }],
])('rejects an authority whose certificate %s', async (_, options) => {
  const service = createTimestampService(italianRoot);
  expect(await inspectStatus(reissueAuthority(options), service)).toBe('unlisted');
});
